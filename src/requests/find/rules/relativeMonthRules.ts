import { isPossibleDate } from '../../days/expressions';
import type { DayExpression } from '../../mentions';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { hasOtherHours, mentionsAbsence } from './bareNumberRules';
import { defineRule, type Rule } from './defineRule';
import { hasUnit } from './numberRules';
import { createDateRange } from './rangeRules';

/** It must outscore the same numbers as hours, followed by the whole month. */
const RANGE_SCORE = 0.6;

function isRelativeMonth(frame: DayExpression): boolean {
  return frame.kind === 'period' && frame.unit === 'month';
}

/** The numbers are days of the month when the request has an absence or other hours. */
function readRangeInMonth(
  from: Item<number>,
  to: Item<number>,
  frame: Item<DayExpression>,
  chart: Chart,
): DayExpression | null {
  const days = isRelativeMonth(frame.value) && createDateRange({ day: from.value }, { day: to.value });
  const hasOtherDays = chart.listItems('weekday').length + chart.listItems('pluralWeekday').length > 0;
  const needsDays = mentionsAbsence(chart) || hasOtherHours({ start: from.start, end: to.end }, chart);
  return days && needsDays && !hasOtherDays && !chart.hasItemBefore('clockPrefix', from.start)
    ? { kind: 'within', days, frame: frame.value }
    : null;
}

/** False for the numbers of "下月20点", "下月9-17", "下月3个班" and "今月4回". */
function isBareNumber(number: Item, chart: Chart): boolean {
  return (
    startsWithDigit(number) &&
    !hasUnit(number, chart) &&
    (['clockSuffix', 'timeLink', 'numeralCompound', 'weekUnit', 'times'] as const).every(
      (category) => !chart.hasItemAt(category, number.next),
    )
  );
}

/** Bare numbers beside "this month" or "next month" that are its days. */
export const RELATIVE_MONTH_RULES: readonly Rule[] = [
  // "4 to 6 next month"
  defineRule(
    'day',
    ['number', 'dayLink', 'number', 'of?', 'article?', 'frame'],
    ([from, , to, , , frame], chart) => readRangeInMonth(from, to, frame, chart),
    { score: RANGE_SCORE },
  ),
  // "between 20 and 22 this month"
  defineRule(
    'day',
    ['number', 'and', 'number', 'of?', 'article?', 'frame'],
    ([from, , to, , , frame], chart) => readRangeInMonth(from, to, frame, chart),
    { score: RANGE_SCORE, precededBy: 'between' },
  ),
  // "अगले महीने की 3 से 5 तक"
  defineRule(
    'day',
    ['frame', 'possessive', 'number', 'dayLink', 'number'],
    ([frame, , from, , to], chart) => readRangeInMonth(from, to, frame, chart),
    { score: RANGE_SCORE },
  ),
  // "下月20"
  defineRule('day', ['frame', 'number'], ([frame, day], chart) =>
    isRelativeMonth(frame.value) &&
    frame.end === day.start &&
    isBareNumber(day, chart) &&
    isPossibleDate({ day: day.value })
      ? { kind: 'within', days: { kind: 'date', day: day.value }, frame: frame.value }
      : null,
  ),
];
