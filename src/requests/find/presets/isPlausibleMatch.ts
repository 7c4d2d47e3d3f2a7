import type { Span } from '../../mentions';
import { isInList } from '../../words/lexicon';
import { isInVocabulary } from '../../words/vocabulary';
import { type Candidate, spansOverlap } from '../candidates';
import { isSentenceStart, isSpacedScript, type Word } from '../splitText';
import { type PresetMatch, RANKS } from './matchPresetName';
import { includeShiftNoun, type PresetScanner } from './presetScanner';

/** Chinese verbs that take a one-character shift: 上早, 转夜. */
const SHIFT_VERBS = '上值排改转轉倒是换換成';

/** The preset "A" is meant in "Ana on A", "shift a" and "Mon a,", but not in "a break". */
function isCodeLetter(scanner: PresetScanner, word: Word): boolean {
  const { text, languages } = scanner;
  const { start, end } = word;
  if (/['\d]/.test(text.folded.charAt(start - 1))) return false;
  // Turkish attaches its endings with an apostrophe: "B'de".
  if (text.folded[end] === "'") return languages[0] === 'tr';
  const isProperNoun = word.isCapitalized && !isSentenceStart(text, start);
  const precedesWord = text.wordAt[end + 1]?.script === word.script && text.folded[end] === ' ';
  const withNoun = includeShiftNoun(scanner, word);
  if (isProperNoun || !precedesWord || (withNoun && (withNoun.start < start || word.isCapitalized)))
    return true;
  return !isInVocabulary('commonWords', word.text, languages.slice(0, 1));
}

/** True for the 火曜昼 that ends in the `part` 昼. */
function isDayWithPart({ start, end, mention }: Candidate, part: Span): boolean {
  return (
    mention?.type === 'day' &&
    mention.expression.kind !== 'relative' &&
    mention.dayPart !== undefined &&
    start < part.start &&
    end === part.end
  );
}

/** True when one character of a script without spaces is no part of a longer word: the 早 of "早：田中", not of "早退". */
function isStandaloneCharacter(
  { text, lexicons }: PresetScanner,
  { start, end }: Span,
  others: readonly Candidate[],
): boolean {
  const word = text.wordAt[start];
  const rest = text.folded.slice(end, text.wordAt[end]?.end ?? end);
  const isAtStart =
    word?.start === start ||
    SHIFT_VERBS.includes(text.folded.charAt(start - 1)) ||
    others.some((other) => other.end === start || isDayWithPart(other, { start, end }));
  const particle = word?.script === 'hangul' ? rest : rest.charAt(0);
  const isAtEnd =
    rest === '' ||
    isInList('nameSuffixes', particle, lexicons) ||
    others.some((other) => other.start === end);
  return isAtStart && isAtEnd;
}

/** The M of "lunes M" is no Tuesday. */
function isBesideWrittenDay(match: Span, others: readonly Candidate[]): boolean {
  return others.some(
    ({ start, end, mention }) =>
      mention?.type === 'day' &&
      end - start > 1 &&
      [1, 2].includes(Math.max(match.start - end, start - match.end)),
  );
}

/** False when the words of `match` are more likely something else. `others` are the people, days and times. */
export function isPlausibleMatch(
  scanner: PresetScanner,
  match: PresetMatch,
  others: readonly Candidate[],
): boolean {
  const rivals = others.filter((other) => spansOverlap(other, match));
  const isMemberName = rivals.some(
    ({ start, end, mention }) =>
      mention?.type === 'person' && !mention.isApproximate && end >= match.end && end - start > 1,
  );
  if (isMemberName && match.rank > RANKS.wholeName) return false;
  const isInexact = match.isWeak || match.rank >= RANKS.shortened;
  if (
    isInexact &&
    rivals.length > 0 &&
    !(match.rank === RANKS.initials && isBesideWrittenDay(match, others))
  ) {
    return false;
  }
  const word = scanner.text.wordAt[match.start];
  if (!word || match.end - match.start > 1) return true;
  return isSpacedScript(word.script)
    ? isCodeLetter(scanner, word)
    : isStandaloneCharacter(scanner, match, others);
}
