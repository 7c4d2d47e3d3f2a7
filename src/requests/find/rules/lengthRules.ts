import { cancelCoverage, defineRule, type Rule } from './defineRule';
import { DAYS_PER_WEEK } from '../../../schedule/dates';
import { MINUTES_PER_HOUR } from '../../../schedule/times';
import type { DayDuration } from '../../mentions';

function createDuration(count: number, unit: DayDuration['unit']): DayDuration | null {
  return Number.isInteger(count) && count > 0 ? { count, unit } : null;
}

export const LENGTH_RULES: readonly Rule[] = [
  // "six hours", "an 8-hour shift"
  defineRule('length', ['quantity', 'dash?', 'extra?', 'hourUnit'], ([{ value }]) =>
    value > 0 && value <= 24 ? Math.round(value * MINUTES_PER_HOUR) : null,
  ),
  // "an hour and a half", "1時間半"
  defineRule('length', ['length', 'andHalf'], ([hours]) => hours.value + 30),
  // "1 hour and 15 minutes"
  defineRule('length', ['length', 'and?', 'number', 'minuteUnit'], ([hours, link, minutes]) =>
    link?.text === ',' || minutes.value >= MINUTES_PER_HOUR ? null : hours.value + minutes.value,
  ),
  // "1h30", "uma hora e quinze", "une heure et quart"
  defineRule('length', ['length', 'plusMinutes?', 'minuteCount'], ([hours, , minutes]) =>
    minutes.isWeak && minutes.value >= 10 && hours.value % MINUTES_PER_HOUR === 0
      ? hours.value + minutes.value
      : null,
  ),
  defineRule('length', ['length', 'trailingMinutes'], ([hours, minutes]) => hours.value + minutes.value),
  defineRule('length', ['number', 'dash?', 'extra?', 'minuteUnit'], ([{ value }]) =>
    value > 1 ? value : null,
  ),
  // "ciento veinte minutos"
  defineRule('length', ['hundred', 'number?', 'minuteUnit'], ([, rest]) => 100 + (rest?.value ?? 0)),

  defineRule('duration', ['dayCount'], ([days]) => createDuration(days.value, 'day')),
  defineRule('duration', ['quantity', 'extra?', 'dayUnit'], ([count]) => createDuration(count.value, 'day'), {
    // "7 to 7 nights"
    score: ([, , unit]) => (unit.isWeak ? cancelCoverage(unit) : 0),
  }),
  defineRule('duration', ['quantity', 'workdayUnit'], ([count]) => createDuration(count.value, 'workday')),
  defineRule('duration', ['quantity', 'extra?', 'weekUnit'], ([count]) =>
    createDuration(count.value * DAYS_PER_WEEK, 'day'),
  ),
  defineRule('duration', ['quantity', 'monthUnit'], ([count, unit]) =>
    unit.isWeak ? null : createDuration(count.value, 'month'),
  ),
  // "a week and two days"
  defineRule('duration', ['duration', 'and', 'duration'], ([{ value: weeks }, , { value: days }]) =>
    weeks.unit === 'day' &&
    days.unit === 'day' &&
    weeks.count % DAYS_PER_WEEK === 0 &&
    days.count < DAYS_PER_WEEK
      ? createDuration(weeks.count + days.count, 'day')
      : null,
  ),
  // "les trois prochains jours"
  defineRule('duration', ['number', 'next', 'dayUnit'], ([count]) => createDuration(count.value, 'day'), {
    precededBy: 'article',
  }),
  defineRule(
    'duration',
    ['number', 'next', 'weekUnit'],
    ([count]) => createDuration(count.value * DAYS_PER_WEEK, 'day'),
    { precededBy: 'article' },
  ),
  // "the next three days", "الأسبوعين الجايين"
  defineRule('duration', ['next', 'duration'], ([, duration]) => duration.value, { score: -0.2 }),
  defineRule('duration', ['duration', 'trailingNext'], ([duration]) => duration.value, { score: -0.2 }),
  // "üç hafta boyunca"
  defineRule('duration', ['duration', 'trailingWhole'], ([duration]) => duration.value, { score: -0.2 }),
];
