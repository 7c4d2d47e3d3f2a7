import { appendToGroup } from '../../words/appendToGroup';
import { foldText } from '../../words/foldText';
import { NICKNAMES, RUSSIAN_NICKNAMES } from '../../words/names/nicknames';
import { isSentenceStart, type Script, type Word } from '../splitText';
import { createMatches, listMemberSpans, type NameMatch } from './nameMatch';
import { isKnownName, isOrdinaryWord, type NameScanner, sliceFolded } from './nameScanner';
import { listRussianNominatives } from './russianForms';
import { findPartsBySound, type NamePart } from './teamIndex';

const MIN_STEM_LENGTH = 2;
/** A short diminutive is usually a name of its own: Anita, Rita. */
const MAX_INDEPENDENT_DIMINUTIVE_LENGTH = 5;
const MIN_CLIPPED_NAME_LENGTH = 3;
/** With fewer letters removed it is another name: Carl and Carla, Luc and Lucas. */
const MIN_CLIPPED_LETTER_COUNT = 3;
const CLIPPING_LANGUAGES = ['es', 'fr', 'it', 'pt'];

/** Folded suffixes that make a name familiar, and the endings of the name that they replace. */
const DIMINUTIVES: Partial<Record<Script, { suffixes: string[]; endings: string[] }>> = {
  latin: {
    suffixes: 'ito ita itos cito cita inho inha inhos zinho zinha uccio uccia chen lein'.split(' '),
    endings: ['', 'a', 'o', 'e', 'os'],
  },
  cyrillic: {
    suffixes:
      `очка ечка енька онька ушка юшка уша юша уля юля уня юня уся юся уха юха ька ка чик ьчик ик ок ек ан ян
      он ос`.split(/\s+/),
    endings: ['', 'а', 'я', 'ь'],
  },
  devanagari: { suffixes: ['ुआ', 'ुवा', 'वा', 'े'], endings: ['', 'ू', 'ा', '्ना', '्नू', '्लू', '्पू'] },
};

const relatedNamesByScript = new Map<Script, Map<string, string[]>>();

function indexNicknames(script: Script): Map<string, string[]> {
  const relatedNames = new Map<string, string[]>();
  const isRussian = script === 'cyrillic';
  for (const group of (isRussian ? foldText(RUSSIAN_NICKNAMES).folded : NICKNAMES).split(',')) {
    const [fullNames = [], shortForms = []] = group.split(':').map((names) => names.trim().split(' '));
    const allForms = [...fullNames, ...shortForms];
    for (const form of isRussian ? allForms : shortForms) {
      for (const name of isRussian ? allForms : fullNames) {
        // Александр is not Александра.
        if (!fullNames.includes(form) || !fullNames.includes(name)) appendToGroup(relatedNames, form, name);
      }
    }
  }
  return relatedNames;
}

/** The listed names under which someone who is called `spelling` may be on the team. */
function listRelatedNames(spelling: string, script: Script): string[] {
  if (script !== 'latin' && script !== 'cyrillic') return [];
  const relatedNames = relatedNamesByScript.get(script) ?? indexNicknames(script);
  relatedNamesByScript.set(script, relatedNames);
  // Danny and Dani, Toni and Tony
  const stem = spelling.replace(/(ie|y|i)$/, '');
  const variants = stem === spelling ? [] : [stem, stem.replace(/(.)\1$/, '$1')];
  return [spelling, ...variants.flatMap((variant) => [`${variant}i`, `${variant}y`, `${variant}ie`])].flatMap(
    (form) => relatedNames.get(form) ?? [],
  );
}

/** "Полинка" → "Полина", "Carlitos" → "Carlos" */
function listBaseNames(spelling: string, script: Script): string[] {
  const { suffixes = [], endings = [] } = DIMINUTIVES[script] ?? {};
  // Carlita is not Carlos.
  const otherGender = spelling.endsWith('a') ? 'o' : 'a';
  return suffixes
    .filter((suffix) => spelling.endsWith(suffix) && spelling.length - suffix.length >= MIN_STEM_LENGTH)
    .flatMap((suffix) =>
      endings
        .filter((ending) => suffix.endsWith('n') || !ending.startsWith(otherGender))
        .map((ending) => spelling.slice(0, -suffix.length).replace(/qu$/, 'c') + ending),
    );
}

/** The vocative "Оль" → "Оля", and "Иваныч" → "Иванович" */
function listUncontractedNames(spelling: string): string[] {
  if (/[ыи]ч$/.test(spelling)) return [spelling.replace(/ич$/, 'евич').replace(/ыч$/, 'ович')];
  return [spelling.endsWith('ь') ? `${spelling.slice(0, -1)}я` : `${spelling}а`];
}

/** "Ludo" for Ludovic */
function findClippedParts({ team, languages }: NameScanner, spelling: string): NamePart[] {
  if (spelling.length < MIN_CLIPPED_NAME_LENGTH || !CLIPPING_LANGUAGES.includes(languages[0] ?? ''))
    return [];
  return (team.partsByInitial.get(spelling.charAt(0)) ?? []).filter(
    ({ text, isFirst }) =>
      isFirst && text.length - spelling.length >= MIN_CLIPPED_LETTER_COUNT && text.startsWith(spelling),
  );
}

function findParts(scanner: NameScanner, spelling: string, word: Word): NamePart[] {
  const { team } = scanner;
  const { script } = word;
  const isOwnName = isKnownName(scanner, spelling) || isOrdinaryWord(scanner, word.text);
  const mayBeVocative =
    !isOwnName && spelling === word.text && listRelatedNames(spelling, script).length === 0;
  const baseNames = [
    ...(isOwnName && script === 'latin' && spelling.length <= MAX_INDEPENDENT_DIMINUTIVE_LENGTH
      ? []
      : listBaseNames(spelling, script)),
    ...(script === 'cyrillic' && (spelling.endsWith('ч') || mayBeVocative)
      ? listUncontractedNames(spelling)
      : []),
  ];
  const parts = [
    ...baseNames.flatMap((name) => team.partsByText.get(name) ?? []),
    ...[spelling, ...baseNames]
      .flatMap((name) => listRelatedNames(name, script))
      .flatMap((name) => findPartsBySound(team, name, script))
      // The surname of Ana Thomas is never Tom.
      .filter((part) => part.isFirst || script === 'cyrillic'),
  ];
  return parts.length > 0 || isOwnName ? parts : findClippedParts(scanner, spelling);
}

/** The members of whose name `word` is a usual short or familiar form. */
export function listNicknameMatches(scanner: NameScanner, word: Word): NameMatch[] {
  if (!DIMINUTIVES[word.script] || (word.text.length <= 2 && !word.isCapitalized)) return [];
  // "Sam", "Mo" and "Gio" are weekdays, unless a member has that very name.
  if (scanner.chart.findItem('weekday', word) && scanner.languages[0] !== 'en') return [];
  // "Sue" and "Will" are names only with a capital that the sentence does not explain.
  const isProperNoun =
    word.isCapitalized && (word.script === 'cyrillic' || !isSentenceStart(scanner.text, word.start));
  if (!isProperNoun && isOrdinaryWord(scanner, word.text)) return [];

  for (const span of listMemberSpans(scanner, word)) {
    const parts = findParts(scanner, sliceFolded(scanner, span), word);
    if (parts.length > 0) return createMatches(span, parts, { isApproximate: true });
  }
  const nominatives = word.script === 'cyrillic' ? listRussianNominatives(word.text) : [];
  const parts = nominatives.flatMap((name) => findParts(scanner, name, word));
  return createMatches(word, parts, { isApproximate: true, isInflected: true });
}
