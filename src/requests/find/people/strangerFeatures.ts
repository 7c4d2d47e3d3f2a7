import type { Language } from '../../../schedule/languages';
import type { Span } from '../../mentions';
import { isInList } from '../../words/lexicon';
import { isInVocabulary, listEdgePatterns } from '../../words/vocabulary';
import type { Candidate } from '../candidates';
import { listCharacterPairs } from '../detectLanguages';
import {
  getTokenAt,
  getTokenBefore,
  isSentenceStart,
  isSpacedScript,
  type Script,
  sliceOriginal,
} from '../splitText';
import { includeTitles, isKnownName, type NameScanner, sliceFolded, type UnknownName } from './nameScanner';
import { listUnknownNames } from './unknownNames';

const MAX_COUNTED_LETTERS = 11;
const MAX_ORDINARY_PART_LENGTH = 7;
const MAX_COUNTED_PEOPLE = 2;
const SENTENCE_END = /[.;!?\n]/;
const LANGUAGE_BY_SCRIPT: Partial<Record<Script, Language>> = {
  cyrillic: 'ru',
  arabic: 'ar',
  devanagari: 'hi',
  hangul: 'ko',
  hiragana: 'ja',
  katakana: 'ja',
};

/** A span that has the form of a name. After a change to the features, run `npm run model:strangers`. */
export interface DescribedName extends Span {
  /** The language whose weights apply. */
  language: Language;
  features: string[];
}

interface Surroundings {
  scanner: NameScanner;
  /** The mention that covers each offset of the folded text. */
  candidateAt: readonly (Candidate | undefined)[];
  people: readonly Span[];
}

function listPresent(flags: Record<string, boolean>): string[] {
  return Object.keys(flags).filter((feature) => flags[feature]);
}

function describeCase({ text, hasCapitals }: NameScanner, name: Span): string {
  const original = sliceOriginal(text, name);
  const letterCase =
    original === original.toLowerCase() ? 'lower' : original === original.toUpperCase() ? 'upper' : 'title';
  const position = isSentenceStart(text, name.start) ? 'first' : hasCapitals ? 'cased' : 'uncased';
  return `${letterCase}-${position}`;
}

/** The length of the longest frequent word that `sliceWord` cuts from `spelling`, as in an inflection or a compound. */
function measureOrdinaryPart(
  scanner: NameScanner,
  spelling: string,
  sliceWord: (length: number) => string,
): number {
  for (let length = Math.min(spelling.length - 1, MAX_ORDINARY_PART_LENGTH); length > 1; length--) {
    if (isInVocabulary('commonWords', sliceWord(length), scanner.languages)) return length;
  }
  return 0;
}

function listFormFeatures(scanner: NameScanner, name: UnknownName, script: Script): string[] {
  const spelling = sliceFolded(scanner, name);
  const { hasTitle } = includeTitles(scanner, name);
  const letterFeatures = isSpacedScript(script)
    ? [...listEdgePatterns(spelling), ...listCharacterPairs(spelling)]
    : [...spelling];
  return [
    `form=${Math.round(name.score)}`,
    `${script}=${Math.min(spelling.length, MAX_COUNTED_LETTERS)}`,
    describeCase(scanner, name),
    `^${spelling.charAt(0)}`,
    `${spelling.slice(-1)}$`,
    ...letterFeatures,
    `head=${measureOrdinaryPart(scanner, spelling, (length) => spelling.slice(0, length))}`,
    `tail=${measureOrdinaryPart(scanner, spelling, (length) => spelling.slice(-length))}`,
    ...listPresent({
      knownName: isKnownName(scanner, spelling),
      title: hasTitle,
      capitalAfterTitle: hasTitle && scanner.text.wordAt[name.start]?.isCapitalized === true,
      knownGivenName:
        !isSpacedScript(script) && spelling.length > 2 && isKnownName(scanner, spelling.slice(-2)),
      surname: isInList('surnames', spelling.charAt(0), scanner.lexicons),
    }),
  ];
}

/** The token or the type of mention that ends at `offset`, and where it starts. */
function readBackward({ scanner: { text }, candidateAt }: Surroundings, offset: number): [string, number] {
  const end = text.folded[offset - 1] === ' ' ? offset - 1 : offset;
  const candidate = candidateAt[end - 1];
  if (candidate?.mention) return [`{${candidate.mention.type}}`, candidate.start];
  const token = getTokenBefore(text, end);
  return [token.replace(/\d/, '0').replace('\n', '{line}'), end - token.length];
}

/** The token or the type of mention that starts at `offset`, and where it ends. */
function readForward({ scanner: { text }, candidateAt }: Surroundings, offset: number): [string, number] {
  const start = text.folded[offset] === ' ' ? offset + 1 : offset;
  const candidate = candidateAt[start];
  if (candidate?.mention) return [`{${candidate.mention.type}}`, candidate.end];
  const token = getTokenAt(text, start);
  return [token.replace(/\d/, '0').replace('\n', '{line}'), start + token.length];
}

function listContextFeatures(surroundings: Surroundings, name: Span): string[] {
  const { scanner, people } = surroundings;
  const { text, languages, lexicons } = scanner;
  const { start, end } = includeTitles(scanner, name);
  const [previous, previousStart] = readBackward(surroundings, start);
  const [secondPrevious] = readBackward(surroundings, previousStart);
  const [next, nextEnd] = readForward(surroundings, end);
  const [secondNext] = readForward(surroundings, nextEnd);
  const sharesSentence = (person: Span): boolean =>
    !SENTENCE_END.test(text.folded.slice(Math.min(end, person.end), Math.max(start, person.start)));
  return [
    `<${previous}`,
    `<<${secondPrevious}`,
    `<${secondPrevious}<${previous}`,
    `>${next}`,
    `>>${secondNext}`,
    `>${next}>${secondNext}`,
    `people=${Math.min(people.length, MAX_COUNTED_PEOPLE)}`,
    `nearPeople=${Math.min(people.filter(sharesSentence).length, MAX_COUNTED_PEOPLE)}`,
    ...listPresent({
      beforeName: isInVocabulary('beforeName', previous, languages),
      afterName: isInVocabulary('afterName', next, languages),
      afterSurname: isInList('surnames', previous, lexicons),
    }),
  ];
}

function getLanguage({ languages, isChinese }: NameScanner, script: Script): Language {
  if (script === 'han') return isChinese ? 'zh' : 'ja';
  return LANGUAGE_BY_SCRIPT[script] ?? languages[0] ?? 'en';
}

/** The possible names outside `selected`, each with the features of its form and its neighbours. */
export function describeUnknownNames(scanner: NameScanner, selected: readonly Candidate[]): DescribedName[] {
  const { text } = scanner;
  const candidateAt = new Array<Candidate | undefined>(text.folded.length).fill(undefined);
  for (const candidate of selected) candidateAt.fill(candidate, candidate.start, candidate.end);
  const people = selected.filter(({ mention }) => mention?.type === 'person');
  const names = listUnknownNames(scanner, selected);
  // In a request of familiar words, the one or two others are probably names.
  const rarity = `rivals=${Math.round(Math.log2(names.length))}`;
  return names.map((name) => {
    const script = text.wordAt[name.start]?.script ?? 'other';
    return {
      start: name.start,
      end: name.end,
      language: getLanguage(scanner, script),
      features: [
        rarity,
        ...listFormFeatures(scanner, name, script),
        ...listContextFeatures({ scanner, candidateAt, people }, name),
      ],
    };
  });
}
