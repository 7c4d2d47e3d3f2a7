import { toNameKey } from '../../../schedule/names';
import { matchWords } from '../words/sheetWords';
import type { CellReader } from './cellReader';

/** The one of `codes` that `text` names, with or without a word for "shift": "Shift A", "A班". */
export function findCodeKey(
  text: string,
  codes: ReadonlySet<string>,
  reader: CellReader,
): string | undefined {
  const bareCode = text
    .replace(/[班番勤조]$/, '')
    .split(' ')
    .filter((word) => !matchWords(word, reader.context.languages).exact.includes('shift'))
    .join(' ');
  return [text, bareCode].map(toNameKey).find((key) => codes.has(key));
}
