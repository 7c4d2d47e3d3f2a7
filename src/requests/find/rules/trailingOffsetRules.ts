import { MINUTES_PER_HOUR } from '../../../schedule/times';
import { addDayCount } from './dayRules';
import { defineRule, type Rule } from './defineRule';

const DIRECTIONS = [
  ['after', 1],
  ['before', -1],
] as const;

/** Arabic says the amount of an offset last: "after Friday by two days". */
export const TRAILING_OFFSET_RULES: readonly Rule[] = DIRECTIONS.flatMap(([direction, sign]) => [
  // "بعد الجمعة بيومين", "قبل عيد الميلاد بيوم"
  defineRule('day', [direction, 'day', 'by', 'duration'], ([, day, , { value }]) =>
    value.unit === 'day' ? addDayCount(day.value, sign * value.count) : null,
  ),
  defineRule('day', [direction, 'day', 'by', 'dayUnit'], ([, day]) => addDayCount(day.value, sign)),
  // "قبل الثامنة بثلث ساعة"
  defineRule('time', [direction, 'time', 'by', 'length'], ([, { value: time }, , length]) =>
    length.value < MINUTES_PER_HOUR ? { ...time, minute: time.minute + sign * length.value } : null,
  ),
]);
