import type { SpokenTime } from '../../../requests/mentions';
import { enforceLimit } from '../limits';
import type { DayLabel, Entry, ParseContext } from '../types';
import { matchWords, type WordMatch } from '../words/sheetWords';
import { findExactPreset } from './matchPreset';
import { isEveningWord } from './parseCell';
import { readDayLabel } from './readDayLabel';
import { readEntry } from './readEntry';
import { readTime } from './readTime';

const MAX_HEADER_LENGTH = 80;

/** The readings of a cell's text, each computed once: a rota repeats few texts many times. */
export interface CellReader {
  context: ParseContext;
  readDayLabel: (text: string) => DayLabel | null;
  readEntry: (text: string) => Entry;
  readTime: (text: string) => SpokenTime | null;
  matchWords: (text: string) => WordMatch;
  isEveningWord: (text: string) => boolean;
  /** The entries of a person's day and the indexes of their cells, by the roles and texts of those cells. */
  slotCache: Map<string, { cellIndex: number; entry: Entry }[]>;
}

function memoizeByText<Value>(read: (text: string) => Value): (text: string) => Value {
  const values = new Map<string, Value>();
  return (text) => {
    const cached = values.get(text);
    if (cached !== undefined) return cached;
    const value = read(text);
    values.set(text, value);
    enforceLimit('tooManyTexts', values.size);
    return value;
  };
}

export function createCellReader(context: ParseContext): CellReader {
  return {
    context,
    slotCache: new Map(),
    readDayLabel: memoizeByText((text) => readDayLabel(text, context)),
    readEntry: memoizeByText((text) => readEntry(text, context)),
    readTime: memoizeByText((text) => readTime(text, context)),
    isEveningWord: memoizeByText((text) => isEveningWord(text, context)),
    matchWords: memoizeByText((text) => matchWords(text.slice(0, MAX_HEADER_LENGTH), context.languages)),
  };
}

/** True for hours, a preset or a word for Off. */
export function isKnownEntry(text: string, reader: CellReader): boolean {
  const { kind } = reader.readEntry(text);
  return kind === 'work' || kind === 'off';
}

/** True for "AL" and for a preset's name, but not for a person called Al. */
export function isKnownCode(text: string, reader: CellReader): boolean {
  const { kind } = reader.readEntry(text);
  return kind === 'work'
    ? !text.includes(' ') || findExactPreset(text, reader.context) !== undefined
    : kind === 'off' && text === text.toUpperCase();
}

/** True for "E", "LD" and "早", which are codes rather than words. */
export function hasCodeShape(text: string): boolean {
  return /^(\P{Nd}|\p{Lu}[\p{Lu}\d/]{1,2})$/u.test(text);
}

/** True for a count or a length, which may also be one time: "8", "7,5", "37:30", "8 h". */
export function isAmount(text: string): boolean {
  return /^[-$£€]?[\p{Nd}.,:]+ ?(h|hrs?|h ?\d\d? ?m|std\.?|saat|時間|시간|小时|[%€ч])?$/iu.test(text);
}
