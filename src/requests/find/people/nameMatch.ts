import type { Span } from '../../mentions';
import { isInList } from '../../words/lexicon';
import type { Word } from '../splitText';
import { isKnownName, isOrdinaryWord, listNameSpans, type NameScanner } from './nameScanner';
import type { NamePart } from './teamIndex';

/** A span of the folded text, and the parts of members' names that it fits. */
export interface NameMatch extends Span {
  parts: NamePart[];
  isInflected: boolean;
  isApproximate: boolean;
}

/** One match, or none when `parts` is empty. */
export function createMatches(
  { start, end }: Span,
  parts: NamePart[] = [],
  { isInflected = false, isApproximate = false } = {},
): NameMatch[] {
  return parts.length > 0 ? [{ start, end, parts, isInflected, isApproximate }] : [];
}

/** The spans of `word` that may be a member's name. "Andreas Schicht" may be Andrea's, but "Andreas hat frei" is not about her. */
export function listMemberSpans(scanner: NameScanner, word: Word): Span[] {
  const { text, chart, team, lexicons } = scanner;
  const next = text.folded[word.end] === ' ' ? text.wordAt[word.end + 1] : undefined;
  const precedesShift =
    next !== undefined && next.text.length > 3 && isInList('shiftWords', next.text, lexicons);
  const precedesNoun = next !== undefined && (next.isCapitalized || chart.hasItemAt('weekday', next.start));
  const isWholeName =
    isKnownName(scanner, word.text) || (word.isCapitalized && /[ao]s$/.test(word.text) && !precedesNoun);
  // وزيد is "and add" by itself, but "and Zaid" after another name.
  const continuesNames =
    word.text.startsWith('و') && team.partsByText.has(text.words[word.index - 1]?.text ?? '');
  const isWholeWord = !word.isCapitalized && !continuesNames && isOrdinaryWord(scanner, word.text);
  const isPossessive = precedesShift && word.text.endsWith('s');
  return (isWholeName && !isPossessive) || isWholeWord ? [word] : listNameSpans(scanner, word);
}
