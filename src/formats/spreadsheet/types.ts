import type { Language } from '../../schedule/languages';
import type { IsoDate, Preset, ShiftStatus, TimeRange, Weekday } from '../../schedule/types';
import type { Cell } from './grid/grid';

export interface SheetContext {
  language: Language;
  region: string | null;
  today: IsoDate;
  presets: readonly Pick<Preset, 'name' | 'start' | 'end'>[];
}

export interface ParseContext extends SheetContext {
  /** The languages whose words are read, the sheet's own first. */
  languages: readonly Language[];
}

export type Meaning =
  { kind: 'work'; ranges: TimeRange[]; breaks?: TimeRange[] } | { kind: 'off' } | { kind: 'blank' };

export type UnreadReason =
  | 'unclear'
  | 'errorValue'
  | 'incomplete'
  | 'tooLong'
  | 'noName'
  | 'noDate'
  | 'nameTooLong'
  | 'noteTooLong'
  | 'onlyNumbers'
  | 'outsideTable';

/** What a text says about one person's day. */
export type Entry = (Meaning | { kind: 'unknown' } | { kind: 'unread'; reason: UnreadReason }) & {
  /** The text, where a legend or the user may define it. That definition then replaces this one. */
  code?: string;
  /** True when the times are in the text, and not those of a preset. */
  hasOwnTimes?: boolean;
  /** The text, where its hours are a convention: "2-10" is in the afternoon. */
  assumedFrom?: string;
};

export interface LocatedEntry {
  cell: Cell;
  entry: Entry;
}

export interface UnreadCell {
  cell: Cell;
  reason: UnreadReason;
}

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface DateParts {
  day?: number;
  month?: number;
  year?: number;
}

/** What the header of a day says, under each order of day and month. */
export interface DayLabel extends Record<DateOrder, DateParts> {
  /** Several for an initial such as "T", and none when no weekday is given. */
  weekdays: Weekday[];
  /** Set for digits that are a date in only one order: 14/3. */
  provenOrder?: DateOrder;
  /** Set when the month's name is also a weekday's: "6 mar". */
  monthAsWeekday?: Weekday;
  /** True for what is as likely a code, a count or hours: "M", "12", "3-1". */
  isWeak: boolean;
  /** The words beside the day: the "start" of "Mon start". */
  remainder: string;
}

export interface TableDay {
  cell: Cell;
  label: DayLabel;
}

export interface TablePerson {
  cell: Cell;
  /** Null for a vacancy. */
  name: string | null;
  /** Above 0 for a further person of the same name. */
  namesakeIndex: number;
}

export interface TableRecord extends LocatedEntry {
  person: TablePerson;
  day: TableDay;
  status?: ShiftStatus;
  note?: string;
}

/** One block of a sheet in any layout, before its days have dates. */
export interface Table {
  days: TableDay[];
  /** True when `days` are in calendar order, so that a 1 after a 31 is in the next month. */
  isSequence: boolean;
  /** The titles above it, the nearest first. */
  captions: string[];
  records: TableRecord[];
  unreadCells: UnreadCell[];
}

export interface ScannedSheet {
  name: string;
  tables: Table[];
}
