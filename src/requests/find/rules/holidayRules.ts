import { splitDate } from '../../days/calendar';
import { findMovableHoliday } from '../../days/movableHolidays';
import type { DayExpression } from '../../mentions';
import type { Chart, Item } from '../chart';
import { defineRule, type Rule } from './defineRule';

/** The date of `holiday` in `year`. Null when the item is another kind of day. */
function readHolidayInYear(
  holiday: Item<DayExpression>,
  year: Item<number>,
  chart: Chart,
): DayExpression | null {
  // In "Christmas 2030-0430" the digits start a shift.
  if (chart.hasItemAt('hours', year.start)) return null;
  const movable = chart.findItem('movableHoliday', holiday);
  if (movable) {
    const date = findMovableHoliday(movable.value, { today: `${year.value}-01-01`, region: chart.region });
    return { kind: 'date', ...splitDate(date) };
  }
  return holiday.value.kind === 'date' && chart.findItem('holiday', holiday)
    ? { ...holiday.value, year: year.value }
    : null;
}

export const HOLIDAY_RULES: readonly Rule[] = [
  defineRule(
    'day',
    ['holiday'],
    ([{ value }]) => ({
      kind: 'date',
      month: Number(value.slice(0, 2)),
      day: Number(value.slice(3)),
    }),
    // "Yılbaşı gecesi" is New Year's Eve, not the night of New Year's Day.
    { score: 0.05 },
  ),
  defineRule('day', ['movableHoliday'], ([holiday], chart) => ({
    kind: 'date',
    ...splitDate(findMovableHoliday(holiday.value, chart)),
  })),

  // "Easter 2028", "2028年のクリスマス"
  defineRule('day', ['day', 'of?', 'year'], ([holiday, , year], chart) =>
    readHolidayInYear(holiday, year, chart),
  ),
  defineRule('day', ['year', 'possessive?', 'day'], ([year, , holiday], chart) =>
    readHolidayInYear(holiday, year, chart),
  ),
];
