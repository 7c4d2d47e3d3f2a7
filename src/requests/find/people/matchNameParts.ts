import type { Span } from '../../mentions';
import { isInList } from '../../words/lexicon';
import { isSpacedScript, type Word } from '../splitText';
import {
  findTitleEnd,
  includeTitles,
  isKnownName,
  isNameEnd,
  isOrdinaryWord,
  listNameSpans,
  type NameScanner,
} from './nameScanner';
import { listRussianNominatives } from './russianForms';
import { isSlipOf } from '../spelling';
import { findPartsBySound, type NamePart } from './teamIndex';

/** A span of the folded text, and the parts of members' names that it fits. */
export interface NameMatch extends Span {
  parts: NamePart[];
  isInflected: boolean;
  isApproximate: boolean;
}

function createMatch({ start, end }: Span, parts: NamePart[], flags: Partial<NameMatch> = {}): NameMatch[] {
  return parts.length > 0 ? [{ start, end, parts, isInflected: false, isApproximate: false, ...flags }] : [];
}

function matchExactly(scanner: NameScanner, word: Word): NameMatch[] {
  const { partsByText } = scanner.team;
  const wholeWordParts = partsByText.get(word.text);
  if (wholeWordParts) return createMatch(word, wholeWordParts);
  if (word.script === 'cyrillic') {
    const parts = listRussianNominatives(word.text).flatMap((name) => partsByText.get(name) ?? []);
    return createMatch(word, parts, { isInflected: true });
  }
  // "Andreas" is not Andrea with an ending.
  if (isKnownName(scanner, word.text) || (!word.isCapitalized && isOrdinaryWord(scanner, word.text)))
    return [];
  return listNameSpans(scanner, word)
    .flatMap((span) =>
      createMatch(span, partsByText.get(scanner.text.folded.slice(span.start, span.end)) ?? []),
    )
    .slice(0, 1);
}

function findSimilarParts(scanner: NameScanner, spelling: string, word: Word): NamePart[] {
  const equalSoundingParts = findPartsBySound(scanner.team, spelling, word.script).filter(
    (part) => part.text.length > 1,
  );
  if (equalSoundingParts.length > 0 || isKnownName(scanner, spelling) || isKnownName(scanner, word.text))
    return equalSoundingParts;
  return (scanner.team.partsByInitial.get(spelling.charAt(0)) ?? []).filter((part) =>
    isSlipOf(spelling, part.text),
  );
}

function matchApproximately(scanner: NameScanner, word: Word): NameMatch[] {
  if (word.text.length < 2 || word.script === 'han' || isOrdinaryWord(scanner, word.text)) return [];
  for (const span of listNameSpans(scanner, word)) {
    const spelling = scanner.text.folded.slice(span.start, span.end);
    if (isOrdinaryWord(scanner, spelling)) return [];
    // Korean syllables that sound alike in Latin letters make different names.
    const parts = findSimilarParts(scanner, spelling, word).filter(
      (part) => word.script !== 'hangul' || part.script !== 'hangul',
    );
    if (parts.length > 0) return createMatch(span, parts, { isApproximate: true });
  }
  const nominatives = word.script === 'cyrillic' ? listRussianNominatives(word.text) : [];
  const parts = nominatives.flatMap((name) => findSimilarParts(scanner, name, word));
  return createMatch(word, parts, { isApproximate: true, isInflected: true });
}

/** In a script without spaces a name's letters also occur inside other words and names. */
function standsAlone(scanner: NameScanner, part: NamePart, word: Word, span: Span): boolean {
  const { text, chart, lexicons } = scanner;
  const { hasTitle } = includeTitles(scanner, span);
  const isAtStart = span.start === word.start || chart.isItemBoundary(span.start);
  const isAtEnd =
    isNameEnd(scanner, span.end) ||
    chart.isItemBoundary(span.end) ||
    findTitleEnd(scanner, span.end) > span.end;
  const isChinese = word.script === 'han' && scanner.isChinese;

  if (part.text.length === 1 && part.isFragment) return hasTitle && (isAtStart || isChinese);
  // 李小明 is not 王小明.
  if (isChinese && part.isFragment)
    return !part.isFirst && !isInList('surnames', text.folded.charAt(span.start - 1), lexicons);
  if (isChinese) return part.text.length > 1 || hasTitle || (isAtStart && isAtEnd);
  if (word.script === 'hiragana')
    return (
      part.text.length > 2 ||
      hasTitle ||
      (part.text.length > 1 &&
        (isAtStart || isInList('nameSuffixes', text.folded.charAt(span.start - 1), lexicons)) &&
        (isAtEnd || isInList('nameSuffixes', text.folded.charAt(span.end), lexicons)))
    );
  if (word.script === 'katakana' || part.text.length === 1) return isAtStart && isAtEnd;
  if (word.script === 'hangul')
    return part.text.length > 2 || (isAtStart && (isAtEnd || !isOrdinaryWord(scanner, word.text)));
  return true;
}

function matchInsideWord(scanner: NameScanner, word: Word): NameMatch[] {
  const { text, team } = scanner;
  const matches: NameMatch[] = [];
  for (let start = word.start; start < word.end; start++) {
    const parts = (team.partsByInitial.get(text.folded.charAt(start)) ?? []).filter((part) =>
      text.folded.startsWith(part.text, start),
    );
    for (const length of new Set(parts.map((part) => part.text.length))) {
      const span = { start, end: start + length };
      matches.push(
        ...createMatch(
          span,
          parts.filter((part) => part.text.length === length && standsAlone(scanner, part, word, span)),
        ),
      );
    }
  }
  return matches;
}

/** Every word, or part of a word, that fits a part of a member's name. In order of start. */
export function matchNameParts(scanner: NameScanner): NameMatch[] {
  return scanner.text.words.flatMap((word) => {
    const matches = isSpacedScript(word.script)
      ? matchExactly(scanner, word)
      : matchInsideWord(scanner, word);
    return matches.length > 0 ? matches : matchApproximately(scanner, word);
  });
}
