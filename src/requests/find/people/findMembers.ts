import type { TeamMember } from '../../mentions';
import { narrowByPreferences } from '../../narrowByPreferences';
import { appendToGroup } from '../../words/appendToGroup';
import { isInList } from '../../words/lexicon';
import { type Candidate, scoreCoverage } from '../candidates';
import { isSpacedScript, sliceOriginal, type Word } from '../splitText';
import { listApproximateMatches } from './approximateMatches';
import { listChineseHomophones } from './chineseHomophones';
import { listExactMatches } from './exactMatches';
import { isUsedAsWord } from './isUsedAsWord';
import { addJoinedMatches } from './joinMatches';
import type { NameMatch } from './nameMatch';
import { includeTitles, isTitleWord, type NameScanner, sliceFolded } from './nameScanner';
import { listNicknameMatches } from './nicknames';
import { isRussianSurname } from './russianForms';
import { listUnspacedHomophones } from './unspacedHomophones';

/** "van", "Dr" and an initial name nobody by themselves. */
function isOnlyParticle(scanner: NameScanner, match: NameMatch): boolean {
  const { text, lexicons, team } = scanner;
  const word = text.wordAt[match.start];
  if (
    !word ||
    !isSpacedScript(word.script) ||
    match.parts.some((part) => team.fullNames.get(part.member) === part.text)
  ) {
    return false;
  }
  const spelling = sliceFolded(scanner, match);
  return (
    spelling.length === 1 || isInList('nameParticles', spelling, lexicons) || isTitleWord(scanner, spelling)
  );
}

/** "Катя Лаврова" is not Екатерина Шубина. */
function precedesOtherSurname(
  { text, team }: NameScanner,
  match: NameMatch,
  matches: readonly NameMatch[],
): boolean {
  const next = text.folded[match.end] === ' ' ? text.wordAt[match.end + 1] : undefined;
  if (
    !next?.isCapitalized ||
    !isRussianSurname(next.text) ||
    matches.some(({ start }) => start === next.start)
  )
    return false;
  return match.parts.every(
    ({ isFirst, member }) =>
      isFirst &&
      team.parts.some((part) => part.member === member && !part.isFirst && isRussianSurname(part.text)),
  );
}

/** Active members come before archived ones, and "Ana" is Ana before it is Ana Maria. */
function chooseMembers({ team }: NameScanner, { parts }: NameMatch): TeamMember[] {
  const textsByMember = new Map<TeamMember, string[]>();
  for (const { member, text } of parts) appendToGroup(textsByMember, member, text);
  return narrowByPreferences(
    [...textsByMember.keys()],
    [
      (member) => !member.archived,
      (member) => team.fullNames.get(member) === [...new Set(textsByMember.get(member))].join(''),
    ],
  );
}

/** The matches of the strictest kind that has any. */
function listWordMatches(scanner: NameScanner, word: Word): NameMatch[] {
  for (const listMatches of [listExactMatches, listApproximateMatches, listNicknameMatches]) {
    const matches = listMatches(scanner, word);
    if (matches.length > 0) return matches;
  }
  return [];
}

/** The members of the team that the text names. */
export function findMembers(scanner: NameScanner): Candidate[] {
  const { text } = scanner;
  const wordMatches = text.words.flatMap((word) => [
    ...listWordMatches(scanner, word),
    ...listUnspacedHomophones(scanner, word),
    ...listChineseHomophones(scanner, word),
  ]);
  const matches = addJoinedMatches(scanner, wordMatches);
  return matches
    .filter((match) => !isOnlyParticle(scanner, match) && !isUsedAsWord(scanner, match, matches))
    .filter((match) => !precedesOtherSurname(scanner, match, matches))
    .map((match) => {
      const { start, end } = includeTitles(scanner, match);
      const { isApproximate, isInflected } = match;
      const employeeIds = chooseMembers(scanner, match).map((member) => member.id);
      return {
        start,
        end,
        mention: {
          type: 'person',
          name: sliceOriginal(text, match),
          employeeIds,
          isApproximate,
          isInflected,
        },
        score: scoreCoverage(text.folded.slice(start, end)) + (isApproximate ? -0.5 : 0),
      };
    });
}
