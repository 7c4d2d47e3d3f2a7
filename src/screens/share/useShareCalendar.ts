import { writeCalendarFile } from '../../formats/exports/calendar';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Formatter } from '../../i18n/formatter';
import { addDays, toIsoDate } from '../../schedule/dates';
import { ALL_DATES } from '../../schedule/snapshot';
import { loadRotaTable } from '../../store/shareThunks';
import type { AppThunk } from '../../store/store';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useRunThunk } from '../shared/useRunThunk';

function shareUpcomingShifts(employeeId: string, formatter: Formatter): AppThunk {
  return async (dispatch, _getState, { device }) => {
    const now = device.getNow();
    // Yesterday's night shift may still be under way.
    const range = { from: addDays(toIsoDate(now), -1), to: ALL_DATES.to };
    const rota = await dispatch(loadRotaTable({ range, employeeId, includesNotes: false }));
    await device.outbox.shareFile(writeCalendarFile(rota, now, formatter));
  };
}

/** Returns a press handler that shares one person's upcoming shifts as a calendar file, without notes. */
export function useShareCalendar(employeeId: string): () => void {
  const formatter = useFormatter();
  const runThunk = useRunThunk();
  return useSingleFlight(async () => {
    await runThunk(shareUpcomingShifts(employeeId, formatter), formatter.t('share.failed'));
  });
}
