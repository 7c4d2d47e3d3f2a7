import { isSpacedScript } from '../splitText';
import { createMatches, type NameMatch } from './nameMatch';
import { isOrdinaryWord, isTitleWord, type NameScanner } from './nameScanner';
import { isPatronymic } from './russianForms';

/** In characters: a comma and an article. */
const MAX_APPOSITION_GAP = 6;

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

/** "Sam L", "Lee S.": an initial that tells two members apart. */
function matchInitial(scanner: NameScanner, match: NameMatch): NameMatch[] {
  const { text, team } = scanner;
  const word = text.folded[match.end] === ' ' ? text.wordAt[match.end + 1] : undefined;
  if (!word || word.text.length > 1 || !isSpacedScript(word.script)) return [];
  // The "y" and "a" of "sam y ana" and "sam a las 9" are words.
  if (!word.isCapitalized && (match.parts.length < 2 || scanner.lexicons[0]?.phrases.has(word.text))) {
    return [];
  }
  const hasPeriod = text.folded[word.end] === '.';
  const parts = (team.partsByInitial.get(word.text) ?? []).filter((part) => hasPeriod || !part.isFirst);
  return [{ start: word.start, end: word.end, parts, isInflected: false, isApproximate: false }];
}

/** "J. Smith" */
function matchLeadingInitial(scanner: NameScanner, match: NameMatch): NameMatch[] {
  const { text, team } = scanner;
  const word = text.words[(text.wordAt[match.start]?.index ?? 0) - 1];
  if (word?.text.length !== 1 || !word.isCapitalized || !areAdjacent(scanner, word.end, match.start))
    return [];
  // The French "M." is Monsieur, and the Portuguese "A" is an article.
  if (
    isTitleWord(scanner, word.text) ||
    (text.folded[word.end] !== '.' && isOrdinaryWord(scanner, word.text))
  )
    return [];
  return createMatches(word, team.partsByInitial.get(word.text)).flatMap(
    (initial) => joinMatches({ ...initial, isInflected: match.isInflected }, match) ?? [],
  );
}

/** "Ирина Павловна", for a member who is listed without a patronymic. */
function includePatronymic({ text, team }: NameScanner, match: NameMatch): NameMatch[] {
  const word = text.folded[match.end] === ' ' ? text.wordAt[match.end + 1] : undefined;
  if (word?.script !== 'cyrillic' || !isPatronymic(word.text)) return [];
  const parts = match.parts.filter(
    ({ member }) => !team.parts.some((part) => part.member === member && isPatronymic(part.text)),
  );
  return createMatches({ start: match.start, end: word.end }, parts, match);
}

/** True when `second` says which of several members `first` is: "Sam (Ortiz)", "Sam, the Ortiz one". */
function isApposition({ text, chart }: NameScanner, first: NameMatch, second: NameMatch): boolean {
  if (second.start <= first.end || second.start - first.end > MAX_APPOSITION_GAP) return false;
  const [article] = chart.listItemsBefore('article', second.start);
  const members = new Set(first.parts.map((part) => part.member));
  return (
    members.size > 1 &&
    second.parts.every((part) => members.has(part.member)) &&
    /^ ?[,(-]? ?$/.test(text.folded.slice(first.end, article?.start ?? second.start))
  );
}

/** "Nair, Priya", as lists write it. */
function isInvertedName({ text }: NameScanner, first: NameMatch, second: NameMatch): boolean {
  return (
    second.start === first.end + 2 &&
    text.folded.startsWith(', ', first.end) &&
    first.parts.every(({ isFirst, script }) => !isFirst && script === 'latin')
  );
}

/** `wordMatches`, and the longer names that they form with each other, an initial or a patronymic. */
export function addJoinedMatches(scanner: NameScanner, wordMatches: readonly NameMatch[]): NameMatch[] {
  const matches = [...wordMatches, ...wordMatches.flatMap((match) => matchLeadingInitial(scanner, match))];
  // The loop also visits the matches that it adds, and so joins three parts or more.
  for (const first of matches) {
    const followers = wordMatches.filter(
      (second) =>
        areAdjacent(scanner, first.end, second.start) ||
        isApposition(scanner, first, second) ||
        isInvertedName(scanner, first, second),
    );
    if (followers.length === 0) matches.push(...includePatronymic(scanner, first));
    for (const second of followers.length > 0 ? followers : matchInitial(scanner, first)) {
      const joined = joinMatches(first, second);
      if (joined) matches.push(joined);
    }
  }
  return matches;
}
