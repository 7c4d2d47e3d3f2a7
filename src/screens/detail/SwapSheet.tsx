import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useState } from 'react';

import { describeDatedHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import { exchangeShifts, moveShift } from '../../schedule/edits/shiftEdits';
import { matchesSearch } from '../../schedule/names';
import type { Edit } from '../../schedule/plan';
import { isConfirmedOff, isWork } from '../../schedule/shifts';
import { intervalsOverlap, toInterval } from '../../schedule/times';
import type { Employee, TimedShift } from '../../schedule/types';
import { selectShiftsAroundCell } from '../../store/calendarSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectActiveEmployees } from '../../store/teamSelectors';
import { Chip, ChipGroup } from '../../ui/Chip';
import { ColorDot } from '../../ui/ColorDot';
import { ListRow } from '../../ui/ListRow';
import { MAX_ROWS_WITHOUT_SEARCH, SearchBox } from '../../ui/sheet/OptionSheet';
import { Sheet } from '../../ui/sheet/Sheet';
import { SheetList } from '../../ui/sheet/SheetList';
import { useEmployeeName } from '../shared/useEmployeeName';
import { useSubmitAndClose } from '../shared/useSubmitAndClose';

interface SwapRowProps {
  work: TimedShift;
  employee: Employee;
  onSubmit: (edit: Edit) => void;
}

function SwapRow({ work, employee: { id, name, colorHex }, onSubmit }: SwapRowProps): ReactNode {
  const { t, formatTimeRange } = useFormatter();
  const dayShifts = useAppSelector((state) =>
    selectShiftsAroundCell(state, { employeeId: id, date: work.date }),
  ).filter((shift) => shift.date === work.date);
  const otherWork = dayShifts.filter(isWork);
  const canReassign = !otherWork.some((other) => intervalsOverlap(toInterval(other), toInterval(work)));
  const reassignChip = canReassign && (
    <Chip
      label={t('swap.reassign')}
      accessibilityLabel={t('swap.reassignTo', { name })}
      onPress={() => onSubmit(moveShift(work, { employeeId: id, date: work.date }))}
    />
  );
  const dot = <ColorDot colorHex={colorHex} />;

  if (otherWork.length === 0) {
    return (
      <ListRow
        title={name}
        subtitle={t(dayShifts.some(isConfirmedOff) ? 'shift.kind.off' : 'cover.free')}
        leading={dot}
        trailing={reassignChip}
      />
    );
  }
  const choices = (
    <ChipGroup>
      {otherWork.map((other) => (
        <Chip
          key={other.id}
          icon={ArrowLeftRight}
          label={t('swap.exchange', { hours: formatTimeRange(other) })}
          accessibilityLabel={t('swap.exchangeWith', { hours: formatTimeRange(other), name })}
          onPress={() => onSubmit(exchangeShifts(work, other))}
        />
      ))}
      {reassignChip}
    </ChipGroup>
  );
  return <ListRow title={name} subtitle={choices} leading={dot} />;
}

export function SwapSheet({ work }: { work: TimedShift }): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const getEmployeeName = useEmployeeName();
  const submitAndClose = useSubmitAndClose();
  const [query, setQuery] = useState('');
  const coworkers = useAppSelector(selectActiveEmployees).filter(
    (employee) => employee.id !== work.employeeId,
  );
  const hasSearch = coworkers.length > MAX_ROWS_WITHOUT_SEARCH;

  return (
    <Sheet
      title={t('swap.title')}
      subtitle={`${getEmployeeName(work.employeeId)} · ${describeDatedHours(work, formatter)}`}
      height={680}
      fitsContent={!hasSearch}
    >
      {hasSearch && <SearchBox query={query} onChange={setQuery} />}
      <SheetList
        hasTallRows
        items={coworkers.filter((employee) => matchesSearch(employee.name, query))}
        getKey={(employee) => employee.id}
        empty={
          <ListRow
            title={t(coworkers.length === 0 ? 'swap.nobody' : 'common.noMatches')}
            color="secondaryText"
          />
        }
        renderItem={(employee) => <SwapRow work={work} employee={employee} onSubmit={submitAndClose} />}
      />
    </Sheet>
  );
}
