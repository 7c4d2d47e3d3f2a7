import { DAYS_PER_WEEK } from '../../../schedule/dates';
import { MONTHS_PER_YEAR } from '../../days/calendar';
import type { DayExpression } from '../../mentions';
import type { Chart, Item } from '../chart';
import { createRelativeDay } from './dayRules';
import { defineRule, type Rule } from './defineRule';

/** The day that is `dayOffset` days after today, moved into the week, month or year of `frame`. */
function moveToPeriod(dayOffset: number, frame: DayExpression): DayExpression | null {
  if (frame.kind !== 'period' || frame.offset < 1) return null;
  if (frame.unit === 'week') return createRelativeDay(dayOffset + frame.offset * DAYS_PER_WEEK);
  const count = frame.unit === 'year' ? frame.offset * MONTHS_PER_YEAR : frame.offset;
  return { kind: 'offset', base: createRelativeDay(dayOffset), duration: { count, unit: 'month' } };
}

/** After another day, "the same day" refers to that day and not to today. */
function followsOtherDay({ start }: Item, chart: Chart): boolean {
  return chart.listItems('day').some((day) => !day.isWeak && day.end <= start);
}

/** Today's weekday or date in a later week, month or year. */
export const SAME_DAY_RULES: readonly Rule[] = [
  // "the same day next month", "来月の同じ日"
  defineRule('day', ['sameDay', 'of?', 'article?', 'frame'], ([words, , , frame], chart) =>
    followsOtherDay(words, chart) ? null : moveToPeriod(0, frame.value),
  ),
  defineRule('day', ['frame', 'possessive?', 'sameDay'], ([frame], chart) =>
    followsOtherDay(frame, chart) ? null : moveToPeriod(0, frame.value),
  ),
  // "下个月的今天", "내년 오늘"
  defineRule('day', ['frame', 'possessive?', 'dayOffset'], ([frame, link, day], chart) =>
    link?.end === day.start || chart.findItem('yearOffset', frame)
      ? moveToPeriod(day.value, frame.value)
      : null,
  ),
];
