import type { Span } from '../mentions';
import { type FoldedText, foldText } from '../words/foldText';

const LETTERS_BY_SCRIPT = {
  latin: 'a-z\u00df-\u00f6\u00f8-\u024f',
  cyrillic: '\u0400-\u04ff',
  arabic: '\u0621-\u064a\u066e-\u06d3',
  devanagari: '\u0900-\u0963',
  hangul: '\uac00-\ud7a3',
  hiragana: '\u3041-\u3096',
  katakana: '\u30a1-\u30fa\u30fc',
  han: '\u3005\u3400-\u9fff\uf900-\ufaff',
  // Greek, Armenian, Hebrew, and Bengali to Georgian: a team's names may be in any script.
  other: '\u0386-\u03ff\u0531-\u05f2\u0980-\u10ff',
};

export type Script = keyof typeof LETTERS_BY_SCRIPT;

const SCRIPTS = Object.keys(LETTERS_BY_SCRIPT) as Script[];
const WORD = new RegExp(SCRIPTS.map((script) => `([${LETTERS_BY_SCRIPT[script]}]+)`).join('|'), 'g');

/** A run of letters of one script. Its offsets are into the folded text. */
export interface Word extends Span {
  index: number;
  text: string;
  script: Script;
  isCapitalized: boolean;
}

export interface SplitText extends FoldedText {
  original: string;
  words: Word[];
  /** The word that contains each offset of the folded text. */
  wordAt: (Word | undefined)[];
}

export function splitText(original: string): SplitText {
  const { folded, starts, ends } = foldText(original);
  const wordAt = new Array<Word | undefined>(folded.length).fill(undefined);
  const words = [...folded.matchAll(WORD)].map((match, index): Word => {
    const initial = original.charAt(starts[match.index] ?? 0);
    return {
      index,
      text: match[0],
      start: match.index,
      end: match.index + match[0].length,
      script: SCRIPTS[match.indexOf(match[0], 1) - 1] ?? 'other',
      isCapitalized: initial !== initial.toLowerCase(),
    };
  });
  for (const word of words) wordAt.fill(word, word.start, word.end);
  return { original, folded, starts, ends, words, wordAt };
}

/** False for the scripts in which one run of letters can hold several words. */
export function isSpacedScript(script: Script): boolean {
  return script !== 'han' && script !== 'hiragana' && script !== 'katakana' && script !== 'hangul';
}

/** False in a script without case. */
export function isLowerCase({ text, isCapitalized }: Word): boolean {
  return !isCapitalized && text !== text.toUpperCase();
}

/** The offset of the next token at or after `offset`. An apostrophe separates tokens as a space does. */
export function skipSeparators({ folded }: SplitText, offset: number): number {
  let next = offset;
  while (folded[next] === ' ' || folded[next] === "'") next++;
  return next;
}

export function isSentenceStart({ folded }: SplitText, offset: number): boolean {
  return /(^|[.!?:\n])[ "*•-]*$/.test(folded.slice(Math.max(0, offset - 6), offset));
}

export function toOriginalSpan({ starts, ends }: SplitText, { start, end }: Span): Span {
  return { start: starts[start] ?? 0, end: ends[end - 1] ?? 0 };
}

export function sliceOriginal(text: SplitText, span: Span): string {
  const { start, end } = toOriginalSpan(text, span);
  return text.original.slice(start, end);
}

/** The word or punctuation mark from `offset` on. Of Chinese and Japanese text it is one character. */
export function getTokenAt({ folded, wordAt }: SplitText, offset: number): string {
  const start = folded[offset] === ' ' ? offset + 1 : offset;
  const word = wordAt[start];
  return word && (isSpacedScript(word.script) || word.script === 'hangul')
    ? folded.slice(start, word.end)
    : folded.charAt(start);
}

/** As `getTokenAt`, for the token that ends at or before `offset`. */
export function getTokenBefore({ folded, wordAt }: SplitText, offset: number): string {
  const end = folded[offset - 1] === ' ' ? offset - 1 : offset;
  const word = wordAt[end - 1];
  return word && (isSpacedScript(word.script) || word.script === 'hangul')
    ? folded.slice(word.start, end)
    : folded.charAt(end - 1);
}
