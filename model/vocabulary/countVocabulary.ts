import { listCharacterPairs } from '../../src/requests/find/detectLanguages';
import {
  getTokenAt,
  getTokenBefore,
  isSpacedScript,
  splitText,
  type Word,
} from '../../src/requests/find/splitText';
import { getLexicon } from '../../src/requests/words/lexicon';
import { listEdgePatterns, type Vocabulary } from '../../src/requests/words/vocabulary';
import { type Language, LANGUAGES } from '../../src/schedule/languages';

const PERSON = /\[P\d+ (?:[^\]|]*\|)?([^\]]*)\]|\{P\d+\}~?/g;
const OTHER_MENTION = /\[[A-Z]\d+\*? [^\]]*\]|\{[A-Z]\d+\*?\}/g;
const MENTION_WITH_AFFIXES = /(\p{L}*)\[[DHTLN]\d+\*? ([^\]]*)\](\p{L}*)/gu;
/** Private-use characters that stand for the mentions while the words around them are counted. */
const PERSON_MARK = '\ue000';
const MENTION_MARK = '\ue001';

const MIN_COUNT = 2;
/** A word with less than this share of its count in another language comes from a row that mixes the two. */
const MIN_LANGUAGE_SHARE = 0.12;
/** How often a token must be in or beside a name, relative to its other uses, to suggest one. */
const MIN_NAME_SHARE = 0.3;

const MIN_ORDINARY_COUNT = 15;
const MAX_ORDINARY_NAME_SHARE = 0.02;

type Counts = Map<string, number>;
type LanguageCounts = Record<
  | 'commonWords'
  | 'names'
  | 'nameLetters'
  | 'beforeName'
  | 'afterName'
  | 'tokens'
  | 'letters'
  | 'mentionWords',
  Counts
>;

function increment(counts: Counts, keys: Iterable<string>): void {
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
}

function listUnits({ text, script }: Word, language: Language): string[] {
  return script === 'han' && language === 'zh' ? [...text, ...listCharacterPairs(text)] : [text];
}

function listNameWords(name: string, language: Language): Word[] {
  const { titles, trailingTitles } = getLexicon(language).lists;
  return splitText(name).words.filter(({ text }) => !titles.has(text) && !trailingTitles.has(text));
}

function countRequest(request: string, language: Language, counts: LanguageCounts): void {
  const nameWords = [...request.matchAll(PERSON)].flatMap(([, name = '']) => listNameWords(name, language));
  for (const word of nameWords) {
    increment(counts.names, [word.text]);
    if (!isSpacedScript(word.script)) increment(counts.nameLetters, word.text);
  }

  for (const [, ...parts] of request.matchAll(MENTION_WITH_AFFIXES)) {
    increment(
      counts.mentionWords,
      splitText(parts.join(''))
        .words.filter((word) => word.text.length > 2)
        .map((word) => word.text),
    );
  }

  const text = splitText(
    request.replaceAll('\\n', '\n').replace(PERSON, PERSON_MARK).replace(OTHER_MENTION, MENTION_MARK),
  );
  for (const word of text.words) {
    increment(counts.commonWords, listUnits(word, language));
    if (!isSpacedScript(word.script)) increment(counts.letters, word.text);
    increment(counts.tokens, getTokenAt(text, word.start) === word.text ? [word.text] : word.text);
  }
  for (const { index } of text.folded.matchAll(new RegExp(PERSON_MARK, 'g'))) {
    increment(counts.beforeName, [getTokenBefore(text, index)]);
    increment(counts.afterName, [getTokenAt(text, index + 1)]);
  }
}

function countLanguage(requests: readonly string[], language: Language): LanguageCounts {
  const counts: LanguageCounts = {
    commonWords: new Map(),
    names: new Map(),
    nameLetters: new Map(),
    beforeName: new Map(),
    afterName: new Map(),
    tokens: new Map(),
    letters: new Map(),
    mentionWords: new Map(),
  };
  for (const request of requests) countRequest(request, language, counts);
  return counts;
}

function joinKeys(counts: Counts, isKept: (key: string, count: number) => boolean): string {
  return [...counts]
    .filter(([key, count]) => isKept(key, count))
    .map(([key]) => key)
    .sort()
    .join(' ');
}

function isOrdinary(count: number, nameCount = 0): boolean {
  return count >= MIN_ORDINARY_COUNT && nameCount <= count * MAX_ORDINARY_NAME_SHARE;
}

/** Counts each distinct word once. */
function countEdges(wordCounts: Counts): Counts {
  const counts: Counts = new Map();
  const words = splitText([...wordCounts.keys()].join(' ')).words.filter((word) =>
    isSpacedScript(word.script),
  );
  increment(
    counts,
    words.flatMap((word) => listEdgePatterns(word.text)),
  );
  return counts;
}

function selectWords(
  counts: LanguageCounts,
  allCounts: readonly LanguageCounts[],
): Record<keyof Vocabulary, string> {
  const nameEdges = countEdges(counts.names);
  function isCommon(word: string, count: number): boolean {
    const maxCount = Math.max(...allCounts.map((other) => other.commonWords.get(word) ?? 0));
    return (
      count >= MIN_COUNT &&
      count > (counts.names.get(word) ?? 0) + (counts.mentionWords.get(word) ?? 0) &&
      count >= maxCount * MIN_LANGUAGE_SHARE
    );
  }
  function suggestsName(token: string, count: number): boolean {
    return count >= MIN_COUNT && count >= (counts.tokens.get(token) ?? Infinity) * MIN_NAME_SHARE;
  }
  return {
    commonWords: joinKeys(counts.commonWords, isCommon),
    names: joinKeys(
      counts.names,
      (name, count) => count >= (counts.commonWords.get(name) ?? 0) * MIN_NAME_SHARE,
    ),
    nameLetters: joinKeys(
      counts.nameLetters,
      (letter, count) => count >= (counts.letters.get(letter) ?? 0) * MIN_NAME_SHARE,
    ),
    ordinaryLetters: joinKeys(counts.letters, (letter, count) =>
      isOrdinary(count, counts.nameLetters.get(letter)),
    ),
    ordinaryEdges: joinKeys(countEdges(counts.commonWords), (pattern, count) =>
      isOrdinary(count, nameEdges.get(pattern)),
    ),
    beforeName: joinKeys(counts.beforeName, suggestsName),
    afterName: joinKeys(counts.afterName, suggestsName),
  };
}

/** The space-separated word lists of each language. `listRequests` gives examples without their plans. */
export function countVocabulary(
  listRequests: (language: Language) => string[],
): Record<string, Record<keyof Vocabulary, string>> {
  const entries = LANGUAGES.map((language) => ({
    language,
    counts: countLanguage(listRequests(language), language),
  }));
  const allCounts = entries.map(({ counts }) => counts);
  return Object.fromEntries(
    entries.map(({ language, counts }) => [language, selectWords(counts, allCounts)]),
  );
}
