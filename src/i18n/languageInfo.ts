import type { Language } from '../schedule/languages';

export type Direction = 'ltr' | 'rtl';

/** Each language's name for itself, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  ru: 'Русский',
  tr: 'Türkçe',
  ar: 'العربية',
  hi: 'हिन्दी',
  ja: '日本語',
  ko: '한국어',
  zh: '简体中文',
};

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** A BCP 47 tag. The calendar and digits are fixed, since some Arabic regions default to Hijri dates. */
export function getLocaleTag(language: Language, region: string | null): string {
  return `${language === 'zh' ? 'zh-Hans' : language}${region ? `-${region}` : ''}-u-ca-gregory-nu-latn`;
}
