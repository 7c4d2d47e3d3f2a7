import type { IsoDate, Shift, Timestamp } from '../../schedule/types';

export const ROSTER_FORMAT_VERSION = 1;
export const ROSTER_EXTENSION = 'roster';

export interface RosterEmployee {
  id: string;
  name: string;
  colorHex: string;
  archived?: boolean;
}

export interface RosterOpenShift
  extends Pick<Shift, 'id' | 'date' | 'kind' | 'status'>, Partial<Pick<Shift, 'start' | 'end'>> {
  note?: string | null;
}

export interface RosterShift extends RosterOpenShift {
  employeeId: string;
}

/** The JSON of a `.roster` file. A key that is added to version 1 must be optional. */
export interface RosterFile {
  formatVersion: typeof ROSTER_FORMAT_VERSION;
  weekStart: IsoDate;
  exportedAt: Timestamp;
  employees: RosterEmployee[];
  shifts: RosterShift[];
  teamId?: string | null;
  senderLabel?: string | null;
  /** True when an empty note means "no note" and not "left out". */
  includesNotes?: boolean;
  openShifts?: RosterOpenShift[];
}
