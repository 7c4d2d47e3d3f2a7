const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/**
 * `Intl.DateTimeFormat` with two of Hermes's deviations corrected. On iOS it drops the locale's `nu-latn`,
 * and on Android it requests the hours 1 to 24 for `hourCycle: 'h23'`.
 */
export function createInstantFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (instant: Date) => string {
  const dateTimeFormat = new Intl.DateTimeFormat(locale, options);
  return (instant) =>
    dateTimeFormat
      .format(instant)
      .replace(/[\u0660-\u0669]/g, (digit) => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
      .replace(/\b24:/, '00:');
}
