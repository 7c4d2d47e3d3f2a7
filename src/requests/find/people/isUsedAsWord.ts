import { WORD_NAMES } from '../../words/names/wordNames';
import { getTokenBefore, isLowerCase, isSentenceStart, isSpacedScript, type Word } from '../splitText';
import type { NameMatch } from './nameMatch';
import { includeTitles, isOrdinaryWord, type NameScanner, sliceFolded } from './nameScanner';

/** Whoever types several sentences with periods and capitals gives a name its capital too. */
const CAREFUL_TEXT = /^\p{Lu}.*\p{Ll}[.!?] \p{Lu}/u;

/** True for the nouns of "the bill" and "con dolores", beside Bill and Dolores. */
function isListedNoun(
  { text, languages }: NameScanner,
  word: Word,
  match: NameMatch,
  matches: readonly NameMatch[],
): boolean {
  const wordNames = WORD_NAMES[languages[0] ?? 'en'];
  const isListed = ({ parts }: NameMatch): boolean => parts.every((part) => wordNames?.names.has(part.text));
  if (!wordNames || !isLowerCase(word) || !isListed(match)) return false;
  const capitalizesNames = matches.every(
    (other) => isListed(other) || text.wordAt[other.start]?.isCapitalized,
  );
  return (
    wordNames.determiners.has(getTokenBefore(text, word.start)) ||
    (capitalizesNames && CAREFUL_TEXT.test(text.original)) ||
    (match.isApproximate && !match.parts.some((part) => part.isFirst))
  );
}

/** True for the verbs of "Will will work" and "Mark Ana off", and for "a long day" beside Kim Long. */
export function isUsedAsWord(scanner: NameScanner, match: NameMatch, matches: readonly NameMatch[]): boolean {
  const { text, chart } = scanner;
  const word = text.wordAt[match.start];
  if (!word || !isSpacedScript(word.script) || match.end > word.end) return false;
  if (isListedNoun(scanner, word, match, matches)) return true;
  const capitalizesNames =
    scanner.hasCapitals && matches.some((other) => text.wordAt[other.start]?.isCapitalized);
  const lacksCapital = capitalizesNames && isLowerCase(word);
  if (!isOrdinaryWord(scanner, word.text)) return match.isApproximate && lacksCapital;
  if (lacksCapital) return true;

  const isOtherName = (other: NameMatch): boolean => !isOrdinaryWord(scanner, sliceFolded(scanner, other));
  const followsName = matches.some((other) => other.end === word.start - 1 && text.folded[other.end] === ' ');
  const precedesName = matches.some(
    (other) => other.start === word.end + 1 && text.folded[word.end] === ' ' && isOtherName(other),
  );
  const isDay = chart.hasItemAt('day', word.start);
  if (
    word.script === 'latin' &&
    !isDay &&
    ((followsName && !word.isCapitalized) || (precedesName && isSentenceStart(text, word.start)))
  ) {
    return true;
  }
  return (
    !word.isCapitalized &&
    !match.parts.some((part) => part.isFirst) &&
    !includeTitles(scanner, match).hasTitle
  );
}
