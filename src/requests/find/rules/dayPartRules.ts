import type { DayPart } from '../../mentions';
import type { Chart, Item } from '../chart';
import { createRelativeDay } from './dayRules';
import { cancelCoverage, defineRule, defineUnion, type Rule } from './defineRule';

/** The "night" of "the night of the 14th, from 9 to 6". It stays outside the mention, since it may name a preset. */
function findLeadingDayPart({ start, next }: Item, chart: Chart): Item<DayPart> | undefined {
  const part = chart
    .listOffsetsBefore(['article'], start)
    .flatMap((offset) => chart.listItemsBefore('of', offset))
    .flatMap((link) => (link.isWeak ? [] : chart.listItemsBefore('dayPart', link.start)))
    .at(0);
  if (!part || chart.hasItemBefore('time', part.next)) return undefined;
  const precedesHours = chart
    .listOffsetsAfter(['comma'], next)
    .flatMap((offset) => chart.listOffsetsAfter(['of', 'from', 'timeCue'], offset))
    .some((offset) => chart.hasItemAt('hours', offset) && !chart.hasItemBefore('dayLink', offset));
  return precedesHours ? part : undefined;
}

export const DAY_PART_RULES: readonly Rule[] = [
  defineRule(
    'dayWithPart',
    ['todayPart'],
    ([part]) => ({
      expression: createRelativeDay(0),
      dayPart: part.value,
    }),
    // In the Turkish "bu gece 22" the night belongs to the day and not to the time.
    { score: 2 },
  ),
  defineRule(
    'dayWithPart',
    ['day', 'dayPartAfterDay'],
    ([day, part]) => (/\d$/.test(day.text) ? null : { expression: day.value, dayPart: part.value }),
    { score: ([, part]) => 0.1 + cancelCoverage(part) },
  ),
  // In "yılbaşı gecesi 20.00" the night belongs to the holiday and not to the time.
  defineRule(
    'dayWithPart',
    ['day'],
    ([day], chart) => {
      const [part] = chart.listItemsBefore('dayPart', day.next);
      return part && chart.findItem('holiday', day) ? { expression: day.value, dayPart: part.value } : null;
    },
    { score: 1 },
  ),
  defineRule('dayWithPart', ['tomorrowPart'], ([part]) => ({
    expression: createRelativeDay(1),
    dayPart: part.value,
  })),
  defineRule(
    'dayWithPart',
    ['day', 'possessive?', 'dayPart'],
    ([day, , part]) => (part.isWeak ? null : { expression: day.value, dayPart: part.value }),
    { score: ([, link]) => cancelCoverage(link) },
  ),
  defineRule(
    'dayWithPart',
    ['day'],
    ([day], chart) => {
      const part = chart.listItems('dayPart').length > 0 && !day.isWeak && findLeadingDayPart(day, chart);
      return part ? { expression: day.value, dayPart: part.value } : null;
    },
    { score: 0.01 },
  ),
  defineRule('dayOfTime', ['day'], ([day]) => ({ expression: day.value })),
  defineUnion('dayOfTime', ['dayWithPart']),
];
