import type { Language } from '../../../schedule/languages';
import { appendToGroup } from '../appendToGroup';
import { listPhrases } from '../lexicon';
import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { pt } from './pt';
import { ru } from './ru';
import type { ShiftName, ShiftNameTable } from './shiftName';
import { tr } from './tr';
import { zh } from './zh';

const TABLES: Record<Language, ShiftNameTable> = { en, es, fr, de, it, pt, ru, tr, ar, hi, ja, ko, zh };

export interface ShiftNameEntry {
  /** Folded. */
  phrase: string;
  shiftName: ShiftName;
  isStem: boolean;
  isWeak: boolean;
}

const indexes: Partial<Record<Language, Map<string, ShiftNameEntry[]>>> = {};

function buildIndex(language: Language): Map<string, ShiftNameEntry[]> {
  const entriesByInitial = new Map<string, ShiftNameEntry[]>();
  for (const [shiftName, phrases] of Object.entries(TABLES[language])) {
    for (const phrase of listPhrases(phrases)) {
      appendToGroup(entriesByInitial, phrase.charAt(0), {
        phrase: phrase.replace(/[*?]$/, ''),
        shiftName: shiftName as ShiftName,
        isStem: phrase.endsWith('*'),
        isWeak: phrase.endsWith('?'),
      });
    }
  }
  return entriesByInitial;
}

/** The entries of `language` whose phrase starts with the folded character `initial`. */
export function listShiftNameEntries(language: Language, initial: string): readonly ShiftNameEntry[] {
  return (indexes[language] ??= buildIndex(language)).get(initial) ?? [];
}
