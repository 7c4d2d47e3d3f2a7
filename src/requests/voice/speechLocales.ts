import type { Language } from '../../schedule/languages';

/** The variety to recognise when the device's own region has none. */
const DEFAULT_REGIONS: Record<Language, string> = {
  en: 'US',
  es: 'ES',
  fr: 'FR',
  de: 'DE',
  it: 'IT',
  pt: 'BR',
  ru: 'RU',
  tr: 'TR',
  ar: 'SA',
  hi: 'IN',
  ja: 'JP',
  ko: 'KR',
  zh: 'CN',
};

/** Mandarin in simplified characters is `zh-CN` on iOS and `cmn-Hans-CN` on Android. */
const SIMPLIFIED_CHINESE_TAG = /^(?:zh|cmn)(?:-Hans)?-(?:CN|SG)$/;

/** Tags with a script or a variant, such as iOS's `hi-Latn` and `hi-IN-translit`, do not match. */
function matchesLanguage(locale: string, language: Language): boolean {
  if (language === 'zh') return SIMPLIFIED_CHINESE_TAG.test(locale);
  return new RegExp(`^${language}(?:-(?:[A-Z]{2}|\\d{3}))?$`).test(locale);
}

export function getLocaleRegion(locale: string): string | null {
  return /-([A-Z]{2})$/.exec(locale)?.[1] ?? null;
}

/** The tags among `locales` for `language`: the device's region first, then the language's default. */
export function rankSpeechLocales(
  locales: readonly string[],
  language: Language,
  region: string | null,
): string[] {
  const getRank = (locale: string): number => {
    if (region !== null && getLocaleRegion(locale) === region) return 0;
    return getLocaleRegion(locale) === DEFAULT_REGIONS[language] ? 1 : 2;
  };
  return locales
    .filter((locale) => matchesLanguage(locale, language))
    .sort((first, second) => getRank(first) - getRank(second));
}
