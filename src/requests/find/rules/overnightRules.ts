import { addDays } from '../../../schedule/dates';
import { MINUTES_PER_HOUR } from '../../../schedule/times';
import { inheritFrame } from '../../days/expressions';
import { resolveEnd, resolveExpression } from '../../days/resolveExpression';
import { listClockReadings } from '../../hours/clockReadings';
import type { DayExpression, SpokenTime } from '../../mentions';
import { isSingleDay } from '../../pattern';
import { selectCandidates, scoreCoverage } from '../candidates';
import type { Chart, Item, Values } from '../chart';
import { addDayCount } from './dayRules';
import { defineRule, defineUnion, type Rule } from './defineRule';
import { endsClause } from './endsClause';

/** Hours in a night that start before this one start after midnight. */
const FIRST_EVENING_HOUR = 6;
const EARLIEST_NIGHT_START = 16 * MINUTES_PER_HOUR;

export function isOvernight({ from, to }: Values['hours']): boolean {
  const startsLate = from.hour > 12 || ['pm', 'evening', 'night'].includes(from.dayPart ?? '');
  return startsLate && to.hour < 12 && [undefined, 'am', 'morning'].includes(to.dayPart);
}

function areConsecutive(first: DayExpression, second: DayExpression, chart: Chart): boolean {
  if (!isSingleDay(first) || !isSingleDay(second)) return false;
  const [date] = resolveExpression(first, chart);
  return date !== undefined && resolveEnd(second, date, chart)[0] === addDays(date, 1);
}

/** The first hours on the rest of the line. */
function findFollowingHours({ end }: Item, chart: Chart): Values['hours'] | undefined {
  const lineEnd = `${chart.text.folded}\n`.indexOf('\n', end);
  const readings = chart
    .listItems('hours')
    .filter((hours) => hours.start >= end && hours.end <= lineEnd)
    .map((hours) => ({ ...hours, score: hours.score + scoreCoverage(hours.text) }));
  return selectCandidates(readings)[0]?.value;
}

/** The night from `evening` to the day after. A shift belongs to the day on which it starts. */
function createNight(evening: DayExpression, lastItem: Item, chart: Chart): Values['dayWithPart'] {
  const hour = findFollowingHours(lastItem, chart)?.from.hour;
  const startsAfterMidnight = hour !== undefined && (hour < FIRST_EVENING_HOUR || hour % 12 === 0);
  return startsAfterMidnight
    ? { expression: addDayCount(evening, 1), dayPart: 'am' }
    : { expression: evening, dayPart: 'night' };
}

function followsNightOf({ start }: Item, chart: Chart): boolean {
  return chart.listOffsetsBefore(['article'], start).some((offset) => chart.hasItemBefore('nightOf', offset));
}

function readNightBetween(
  first: Item<DayExpression>,
  second: Item<DayExpression>,
  chart: Chart,
): Values['dayWithPart'] | null {
  const evening = [inheritFrame(first.value, second.value), first.value].find((day) =>
    areConsecutive(day, second.value, chart),
  );
  return evening ? createNight(evening, second, chart) : null;
}

/** The hours from `from` to `to` when they lead from the day before `start` into `endDay`. */
function readOvernightHours(
  { from, to }: { from: SpokenTime; to: SpokenTime },
  start: number,
  endDay: DayExpression,
  chart: Chart,
): Values['hours'] | null {
  const offsets = chart
    .listOffsetsBefore(['timeCue', 'weakTimeCue', 'of', 'possessive'], start)
    .flatMap((offset) => chart.listOffsetsBefore(['comma'], offset));
  const startDays: (Pick<Values['dayWithPart'], 'expression'> & Pick<SpokenTime, 'dayPart'>)[] =
    offsets.flatMap((offset) => [
      ...chart.listItemsBefore('dayWithPart', offset).map((day) => day.value),
      ...chart.listItemsBefore('day', offset).map((day) => ({ expression: day.value })),
    ]);
  const startDay = startDays.find(({ expression }) => areConsecutive(expression, endDay, chart));
  if (!startDay) return null;
  const hours = { from: { dayPart: startDay.dayPart, ...from }, to };
  return isOvernight(hours) && Math.min(...listClockReadings(hours.from)) >= EARLIEST_NIGHT_START
    ? hours
    : null;
}

/** False for the 22 and the 6 of "Fri 14-22 - Sat 6-14". */
export function areLoneTimes(from: Item, to: Item, chart: Chart): boolean {
  // The "às" of "dia 9 às 22h" joins no hours.
  const followsLink = chart
    .listItemsBefore('timeLink', from.start)
    .some(({ start }) => !(chart.hasItemAt('timeCue', start) && chart.hasItemBefore('date', start)));
  const endsHours = followsLink && chart.hasItemBefore('hours', from.next);
  return !endsHours && !chart.listItemsAt('hours', to.start).some((hours) => hours.end > to.end);
}

/** True when `time` on `endDay` ends what a time on the day before began: "9pm Saturday to 5am Sunday". */
function endsNightFromTime(time: Item<SpokenTime>, endDay: DayExpression, chart: Chart): boolean {
  return chart
    .listItemsBefore('timeLink', time.start)
    .flatMap((link) => chart.listItemsBefore('dayOfTime', link.start))
    .filter((day) =>
      chart
        .listOffsetsBefore(['article'], day.start)
        .flatMap((offset) => chart.listOffsetsBefore(['on', 'of', 'dayPart'], offset))
        .filter((offset) => !chart.hasItemBefore('hours', offset))
        .flatMap((offset) => chart.listItemsBefore('time', offset))
        .some((from) => isOvernight({ from: from.value, to: time.value })),
    )
    .some((day) => areConsecutive(day.value.expression, endDay, chart));
}

/** A night is one day, also when both of its dates are said. */
export const OVERNIGHT_RULES: readonly Rule[] = [
  // "the night of Friday to Saturday"
  defineUnion('overnightLink', ['to', 'moveTo', 'nightLink', 'dash', 'slash']),
  defineRule(
    'dayWithPart',
    ['day', 'overnightLink', 'article?', 'day'],
    ([first, , , second], chart) =>
      followsNightOf(first, chart) ? readNightBetween(first, second, chart) : null,
    { score: 0.5 },
  ),
  // "la notte tra venerdì e sabato"
  defineRule(
    'dayWithPart',
    ['day', 'and', 'article?', 'day'],
    ([first, , , second], chart) =>
      followsNightOf(first, chart) ? readNightBetween(first, second, chart) : null,
    { score: 0.5, precededBy: 'between' },
  ),
  // "Friday night into Saturday". Without the night or hours it may be a move.
  defineRule('dayWithPart', ['day', 'nightLink', 'article?', 'day'], ([first, link, , second], chart) =>
    !link.isWeak && (chart.hasItemAt('dayPart', link.start) || findFollowingHours(second, chart))
      ? readNightBetween(first, second, chart)
      : null,
  ),
  // "cumayı cumartesiye bağlayan gece"
  defineRule(
    'dayWithPart',
    ['day', 'suffix?', 'dayLink?', 'and?', 'day', 'suffix?', 'trailingNightOf'],
    ([first, , , , second], chart) => readNightBetween(first, second, chart),
  ),
  // "In der Nacht zum Samstag". Without hours, "в ночь на субботу" may be Saturday's night shift.
  defineRule(
    'dayWithPart',
    ['day'],
    ([day], chart) => {
      const isCertain = chart.listItemsBefore('nightBefore', day.start).some((words) => !words.isWeak);
      return isSingleDay(day.value) && (isCertain || findFollowingHours(day, chart))
        ? createNight(addDayCount(day.value, -1), day, chart)
        : null;
    },
    { score: 0.1, precededBy: 'nightBefore' },
  ),

  // "Friday 10pm to Saturday 6am"
  defineRule(
    'hours',
    ['time', 'timeLink', 'article?', 'day', 'possessive?', 'timeCue?', 'time'],
    ([from, , , day, , , to], chart) =>
      areLoneTimes(from, to, chart)
        ? readOvernightHours({ from: from.value, to: to.value }, from.start, day.value, chart)
        : null,
    // It must outscore the cues of the two times.
    { score: 1 },
  ),
  // "from 10pm Friday to 6am Saturday": the second day belongs to the end time.
  defineRule(
    'time',
    ['time', 'dayPart?', 'of?', 'on?', 'article?', 'day'],
    ([time, part, , , , day], chart) =>
      endsNightFromTime(time, day.value, chart) ? { dayPart: part?.value, ...time.value } : null,
    // It must outscore the hours in "20:00 23.04 до 08:00 24.04".
    { score: 2.5, precededBy: 'timeLink' },
  ),
  // "Friday 10pm to 6am Saturday"
  defineRule('hours', ['hours', 'of?', 'on?', 'article?', 'day'], ([hours, , , , day], chart) =>
    endsClause(day, chart) ? readOvernightHours(hours.value, hours.start, day.value, chart) : null,
  ),
];
