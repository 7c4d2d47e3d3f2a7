import type { TimeRange } from '../../../schedule/types';
import type { Entry, ParseContext } from '../types';
import { isShortCode, matchWords, toWordKey } from '../words/sheetWords';
import { findExactPreset, matchPreset } from './matchPreset';
import { areRangesOverlapping } from './ranges';
import { readHours } from './readHours';

const MAX_ENTRY_LENGTH = 160;
const MAX_CODE_LENGTH = 30;
const FULL_DAY_HOURS = [7, 8];
const BLANK_TEXT = /^([\s\-‐‑‒–—―−ー－~〜～_./／\\・·]+|0+([.,:]0+)?( ?[-–~] ?0+([.:]0+)?)?)$/;
const ERROR_VALUE = /^(#(N\/[AD]|NV|[¡¿]?[\p{Lu}/0]+[!?]|#+)$|=\S)/u;

export function isErrorValue(text: string): boolean {
  return ERROR_VALUE.test(text);
}

function createWork(presets: readonly TimeRange[]): Entry {
  return { kind: 'work', ranges: presets.map(({ start, end }) => ({ start, end })) };
}

/** "L" is "libre", unless a preset is named "Largo". */
function isOffWord(text: string, { languages, presets }: ParseContext): boolean {
  const key = toWordKey(text);
  const mayBePreset = isShortCode(key) && presets.some(({ name }) => toWordKey(name).startsWith(key));
  return !mayBePreset && matchWords(text, languages).exact.includes('off');
}

/** "Early + Late" */
function readCombination(text: string, context: ParseContext): Entry | null {
  const parts = text.split(/[/+&,\n・、]/).map((part) => part.trim());
  if (parts.length < 2) return null;
  if (parts.every((part) => isOffWord(part, context))) return { kind: 'off' };
  const presets = parts.flatMap((part) => matchPreset(part, context) ?? []);
  if (presets.length < parts.length) return null;
  const hasOverlap = presets.some((preset, index) =>
    presets.slice(0, index).some((other) => areRangesOverlapping(preset, other)),
  );
  return hasOverlap ? { kind: 'unknown' } : createWork(presets);
}

/** "Late: reception", "Holiday (approved)", "Early bar". Half a day off, or a changed time, says more than that. */
function readLabelledWord(text: string, context: ParseContext): Entry | null {
  const parts = text
    .split(/[:：(（)）\n,]| [-–/] /)
    .map((part) => part.trim())
    .filter(Boolean);
  const [firstPart = '', ...labels] = parts;
  const presets = parts.flatMap((part) => matchPreset(part, context) ?? []);
  if (isOffWord(firstPart, context)) {
    const isPartOfDay = presets.length > 0 || labels.some((label) => /\p{N}|^[ap]m$/iu.test(label));
    return isPartOfDay ? null : { kind: 'off' };
  }
  const [firstWord = '', ...otherWords] = text.split(/\s+/);
  const preset = presets[0] ?? findExactPreset(firstWord, context);
  const hasQualifier =
    presets.length > 1 ||
    /\d/.test(otherWords.join('')) ||
    isOffWord(otherWords.join(' '), context) ||
    matchWords(text, context.languages).partial.includes('off');
  return preset && !hasQualifier ? createWork([preset]) : null;
}

/** "Holiday (7.5)" and "PTO 8h". Fewer hours are a part of the day, and the 8 of "Off 8" may be a time. */
function isFullDayOff(text: string, context: ParseContext): boolean {
  const [, word, hours] =
    /^(\D{2,}?)[\s(]+(\d)(?!$)(?:[.,]\d\d?)? ?(?:h|hrs?|hours|std\.?)?\)?$/i.exec(text) ?? [];
  return word !== undefined && FULL_DAY_HOURS.includes(Number(hours)) && isOffWord(word, context);
}

function readWords(text: string, context: ParseContext): Entry | null {
  if (text.includes('?')) return null;
  if (isOffWord(text, context) || isFullDayOff(text, context)) return { kind: 'off' };
  const preset = matchPreset(text, context);
  return preset ? createWork([preset]) : (readCombination(text, context) ?? readLabelledWord(text, context));
}

/** What one cell says about a person's day. */
export function readEntry(text: string, context: ParseContext): Entry {
  if (text.length > MAX_ENTRY_LENGTH) return { kind: 'unread', reason: 'unclear' };
  const preset = findExactPreset(text, context);
  if (preset) return createWork([preset]);
  if (BLANK_TEXT.test(text)) return { kind: 'blank' };
  if (isErrorValue(text)) return { kind: 'unread', reason: 'errorValue' };

  const entry = readHours(text, context) ?? {
    ...(readWords(text, context) ?? { kind: 'unknown' }),
    code: text,
  };
  return entry.kind === 'unknown' && text.length > MAX_CODE_LENGTH
    ? { kind: 'unread', reason: 'unclear' }
    : entry;
}
