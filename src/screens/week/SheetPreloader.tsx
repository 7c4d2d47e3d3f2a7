import { type ReactElement, useMemo, useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { isWork } from '../../schedule/shifts';
import type { Shift } from '../../schedule/types';
import { selectFirstDate, selectWeekShifts } from '../../store/calendarSelectors';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { usePreloadedSheets } from '../../ui/sheet/preloading';
import { CopySheet } from '../copy/CopySheet';
import { ShiftDetailSheet } from '../detail/ShiftDetailSheet';
import { EntrySheet } from '../entry/EntrySheet';
import { ProblemsSheet } from '../problems/ProblemsSheet';
import { useShowWeek } from '../shared/useShowWeek';
import { WeekPickerSheet } from './WeekPickerSheet';

function selectAssignedWork(state: RootState): Shift | undefined {
  return selectWeekShifts(state).find((shift) => isWork(shift) && shift.employeeId !== null);
}

/** The first assigned work that has been on screen. It is kept, so that paging renders no hidden sheet again. */
function useTypicalWork(): Shift | undefined {
  const [keptWork, setKeptWork] = useState<Shift>();
  const work = useAppSelector((state) => keptWork ?? selectAssignedWork(state));
  if (work !== keptWork) setKeptWork(work);
  return work;
}

/** Preloads the sheets that open over the week. Any cell serves, since the forms of two cells differ in a few texts. */
export function SheetPreloader(): null {
  const { t } = useFormatter();
  const store = useAppStore();
  const showWeek = useShowWeek();
  const [firstDate] = useState(() => selectFirstDate(store.getState()));
  const employeeId = useAppSelector((state) => state.team.employees[0]?.id);
  const hasReview = useAppSelector((state) => state.review !== null);
  const work = useTypicalWork();

  const sheets = useMemo(() => {
    if (employeeId === undefined) return [];
    const elements: ReactElement[] = [];
    elements.push(<EntrySheet initialValues={{ employeeId, date: firstDate }} />);
    if (work) elements.push(<ShiftDetailSheet shift={work} />);
    if (hasReview) elements.push(<ProblemsSheet />);
    elements.push(
      <WeekPickerSheet title={t('week.jump')} firstDate={firstDate} onSelect={showWeek} />,
      <CopySheet />,
    );
    return elements;
  }, [employeeId, firstDate, work, hasReview, t, showWeek]);
  usePreloadedSheets(sheets);
  return null;
}
