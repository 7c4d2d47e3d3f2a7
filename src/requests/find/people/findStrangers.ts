import { getStrangerWeights } from '../../words/strangerWeights';
import { type Candidate, selectCandidates, spansOverlap } from '../candidates';
import { measureSimilarity } from '../spelling';
import { sliceOriginal } from '../splitText';
import { includeTitles, type NameScanner, sliceFolded, type UnknownName } from './nameScanner';
import { describeUnknownNames } from './strangerFeatures';

/** In log odds. Below 0, since the model can skip a false stranger but cannot use a missing one. */
const MIN_SCORE = -0.4;
/** One space between Arabic or Devanagari letters. A و after it is "and". */
const CASELESS_WORD_GAP = /^[\u0621-\u0963] (?!و)[\u0621-\u0963]$/;
const MIN_SIMILARITY = 0.5;
const MAX_SIMILAR_MEMBERS = 3;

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

/** The names among the words that `selected` leaves uncovered, by a logistic regression over their features. */
export function findStrangers(scanner: NameScanner, selected: readonly Candidate[]): Candidate[] {
  const names = describeUnknownNames(scanner, selected)
    .map(({ start, end, language, features }) => {
      const weights = getStrangerWeights(language);
      const logOdds = features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);
      return { start, end, score: logOdds - MIN_SCORE };
    })
    .filter(({ score }) => score > 0);
  const strangers = joinCaselessNames(scanner, selectCandidates(names)).map((name) =>
    createStranger(scanner, name, selected),
  );
  // A title can make two strangers overlap.
  return selectCandidates(strangers);
}
