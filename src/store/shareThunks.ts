import { readShifts } from '../db/readSnapshot';
import { readShareRecords, writeShareRecord } from '../db/shareRecordTable';
import { buildRotaTable, type RotaSelection, type RotaTable } from '../formats/exports/rotaTable';
import { addDays, toIsoDate } from '../schedule/dates';
import { SHARE_RETENTION_DAYS, type ShareRecord } from '../schedule/shareRecords';
import { toShiftSummary } from '../schedule/shifts';
import type { DateRange } from '../schedule/types';
import type { AppThunk } from './store';
import { selectEmployees } from './teamSelectors';

export function loadRotaTable(selection: RotaSelection): AppThunk<RotaTable> {
  return (_dispatch, getState, { database }) =>
    database.runExclusive(async (sql) => {
      const { range, employeeId } = selection;
      const shifts = await readShifts(sql, {
        range,
        employeeIds: employeeId === null ? undefined : [employeeId],
      });
      const state = getState();
      return buildRotaTable(
        {
          teamName: state.settings.senderLabel,
          employees: selectEmployees(state),
          roles: state.team.roles,
          shifts,
        },
        selection,
      );
    });
}

export function loadShareRecords(range: DateRange): AppThunk<ShareRecord[]> {
  return (_dispatch, _getState, { database }) => database.runExclusive((sql) => readShareRecords(sql, range));
}

/** Stores `rota`, without its notes, as the baseline for "What changed". */
export function recordShare(rota: RotaTable): AppThunk {
  return (_dispatch, _getState, { database, device }) => {
    const now = device.getNow();
    const record: ShareRecord = {
      id: device.createId(),
      employeeId: rota.employeeId,
      ...rota.range,
      sharedAt: now.toISOString(),
      people: rota.rows.flatMap(({ person }) => (person ? { id: person.id, name: person.name } : [])),
      shifts: rota.shifts.map(toShiftSummary),
    };
    const oldestDate = addDays(toIsoDate(now), -SHARE_RETENTION_DAYS);
    return database.runExclusive((sql) => writeShareRecord(sql, record, oldestDate));
  };
}
