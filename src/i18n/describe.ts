import type { Finding } from '../schedule/rules/finding';
import { isTimed } from '../schedule/shifts';
import { MINUTES_PER_HOUR } from '../schedule/times';
import type { Shift, ShiftSummary } from '../schedule/types';
import type { Formatter } from './formatter';

type ShiftTiming = Pick<ShiftSummary, 'kind' | 'start' | 'end'>;

/** "09:00–17:00", "Break 13:00–13:30" or "Off". */
export function describeHours(shift: ShiftTiming, { t, formatTimeRange }: Formatter): string {
  if (!isTimed(shift)) return t(`shift.kind.${shift.kind}`);
  return shift.kind === 'break'
    ? `${t('shift.kind.break')} ${formatTimeRange(shift)}`
    : formatTimeRange(shift);
}

/** "Mon 11 Jan 09:00–17:00" */
export function describeDatedHours(shift: ShiftTiming & Pick<Shift, 'date'>, formatter: Formatter): string {
  return `${formatter.formatDate(shift.date)} ${describeHours(shift, formatter)}`;
}

/** "32 h", or "32 / 30 h" for someone with a contract. */
export function describeWeekHours(
  paidMinutes: number,
  contractMinutes: number | null,
  { formatDuration, formatNumber }: Formatter,
): string {
  if (contractMinutes === null) return formatDuration(paidMinutes);
  return `${formatNumber(paidMinutes / MINUTES_PER_HOUR)} / ${formatDuration(contractMinutes)}`;
}

/** For a screen reader: "Ana, Monday 11 January, work, 09:00 to 17:00, pending". */
export function describeShiftForScreenReader(
  name: string,
  shift: ShiftSummary,
  { t, formatDate, formatSpokenTimeRange, formatList }: Formatter,
): string {
  return formatList([
    name,
    formatDate(shift.date, 'long'),
    t(`shift.spoken.${shift.kind}`),
    ...(isTimed(shift) ? [formatSpokenTimeRange(shift)] : []),
    ...(shift.status === 'pending' ? [t('shift.spoken.pending')] : []),
  ]);
}

export function describeFinding({ rule, date, shifts, amount }: Finding, formatter: Formatter): string {
  const { t, formatDate, formatDuration, formatList } = formatter;
  const listShifts = (entries: readonly Shift[]): string =>
    formatList(entries.map((shift) => describeDatedHours(shift, formatter)));
  switch (rule) {
    case 'overlap':
    case 'pendingOverlap':
      return t('finding.overlap', { shifts: listShifts([...shifts].reverse()) });
    case 'offRemovesShifts':
      return t('finding.offRemovesShifts', {
        shifts: `${formatDate(date)} ${formatList(shifts.slice(1).map((shift) => describeHours(shift, formatter)))}`,
      });
    case 'workReplacesOff':
      return t('finding.workReplacesOff', { date: formatDate(date) });
    case 'consecutiveDays':
      return t('finding.consecutiveDays', { count: amount });
    case 'tooLong':
    case 'shortRest':
    case 'weeklyHours':
    case 'overContract':
      return t(`finding.${rule}`, { duration: formatDuration(amount) });
    default:
      return t(`finding.${rule}`);
  }
}

/** Without repeats: several findings can read the same. */
export function describeFindings(findings: readonly Finding[], formatter: Formatter): string[] {
  return [...new Set(findings.map((finding) => describeFinding(finding, formatter)))];
}
