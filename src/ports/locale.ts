export interface DeviceLocale {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  /** ISO 3166. */
  region: string | null;
  /** ISO 4217. */
  currency: string | null;
  uses24HourClock: boolean;
  weekStartsOnSunday: boolean;
}
