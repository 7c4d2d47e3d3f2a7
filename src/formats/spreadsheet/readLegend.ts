import { toNameKey } from '../../schedule/names';
import type { CellReader } from './cells/cellReader';
import { type Grid, listCells } from './grid/grid';
import type { Entry, Table } from './types';

const MAX_LEGEND_ROW_COUNT = 200;
const MAX_LEGEND_TEXT_LENGTH = 500;
/** A name, a start and an end. */
const MAX_DEFINITION_PART_COUNT = 3;
const MAX_SHORT_CODE_LENGTH = 3;
const PART_SEPARATOR =
  /[;；|·•\n、，]|, | \/ |\s{2,}|\u3000|\s(?=[^\s\d]\S{0,3}\s?[=＝：])|\s(?=\d\s?=)|\s(?=\p{L}{1,3}: )/u;
const DEFINITION = /^(.+?)\s*[=＝]\s*(.+)$|^([^\s:：(（…→]+)[\s:：(（…→–-]+(.+)$|^(\D{1,3})(\d.+)$/;

/** "Key: E = 7-15, L = 14-22" and the cells "E", "Early", "7:00", "15:00" both become a code and then its parts. */
function splitParts(text: string, reader: CellReader): string[] {
  const [, heading = '', rest = ''] = /^([^:：]+)[:：]([^]*)$/.exec(text) ?? [];
  const isHeading = reader
    .matchWords(heading)
    .partial.some((category) => ['legend', 'note', 'shift'].includes(category));
  return (isHeading ? rest : text)
    .split(PART_SEPARATOR)
    .map((part) => part.trim())
    .filter(Boolean);
}

function readDefinition(parts: readonly string[], reader: CellReader): Entry | undefined {
  const isNextCode = (part: string): boolean =>
    /[=＝]/.test(part) ||
    (part.length <= MAX_SHORT_CODE_LENGTH &&
      /^\p{Lu}+\d?$/u.test(part) &&
      reader.readEntry(part).kind !== 'off');
  const endIndex = parts.findIndex(isNextCode);
  const ownParts = endIndex < 0 ? parts : parts.slice(0, endIndex);
  const entries = ownParts.map((_, index) => reader.readEntry(ownParts.slice(0, index + 1).join(' ')));
  if (entries[0]?.kind === 'off') return entries[0];
  return entries.find(({ hasOwnTimes }) => hasOwnTimes) ?? entries.find(({ kind }) => kind === 'work');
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
        .flatMap(({ text }) => splitParts(text.slice(0, MAX_LEGEND_TEXT_LENGTH), reader));
      parts.forEach((part, index) => {
        const [code = '', ...inlineParts] = codes.has(toNameKey(part))
          ? [part]
          : (DEFINITION.exec(part)?.slice(1).filter(Boolean) ?? []);
        const key = toNameKey(code);
        if (!codes.has(key) || legend.has(key)) return;
        const following = parts.slice(index + 1, index + 1 + MAX_DEFINITION_PART_COUNT);
        const nextCodeIndex = following.findIndex(
          (other) => codes.has(toNameKey(other)) && reader.readEntry(other).kind === 'unknown',
        );
        const definitionParts =
          inlineParts.length > 0
            ? inlineParts
            : following.slice(0, nextCodeIndex < 0 ? undefined : nextCodeIndex);
        // A code before plain numbers is a row of headcounts.
        if (definitionParts.every((other) => /^\d\d?$/.test(other))) return;
        const entry = readDefinition(definitionParts, reader);
        if (entry) legend.set(key, entry);
      });
    }
  }
  return legend;
}
