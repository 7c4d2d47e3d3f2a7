import { groupBy } from '../../../schedule/groupBy';
import { toNameKey } from '../../../schedule/names';
import { areRangesOverlapping } from '../cells/ranges';
import type { Table, TableRecord } from '../types';
import { listRanges } from './readSlot';

function areSimultaneous(first: TableRecord, second: TableRecord): boolean {
  return (
    first.day === second.day &&
    listRanges(first).some((range) => listRanges(second).some((other) => areRangesOverlapping(range, other)))
  );
}

/** Two lines with one name are one person, unless that person would work two shifts at once. */
export function numberNamesakes(table: Table): void {
  const recordsByName = new Map<string, TableRecord[]>();
  for (const [person, records] of groupBy(table.records, (record) => record.person)) {
    const key = toNameKey(person.name ?? '');
    const overlappingRecord = recordsByName
      .get(key)
      ?.find((earlier) => records.some((record) => areSimultaneous(record, earlier)));
    if (overlappingRecord) person.namesakeIndex = overlappingRecord.person.namesakeIndex + 1;
    recordsByName.set(key, records);
  }
}
