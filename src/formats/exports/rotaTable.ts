import { isDateInRange } from '../../schedule/dates';
import { groupBy } from '../../schedule/groupBy';
import { compareShifts, isBreak, isBreakInside, isWork, listBreaks } from '../../schedule/shifts';
import type { DateRange, Employee, Role, Shift, TimedShift } from '../../schedule/types';

/** What the user chose to export. */
export interface RotaSelection {
  range: DateRange;
  /** Null for the whole team, with its open shifts. */
  employeeId: string | null;
  includesNotes: boolean;
}

export interface RotaSource {
  teamName: string;
  /** In row order, archived people included. */
  employees: readonly Employee[];
  roles: readonly Role[];
  shifts: readonly Shift[];
}

/** Work with its breaks, a day off, or a break outside any work. */
export interface RotaEntry extends Shift {
  breaks: TimedShift[];
  roleName: string | null;
}

export interface RotaRow {
  /** Null for the open shifts. */
  person: Pick<Employee, 'id' | 'name' | 'colorHex'> | null;
  /** In `compareShifts` order. */
  entries: RotaEntry[];
}

/** The input of every export. It holds no aliases or pay, and notes only when selected, so no format can leak them. */
export interface RotaTable extends RotaSelection {
  teamName: string;
  /** The selected person's name; null for the whole team. */
  employeeName: string | null;
  rows: RotaRow[];
  /** Every shift in `rows`, breaks included, in `compareShifts` order. */
  shifts: Shift[];
}

/** XML and iCalendar cannot hold control characters, so only the line feed stays. */
function normalizeNote(note: string): string {
  return note
    .replace(/\r\n?/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .trim();
}

function applyNoteSelection(shift: Shift, includesNotes: boolean): Shift {
  return shift.note === '' ? shift : { ...shift, note: includesNotes ? normalizeNote(shift.note) : '' };
}

function listDayEntries(dayShifts: readonly Shift[], roles: readonly Role[]): RotaEntry[] {
  const workShifts = dayShifts.filter(isWork);
  return dayShifts
    .filter((shift) => !isBreak(shift) || !workShifts.some((work) => isBreakInside(shift, work)))
    .map((shift) => ({
      ...shift,
      breaks: isWork(shift) ? listBreaks(shift, dayShifts) : [],
      roleName: roles.find(({ id }) => id === shift.roleId)?.name ?? null,
    }));
}

export function buildRotaTable(source: RotaSource, selection: RotaSelection): RotaTable {
  const { range, employeeId, includesNotes } = selection;
  const isTeam = employeeId === null;
  const shifts = source.shifts
    .filter((shift) => isDateInRange(shift.date, range) && (isTeam || shift.employeeId === employeeId))
    .map((shift) => applyNoteSelection(shift, includesNotes))
    .sort(compareShifts);
  const shiftsByEmployee = groupBy(shifts, (shift) => shift.employeeId);
  const people = source.employees
    .filter(({ id, archived }) => (isTeam ? !archived || shiftsByEmployee.has(id) : id === employeeId))
    .map(({ id, name, colorHex }) => ({ id, name, colorHex }));

  const buildRow = (person: RotaRow['person']): RotaRow => {
    const shiftsByDate = groupBy(shiftsByEmployee.get(person?.id ?? null) ?? [], (shift) => shift.date);
    const entries = [...shiftsByDate.values()].flatMap((dayShifts) =>
      listDayEntries(dayShifts, source.roles),
    );
    return { person, entries };
  };

  return {
    ...selection,
    teamName: source.teamName,
    employeeName: people.find(({ id }) => id === employeeId)?.name ?? null,
    rows: [...people, ...(shiftsByEmployee.has(null) ? [null] : [])].map(buildRow),
    shifts,
  };
}
