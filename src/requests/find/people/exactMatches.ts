import type { Span } from '../../mentions';
import { isInList } from '../../words/lexicon';
import { isSpacedScript, type Word } from '../splitText';
import { createMatches, listMemberSpans, type NameMatch } from './nameMatch';
import {
  includeTitles,
  isNameEnd,
  isOrdinaryWord,
  isSeparateWord,
  type NameScanner,
  sliceFolded,
} from './nameScanner';
import { listRussianNominatives } from './russianForms';
import type { NamePart } from './teamIndex';

const MIN_WORD_PAIR_LENGTH = 5;
const COMPOUND_SURNAMES = '欧阳 歐陽 司马 上官 诸葛 司徒 东方 皇甫 慕容 夏侯 令狐 尉迟 端木'.split(' ');

function matchWord(scanner: NameScanner, word: Word): NameMatch[] {
  const { partsByText } = scanner.team;
  const span = listMemberSpans(scanner, word).find((candidate) =>
    partsByText.has(sliceFolded(scanner, candidate)),
  );
  if (span) return createMatches(span, partsByText.get(sliceFolded(scanner, span)));
  const nominatives = word.script === 'cyrillic' ? listRussianNominatives(word.text) : [];
  const parts = nominatives.flatMap((name) => partsByText.get(name) ?? []);
  return createMatches(word, parts, { isInflected: true });
}

/** A name that was written as two words: "i laria", "عبد الله". */
function matchWordPair({ text, team }: NameScanner, word: Word): NameMatch[] {
  const next = text.folded[word.end] === ' ' ? text.wordAt[word.end + 1] : undefined;
  if (!next || word.text.length + next.text.length < MIN_WORD_PAIR_LENGTH) return [];
  return createMatches({ start: word.start, end: next.end }, team.partsByText.get(word.text + next.text));
}

/** Without spaces a name's letters also occur inside other words, and the shorter the name, the more often. */
function isStandalone(scanner: NameScanner, part: NamePart, word: Word, span: Span): boolean {
  const { text, chart, lexicons } = scanner;
  const { length } = part.text;
  const titled = includeTitles(scanner, span);
  const isAtStart = span.start === word.start || chart.isItemBoundary(span.start);
  const isAtEnd = titled.end > span.end || isNameEnd(scanner, span.end) || chart.isItemBoundary(span.end);

  if (word.script === 'han' && scanner.isChinese) {
    if (!part.isFragment) return length > 1 || titled.hasTitle || (isAtStart && isAtEnd);
    // 天天 is "every day" before it is a pet name of 王天.
    if (part.text[0] === part.text[1] && isOrdinaryWord(scanner, part.text)) return false;
    // 李小明 is not 王小明.
    if (!part.isFirst && isInList('surnames', text.folded.charAt(titled.start - 1), lexicons)) return false;
    return length === 1 ? titled.hasTitle : !part.isFirst || COMPOUND_SURNAMES.includes(part.text);
  }
  // A Korean given name of one syllable takes 이 before its particle: 산이가.
  if (length === 1 && word.script === 'hangul' && !part.isFirst) {
    const isNameForm = /^.(이|$)/.test(word.text) && !isOrdinaryWord(scanner, word.text);
    return span.start === word.start && isAtEnd && (titled.hasTitle || isNameForm);
  }
  if (length === 1 && part.isFragment) return isAtStart && titled.hasTitle;
  if (word.script === 'katakana' || (length === 1 && word.script === 'han')) {
    // Terse Japanese joins a name to the next word: 林削除, アンナシフト.
    const followsWord = isSeparateWord(scanner, text.folded.slice(word.start, span.start));
    const precedesWord = isSeparateWord(scanner, text.folded.slice(span.end, word.end));
    return (isAtStart || followsWord) && (isAtEnd || precedesWord || length > 3);
  }
  if (length === 1) return isAtStart && isAtEnd && (word.script !== 'hiragana' || titled.hasTitle);
  // No word starts with ん or a small kana: さくらんぼ is not さくら.
  if (word.script === 'hiragana' && /^(ん[^とち]|[ゃゅょ])/.test(text.folded.slice(span.end, span.end + 2)))
    return false;
  if (length > 2 || word.script === 'han') return true;
  if (word.script === 'hangul') return isAtStart && (isAtEnd || !isOrdinaryWord(scanner, word.text));

  const isParticle = (offset: number): boolean =>
    isInList('nameSuffixes', text.folded.charAt(offset), lexicons);
  const isSubject = /[はが]/.test(text.folded.charAt(span.end));
  return (
    titled.hasTitle ||
    isSubject ||
    ((isAtStart || isParticle(span.start - 1)) && (isAtEnd || isParticle(span.end)))
  );
}

function matchInsideWord(scanner: NameScanner, word: Word): NameMatch[] {
  const { folded } = scanner.text;
  const matches: NameMatch[] = [];
  for (let start = word.start; start < word.end; start++) {
    const parts =
      scanner.team.partsByInitial
        .get(folded.charAt(start))
        ?.filter((part) => folded.startsWith(part.text, start)) ?? [];
    for (const name of new Set(parts.map((part) => part.text))) {
      const span = { start, end: start + name.length };
      const fittingParts = parts.filter(
        (part) => part.text === name && isStandalone(scanner, part, word, span),
      );
      matches.push(...createMatches(span, fittingParts));
    }
  }
  return matches;
}

/** The names that start in `word` and are spelled as in the team list, endings and particles aside. */
export function listExactMatches(scanner: NameScanner, word: Word): NameMatch[] {
  return isSpacedScript(word.script)
    ? [...matchWord(scanner, word), ...matchWordPair(scanner, word)]
    : matchInsideWord(scanner, word);
}
