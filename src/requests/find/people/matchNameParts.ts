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
import { findPartsByLooseSound, findPartsBySound, type NamePart } from './teamIndex';

/** A span of the folded text, and the parts of members' names that it fits. */
export interface NameMatch extends Span {
  parts: NamePart[];
  isInflected: boolean;
  isApproximate: boolean;
}

function createMatch({ start, end }: Span, parts: NamePart[], flags: Partial<NameMatch> = {}): NameMatch[] {
  return parts.length > 0 ? [{ start, end, parts, isInflected: false, isApproximate: false, ...flags }] : [];
}

/** "Andreas Schicht" may be Andrea's, but "Andreas hat frei" is about Andreas. */
function mayHaveAffix(scanner: NameScanner, word: Word): boolean {
  const next = scanner.text.words[word.index + 1];
  if (
    word.isCapitalized &&
    /[ao]s$/.test(word.text) &&
    !next?.isCapitalized &&
    !isInList('shiftWords', next?.text ?? '', scanner.lexicons)
  )
    return false;
  return !isKnownName(scanner, word.text) && (word.isCapitalized || !isOrdinaryWord(scanner, word.text));
}

function matchExactly(scanner: NameScanner, word: Word): NameMatch[] {
  const { partsByText } = scanner.team;
  const wholeWordParts = partsByText.get(word.text);
  if (wholeWordParts) return createMatch(word, wholeWordParts);
  if (word.script === 'cyrillic') {
    const parts = listRussianNominatives(word.text).flatMap((name) => partsByText.get(name) ?? []);
    return createMatch(word, parts, { isInflected: true });
  }
  if (!mayHaveAffix(scanner, word)) return [];
  return listNameSpans(scanner, word)
    .flatMap((span) =>
      createMatch(span, partsByText.get(scanner.text.folded.slice(span.start, span.end)) ?? []),
    )
    .slice(0, 1);
}

/** A name that dictation wrote as two words: "i laria", "عبد الله". */
function matchWordPair({ text, team }: NameScanner, word: Word): NameMatch[] {
  const next = text.words[word.index + 1];
  if (!next || text.folded.slice(word.end, next.start) !== ' ' || word.text.length + next.text.length < 5)
    return [];
  return createMatch({ start: word.start, end: next.end }, team.partsByText.get(word.text + next.text) ?? []);
}

function findSimilarParts(scanner: NameScanner, spelling: string, word: Word): NamePart[] {
  const { team, lexicons } = scanner;
  const equalSoundingParts = findPartsBySound(team, spelling, word.script).filter(
    (part) => part.text.length > 1,
  );
  // A spelling that is a name of its own is no slip: Marta is not Maria.
  if (equalSoundingParts.length > 0 || isKnownName(scanner, spelling) || isKnownName(scanner, word.text))
    return equalSoundingParts;
  const slips = (team.partsByInitial.get(spelling.charAt(0)) ?? []).filter((part) =>
    isSlipOf(spelling, part.text),
  );
  return slips.length > 0 || spelling.length < 4
    ? slips
    : lexicons.slice(0, 1).flatMap((lexicon) => findPartsByLooseSound(team, spelling, lexicon));
}

function matchApproximately(scanner: NameScanner, word: Word): NameMatch[] {
  if (word.text.length < 2 || word.script === 'han') return [];
  if (isOrdinaryWord(scanner, word.text)) {
    // पूजा means "worship", and is also how Pooja is written.
    const parts =
      word.script === 'devanagari' && word.text.length >= 4
        ? findPartsBySound(scanner.team, word.text, word.script).filter(
            (part) => part.isFirst && part.script === 'latin' && part.text.length >= 5,
          )
        : [];
    return createMatch(word, parts, { isApproximate: true });
  }
  // Hiragana runs on into its particle.
  const spans =
    word.script === 'hiragana' ? listNameSpans(scanner, word).reverse() : listNameSpans(scanner, word);
  for (const span of mayHaveAffix(scanner, word) ? spans : [word]) {
    const spelling = scanner.text.folded.slice(span.start, span.end);
    if (isOrdinaryWord(scanner, spelling)) return [];
    const parts = findSimilarParts(scanner, spelling, word);
    if (parts.length > 0) return createMatch(span, parts, { isApproximate: true });
  }
  const nominatives = word.script === 'cyrillic' ? listRussianNominatives(word.text) : [];
  const knownNames = nominatives.filter((name) => isKnownName(scanner, name));
  const parts = (knownNames.length > 0 ? knownNames : nominatives).flatMap((name) =>
    findSimilarParts(scanner, name, word),
  );
  return createMatch(word, parts, { isApproximate: true, isInflected: true });
}

/** In a script without spaces a name's letters also occur inside other words and names. */
function standsAlone(scanner: NameScanner, part: NamePart, word: Word, span: Span): boolean {
  const { text, chart, lexicons } = scanner;
  const { hasTitle, start: titleStart } = includeTitles(scanner, span);
  const isAtStart = span.start === word.start || chart.isItemBoundary(span.start);
  const isAtEnd =
    isNameEnd(scanner, span.end) ||
    chart.isItemBoundary(span.end) ||
    findTitleEnd(scanner, span.end) > span.end;
  const isChinese = word.script === 'han' && scanner.isChinese;

  // 李小明 is not 王小明.
  if (
    isChinese &&
    part.isFragment &&
    !part.isFirst &&
    isInList('surnames', text.folded.charAt(titleStart - 1), lexicons)
  )
    return false;
  if (part.text.length === 1 && part.isFragment) return hasTitle && (isAtStart || isChinese);
  if (isChinese && part.isFragment) return !part.isFirst;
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
      ? [...matchExactly(scanner, word), ...matchWordPair(scanner, word)]
      : matchInsideWord(scanner, word);
    return matches.length > 0 ? matches : matchApproximately(scanner, word);
  });
}
