import type { DateRange, Shift, ShiftStatus, Timestamp } from '../types';

export interface IncomingEmployee {
  /** The sender's id. In a schedule without `origin` it is any unique key, and is never stored. */
  id: string;
  /** It passes `validateName`. */
  name: string;
  colorHex?: string;
  /** Archived by the sender, and listed only because they have shifts in the range. */
  archived?: boolean;
}

export interface IncomingShift extends Pick<Shift, 'date' | 'start' | 'end' | 'kind'> {
  /** Absent in a spreadsheet. */
  id?: string;
  /** The `id` of an `IncomingEmployee`, or null for an open shift. */
  employeeId: string | null;
  /** When absent, a saved shift keeps its status and a new one is confirmed. */
  status?: ShiftStatus;
  /** When absent, a saved shift keeps its note. */
  note?: string;
}

export interface RosterOrigin {
  teamId: string | null;
  senderLabel: string | null;
  exportedAt: Timestamp;
}

/** The valid content of a roster file or a spreadsheet, before it is compared with the saved schedule. */
export interface IncomingSchedule {
  /** The dates that the file covers, with or without shifts. Every shift starts inside it. */
  range: DateRange;
  employees: IncomingEmployee[];
  shifts: IncomingShift[];
  /** Null for a spreadsheet, whose people match by name only. */
  origin: RosterOrigin | null;
}
