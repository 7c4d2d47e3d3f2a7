import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import { listBackupRows } from '../../src/formats/backup/backupFile';
import { readIncomingFile } from '../../src/formats/openFile';
import { describeRefusal } from '../../src/formats/refusal';
import { createI18n } from '../../src/i18n/createI18n';
import type { IncomingSchedule } from '../../src/schedule/import/incomingSchedule';
import { isTimed } from '../../src/schedule/shifts';
import type { IsoDate, ShiftKind, TimeRange } from '../../src/schedule/types';
import type { InspectContext } from './context';
import { inspectSpreadsheet } from './inspectSpreadsheet';

/** `employee` is a name, or null for an open shift. An Off has no times. */
export interface InspectedShift extends Partial<TimeRange> {
  employee: string | null;
  date: IsoDate;
  kind: ShiftKind;
}

function listInspectedShifts({
  employees,
  shifts,
}: Pick<IncomingSchedule, 'employees' | 'shifts'>): InspectedShift[] {
  const namesById = new Map<string | null, string>(employees.map(({ id, name }) => [id, name]));
  return shifts.map((shift) => ({
    employee: namesById.get(shift.employeeId) ?? null,
    date: shift.date,
    kind: shift.kind,
    ...(isTimed(shift) && { start: shift.start, end: shift.end }),
  }));
}

/** The shifts that the app's importer reads from a file. On a refusal it rejects with the app's message. */
export async function inspectFile(
  path: string,
  context: InspectContext,
  reportWarning: (warning: string) => void,
): Promise<InspectedShift[]> {
  const content = await readIncomingFile({
    name: basename(path),
    sizeBytes: (await stat(path)).size,
    readBytes: () => readFile(path),
  });
  switch (content.kind) {
    case 'roster':
      return listInspectedShifts(content.schedule);
    case 'backup':
      return listInspectedShifts({
        employees: listBackupRows(content.backup, 'employees'),
        shifts: listBackupRows(content.backup, 'shifts'),
      });
    case 'spreadsheet': {
      const { schedule, warnings } = inspectSpreadsheet(content.bytes, context);
      for (const warning of warnings) reportWarning(warning);
      return listInspectedShifts(schedule);
    }
    case 'refused': {
      const { title, message } = describeRefusal(content.refusal, createI18n('en').t);
      throw new Error(`${title}\n${message}`);
    }
  }
}
