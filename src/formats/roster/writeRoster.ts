import type { OutgoingFile } from '../../ports/documents';
import { getWeekRange, isDateInRange } from '../../schedule/dates';
import type { Settings } from '../../schedule/settings';
import { compareShifts } from '../../schedule/shifts';
import type { Employee, IsoDate, Shift, Timestamp } from '../../schedule/types';
import { buildFileName } from '../fileName';
import { encodeJsonText } from '../jsonFile';
import { ROSTER_EXTENSION, ROSTER_FORMAT_VERSION, type RosterFile, type RosterOpenShift } from './rosterFile';

export interface RosterWeek extends Pick<Settings, 'teamId' | 'senderLabel'> {
  firstDate: IsoDate;
  /** The whole team: a receiver takes a shift that the file lacks as removed by the sender. */
  employees: readonly Employee[];
  /** Shifts outside the week are ignored. */
  shifts: readonly Shift[];
  includesNotes: boolean;
  exportedAt: Timestamp;
}

function toRosterShift(shift: Shift, includesNotes: boolean): RosterOpenShift {
  const { id, date, start, end, kind, status, note } = shift;
  return { id, date, start, end, kind, status, note: includesNotes ? note : '' };
}

function buildRoster(week: RosterWeek): RosterFile {
  const range = getWeekRange(week.firstDate);
  const shifts = week.shifts.filter((shift) => isDateInRange(shift.date, range)).sort(compareShifts);
  const scheduledIds = new Set(shifts.map((shift) => shift.employeeId));
  return {
    formatVersion: ROSTER_FORMAT_VERSION,
    weekStart: week.firstDate,
    exportedAt: week.exportedAt,
    teamId: week.teamId,
    senderLabel: week.senderLabel,
    includesNotes: week.includesNotes,
    employees: week.employees
      .filter(({ id, archived }) => !archived || scheduledIds.has(id))
      .map(({ id, name, colorHex, archived }) => ({ id, name, colorHex, ...(archived && { archived }) })),
    shifts: shifts.flatMap((shift) =>
      shift.employeeId === null
        ? []
        : { employeeId: shift.employeeId, ...toRosterShift(shift, week.includesNotes) },
    ),
    openShifts: shifts
      .filter((shift) => shift.employeeId === null)
      .map((shift) => toRosterShift(shift, week.includesNotes)),
  };
}

export function writeRosterFile(week: RosterWeek): OutgoingFile {
  return {
    name: buildFileName([week.senderLabel, week.firstDate], ROSTER_EXTENSION),
    mimeType: 'application/octet-stream',
    bytes: encodeJsonText(JSON.stringify(buildRoster(week), null, 1)),
  };
}
