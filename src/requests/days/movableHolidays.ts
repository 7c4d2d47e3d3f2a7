import { gregorianEaster, orthodoxEaster } from 'date-easter';

import { addDays } from '../../schedule/dates';
import type { IsoDate, Weekday } from '../../schedule/types';
import { type CalendarContext, findWeekday, splitDate } from './calendar';

type HolidayRule =
  | { daysAfterEaster: number; isOrthodox?: true }
  /** The first `weekday` on or after `earliest` (`MM-DD`). */
  | { weekday: Weekday; earliest: string }
  /** An equinox or other solar term of 2000, on the clock of the country that keeps the holiday. */
  | { solarTermIn2000: string };

const MILLISECONDS_PER_TROPICAL_YEAR = 365.242194 * 86_400_000;

const RULES = {
  fatThursday: { daysAfterEaster: -52 },
  shroveMonday: { daysAfterEaster: -48 },
  shroveTuesday: { daysAfterEaster: -47 },
  ashWednesday: { daysAfterEaster: -46 },
  motheringSunday: { daysAfterEaster: -21 },
  palmSunday: { daysAfterEaster: -7 },
  maundyThursday: { daysAfterEaster: -3 },
  goodFriday: { daysAfterEaster: -2 },
  holySaturday: { daysAfterEaster: -1 },
  easter: { daysAfterEaster: 0 },
  easterMonday: { daysAfterEaster: 1 },
  ascension: { daysAfterEaster: 39 },
  pentecost: { daysAfterEaster: 49 },
  whitMonday: { daysAfterEaster: 50 },
  corpusChristi: { daysAfterEaster: 60 },
  orthodoxEaster: { daysAfterEaster: 0, isOrthodox: true },
  orthodoxEasterMonday: { daysAfterEaster: 1, isOrthodox: true },
  radonitsa: { daysAfterEaster: 9, isOrthodox: true },
  orthodoxPentecost: { daysAfterEaster: 49, isOrthodox: true },
  comingOfAgeDay: { weekday: 1, earliest: '01-08' },
  martinLutherKingDay: { weekday: 1, earliest: '01-15' },
  presidentsDay: { weekday: 1, earliest: '02-15' },
  earlyMayBankHoliday: { weekday: 1, earliest: '05-01' },
  mothersDay: { weekday: 0, earliest: '05-08' },
  memorialDay: { weekday: 1, earliest: '05-25' },
  springBankHoliday: { weekday: 1, earliest: '05-25' },
  fathersDay: { weekday: 0, earliest: '06-15' },
  marineDay: { weekday: 1, earliest: '07-15' },
  brazilianFathersDay: { weekday: 0, earliest: '08-08' },
  summerBankHoliday: { weekday: 1, earliest: '08-25' },
  laborDay: { weekday: 1, earliest: '09-01' },
  respectForTheAgedDay: { weekday: 1, earliest: '09-15' },
  sportsDay: { weekday: 1, earliest: '10-08' },
  columbusDay: { weekday: 1, earliest: '10-08' },
  repentanceDay: { weekday: 3, earliest: '11-16' },
  sundayOfTheDead: { weekday: 0, earliest: '11-20' },
  thanksgiving: { weekday: 4, earliest: '11-22' },
  blackFriday: { weekday: 5, earliest: '11-23' },
  cyberMonday: { weekday: 1, earliest: '11-26' },
  firstAdvent: { weekday: 0, earliest: '11-27' },
  secondAdvent: { weekday: 0, earliest: '12-04' },
  thirdAdvent: { weekday: 0, earliest: '12-11' },
  fourthAdvent: { weekday: 0, earliest: '12-18' },
  vernalEquinoxDay: { solarTermIn2000: '03-20T16:29' },
  qingming: { solarTermIn2000: '04-04T19:32' },
  autumnalEquinoxDay: { solarTermIn2000: '09-23T02:13' },
} satisfies Record<string, HolidayRule>;

export type MovableHoliday = keyof typeof RULES;

const RULES_BY_REGION: Partial<Record<string, Partial<Record<MovableHoliday, HolidayRule>>>> = {
  AU: { fathersDay: { weekday: 0, earliest: '09-01' } },
  BE: { fathersDay: { weekday: 0, earliest: '06-08' } },
  CA: { thanksgiving: { weekday: 1, earliest: '10-08' } },
  GB: { mothersDay: RULES.motheringSunday },
  IE: { mothersDay: RULES.motheringSunday, summerBankHoliday: { weekday: 1, earliest: '08-01' } },
  NZ: { fathersDay: { weekday: 0, earliest: '09-01' } },
};

function getDateInYear(rule: HolidayRule, year: number): IsoDate {
  if ('weekday' in rule) return findWeekday(rule.weekday, `${year}-${rule.earliest}`);
  if ('solarTermIn2000' in rule) {
    const time =
      Date.parse(`2000-${rule.solarTermIn2000}:00Z`) + (year - 2000) * MILLISECONDS_PER_TROPICAL_YEAR;
    return new Date(time).toISOString().slice(0, 10);
  }
  const easter = rule.isOrthodox ? orthodoxEaster(year) : gregorianEaster(year);
  return addDays(easter.toString(), rule.daysAfterEaster);
}

/** The first date of `holiday` on or after `today`. */
export function findMovableHoliday(
  holiday: MovableHoliday,
  { today, region }: Pick<CalendarContext, 'today' | 'region'>,
): IsoDate {
  const rule = RULES_BY_REGION[region ?? '']?.[holiday] ?? RULES[holiday];
  const { year } = splitDate(today);
  const date = getDateInYear(rule, year);
  return date >= today ? date : getDateInYear(rule, year + 1);
}
