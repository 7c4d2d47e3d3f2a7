import type { Language } from '../../../schedule/languages';
import type { Preset } from '../../../schedule/types';
import { isInList } from '../../words/lexicon';
import { SHIFT_NAMES_BY_CODE, type ShiftName } from '../../words/shiftNames/shiftName';
import { splitText } from '../splitText';
import type { Keyword } from './keywordForms';
import { createPresetScanner, type PresetScanner, removeShiftWord } from './presetScanner';
import { scanShiftNames } from './scanShiftNames';

/** A preset's name, analyzed for the ways in which it may be said. */
export interface PresetName {
  presetId: string;
  folded: string;
  keywords: Keyword[];
  /** The kinds of shift that the name's words stand for. */
  shiftNames: readonly ShiftName[];
  /** True when the name says one thing, like "Night shift" and unlike "Night Bar" or "Bar 2". */
  isSimple: boolean;
  /** Folded: "ld" for "Long Day", "f" and "fd" for "Frühdienst". */
  initials: string[];
}

function listInitials({ text, lexicons }: PresetScanner, keywords: readonly Keyword[]): string[] {
  if (!text.words.every(({ script }) => script === 'latin' || script === 'cyrillic')) return [];
  const compoundInitials = text.words.map(
    (word) => word.text.charAt(0) + word.text.charAt(removeShiftWord(word.text, lexicons).length),
  );
  return [compoundInitials.join(''), keywords.map((keyword) => keyword.text.charAt(0)).join('')];
}

function listKeywords({ text, lexicons, stemsByWord }: PresetScanner): Keyword[] {
  return text.words
    .filter((word) => !isInList('shiftWords', word.text, lexicons))
    .filter((word) => word.text.length > 2 || !/\d[.-]?$/.test(text.folded.slice(0, word.start)))
    .filter((word) => word.script !== 'hiragana' || word.index === 0)
    .map((word) => ({ ...word, stems: stemsByWord[word.index] ?? [] }));
}

export function parsePresetName(preset: Preset, languages: readonly Language[]): PresetName {
  const scanner = createPresetScanner(splitText(preset.name.trim()), languages);
  const { folded } = scanner.text;
  const keywords = listKeywords(scanner);
  const matches = scanShiftNames(scanner);
  const isOnePhrase = matches.some(({ start, end }) => end - start === folded.length);
  const isSimple = isOnePhrase || keywords.length + Number(/\d/.test(folded)) <= 1;
  const codeNames = isSimple ? SHIFT_NAMES_BY_CODE.get(keywords[0]?.text ?? folded) : undefined;
  return {
    presetId: preset.id,
    folded,
    keywords,
    shiftNames: codeNames ?? matches.map((match) => match.shiftName),
    isSimple,
    initials: listInitials(scanner, keywords),
  };
}
