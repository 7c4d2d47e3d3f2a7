import type { Language } from '../../../schedule/languages';
import type { Span } from '../../mentions';
import { SHIFT_NAMES_BY_CODE, type ShiftName } from '../../words/shiftNames/shiftName';
import { listShiftNameEntries } from '../../words/shiftNames/shiftNameIndex';
import { scoreCoverage, selectCandidates } from '../candidates';
import { isSpacedScript, splitText, type Word } from '../splitText';
import {
  createPresetScanner,
  includeShiftNoun,
  isTokenBoundary,
  listWordStarts,
  type PresetScanner,
} from './presetScanner';

/** A digit that is no part of a longer number, a time or a range, with its ordinal suffix: "2nd", "2.º", "2-ю". */
const SHIFT_NUMBER =
  /(^|[^\d:/.a-z-])([123])(\.?(?:st|nd|rd|ere|eme|er|do|ro|te|[oeª°])|-?(?:ая|ую|ои|я|ю|и))?\.?(?![\da-zа-я]|[:/,]\d| ?- ?\d)/g;

/** The first half of "Samstagnacht". */
const GERMAN_WEEKDAY = /^((mon|diens|donners|frei|sams|sonn)tag|mittwoch)(?=....)/;

/** Words that name a kind of shift. */
export interface ShiftNameMatch extends Span {
  shiftName: ShiftName;
  isWeak: boolean;
}

function listPhraseStarts(word: Word): number[] {
  if (!isSpacedScript(word.script)) return Array.from(word.text, (_, index) => word.start + index);
  const [weekday] = GERMAN_WEEKDAY.exec(word.text) ?? [];
  return weekday ? [word.start + weekday.length] : listWordStarts(word);
}

function matchEntries({ text, languages }: PresetScanner, offset: number): ShiftNameMatch[] {
  const word = text.wordAt[offset];
  const start = word?.script === 'arabic' ? word.start : offset;
  const matches: ShiftNameMatch[] = [];
  for (const language of languages) {
    for (const entry of listShiftNameEntries(language, text.folded.charAt(offset))) {
      if (!text.folded.startsWith(entry.phrase, offset)) continue;
      const phraseEnd = offset + entry.phrase.length;
      const end = entry.isStem ? (text.wordAt[phraseEnd - 1]?.end ?? phraseEnd) : phraseEnd;
      if (isTokenBoundary(text, end))
        matches.push({ start, end, shiftName: entry.shiftName, isWeak: entry.isWeak });
    }
  }
  return matches;
}

function matchNumbers(scanner: PresetScanner): ShiftNameMatch[] {
  return [...scanner.text.folded.matchAll(SHIFT_NUMBER)].flatMap((match) => {
    const [matchedText, before = '', digit = '', suffix] = match;
    const numeral = { start: match.index + before.length, end: match.index + matchedText.length };
    const [shiftName] = SHIFT_NAMES_BY_CODE.get(digit) ?? [];
    const isOrdinal = suffix !== undefined || includeShiftNoun(scanner, numeral) !== null;
    return [
      ...matchEntries(scanner, numeral.start),
      ...(shiftName && isOrdinal ? [{ ...numeral, shiftName, isWeak: false }] : []),
    ];
  });
}

/** True for the kinds that only number or letter a shift. */
function isSerialName(shiftName: ShiftName): boolean {
  return ['first', 'second', 'third', 'letterA', 'letterB', 'letterC'].includes(shiftName);
}

/** The words for kinds of shift in the scanner's text, without overlap. */
export function scanShiftNames(scanner: PresetScanner): ShiftNameMatch[] {
  const { words, folded } = scanner.text;
  const wordMatches = words.flatMap(listPhraseStarts).flatMap((offset) => matchEntries(scanner, offset));
  const matches = [...wordMatches, ...matchNumbers(scanner)].map((match) => {
    const withNoun = match.isWeak || isSerialName(match.shiftName) ? includeShiftNoun(scanner, match) : null;
    return withNoun ? { ...match, ...withNoun, isWeak: false } : match;
  });
  return selectCandidates(
    matches.map((match) => ({ ...match, score: scoreCoverage(folded.slice(match.start, match.end)) })),
  );
}

/** True when the whole of `phrase` names a kind of shift. */
export function isShiftName(phrase: string, languages: readonly Language[]): boolean {
  const text = splitText(phrase);
  return scanShiftNames(createPresetScanner(text, languages)).some(
    ({ start, end, isWeak }) => !isWeak && end - start === text.folded.length,
  );
}
