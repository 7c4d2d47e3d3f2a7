import { isSlipOf } from '../spelling';
import type { Word } from '../splitText';
import { areDistinctNames } from './homophones';
import { createMatches, listMemberSpans, type NameMatch } from './nameMatch';
import { isKnownName, isOrdinaryWord, type NameScanner, sliceFolded } from './nameScanner';
import { listRussianNominatives } from './russianForms';
import { findPartsByHomophone, findPartsByLooseSound, findPartsBySound, type NamePart } from './teamIndex';

const MIN_LOOSE_MATCH_LENGTH = 4;
const SILENT_H_LANGUAGES = ['es', 'fr', 'it', 'pt'];

/** Where an initial h is silent, Elena is also Helena. The Russian х is written h or kh. */
function listEqualSpellings({ languages }: NameScanner, spelling: string): string[] {
  if (/kh|х/.test(spelling)) return [spelling, spelling.replace(/kh/g, 'h').replace(/х/g, 'к')];
  if (!SILENT_H_LANGUAGES.includes(languages[0] ?? '') || !/^h?[aeiou]/.test(spelling)) return [spelling];
  return [spelling, spelling.startsWith('h') ? spelling.slice(1) : `h${spelling}`];
}

function findSimilarParts(scanner: NameScanner, spelling: string, word: Word): NamePart[] {
  const {
    team,
    lexicons: [mainLexicon],
  } = scanner;
  const listedHomophones = findPartsByHomophone(team, spelling);
  if (listedHomophones.length > 0) return listedHomophones;
  const homophones = listEqualSpellings(scanner, spelling)
    .flatMap((variant) => findPartsBySound(team, variant, word.script))
    .filter(({ text }) => text.length > 1 && !areDistinctNames(spelling, text));
  // A spelling that is a name of its own is no slip: Martina is not Marina.
  const isOwnName = isKnownName(scanner, spelling) || isKnownName(scanner, word.text);
  if (homophones.length > 0 || isOwnName) return homophones;

  // The first two letters may be transposed.
  const typoMatches = [...new Set(spelling.slice(0, 2))]
    .flatMap((initial) => team.partsByInitial.get(initial) ?? [])
    .filter(({ text }) => isSlipOf(spelling, text));
  // Arabic leaves its short vowels unwritten.
  const isShort = spelling.length + Number(word.script === 'arabic') < MIN_LOOSE_MATCH_LENGTH;
  if (typoMatches.length > 0 || isShort || !mainLexicon) return typoMatches;
  return findPartsByLooseSound(team, spelling, mainLexicon);
}

/** Many Hindi names are ordinary words: पूजा is "worship" as well as Pooja. */
function matchOrdinaryWord({ team }: NameScanner, word: Word): NameMatch[] {
  if (word.script !== 'devanagari' || word.text.length < MIN_LOOSE_MATCH_LENGTH) return [];
  const parts = findPartsBySound(team, word.text, word.script).filter(
    (part) => part.isFirst && part.script === 'latin',
  );
  return createMatches(word, parts, { isApproximate: true });
}

function matchInflectedWord(scanner: NameScanner, word: Word): NameMatch[] {
  const nominatives = listRussianNominatives(word.text);
  const knownNames = nominatives.filter((name) => isKnownName(scanner, name));
  const parts = (knownNames.length > 0 ? knownNames : nominatives).flatMap((name) =>
    findSimilarParts(scanner, name, word),
  );
  return createMatches(word, parts, { isApproximate: true, isInflected: true });
}

/** The name of which `word` is a slip, a homophone or a transliteration. */
export function listApproximateMatches(scanner: NameScanner, word: Word): NameMatch[] {
  if (word.text.length < (word.script === 'latin' ? 3 : 2) || word.script === 'han') return [];
  if (isOrdinaryWord(scanner, word.text)) return matchOrdinaryWord(scanner, word);

  const spans = listMemberSpans(scanner, word);
  // Hiragana runs on into its particle, so there the shortest span is tried first.
  for (const span of word.script === 'hiragana' ? spans.reverse() : spans) {
    const spelling = sliceFolded(scanner, span);
    if (isOrdinaryWord(scanner, spelling)) return [];
    const parts = findSimilarParts(scanner, spelling, word);
    if (parts.length > 0) return createMatches(span, parts, { isApproximate: true });
  }
  return word.script === 'cyrillic' ? matchInflectedWord(scanner, word) : [];
}
