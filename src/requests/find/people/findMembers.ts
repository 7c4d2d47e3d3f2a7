import type { TeamMember } from '../../mentions';
import { narrowByPreferences } from '../../narrowByPreferences';
import { isInList } from '../../words/lexicon';
import { type Candidate, scoreCoverage } from '../candidates';
import { isSpacedScript, sliceOriginal } from '../splitText';
import { matchNameParts, type NameMatch } from './matchNameParts';
import { includeTitles, isOrdinaryWord, type NameScanner } from './nameScanner';

function areAdjacent({ text }: NameScanner, end: number, start: number): boolean {
  return (
    start >= end &&
    start - end <= 2 &&
    /^[ '・·-]?$/.test(
      text.folded.slice(end, start).replace(/^\./, text.wordAt[end - 1]?.text.length === 1 ? '' : '.'),
    )
  );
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
  const word = scanner.text.wordAt[match.end + 1];
  if (
    !word ||
    word.text.length > 1 ||
    scanner.text.folded[match.end] !== ' ' ||
    (scanner.text.folded.startsWith("'", word.end) && !word.isCapitalized)
  )
    return [];
  if (
    !isSpacedScript(word.script) ||
    (!word.isCapitalized && (match.parts.length < 2 || scanner.chart.isItemBoundary(word.start)))
  )
    return [];
  const parts = (scanner.team.partsByInitial.get(word.text) ?? []).filter((part) => !part.isFirst);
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

/** False for "van" alone, and for the second word of "Will will work" or "a long day" beside Kim Long. */
function isUsedAsName(scanner: NameScanner, match: NameMatch, capitalizesNames: boolean): boolean {
  const { text, lexicons } = scanner;
  const word = text.wordAt[match.start];
  if (!word || !isSpacedScript(word.script) || match.end > word.end) return true;
  const isFullName = match.parts.some((part) => scanner.team.fullNames.get(part.member) === part.text);
  const isParticle =
    word.text.length === 1 ||
    (['nameParticles', 'titles', 'trailingTitles'] as const).some((list) =>
      isInList(list, text.folded.slice(match.start, match.end), lexicons),
    );
  if (isParticle && !isFullName) return false;
  const isLowerCaseAmongCapitals =
    capitalizesNames && !word.isCapitalized && word.text !== word.text.toUpperCase();
  if (!isOrdinaryWord(scanner, word.text)) return !(match.isApproximate && isLowerCaseAmongCapitals);
  if (isLowerCaseAmongCapitals || text.folded.endsWith(`${word.text} `, word.start)) return false;
  return (
    word.isCapitalized || match.parts.some((part) => part.isFirst) || includeTitles(scanner, match).hasTitle
  );
}

/** Active members come before archived ones, and "Ana" is Ana before it is Ana Maria. */
function chooseMembers({ team }: NameScanner, { parts }: NameMatch): TeamMember[] {
  const preferences = [
    (member: TeamMember) => !member.archived,
    (member: TeamMember) =>
      team.fullNames.get(member) ===
      [...new Set(parts.filter((part) => part.member === member).map((part) => part.text))].join(''),
  ];
  return narrowByPreferences([...new Set(parts.map((part) => part.member))], preferences);
}

/** The members of the team that the text names. */
export function findMembers(scanner: NameScanner): Candidate[] {
  const { text } = scanner;
  const matches = addJoinedMatches(scanner, matchNameParts(scanner));
  const capitalizesNames =
    scanner.hasCapitals && matches.some((match) => text.wordAt[match.start]?.isCapitalized);
  return matches
    .filter((match) => isUsedAsName(scanner, match, capitalizesNames))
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
