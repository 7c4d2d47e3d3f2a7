import type { IsoDate, ShiftSummary, TimeRange } from '../../schedule/types';
import type { OperationLine } from '../proposal';
import type { Person } from './people';

export type SavedWork = ShiftSummary & TimeRange;

/** Work on one day: a saved shift, or one that a line of this request sets. */
export interface Work extends TimeRange {
  /** The id of the saved shift or of the line. */
  id: string;
  line?: OperationLine;
}

function hasTimes(shift: ShiftSummary): shift is ShiftSummary & TimeRange {
  return shift.start !== null && shift.end !== null;
}

function getPersonKey(person: Person): string {
  return person.employeeId ?? person.key;
}

/** The saved calendar, and each day's work as the lines resolved so far leave it. */
export class WorkingCalendar {
  private readonly savedByEmployee = new Map<string | null, ShiftSummary[]>();
  private readonly changedByPerson = new Map<string, Map<IsoDate, Work[]>>();
  private readonly requestedBreaks = new Map<string, TimeRange[]>();

  constructor(shifts: readonly ShiftSummary[]) {
    for (const shift of shifts) {
      const saved = this.savedByEmployee.get(shift.employeeId) ?? [];
      saved.push(shift);
      this.savedByEmployee.set(shift.employeeId, saved);
    }
  }

  /** On every loaded date when `date` is absent. */
  listSaved(person: Person, date?: IsoDate): ShiftSummary[] {
    const shifts = this.savedByEmployee.get(getPersonKey(person)) ?? [];
    return date ? shifts.filter((shift) => shift.date === date) : shifts;
  }

  listSavedWork(person: Person, date?: IsoDate): SavedWork[] {
    return this.listSaved(person, date)
      .filter(hasTimes)
      .filter((shift) => shift.kind === 'work');
  }

  listWork(person: Person, date: IsoDate): Work[] {
    return this.changedByPerson.get(getPersonKey(person))?.get(date) ?? this.listSavedWork(person, date);
  }

  listBreaks(person: Person, date: IsoDate): TimeRange[] {
    const requested = this.requestedBreaks.get(`${getPersonKey(person)} ${date}`);
    return (
      requested ??
      this.listSaved(person, date)
        .filter(hasTimes)
        .filter((shift) => shift.kind === 'break')
    );
  }

  setBreaks(person: Person, date: IsoDate, breaks: TimeRange[]): void {
    this.requestedBreaks.set(`${getPersonKey(person)} ${date}`, breaks);
  }

  /** The work that this request gives the person, one list a date. */
  listRequestedWork(person: Person): Work[][] {
    return [...(this.changedByPerson.get(getPersonKey(person))?.values() ?? [])];
  }

  setWork(person: Person, date: IsoDate, work: Work[]): void {
    const workByDate = this.changedByPerson.get(getPersonKey(person)) ?? new Map<IsoDate, Work[]>();
    this.changedByPerson.set(getPersonKey(person), workByDate.set(date, work));
  }
}
