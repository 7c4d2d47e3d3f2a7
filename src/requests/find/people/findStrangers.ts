import type { Span } from '../../mentions';
import { LEADING_INTRODUCTIONS, TRAILING_INTRODUCTIONS } from '../../words/names/introductions';
import { getStrangerWeights } from '../../words/strangerWeights';
import { type Candidate, selectCandidates, spansOverlap } from '../candidates';
import { measureSimilarity } from '../spelling';
import { sliceOriginal } from '../splitText';
import { includeTitles, type NameScanner, sliceFolded, type UnknownName } from './nameScanner';
import { type DescribedName, describeUnknownNames } from './strangerFeatures';
import { getPartsBySound } from './teamIndex';

/** In log odds. Below 0, since the model can skip a false stranger but cannot use a missing one. */
const MIN_SCORE = -0.4;
/** One space between Arabic or Devanagari letters. A و after it is "and". */
const CASELESS_WORD_GAP = /^[\u0621-\u0963] (?!و)[\u0621-\u0963]$/;
/** Set by hand, as the examples introduce too few people to fit it. */
const INTRODUCTION_SCORE = 2;
const MIN_SIMILARITY = 0.5;
const MAX_SIMILAR_MEMBERS = 3;

function listSimilarMembers({ team }: NameScanner, name: string): string[] {
  const [firstWord = ''] = name.split(' ');
  const partsByFinal = getPartsBySound(team, 'final', ({ text }) => text.slice(-1));
  const similarParts = [
    ...(team.partsByInitial.get(firstWord.charAt(0)) ?? []),
    ...(partsByFinal.get(firstWord.slice(-1)) ?? []),
  ]
    .filter(({ text }) => text.length > 1)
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

/** Without capitals, only both words being names shows that "अमित सैनी" is one person. */
function joinCaselessNames({ text }: NameScanner, names: readonly UnknownName[]): UnknownName[] {
  const joined: UnknownName[] = [];
  for (const name of names) {
    const previous = joined.at(-1);
    if (previous && CASELESS_WORD_GAP.test(text.folded.slice(previous.end - 1, name.start + 1))) {
      joined[joined.length - 1] = { ...previous, end: name.end };
    } else {
      joined.push(name);
    }
  }
  return joined;
}

/** True for the name in "a lad called Zorvan". */
function isIntroduced({ text }: NameScanner, { start, end }: Span): boolean {
  const [before, after] = [text.folded.slice(0, start).trimEnd(), text.folded.slice(end).trimStart()];
  return (
    LEADING_INTRODUCTIONS.some((phrase) => before.endsWith(phrase)) ||
    TRAILING_INTRODUCTIONS.some((phrase) => after.startsWith(phrase))
  );
}

/** Positive for a name. */
function scoreName(scanner: NameScanner, name: DescribedName): number {
  const weights = getStrangerWeights(name.language);
  const score = name.features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), -MIN_SCORE);
  return score > -INTRODUCTION_SCORE && isIntroduced(scanner, name) ? score + INTRODUCTION_SCORE : score;
}

/** The names among the words that `selected` leaves uncovered, by a logistic regression over their features. */
export function findStrangers(scanner: NameScanner, selected: readonly Candidate[]): Candidate[] {
  const names = describeUnknownNames(scanner, selected)
    .map((name) => ({ start: name.start, end: name.end, score: scoreName(scanner, name) }))
    .filter(({ score }) => score > 0);
  // 黄丽娜 is meant, however well its 丽娜 scores.
  const fullNames = names.filter(
    (name) => !names.some((other) => other !== name && other.start <= name.start && other.end >= name.end),
  );
  const strangers = joinCaselessNames(scanner, selectCandidates(fullNames)).map((name) =>
    createStranger(scanner, name, selected),
  );
  // A title can make two strangers overlap.
  return selectCandidates(strangers);
}
