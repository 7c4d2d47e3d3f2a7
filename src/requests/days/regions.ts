import type { Language } from '../../schedule/languages';
import type { Weekday } from '../../schedule/types';
import type { RequestContext } from '../mentions';

type Locale = Pick<RequestContext, 'language' | 'region'>;

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR', 'GU', 'JP', 'KR', 'CN', 'TW', 'HU', 'MN'];
const MONTH_FIRST_LANGUAGES: Language[] = ['en', 'ja', 'ko', 'zh'];

// From CLDR's week data. India's weekend there is Sunday alone, but "the weekend" includes Saturday in speech.
const FRIDAY_SATURDAY_REGIONS = 'BH DZ EG IL IQ JO KW LY OM QA SA SD SY YE'.split(' ');
const THURSDAY_FRIDAY_REGIONS = ['AF', 'IR'];

/** True where 3/4 is 4 March. */
export function isMonthFirst({ language, region }: Locale): boolean {
  // Canada has both orders, by language.
  if (region === null || region === 'CA') return MONTH_FIRST_LANGUAGES.includes(language);
  return MONTH_FIRST_REGIONS.includes(region);
}

export function getWeekendDays({ region }: Locale): [first: Weekday, last: Weekday] {
  if (region !== null && FRIDAY_SATURDAY_REGIONS.includes(region)) return [5, 6];
  if (region !== null && THURSDAY_FRIDAY_REGIONS.includes(region)) return [4, 5];
  return [6, 0];
}
