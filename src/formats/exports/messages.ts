import type { Formatter } from '../../i18n/formatter';
import { groupBy } from '../../schedule/groupBy';
import {
  type DayChange,
  hasSameEntries,
  listDayChanges,
  listSharedShifts,
  type ShareRecord,
} from '../../schedule/shareRecords';
import { isBreak, isWork } from '../../schedule/shifts';
import type { ShiftSummary } from '../../schedule/types';
import {
  describeBreaks,
  describeNotes,
  describeShift,
  getRotaTitle,
  getRowName,
  joinParts,
} from './describeRota';
import type { RotaEntry, RotaTable } from './rotaTable';

interface PersonLines {
  name: string;
  lines: string[];
}

function composeMessage(
  rota: RotaTable,
  subtitles: readonly string[],
  people: readonly PersonLines[],
  formatter: Formatter,
): string {
  const heading = [getRotaTitle(rota, formatter), formatter.formatDateRange(rota.range, { withYear: true })];
  const paragraphs = people
    .filter(({ lines }) => lines.length > 0)
    // The title of one person's message has their name already.
    .map(({ name, lines }) => (rota.employeeId === null ? [name, ...lines] : lines));
  return [[...heading, ...subtitles], ...paragraphs].map((lines) => lines.join('\n')).join('\n\n');
}

function describeEntry(entry: RotaEntry, formatter: Formatter): string {
  const parts = [
    describeShift(entry, formatter),
    entry.roleName,
    ...describeBreaks(entry, formatter),
    describeNotes(entry),
  ];
  return `${formatter.formatDate(entry.date)}: ${joinParts(parts)}`;
}

/** Plain text with a paragraph for each person who has entries. */
export function writeRotaMessage(rota: RotaTable, formatter: Formatter): string {
  const people = rota.rows.map((row) => ({
    name: getRowName(row, formatter),
    lines: row.entries.map((entry) => describeEntry(entry, formatter)),
  }));
  return composeMessage(rota, [], people, formatter);
}

/** "Mon 11 Jan: 09:00–17:00 → Off". Breaks are left out when they stayed the same or went with their work. */
function describeDayChange({ date, before, after }: DayChange, formatter: Formatter): string {
  const { t, formatDate, formatList } = formatter;
  const isWorkRemoved = before.some(isWork) && after.every(({ kind }) => kind === 'off');
  const showsBreaks = !isWorkRemoved && !hasSameEntries(before.filter(isBreak), after.filter(isBreak));
  const describeDay = (shifts: readonly ShiftSummary[]): string =>
    formatList(
      shifts
        .filter((shift) => showsBreaks || !isBreak(shift))
        .map((shift) => describeShift(shift, formatter)),
    ) || t('exported.noShift');
  return `${formatDate(date)}: ${t('importing.change', { before: describeDay(before), after: describeDay(after) })}`;
}

/** How `rota` differs from `shares`, which are newest first. Null without a share or a change. */
export function writeChangesMessage(
  rota: RotaTable,
  shares: readonly ShareRecord[],
  formatter: Formatter,
): string | null {
  const { t, formatTimestamp } = formatter;
  const [latestShare] = shares;
  if (!latestShare) return null;
  const changes = listDayChanges(listSharedShifts(shares, rota.range, rota.employeeId), rota.shifts);
  if (changes.length === 0) return null;

  const changesByEmployee = groupBy(changes, (change) => change.employeeId);
  const rowsByEmployee = new Map(rota.rows.map((row) => [row.person?.id ?? null, row]));
  const sharedNames = new Map(shares.flatMap(({ people }) => people).map(({ id, name }) => [id, name]));
  const describePerson = (employeeId: string | null): PersonLines => {
    const row = rowsByEmployee.get(employeeId);
    const name =
      employeeId === null ? t('shift.openShifts') : (row?.person?.name ?? sharedNames.get(employeeId));
    const lines = (changesByEmployee.get(employeeId) ?? []).map((change) => {
      const entries = row?.entries.filter(({ date }) => date === change.date) ?? [];
      return joinParts([describeDayChange(change, formatter), ...entries.map(describeNotes)]);
    });
    return { name: name ?? '', lines };
  };

  // Somebody whose last shift was removed may no longer have a row.
  const employeeIds = new Set([...rowsByEmployee.keys(), ...changesByEmployee.keys()]);
  const subtitle = t('exported.changes', { time: formatTimestamp(latestShare.sharedAt) });
  return composeMessage(rota, [subtitle], [...employeeIds].map(describePerson), formatter);
}
