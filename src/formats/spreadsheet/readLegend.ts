import { toNameKey } from '../../schedule/names';
import type { CellReader } from './cells/cellReader';
import { findCodeKey } from './cells/findCodeKey';
import { readEntry } from './cells/readEntry';
import { type Grid, type Line, listCells } from './grid/grid';
import { listLabels } from './layouts/dayAxis';
import type { Entry, Table } from './types';

const MAX_LEGEND_ROW_COUNT = 200;
const MAX_LEGEND_TEXT_LENGTH = 500;
/** A name, a start, a break and an end. */
const MAX_DEFINITION_PART_COUNT = 4;
const MAX_SHORT_CODE_LENGTH = 3;
const MIN_HEADER_DAY_COUNT = 5;
/** The second range of "S = 9-13 / 17-21" stays with the first. */
const PART_SEPARATOR =
  /(?:[;；|·•\n、，]|, | \/ )(?! ?\d\d[\d:.h]* ?[-–~〜～] ?\d)|\s{2,}|\u3000|\s(?=[^\s\d]\S{0,3}\s?[=＝：])|\s(?=\d\s?=)|\s(?=\p{L}{1,3}: |[①-⑳])/u;
/** Each captures a code and its definition: "E = 7-3", "Long day: 8-20", "E 7-3", "早7-15". */
const DEFINITIONS = [
  /^(.+?)\s*[=＝]\s*(.+)$/,
  /^(.+?)(?: ?[:：(（]| [-–] )\s*(.+)$/,
  /^([^\s:：(（…→]+)[\s:：(（…→–-]+(.+)$/,
  /^(\D{1,3})(\d.+)$/,
];

/** "Key: E = 7-15, L = 14-22" and the cells "E", "Early", "7:00", "15:00" both become a code and then its parts. */
function splitParts(text: string, codes: ReadonlySet<string>, reader: CellReader): string[] {
  const [, heading = '', rest = ''] = /^([^\d:：]+)[:：]([^]*)$/.exec(text) ?? [];
  const isHeading = reader
    .matchWords(heading)
    .partial.some((category) => ['legend', 'note', 'shift'].includes(category));
  return (isHeading && findCodeKey(heading, codes, reader) === undefined ? rest : text)
    .split(PART_SEPARATOR)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** The one of `codes` that `part` starts with, and the rest. Empty when it starts with none. */
function splitDefinition(part: string, codes: ReadonlySet<string>, reader: CellReader): string[] {
  const splits = DEFINITIONS.map((pattern) => pattern.exec(part.replace(/^[※*] ?/, ''))?.slice(1) ?? []);
  return [[part], ...splits].find(([code = '']) => findCodeKey(code, codes, reader) !== undefined) ?? [];
}

/** Reads "E+L" and "E (till)" with the legend's codes as presets. */
function addCompoundCodes(
  legend: Map<string, Entry>,
  unknownCodes: readonly string[],
  { context }: CellReader,
): void {
  const presets = [...legend].flatMap(([name, entry]) =>
    entry.kind === 'work' && entry.ranges.length === 1
      ? entry.ranges.map((range) => ({ name, ...range }))
      : [],
  );
  if (presets.length === 0) return;
  for (const code of new Set(unknownCodes)) {
    if (legend.has(toNameKey(code))) continue;
    const entry = readEntry(code, { ...context, presets });
    if (entry.kind === 'work') legend.set(toNameKey(code), entry);
  }
}

function readDefinition(parts: readonly string[], reader: CellReader): Entry | undefined {
  const isNextCode = (part: string): boolean =>
    /[=＝]/.test(part) ||
    (part.length <= MAX_SHORT_CODE_LENGTH &&
      /^\p{Lu}+\d?$/u.test(part) &&
      reader.readEntry(part).kind !== 'off');
  const endIndex = parts.findIndex(isNextCode);
  const isTime = (part = ''): boolean =>
    reader.readTime(part) !== null && reader.readEntry(part).kind !== 'work';
  // A range between a start and an end is the break.
  const ownParts = (endIndex < 0 ? parts : parts.slice(0, endIndex)).filter(
    (part, index) => isTime(part) || !isTime(parts[index - 1]) || !isTime(parts[index + 1]),
  );
  const entries = ownParts.map((_, index) => reader.readEntry(ownParts.slice(0, index + 1).join(' ')));
  if (entries[0]?.kind === 'off') return entries[0];
  return entries.find(({ hasOwnTimes }) => hasOwnTimes) ?? entries.find(({ kind }) => kind === 'work');
}

/** The codes that the parts of one row define, by key. */
function listDefinitions(
  parts: readonly string[],
  codes: ReadonlySet<string>,
  reader: CellReader,
): [string, Entry][] {
  return parts.flatMap((part, index): [string, Entry][] => {
    const [code = '', ...inlineParts] = splitDefinition(part, codes, reader);
    const key = findCodeKey(code, codes, reader);
    if (key === undefined) return [];
    const following = parts.slice(index + 1, index + 1 + MAX_DEFINITION_PART_COUNT);
    const nextCodeIndex = following.findIndex(
      (other) => (findCodeKey(other, codes, reader) ?? key) !== key && reader.readEntry(other).kind !== 'off',
    );
    const definitionParts =
      inlineParts.length > 0
        ? inlineParts
        : following.slice(0, nextCodeIndex < 0 ? undefined : nextCodeIndex);
    // A code before plain numbers is a row of headcounts.
    if (definitionParts.every((other) => /^\d\d?$/.test(other))) return [];
    const entry = readDefinition(definitionParts, reader);
    return entry ? [[key, entry]] : [];
  });
}

function isDayHeader(row: Line, reader: CellReader): boolean {
  return listLabels(row, reader).length >= MIN_HEADER_DAY_COUNT;
}

/** What the cells outside the tables, on any sheet, say that the tables' codes mean. The keys are name keys. */
export function readLegend(
  grids: readonly Grid[],
  tables: readonly Table[],
  reader: CellReader,
): Map<string, Entry> {
  const records = tables.flatMap((table) => table.records);
  const codes = new Set([...new Set(records.flatMap(({ entry }) => entry.code ?? []))].map(toNameKey));
  const legend = new Map<string, Entry>();
  if (codes.size === 0) return legend;

  const tableCells = new Set(records.flatMap(({ cell, person, day }) => [cell, person.cell, day.cell]));
  for (const { rows } of grids) {
    const outerRows = new Set([...rows.slice(0, MAX_LEGEND_ROW_COUNT), ...rows.slice(-MAX_LEGEND_ROW_COUNT)]);
    for (const row of outerRows) {
      const cells = listCells(row);
      const parts = cells
        .slice(cells.map((cell) => tableCells.has(cell)).lastIndexOf(true) + 1)
        .flatMap(({ text }) => splitParts(text.slice(0, MAX_LEGEND_TEXT_LENGTH), codes, reader));
      for (const [key, entry] of listDefinitions(parts, codes, reader)) {
        // After the days of a header, "Night" and "Off" head two columns of counts.
        if (!legend.has(key) && (entry.hasOwnTimes || !isDayHeader(row, reader))) legend.set(key, entry);
      }
    }
  }
  const unknownCodes = records.flatMap(({ entry }) => (entry.kind === 'unknown' ? (entry.code ?? []) : []));
  addCompoundCodes(legend, unknownCodes, reader);
  return legend;
}
