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
  const next = scanner.text.words[word.index + 1];
  const precedesNoun =
    next !== undefined && (next.isCapitalized || isInList('shiftWords', next.text, scanner.lexicons));
  const isWholeName =
    isKnownName(scanner, word.text) || (word.isCapitalized && /[ao]s$/.test(word.text) && !precedesNoun);
  const isWholeWord = !word.isCapitalized && isOrdinaryWord(scanner, word.text);
  return isWholeName || isWholeWord ? [word] : listNameSpans(scanner, word);
}
