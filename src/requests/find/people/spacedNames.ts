import type { Span } from '../../mentions';
import { isInList } from '../../words/lexicon';
import { isInVocabulary, listEdgePatterns } from '../../words/vocabulary';
import { getTokenAt, isLowerCase, isSentenceStart, type Word } from '../splitText';
import {
  isKnownName,
  isOrdinaryWord,
  isTitleWord,
  listNameSpans,
  type NameScanner,
  sliceFolded,
  type UnknownName,
} from './nameScanner';
import { listRussianNominatives } from './russianForms';

/** A name with one of the endings that hardly any name has as its own. */
const TURKISH_INFLECTED_NAME = /^(..+[aeiou])(n[iu]n|yl[ae]|y[iu])$/;

/** The word without an attached prefix or particle. Null when what is left is an ordinary word. */
function findNameInWord(scanner: NameScanner, word: Word): Span | null {
  const spans = listNameSpans(scanner, word).filter((span) => span === word || span.end - span.start > 2);
  const { text, languages, lexicons } = scanner;
  // Turkish endings are often typed without their apostrophe.
  const mayHaveEnding = languages[0] === 'tr' && text.folded[word.end] !== "'";
  // "Hannes" is a name, but "Hannes Schicht" may be Hanne's.
  const mayBePossessive =
    isInList('shiftWords', getTokenAt(text, word.end), lexicons) ||
    (languages[0] === 'de' && !/[ao]s$/.test(word.text));
  if (word.isCapitalized && !mayHaveEnding && !mayBePossessive) return word;
  const knownName = spans.find((span) => isKnownName(scanner, sliceFolded(scanner, span)));
  if (knownName) return knownName;
  const [, turkishName] =
    (word.isCapitalized && mayHaveEnding && TURKISH_INFLECTED_NAME.exec(word.text)) || [];
  if (turkishName) return { start: word.start, end: word.start + turkishName.length };
  return !word.isCapitalized && spans.some((span) => isOrdinaryWord(scanner, sliceFolded(scanner, span)))
    ? null
    : word;
}

/** The "و" that joins a name to the one before it, or a prefix that a tatweel sets apart. */
function hasArabicPrefix({ text, team }: NameScanner, word: Word): boolean {
  const followsMember = team.partsByText.has(text.words[word.index - 1]?.text ?? '');
  return (
    text.original[(text.starts[word.start] ?? 0) + 1] === 'ـ' || (followsMember && /^[ول].../.test(word.text))
  );
}

/** The possible name in a word of a script with spaces. */
export function listSpacedNames(scanner: NameScanner, word: Word): UnknownName[] {
  const { text, languages } = scanner;
  // German capitalizes every noun.
  const isProperNoun =
    word.isCapitalized && !isSentenceStart(text, word.start) && languages[0] !== 'de' && scanner.hasCapitals;
  if (word.text.length < 2 || /\d/.test(text.folded.charAt(word.start - 1))) return [];
  // Three letters from one character are a ligature such as ﷺ.
  if (text.starts[word.start] === text.starts[word.start + 2]) return [];
  if (isTitleWord(scanner, word.text) || scanner.team.partsByText.has(word.text)) return [];
  if (isOrdinaryWord(scanner, word.text)) {
    // The Spanish "Dale" is a name only in English.
    const isAlsoName = isInVocabulary('names', word.text, languages.slice(0, 1)) && !isLowerCase(word);
    // "Manager:" and "Me:" are the senders of a chat.
    const isSender = text.folded[word.end] === ':';
    return (isProperNoun || isAlsoName) && !isSender
      ? [{ start: word.start, end: word.end, score: isProperNoun ? -0.5 : -3 }]
      : [];
  }
  // The ending of "Ali'nin" or "we'll"
  if (
    text.folded[word.start - 1] === "'" &&
    text.wordAt[word.start - 2]?.text.length !== 1 &&
    !word.isCapitalized
  ) {
    return [];
  }
  const span = findNameInWord(scanner, word);
  if (!span) return [];

  const caseScore = isProperNoun
    ? 3
    : isLowerCase(word) && scanner.hasCapitals
      ? -3
      : word.isCapitalized
        ? 1
        : 0;
  const looksOrdinary =
    word.text.length > 10 ||
    listEdgePatterns(sliceFolded(scanner, span)).some((pattern) =>
      isInVocabulary('ordinaryEdges', pattern, languages.slice(0, 1)),
    );
  const isInflectedName =
    word.script === 'cyrillic' &&
    listRussianNominatives(word.text).some((name) => isKnownName(scanner, name));
  const isUnknown = span === word && !isKnownName(scanner, word.text);
  const start = isUnknown && hasArabicPrefix(scanner, word) ? word.start + 1 : span.start;
  return [{ start, end: span.end, score: caseScore + (isInflectedName ? 3 : looksOrdinary ? -0.5 : 0.5) }];
}
