import { resolveExpression } from '../../days/resolveExpression';
import type { DayExpression, DayPart, SpokenTime } from '../../mentions';
import { isSingleDay } from '../../pattern';
import type { Category, Chart, Item, Values } from '../chart';
import { defineRule, type Rule } from './defineRule';
import { areLoneTimes } from './overnightRules';

/** It must outscore the cues of the two times. */
const HOURS_SCORE = 1;
const TIME_PREPOSITIONS: Category[] = ['timeCue', 'weakTimeCue', 'of', 'possessive', 'comma', 'to'];
const DAY_PREPOSITIONS: Category[] = ['of', 'on', 'dayPart'];

function isSameDate(first: DayExpression, second: DayExpression, chart: Chart): boolean {
  if (!isSingleDay(first) || !isSingleDay(second)) return false;
  const [date] = resolveExpression(first, chart);
  return date !== undefined && resolveExpression(second, chart)[0] === date;
}

/** False for the numbers of "da domenica 17 a domenica 24". */
function areEndsOfHours(from: Item, to: Item, chart: Chart): boolean {
  const endsDate = ({ isWeak, next }: Item): boolean => isWeak && chart.hasItemBefore('date', next);
  return areLoneTimes(from, to, chart) && !endsDate(from) && !endsDate(to);
}

function addDayPart({ value }: Item<SpokenTime>, dayPart: DayPart | undefined): SpokenTime {
  return dayPart ? { dayPart, ...value } : value;
}

/** The longest of `days` that has the date of `expression`. The German "1/2 9" is a time and holds no day. */
function findSameDay(
  days: readonly Item<Values['dayOfTime']>[],
  expression: DayExpression,
  chart: Chart,
): Values['dayOfTime'] | undefined {
  return days
    .filter((day) => !day.isWeak && !chart.findItem('leadingMinutes', day))
    .filter((day) => isSameDate(day.value.expression, expression, chart))
    .sort((first, second) => second.text.length - first.text.length)[0]?.value;
}

/** Hours that name their day at both ends. One of the two days goes into the mention of the hours. */
export const REPEATED_DAY_RULES: readonly Rule[] = [
  // "Friday 9:00 to Friday 17:00"
  defineRule(
    'hours',
    ['time', 'timeLink', 'article?', 'dayOfTime', 'possessive?', 'timeCue?', 'to?', 'time'],
    ([from, , , { value: endDay }, , , , to], chart) => {
      const earlierDays = chart
        .listOffsetsBefore(TIME_PREPOSITIONS, from.start)
        .flatMap((offset) => chart.listItemsBefore('dayOfTime', offset));
      const startDay = areEndsOfHours(from, to, chart) && findSameDay(earlierDays, endDay.expression, chart);
      return startDay
        ? { from: addDayPart(from, startDay.dayPart), to: addDayPart(to, endDay.dayPart) }
        : null;
    },
    { score: HOURS_SCORE },
  ),
  // "9時から同日17時"
  defineRule(
    'hours',
    ['time', 'timeLink', 'sameDay', 'possessive?', 'timeCue?', 'time'],
    ([from, , , , , to]) => ({ from: from.value, to: to.value }),
    { score: HOURS_SCORE },
  ),
  // "from 9 this morning to 5 this afternoon"
  defineRule(
    'hours',
    ['time', 'dayPart?', 'of?', 'on?', 'dayOfTime', 'timeLink', 'time'],
    ([from, fromPart, , , { value: startDay }, , to], chart) => {
      const laterDays = chart
        .listOffsetsAfter(DAY_PREPOSITIONS, to.next)
        .flatMap((offset) => chart.listItemsAt('dayOfTime', offset));
      const endDay = areEndsOfHours(from, to, chart) && findSameDay(laterDays, startDay.expression, chart);
      return endDay
        ? { from: addDayPart(from, fromPart?.value ?? startDay.dayPart), to: addDayPart(to, endDay.dayPart) }
        : null;
    },
    { score: HOURS_SCORE },
  ),
];
