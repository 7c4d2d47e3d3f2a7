import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '../ports/locale';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    region: locales[0].regionCode || null,
    currency: locales[0].currencyCode || null,
    uses24HourClock: calendar.uses24hourClock ?? true,
    weekStartsOnSunday: calendar.firstWeekday === Weekday.SUNDAY,
  };
}
