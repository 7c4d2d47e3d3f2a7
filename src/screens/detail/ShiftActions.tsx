import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Coffee from 'lucide-react-native/icons/coffee';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';

import { describeHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import { markDayOff } from '../../schedule/edits/shiftEdits';
import type { Edit } from '../../schedule/plan';
import { isWork, listBreaks } from '../../schedule/shifts';
import type { Shift } from '../../schedule/types';
import { guessBreakHours } from '../../schedule/usualHours';
import { selectShiftsAroundCell } from '../../store/calendarSelectors';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { CoverSheet } from '../cover/CoverSheet';
import { EntrySheet } from '../entry/EntrySheet';
import { useValueAtOpening } from '../shared/useValueAtOpening';
import { ActionTile, ActionTileRow } from './ActionTile';
import { MoveSheet } from './MoveSheet';
import { SwapSheet } from './SwapSheet';

interface ShiftActionsProps {
  shift: Shift;
  onSubmit: (edit: Edit) => void;
}

export function ShiftActions({ shift, onSubmit }: ShiftActionsProps): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { openSheet } = useSheets();
  const rowShifts = useValueAtOpening((state) => selectShiftsAroundCell(state, shift));
  const cell = { employeeId: shift.employeeId, date: shift.date };
  const isAssigned = shift.employeeId !== null;

  const moveRow = (
    <ListRow
      icon={Move}
      title={t('detail.moveOrCopy')}
      onPress={() => openSheet(<MoveSheet shift={shift} />)}
    />
  );
  const addShiftRow = (
    <ListRow
      icon={Plus}
      title={t('detail.addShift')}
      onPress={() => openSheet(<EntrySheet initialValues={cell} />)}
    />
  );
  if (!isWork(shift)) {
    return (
      <Section>
        {addShiftRow}
        {moveRow}
      </Section>
    );
  }

  return (
    <>
      <ActionTileRow>
        {isAssigned && (
          <ActionTile
            icon={ArrowLeftRight}
            label={t('detail.swap')}
            onPress={() => openSheet(<SwapSheet work={shift} />)}
          />
        )}
        <ActionTile
          icon={UserRoundSearch}
          label={t('cover.title')}
          onPress={() => openSheet(<CoverSheet work={shift} />)}
        />
        {isAssigned && (
          <ActionTile
            icon={UserRoundX}
            label={t('detail.markOff')}
            onPress={() => onSubmit(markDayOff(cell))}
          />
        )}
      </ActionTileRow>
      <Section>
        {listBreaks(shift, rowShifts).map((breakShift) => (
          <ListRow
            key={breakShift.id}
            icon={Coffee}
            title={describeHours(breakShift, formatter)}
            hasChevron
            onPress={() => openSheet(<EntrySheet initialValues={breakShift} shift={breakShift} />)}
          />
        ))}
        <ListRow
          icon={Plus}
          title={t('detail.addBreak')}
          onPress={() =>
            openSheet(<EntrySheet initialValues={{ ...cell, kind: 'break', ...guessBreakHours(shift) }} />)
          }
        />
        {addShiftRow}
        {moveRow}
      </Section>
    </>
  );
}
