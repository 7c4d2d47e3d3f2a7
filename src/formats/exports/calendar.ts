import ICAL from 'ical.js';

import type { Formatter } from '../../i18n/formatter';
import type { OutgoingFile } from '../../ports/documents';
import { compareShifts, isWork } from '../../schedule/shifts';
import { toInstants } from '../../schedule/times';
import type { TimeRange } from '../../schedule/types';
import { describeBreaks, getRotaFileName, joinParts, listNotes } from './describeRota';
import type { RotaEntry, RotaRow, RotaTable } from './rotaTable';

/** Seconds since this instant fit the 32 bits of SEQUENCE until 2094. */
const SEQUENCE_EPOCH_MS = Date.UTC(2026, 0, 1);

export interface CalendarEvent {
  title: string;
  work: RotaEntry & TimeRange;
}

function getEventTitle(rota: RotaTable, { person }: RotaRow, work: RotaEntry, { t }: Formatter): string {
  const subject = rota.employeeId === null ? (person?.name ?? t('shift.open')) : t('shift.kind.work');
  // Several calendar apps do not show STATUS:TENTATIVE.
  const pendingLabel = work.status === 'pending' ? t('shift.status.pending') : null;
  return joinParts([pendingLabel, subject, work.roleName, rota.teamName]);
}

/** An event for each work shift, in order of start. */
export function listCalendarEvents(rota: RotaTable, formatter: Formatter): CalendarEvent[] {
  return rota.rows
    .flatMap((row) =>
      row.entries.filter(isWork).map((work) => ({ title: getEventTitle(rota, row, work, formatter), work })),
    )
    .sort((first, second) => compareShifts(first.work, second.work));
}

function toUtcDateTime(instant: Date): string {
  return `${instant.toISOString().slice(0, 19)}Z`;
}

/** In jCal (RFC 7265): a property is `[name, parameters, type, value]`. */
function buildEventComponent({ title, work }: CalendarEvent, now: Date, formatter: Formatter): unknown[] {
  const { start, end } = toInstants(work);
  const description = [...describeBreaks(work, formatter), ...listNotes(work)].join('\n');
  // From the export's time and not the shift's `updatedAt`, which undo moves backwards.
  const sequence = Math.max(0, Math.floor((now.getTime() - SEQUENCE_EPOCH_MS) / 1000));
  const properties = [
    ['uid', {}, 'text', `${encodeURIComponent(work.id)}@shift-scheduler`],
    ['sequence', {}, 'integer', sequence],
    ['dtstamp', {}, 'date-time', toUtcDateTime(now)],
    ['dtstart', {}, 'date-time', toUtcDateTime(start)],
    // A start inside a skipped hour can resolve to the end or later, and DTEND must follow DTSTART.
    ...(end > start ? [['dtend', {}, 'date-time', toUtcDateTime(end)]] : []),
    ['summary', {}, 'text', title],
    ['status', {}, 'text', work.status === 'pending' ? 'TENTATIVE' : 'CONFIRMED'],
    ...(description ? [['description', {}, 'text', description]] : []),
  ];
  return ['vevent', properties, []];
}

/** Wall-clock times are read in the device's time zone and written in UTC. */
export function writeCalendarFile(rota: RotaTable, now: Date, formatter: Formatter): OutgoingFile {
  const properties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Shift Scheduler//EN'],
  ];
  const events = listCalendarEvents(rota, formatter).map((event) =>
    buildEventComponent(event, now, formatter),
  );
  return {
    name: getRotaFileName(rota, 'ics'),
    mimeType: 'text/calendar',
    bytes: new TextEncoder().encode(ICAL.stringify(['vcalendar', properties, events])),
  };
}
