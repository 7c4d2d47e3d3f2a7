import type { Span } from '../../mentions';
import { JAPANESE_READINGS } from '../../words/names/japaneseReadings';
import type { Script, Word } from '../splitText';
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
const PARTICLE = /[はがをにとのも]/;

const READING_BY_NAME = new Map(
  [...JAPANESE_READINGS.matchAll(/([^\sa-z]+)([a-z]+)/g)].map(([, name = '', reading = '']) => [
    getHomophoneKey(name),
    shortenVowels(reading),
  ]),
);

function shortenVowels(romanized: string): string {
  return romanized.replace(/ou|oh(?![aeiou])/g, 'o').replace(/(.)\1/g, '$1');
}

function getReading(name: string, script: Script): string {
  if (script === 'han') return READING_BY_NAME.get(getHomophoneKey(name)) ?? '';
  return shortenVowels(romanize(name, script));
}

function findPartsByReading({ team }: NameScanner, spelling: string, script: Script): NamePart[] {
  const reading = getReading(spelling, script);
  if (reading === '') return [];
  const parts = getPartsBySound(team, 'reading', (part) => getReading(part.text, part.script)).get(reading);
  return parts?.filter((part) => script === 'han' || part.script !== script) ?? [];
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
  if (word.script !== 'han') return findPartsByReading(scanner, spelling, word.script);
  const variants = findPartsByHomophone(scanner.team, spelling);
  const parts = variants.length > 0 ? variants : findPartsByReading(scanner, spelling, word.script);
  // 山田花子 is also called 山ちゃん or 花ちゃん.
  const isPetName = parts.length === 0 && scanner.text.folded.startsWith('ちゃん', span.end);
  return isPetName ? (scanner.team.partsByInitial.get(spelling) ?? []) : parts;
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
      if (scanner.isChinese) return [];
      if (word.text.length === 1) return hasTitle(word) ? [word] : [];
      return listOffsets().flatMap((start) => listSpansFrom(start, word, MAX_NAME_LENGTH));
    case 'hangul':
      if (isOrdinaryWord(scanner, word.text)) return [];
      return listSpansFrom(word.start, word, MAX_NAME_LENGTH).filter(
        (span) => isNameEnd(scanner, span.end) || hasTitle(span),
      );
    case 'hiragana': {
      // Inside a run of hiragana, only an honorific or a particle shows where a name ends.
      const isDelimited = ({ start, end }: Span): boolean =>
        end - start > MIN_NAME_LENGTH &&
        (start === word.start || PARTICLE.test(scanner.text.folded.charAt(end)));
      const mayHaveTitle = /さん|くん|ちゃん/.test(word.text);
      return listOffsets()
        .flatMap((start) => listSpansFrom(start, word, MAX_KANA_NAME_LENGTH))
        .filter((span) => isDelimited(span) || ((mayHaveTitle || span.end === word.end) && hasTitle(span)));
    }
    case 'katakana':
    case 'latin':
      return scanner.team.scripts.has('han') ? [word] : [];
    default:
      return [];
  }
}

/** Dictation often writes a Japanese or Korean name with other characters of the same sound. */
export function listUnspacedHomophones(scanner: NameScanner, word: Word): NameMatch[] {
  return listPossibleNames(scanner, word).flatMap((span) => {
    const spelling = sliceFolded(scanner, span);
    const isWord = spelling.length > 1 && isOrdinaryWord(scanner, spelling);
    if (isWord || scanner.team.partsByText.has(spelling)) return [];
    return createMatches(span, findParts(scanner, word, span), { isApproximate: true });
  });
}
