import type { Span } from '../../mentions';
import { JAPANESE_READINGS } from '../../words/names/japaneseReadings';
import type { Word } from '../splitText';
import { getHomophoneKey } from './homophones';
import { createMatches, type NameMatch } from './nameMatch';
import {
  findTitleEnd,
  isKnownName,
  isNameEnd,
  isOrdinaryWord,
  type NameScanner,
  sliceFolded,
} from './nameScanner';
import { romanize } from './soundKey';
import { findPartsByHomophone, getPartsBySound, type NamePart } from './teamIndex';

const MIN_NAME_LENGTH = 2;
const MAX_NAME_LENGTH = 4;
const MAX_KANA_NAME_LENGTH = 5;

const READING_BY_NAME = new Map(
  [...JAPANESE_READINGS.matchAll(/([^\sa-z]+)([a-z]+)/g)].map(([, name = '', reading = '']) => [
    getHomophoneKey(name),
    shortenVowels(reading),
  ]),
);

function shortenVowels(romanized: string): string {
  return romanized.replace(/ou|oh(?![aeiou])/g, 'o').replace(/(.)\1/g, '$1');
}

function findPartsByReading({ team }: NameScanner, reading: string | undefined): NamePart[] {
  if (!reading || !team.scripts.has('han')) return [];
  const parts = getPartsBySound(
    team,
    'reading',
    ({ text }) => READING_BY_NAME.get(getHomophoneKey(text)) ?? '',
  );
  return parts.get(reading) ?? [];
}

/** Merges the vowels that are pronounced alike: 혜진 and 해진. */
function getKoreanSoundKey(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u1162\u1164\u1168]/g, '\u1166')
    .replace(/[\u116b\u116c]/g, '\u1170')
    .replace(/\u1174/g, '\u1175');
}

/** Also drops the ㅎ that quick speech loses inside a word: 경호 and 경오. */
function getLooseKoreanSoundKey(name: string): string {
  return getKoreanSoundKey(name).replace(/(.)\u1112/g, '$1\u110b');
}

function findKoreanParts(scanner: NameScanner, spelling: string): NamePart[] {
  // A name of its own is no slip: 수연 is not 수현.
  const [keyKind, getKey] = isKnownName(scanner, spelling)
    ? ['korean', getKoreanSoundKey]
    : ['looseKorean', getLooseKoreanSoundKey];
  return getPartsBySound(scanner.team, keyKind, ({ text }) => getKey(text)).get(getKey(spelling)) ?? [];
}

function findParts(scanner: NameScanner, word: Word, span: Span): NamePart[] {
  const spelling = sliceFolded(scanner, span);
  if (word.script === 'hangul') return findKoreanParts(scanner, spelling);
  if (word.script !== 'han')
    return findPartsByReading(scanner, shortenVowels(romanize(spelling, word.script)));
  const parts = findPartsByHomophone(scanner.team, spelling);
  return parts.length > 0 || scanner.isChinese
    ? parts
    : findPartsByReading(scanner, READING_BY_NAME.get(getHomophoneKey(spelling)));
}

function listSpansFrom(start: number, word: Word, maxLength: number): Span[] {
  const spans: Span[] = [];
  for (let end = start + MIN_NAME_LENGTH; end <= Math.min(word.end, start + maxLength); end++) {
    spans.push({ start, end });
  }
  return spans;
}

function listPossibleNames(scanner: NameScanner, word: Word): Span[] {
  const listOffsets = (): number[] => Array.from(word.text, (_, index) => word.start + index);
  const hasTitle = ({ end }: Span): boolean => findTitleEnd(scanner, end) > end;
  switch (word.script) {
    case 'han':
      return listOffsets().flatMap((start) => listSpansFrom(start, word, MAX_NAME_LENGTH));
    case 'hangul':
      if (isOrdinaryWord(scanner, word.text)) return [];
      return listSpansFrom(word.start, word, MAX_NAME_LENGTH).filter(
        (span) => isNameEnd(scanner, span.end) || hasTitle(span),
      );
    case 'hiragana': {
      // Inside a run of hiragana, only an honorific shows where a name is.
      const starts = /さん|くん|ちゃん/.test(word.text.slice(MIN_NAME_LENGTH)) ? listOffsets() : [word.start];
      return starts
        .flatMap((start) => listSpansFrom(start, word, MAX_KANA_NAME_LENGTH))
        .filter(
          (span) => hasTitle(span) || (span.start === word.start && span.end - span.start > MIN_NAME_LENGTH),
        );
    }
    case 'katakana':
    case 'latin':
      return scanner.team.scripts.has('han') ? [word] : [];
    default:
      return [];
  }
}

/** Dictation often writes a Chinese, Japanese or Korean name with other characters of the same sound. */
export function listUnspacedHomophones(scanner: NameScanner, word: Word): NameMatch[] {
  return listPossibleNames(scanner, word).flatMap((span) => {
    const spelling = sliceFolded(scanner, span);
    if (scanner.team.partsByText.has(spelling) || isOrdinaryWord(scanner, spelling)) return [];
    return createMatches(span, findParts(scanner, word, span), { isApproximate: true });
  });
}
