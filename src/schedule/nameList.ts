import { normalizeName, toNameKey } from './names';

const LIST_SEPARATOR = /[,;\t，、；،؛]/;
const LIST_MARKER = /^\s*(?:[-*•·・–]|\d+[.)])\s*/;

/**
 * The distinct names in typed or pasted text: one a line, or separated by commas when there is only one
 * line. A comma within one of several lines stays, as in "Silva, Ana".
 */
export function parseNameList(text: string): string[] {
  const lines = text.split(/[\r\n]+/).filter((line) => line.trim() !== '');
  const entries = lines.length === 1 ? text.split(LIST_SEPARATOR) : lines;
  const names = entries
    .map((entry) => normalizeName(entry.replace(LIST_MARKER, '')))
    .map((name) => (LIST_SEPARATOR.test(name.slice(-1)) ? name.slice(0, -1).trim() : name))
    .filter((name) => name !== '');
  return [...new Map(names.map((name) => [toNameKey(name), name])).values()];
}
