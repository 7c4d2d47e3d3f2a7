import type { Language } from '../schedule/languages';
import type { Catalogue } from './catalogue';
import { ar } from './locales/ar';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { hi } from './locales/hi';
import { it } from './locales/it';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { pt } from './locales/pt';
import { ru } from './locales/ru';
import { tr } from './locales/tr';
import { zh } from './locales/zh';

/** The translations are model-written, and no native speaker has checked them. */
export const CATALOGUES: Record<Language, Catalogue> = { en, es, fr, de, it, pt, ru, tr, ar, hi, ja, ko, zh };
