import type { TeamMember } from '../../mentions';
import { narrowByPreferences } from '../../narrowByPreferences';
import { appendToGroup } from '../../words/appendToGroup';
import { isInList } from '../../words/lexicon';
import { type Candidate, scoreCoverage } from '../candidates';
import { isLowerCase, isSentenceStart, isSpacedScript, sliceOriginal } from '../splitText';
import { listApproximateMatches, listHanHomophones } from './approximateMatches';
import { listExactMatches } from './exactMatches';
import type { NameMatch } from './nameMatch';
import { includeTitles, isOrdinaryWord, isTitleWord, type NameScanner, sliceFolded } from './nameScanner';

function areAdjacent({ text }: NameScanner, end: number, start: number): boolean {
  if (start < end || start > end + 2) return false;
  const isAfterInitial = text.wordAt[end - 1]?.text.length === 1;
  return (isAfterInitial ? /^\.?[ '・·-]?$/ : /^[ '・·-]?$/).test(text.folded.slice(end, start));
}

/** "Sam" and "Lee" → "Sam Lee", for the members who have both parts. */
function joinMatches(first: NameMatch, second: NameMatch): NameMatch | null {
  const addedParts = second.parts.filter(
    (part) => !first.parts.some(({ member, text }) => member === part.member && text === part.text),
  );
  const members = new Set(addedParts.map((part) => part.member));
  const keptParts = first.parts.filter((part) => members.has(part.member));
  if (keptParts.length === 0) return null;
  return {
    start: first.start,
    end: second.end,
    parts: [
      ...keptParts,
      ...addedParts.filter((part) => keptParts.some(({ member }) => member === part.member)),
    ],
    isInflected: first.isInflected,
    isApproximate: first.isApproximate || second.isApproximate,
  };
}

/** "Sam L": an initial that tells two members apart. */
function matchInitial(scanner: NameScanner, match: NameMatch): NameMatch[] {
  const { text, team } = scanner;
  const word = text.folded[match.end] === ' ' ? text.wordAt[match.end + 1] : undefined;
  if (!word || word.text.length > 1 || !isSpacedScript(word.script)) return [];
  // The "y" and "a" of "sam y ana" and "sam a las 9" are words.
  if (!word.isCapitalized && (match.parts.length < 2 || scanner.lexicons[0]?.phrases.has(word.text))) {
    return [];
  }
  const parts = (team.partsByInitial.get(word.text) ?? []).filter((part) => !part.isFirst);
  return [{ start: word.start, end: word.end, parts, isInflected: false, isApproximate: false }];
}

function addJoinedMatches(scanner: NameScanner, wordMatches: readonly NameMatch[]): NameMatch[] {
  const matches = [...wordMatches];
  // The loop also visits the matches that it adds, and so joins three parts or more.
  for (const first of matches) {
    const followers = wordMatches.filter((second) => areAdjacent(scanner, first.end, second.start));
    for (const second of followers.length > 0 ? followers : matchInitial(scanner, first)) {
      const joined = joinMatches(first, second);
      if (joined) matches.push(joined);
    }
  }
  return matches;
}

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

/** True for the verbs of "Will will work" and "Mark Ana off", and for "a long day" beside Kim Long. */
function isUsedAsWord(scanner: NameScanner, match: NameMatch, matches: readonly NameMatch[]): boolean {
  const { text, chart } = scanner;
  const word = text.wordAt[match.start];
  if (!word || !isSpacedScript(word.script) || match.end > word.end) return false;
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

/** The members of the team that the text names. */
export function findMembers(scanner: NameScanner): Candidate[] {
  const { text } = scanner;
  const wordMatches = text.words.flatMap((word) => {
    const exactMatches = listExactMatches(scanner, word);
    return [
      ...(exactMatches.length > 0 ? exactMatches : listApproximateMatches(scanner, word)),
      ...listHanHomophones(scanner, word),
    ];
  });
  const matches = addJoinedMatches(scanner, wordMatches);
  return matches
    .filter((match) => !isOnlyParticle(scanner, match) && !isUsedAsWord(scanner, match, matches))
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
