import { describeHours } from '../../i18n/describe';
import type { DateStyle, Formatter } from '../../i18n/formatter';
import { countDaysBetween, toIsoDate } from '../../schedule/dates';
import { getPaidMinutes } from '../../schedule/paidTime';
import { isWork, listBreaks } from '../../schedule/shifts';
import { toInstants } from '../../schedule/times';
import type { Shift, TimedShift } from '../../schedule/types';

/** "Next shift" or "On shift now"; "Today", "Tomorrow" or the date; and the hours. */
export function describeNextWork(
  work: TimedShift,
  now: Date,
  { t, formatDate, formatTimeRange }: Formatter,
  dateStyle: DateStyle,
): { caption: string; day: string; hours: string } {
  const labelsByDayOffset: Partial<Record<number, string>> = {
    0: t('common.today'),
    1: t('myShifts.tomorrow'),
  };
  const relativeDay = labelsByDayOffset[countDaysBetween(toIsoDate(now), work.date)];
  return {
    caption: t(toInstants(work).start <= now ? 'myShifts.current' : 'myShifts.next'),
    day: relativeDay ?? formatDate(work.date, dateStyle),
    hours: formatTimeRange(work),
  };
}

/** "Pending, 7.5 h, Break 13:00–13:30", then the note on its own line. Empty for a plain Off. */
export function describeShiftDetails(shift: Shift, shifts: readonly Shift[], formatter: Formatter): string {
  const { t, formatDuration, formatList } = formatter;
  const details: string[] = shift.status === 'pending' ? [t('shift.status.pending')] : [];
  if (isWork(shift)) {
    details.push(formatDuration(getPaidMinutes(shift, shifts)));
    details.push(...listBreaks(shift, shifts).map((breakShift) => describeHours(breakShift, formatter)));
  }
  return [formatList(details), shift.note].filter(Boolean).join('\n');
}
