import type { Chart, Item } from '../chart';
import { defineRule, type Rule } from './defineRule';
import { isOvernight } from './overnightRules';

/** True where "the next day" only says when a night shift ends. */
function endsNightShift({ start, next }: Item, chart: Chart): boolean {
  // "Friday 10pm to 6am the next day"
  const followsNight = chart
    .listOffsetsBefore(['article', 'of', 'on'], start)
    .flatMap((offset) => chart.listItemsBefore('hours', offset))
    .some((hours) => isOvernight(hours.value) && !chart.hasItemBefore('and', hours.start));
  // "22時から翌日6時"
  const isInsideHours = chart.listItems('hours').some((hours) => hours.start < start && hours.end > start);
  // "翌日6時まで"
  const startsEndTime = chart
    .listItemsAt('time', next)
    .some((time) => chart.hasItemAt('rangeEnd', time.next));
  return followsNight || isInsideHours || startsEndTime;
}

/** "le lendemain vendredi", "翌日の火曜" */
function precedesItsName({ next }: Item, chart: Chart): boolean {
  return chart
    .listOffsetsAfter(['possessive', 'article'], next)
    .some((offset) =>
      chart.listItemsAt('day', offset).some((day) => !day.isWeak && !chart.hasItemAt('hours', offset)),
    );
}

function dependsOnEarlierDay(offset: Item<number>, chart: Chart): boolean {
  const days = chart.listItems('day');
  // "the day after tomorrow" and "the day before 5 pm" have their own reference.
  const isComplete =
    days.some((day) => !day.isWeak && day.start <= offset.start && day.end >= offset.end) ||
    (chart.hasItemBefore('timeCue', offset.next) &&
      chart.hasItemAt('time', offset.next) &&
      !chart.hasItemAt('hours', offset.next));
  return (
    !isComplete &&
    !precedesItsName(offset, chart) &&
    days.some((day) => day.end <= offset.start) &&
    !endsNightShift(offset, chart)
  );
}

/** "The day after" counts from today here. `rebaseDependentDays` gives it its base once the mentions are chosen. */
export const DEPENDENT_DAY_RULES: readonly Rule[] = [
  defineRule('dependentDay', ['dependentDayOffset'], ([offset], chart) =>
    dependsOnEarlierDay(offset, chart) ? offset.value : null,
  ),
  // It must outscore "翌日" as the morning of the hours that follow.
  defineRule('day', ['dependentDay'], ([offset]) => ({ kind: 'relative', dayOffset: offset.value }), {
    score: 1.2,
  }),
];
