import type { Language } from '../schedule/languages';
import type { Catalogue } from './catalogue';
import { ar } from './locales/ar';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { ja } from './locales/ja';
import { ru } from './locales/ru';

/** The translations are model-written, and no native speaker has checked them. */
export const CATALOGUES: Partial<Record<Language, Catalogue>> = { en, es, fr, de, ru, ar, ja };
