import type { Span } from '../../mentions';
import { isInList } from '../../words/lexicon';
import { isInVocabulary } from '../../words/vocabulary';
import { type Candidate, selectCandidates, spansOverlap } from '../candidates';
import {
  getTokenAt,
  getTokenBefore,
  isSentenceStart,
  isSpacedScript,
  skipSeparators,
  sliceOriginal,
  type Word,
} from '../splitText';
import { includeTitles, isKnownName, type NameScanner, sliceFolded, type UnknownName } from './nameScanner';
import { listSpacedNames } from './spacedNames';
import { listChineseNames, listJapaneseOrKoreanNames } from './unspacedNames';
import { measureSimilarity } from '../spelling';

/** A word with this score is always offered; one below `MIN_SCORE` never. */
const SURE_SCORE = 3;
const MIN_SCORE = 1.5;
const MAX_DOUBTFUL_STRANGERS = 2;
const MIN_SIMILARITY = 0.5;
const MAX_SIMILAR_MEMBERS = 3;

/** The words, and the parts of unspaced words, that no mention covers. */
function listFreeWords({ text }: NameScanner, selected: readonly Candidate[]): Word[] {
  return text.words.flatMap((word) => {
    const covered = selected.filter((candidate) => spansOverlap(candidate, word));
    if (covered.length === 0) return [word];
    if (word.script !== 'han') return [];
    const starts = [word.start, ...covered.map((candidate) => candidate.end)];
    return starts.flatMap((start, index) => {
      const end = covered[index]?.start ?? word.end;
      return start < end ? [{ ...word, start, end, text: text.folded.slice(start, end) }] : [];
    });
  });
}

function listUnknownNames(scanner: NameScanner, word: Word): UnknownName[] {
  if (isSpacedScript(word.script)) return listSpacedNames(scanner, word);
  return word.script === 'han' && scanner.isChinese
    ? listChineseNames(scanner, word)
    : listJapaneseOrKoreanNames(scanner, word);
}

/** "O'Shea", "عبد السلام" */
function includeParticle({ text, lexicons, languages }: NameScanner, name: UnknownName): UnknownName {
  const previous = text.wordAt[name.start - 2];
  const separator = text.folded[name.start - 1];
  if (
    separator === ' ' &&
    previous?.script === 'arabic' &&
    isInList('nameParticles', previous.text, lexicons)
  ) {
    return { ...name, start: previous.start, score: 2 * SURE_SCORE };
  }
  const isInitial =
    separator === "'" && previous?.isCapitalized && previous.text.length === 1 && languages[0] === 'en';
  return isInitial ? { ...name, start: previous.start } : name;
}

function isSurnameOf(scanner: NameScanner, first: UnknownName, second: UnknownName): boolean {
  const { text, languages } = scanner;
  if (second.start !== first.end + 1 || !/[ '-]/.test(text.folded.charAt(first.end))) return false;
  const areCapitalized = [first, second].every(({ start }) => text.wordAt[start]?.isCapitalized);
  if (!areCapitalized || !scanner.hasCapitals) return false;
  // In German the second word is more likely a noun.
  if (languages[0] === 'de' && !isKnownName(scanner, sliceFolded(scanner, second))) return false;
  return second.score > 0 && (first.score >= SURE_SCORE || isKnownName(scanner, sliceFolded(scanner, first)));
}

/** "Carl" and "Jones" → "Carl Jones" */
function joinFullNames(scanner: NameScanner, names: readonly UnknownName[]): UnknownName[] {
  const joined: UnknownName[] = [];
  for (const name of names.map((part) => includeParticle(scanner, part))) {
    const previous = joined.at(-1);
    if (previous && isSurnameOf(scanner, previous, name)) {
      joined[joined.length - 1] = { start: previous.start, end: name.end, score: SURE_SCORE };
    } else {
      joined.push(name);
    }
  }
  return joined;
}

function scoreContext(scanner: NameScanner, name: Span, selected: readonly Candidate[]): number {
  const { text, languages } = scanner;
  const next = skipSeparators(text, name.end);
  const isBesideMention = selected.some(
    ({ start, end, mention }) => mention && (start === next || skipSeparators(text, end) === name.start),
  );
  const features: [isPresent: boolean, score: number][] = [
    [isKnownName(scanner, text.folded.slice(name.start, name.end)), 3],
    [includeTitles(scanner, name).hasTitle, 3],
    [!selected.some(({ mention }) => mention?.type === 'person'), 1],
    [isInVocabulary('beforeName', getTokenBefore(text, name.start), languages), 1],
    [isInVocabulary('afterName', getTokenAt(text, name.end), languages), 1],
    [isSentenceStart(text, name.start) || getTokenBefore(text, name.start) === ',', 0.5],
    [isBesideMention, 0.5],
  ];
  return features.reduce((sum, [isPresent, score]) => (isPresent ? sum + score : sum), 0);
}

function listSimilarMembers({ team }: NameScanner, name: string): string[] {
  const [firstWord = ''] = name.split(' ');
  const similarParts = team.parts
    .filter(
      ({ text }) =>
        text.length > 1 &&
        (text[0] === firstWord[0] || text[text.length - 1] === firstWord[firstWord.length - 1]),
    )
    .map((part) => ({ id: part.member.id, similarity: measureSimilarity(firstWord, part.text) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity);
  return [...new Set(similarParts.map(({ id }) => id))].slice(0, MAX_SIMILAR_MEMBERS);
}

function createStranger(scanner: NameScanner, name: UnknownName, selected: readonly Candidate[]): Candidate {
  const titled = includeTitles(scanner, name);
  const { start, end } = selected.some((candidate) => spansOverlap(candidate, titled)) ? name : titled;
  // 王姐 is what she is called; 王 alone would name nobody.
  const isSurnameAlone = scanner.languages[0] === 'zh' && name.end - name.start === 1;
  const spokenName = sliceOriginal(scanner.text, isSurnameAlone ? { start, end } : name);
  const similarEmployeeIds = listSimilarMembers(scanner, sliceFolded(scanner, name));
  return {
    start,
    end,
    score: name.score,
    mention: { type: 'stranger', name: spokenName, similarEmployeeIds },
  };
}

/** The most name-like words among those that `selected` leaves uncovered. */
export function findStrangers(scanner: NameScanner, selected: readonly Candidate[]): Candidate[] {
  const unknownNames = listFreeWords(scanner, selected).flatMap((word) => listUnknownNames(scanner, word));
  // In a request of familiar words, the one or two others are probably names.
  const rarityScore = unknownNames.length <= 2 ? 1 : 0;
  const scoredNames = joinFullNames(scanner, unknownNames)
    .map((name) => ({ ...name, score: name.score + rarityScore + scoreContext(scanner, name, selected) }))
    .filter(({ score }) => score >= MIN_SCORE);
  const strangers = selectCandidates(scoredNames)
    .sort((first, second) => second.score - first.score)
    .filter(({ score }, rank) => score >= SURE_SCORE || rank < MAX_DOUBTFUL_STRANGERS)
    .map((name) => createStranger(scanner, name, selected));
  // A title can make two strangers overlap.
  return selectCandidates(strangers);
}
