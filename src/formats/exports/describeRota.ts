import { describeHours } from '../../i18n/describe';
import type { Formatter } from '../../i18n/formatter';
import type { ShiftSummary, Timestamp } from '../../schedule/types';
import { buildFileName } from '../fileName';
import type { RotaEntry, RotaRow, RotaTable } from './rotaTable';

const PART_SEPARATOR = ' · ';

export function joinParts(parts: readonly (string | null)[]): string {
  return parts.filter(Boolean).join(PART_SEPARATOR);
}

/** "Corner Café", or "Ana · Corner Café" for one person. */
export function getRotaTitle({ teamName, employeeName }: RotaTable, { t }: Formatter): string {
  return joinParts([employeeName, teamName]) || t('exported.untitled');
}

export function getRowName({ person }: RotaRow, { t }: Formatter): string {
  return person?.name ?? t('shift.openShifts');
}

export function getRotaFileName(rota: RotaTable, extension: string, suffix = ''): string {
  return buildFileName([rota.teamName, rota.employeeName ?? '', rota.range.from, suffix], extension);
}

export function appendStatus(text: string, { status }: ShiftSummary, { t }: Formatter): string {
  return status === 'pending' ? `${text} (${t('shift.status.pending')})` : text;
}

/** "09:00–17:00", or "09:00–17:00 (Pending)". */
export function describeShift(shift: ShiftSummary, formatter: Formatter): string {
  return appendStatus(describeHours(shift, formatter), shift, formatter);
}

export function describeBreaks({ breaks }: RotaEntry, formatter: Formatter): string[] {
  return breaks.map((breakShift) => describeShift(breakShift, formatter));
}

/** The notes of an entry and of its breaks. */
export function listNotes(entry: RotaEntry): string[] {
  return [entry, ...entry.breaks].map(({ note }) => note).filter(Boolean);
}

/** On one line, so that a note cannot be taken for another line of the rota. */
export function describeNotes(entry: RotaEntry): string {
  return joinParts(listNotes(entry)).replace(/\s+/g, ' ');
}

export interface PageStamp {
  madeAt: Timestamp;
  pageIndex: number;
  pageCount: number;
}

/** "Made 8 Jan 2027, 14:05 · 1 of 2". It tells readers which of two copies is newer. */
export function describePageStamp(
  { madeAt, pageIndex, pageCount }: PageStamp,
  { t, formatTimestamp }: Formatter,
): string {
  return joinParts([
    t('exported.madeAt', { time: formatTimestamp(madeAt) }),
    pageCount > 1 ? t('exported.page', { number: pageIndex + 1, total: pageCount }) : null,
  ]);
}
