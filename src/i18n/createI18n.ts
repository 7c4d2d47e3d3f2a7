// Hermes has no Intl.PluralRules, and without it i18next applies English plurals to every language.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../schedule/languages';
import { CATALOGUES } from './catalogues';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(CATALOGUES).map(([code, translation]) => [code, { translation }]),
    ),
    initAsync: false,
    // React Native renders text, not markup. The HTML export escapes its own output.
    interpolation: { escapeValue: false },
  });
  return instance;
}
