import { getDeviceLocale } from '../../src/device/locale';
import type { DeviceLocale } from '../../src/ports/locale';

const ISO_SUNDAY = 7;

/** Some browsers lack `getWeekInfo`. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** In a browser expo-localization reports neither the clock nor the first weekday, which a phone does. */
export function getBrowserLocale(): DeviceLocale {
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language);
  return {
    ...getDeviceLocale(),
    uses24HourClock: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
    weekStartsOnSunday: locale.getWeekInfo?.().firstDay === ISO_SUNDAY,
  };
}
