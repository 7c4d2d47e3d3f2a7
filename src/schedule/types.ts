/** A calendar date, `YYYY-MM-DD`. It has no time zone and sorts as text. */
export type IsoDate = string;
/** A wall-clock time, `HH:mm`. Midnight is `00:00`. */
export type ClockTime = string;
/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export type Timestamp = string;
/** 0 is Sunday, as in `Date.prototype.getDay`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
export type WeekStart = 'mon' | 'sun';

/** Both ends are included. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** `end <= start` means that the range ends on the next day. */
export interface TimeRange {
  start: ClockTime;
  end: ClockTime;
}

/** A weekday without an entry is available all day. */
export type Availability = Partial<Record<Weekday, TimeRange | 'unavailable'>>;

export interface Employee {
  id: string;
  name: string;
  colorHex: string;
  aliases: string[];
  archived: boolean;
  roleIds: string[];
  /** Contracted minutes per week. */
  contractMinutes: number | null;
  hourlyRate: number | null;
  availability: Availability;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export type ShiftKind = 'work' | 'break' | 'off';
export type ShiftStatus = 'confirmed' | 'pending';
export type ShiftSource = 'ai' | 'manual' | 'import';

export interface Shift {
  id: string;
  /** Null for an open shift, which nobody is assigned to. */
  employeeId: string | null;
  /** The date on which the shift starts. A break has the date of the work that contains it. */
  date: IsoDate;
  start: ClockTime | null;
  end: ClockTime | null;
  crossesMidnight: boolean;
  kind: ShiftKind;
  status: ShiftStatus;
  source: ShiftSource;
  note: string;
  /** The role that the assignee must have. */
  roleId: string | null;
  commandId: string | null;
  /** The team whose roster file this row came from. */
  originTeamId: string | null;
  /** True once an imported row has been changed on this device. */
  editedLocally: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** Work or a break. */
export type TimedShift = Shift & TimeRange;

/** The fields of a shift that a coworker sees. */
export type ShiftSummary = Pick<Shift, 'id' | 'employeeId' | 'date' | 'start' | 'end' | 'kind' | 'status'>;

export interface Preset extends TimeRange {
  id: string;
  name: string;
  breakRange: TimeRange | null;
}

export interface Role {
  id: string;
  name: string;
}

/** People required on a preset. A need with a role counts among those of the need without one. */
export interface Need {
  id: string;
  presetId: string;
  roleId: string | null;
  /** Seven counts, indexed by `Weekday`. */
  countByWeekday: number[];
}

export interface TemplateEntry extends Pick<Shift, 'employeeId' | 'kind' | 'start' | 'end' | 'roleId'> {
  weekday: Weekday;
}

export interface Template {
  id: string;
  name: string;
  entries: TemplateEntry[];
}

/** Maps an employee id in another device's roster files (`id`) to a local employee. */
export interface EmployeeLink {
  id: string;
  teamId: string;
  employeeId: string;
  /** The name in the latest file. It tells a rename by the sender from one made on this device. */
  name: string;
}

/** `before` is null for an insert and `after` is null for a delete. */
export interface RowChange<Row> {
  before: Row | null;
  after: Row | null;
}

/** The latest roster import of one team's week. */
export interface ImportRecord {
  id: string;
  teamId: string;
  weekStart: IsoDate;
  exportedAt: Timestamp;
  importedAt: Timestamp;
  changes: RowChange<ShiftSummary>[];
}

/** The row type of each table that edits change and undo restores. */
export interface Rows {
  employees: Employee;
  shifts: Shift;
  presets: Preset;
  roles: Role;
  needs: Need;
  templates: Template;
  employeeLinks: EmployeeLink;
  importRecords: ImportRecord;
}

export type TableName = keyof Rows;

export type OperationAction = 'set_shift' | 'set_off' | 'set_break' | 'delete' | 'swap';

/** One change that a request asks for, for one person on one date. */
export interface Operation {
  action: OperationAction;
  /** The name as it was said. */
  employeeRef: string;
  /** Null for someone who is not on the team. */
  employeeId: string | null;
  date: IsoDate;
  start: ClockTime | null;
  end: ClockTime | null;
  /** The second person of a `swap`. In a `reassign` they take the first one's shift. */
  otherEmployeeRef: string | null;
  otherEmployeeId: string | null;
  mode: 'exchange' | 'reassign' | null;
  status: ShiftStatus;
  /** What happens to the day's other work, or other breaks. Absent means `replace` for work and `add` for a break. */
  placement?: 'replace' | 'add';
  /** The saved shift that is changed, confirmed, deleted, swapped or filled. Absent means the whole day. */
  targetShiftId?: string;
  /** In an `exchange`: the second person's shift. Absent means their whole day. */
  otherShiftId?: string;
  /** On a `set_shift` that only changes times: the target stays pending if it is. */
  keepsStatus?: boolean;
  /** On the `set_shift` of a move: the `targetShiftId` of its `delete`. Id, note and breaks follow. */
  movedShiftId?: string;
  /** The preset that supplied the times. */
  presetId?: string;
  /** On `set_off`: who takes that day's work. Null leaves it as open shifts; absent removes it. */
  coverEmployeeId?: string | null;
  /** Set only in the form, never from the request's text. Absent keeps the saved value. */
  note?: string;
  roleId?: string | null;
}
