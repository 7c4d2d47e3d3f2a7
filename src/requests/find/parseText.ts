import { Chart } from './chart';
import type { Language } from '../../schedule/languages';
import type { CalendarContext } from '../days/calendar';
import { isMonthFirst } from '../days/regions';
import { getLexicon } from '../words/lexicon';
import { AMBIGUOUS_DATE_RULES } from './rules/ambiguousDateRules';
import { APPOSITION_RULES } from './rules/appositionRules';
import { addListedDates, BARE_NUMBER_RULES } from './rules/bareNumberRules';
import { CORRECTED_DATE_RULES } from './rules/correctedDateRules';
import { COUNTED_REPEAT_RULES } from './rules/countedRepeatRules';
import { CORRECTION_RULES, FILLER_RULES } from './rules/cueRules';
import { DATE_RULES } from './rules/dateRules';
import { DAY_PART_RULES } from './rules/dayPartRules';
import { DAY_RULES } from './rules/dayRules';
import { DELAY_RULES } from './rules/delayRules';
import { DEPENDENT_DAY_RULES } from './rules/dependentDayRules';
import { END_TIME_RULES } from './rules/endTimeRules';
import { FRAME_PART_RULES } from './rules/framePartRules';
import { FRAME_RULES } from './rules/frameRules';
import { HOLIDAY_RULES } from './rules/holidayRules';
import { HOURS_RULES } from './rules/hoursRules';
import { LENGTH_RULES } from './rules/lengthRules';
import { MISHEARD_RULES } from './rules/misheardRules';
import { NEAREST_WEEKDAY_RULES } from './rules/nearestWeekdayRules';
import { NUMBER_RULES } from './rules/numberRules';
import { OVERNIGHT_RULES } from './rules/overnightRules';
import { PAST_RULES } from './rules/pastRules';
import { POSITION_RULES } from './rules/positionRules';
import { QUARTER_RULES } from './rules/quarterRules';
import { DAY_LINK_RULES, RANGE_RULES } from './rules/rangeRules';
import { RELATIVE_MONTH_RULES } from './rules/relativeMonthRules';
import { REPEATED_DAY_RULES } from './rules/repeatedDayRules';
import { REPEAT_RULES } from './rules/repeatRules';
import { SAME_DAY_RULES } from './rules/sameDayRules';
import { TIME_OFFSET_RULES } from './rules/timeOffsetRules';
import { TIME_RULES } from './rules/timeRules';
import { TRAILING_OFFSET_RULES } from './rules/trailingOffsetRules';
import { UNREADABLE_DAY_RULES } from './rules/unreadableDayRules';
import { WEEKDAY_RULES } from './rules/weekdayRules';
import { scanDates } from './scanDates';
import { scanNoise } from './scanNoise';
import { scanNumerals } from './scanNumerals';
import { scanPhrases } from './scanPhrases';
import { scanTypos } from './scanTypos';
import type { SplitText } from './splitText';

/**
 * Each rule runs once, and sees what the rules before it added. Rules only add readings: `selectCandidates`
 * later keeps those that cover the most text, so a rule's `score` of less than 1 only breaks a tie.
 */
const RULES = [
  ...NUMBER_RULES,
  ...FILLER_RULES,
  ...MISHEARD_RULES,
  ...TIME_RULES,
  ...CORRECTION_RULES,
  ...LENGTH_RULES,
  ...TIME_OFFSET_RULES,
  ...HOURS_RULES,
  ...END_TIME_RULES,
  ...POSITION_RULES,
  ...DATE_RULES,
  ...WEEKDAY_RULES,
  addListedDates,
  ...CORRECTED_DATE_RULES,
  ...FRAME_RULES,
  ...QUARTER_RULES,
  ...FRAME_PART_RULES,
  ...HOLIDAY_RULES,
  ...DELAY_RULES,
  ...DAY_RULES,
  ...SAME_DAY_RULES,
  ...TRAILING_OFFSET_RULES,
  ...NEAREST_WEEKDAY_RULES,
  ...PAST_RULES,
  ...UNREADABLE_DAY_RULES,
  ...DAY_LINK_RULES,
  ...REPEAT_RULES,
  ...COUNTED_REPEAT_RULES,
  ...RANGE_RULES,
  ...APPOSITION_RULES,
  ...BARE_NUMBER_RULES,
  ...RELATIVE_MONTH_RULES,
  ...AMBIGUOUS_DATE_RULES,
  ...DEPENDENT_DAY_RULES,
  ...DAY_PART_RULES,
  ...OVERNIGHT_RULES,
  ...REPEATED_DAY_RULES,
];

/** Every reading of the days, times and lengths in `text`. `languages` has the main one first. */
export function parseText(text: SplitText, languages: readonly Language[], context: CalendarContext): Chart {
  const chart = new Chart(text, context);
  const lexicons = languages.map(getLexicon);
  scanPhrases(chart, lexicons);
  scanTypos(chart, lexicons);
  scanNoise(chart);
  scanDates(chart, isMonthFirst(context));
  scanNumerals(chart, { language: languages[0] ?? context.language, isMonthFirst: isMonthFirst(context) });
  for (const applyRule of RULES) applyRule(chart);
  return chart;
}
