import { splitDate } from '../../days/calendar';
import { findMovableHoliday } from '../../days/movableHolidays';
import { defineRule, type Rule } from './defineRule';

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
];
