import type { Formatter } from '../../i18n/formatter';
import { groupBy } from '../../schedule/groupBy';
import type { IsoDate } from '../../schedule/types';
import { describeNotes, getRowName } from './describeRota';
import type { RotaEntry, RotaTable } from './rotaTable';

/** A page breaks only between rows, so a cell with more entries continues in another row. */
const MAX_ENTRIES_PER_CELL = 2;

/** A row of a picture or a PDF. */
export interface GridRow {
  name: string;
  /** Null for the open shifts. */
  colorHex: string | null;
  /** The entries of each date. */
  cells: RotaEntry[][];
  /** Lines such as "Mon: bring the keys". */
  notes: string[];
}

function listNoteLines(entries: readonly RotaEntry[], { formatDate }: Formatter): string[] {
  return entries.flatMap((entry) => {
    const notes = describeNotes(entry);
    return notes ? `${formatDate(entry.date, 'weekdayShort')}: ${notes}` : [];
  });
}

export function listGridRows(rota: RotaTable, dates: readonly IsoDate[], formatter: Formatter): GridRow[] {
  return rota.rows.flatMap((row) => {
    const entriesByDate = groupBy(row.entries, (entry) => entry.date);
    const days = dates.map((date) => entriesByDate.get(date) ?? []);
    const rowCount = Math.ceil(Math.max(1, ...days.map((entries) => entries.length)) / MAX_ENTRIES_PER_CELL);
    return Array.from({ length: rowCount }, (_, rowIndex) => {
      const offset = rowIndex * MAX_ENTRIES_PER_CELL;
      const cells = days.map((entries) => entries.slice(offset, offset + MAX_ENTRIES_PER_CELL));
      return {
        name: getRowName(row, formatter),
        colorHex: row.person?.colorHex ?? null,
        cells,
        notes: rota.includesNotes ? listNoteLines(cells.flat(), formatter) : [],
      };
    });
  });
}
