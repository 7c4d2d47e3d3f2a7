import { memo, type ReactNode } from 'react';

import { describeShiftForScreenReader } from '../../i18n/describe';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Cell } from '../../schedule/edits/shiftEdits';
import type { Shift } from '../../schedule/types';
import type { Tint } from '../../ui/tint';
import { Touchable } from '../../ui/Touchable';
import { BlockContent } from './BlockContent';
import { type GridActions, LONG_PRESS_MS } from './gridActions';
import { useBlockStyle } from './ShiftBlock';

interface CellButtonProps extends Cell {
  name: string;
  tint: Tint;
  /** Null in an empty cell. */
  shift: Shift | null;
  hasWarning: boolean;
  /** A request that is being typed would replace the shift. */
  isReplaced: boolean;
  actions: GridActions;
}

function describeButton({ name, date, shift, hasWarning }: CellButtonProps, formatter: Formatter): string {
  const { t, formatDate, formatList } = formatter;
  if (!shift) return t('week.emptyCell', { name, date: formatDate(date, 'long') });
  const description = describeShiftForScreenReader(name, shift, formatter);
  return hasWarning ? formatList([description, t('week.hasWarning')]) : description;
}

/** With a long-press handler, the release that ends a drag is not also a press. */
function ignoreLongPress(): void {}

/** A shift's block or an empty cell. One view serves as both, so paging and scrolling only update it. */
export const CellButton = memo(function CellButton(props: CellButtonProps): ReactNode {
  const { employeeId, date, tint, shift, hasWarning, isReplaced, actions } = props;
  const formatter = useFormatter();
  const style = useBlockStyle(shift, tint, isReplaced ? 'replaced' : undefined);
  return (
    <Touchable
      aria-label={describeButton(props, formatter)}
      onPressIn={() => shift && actions.onTouch(shift)}
      onLongPress={shift ? ignoreLongPress : undefined}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => actions.onPress({ employeeId, date }, shift)}
      style={style}
    >
      {shift && (
        <BlockContent
          kind={shift.kind}
          start={shift.start}
          end={shift.end}
          tint={tint}
          hasWarning={hasWarning}
          isReplaced={isReplaced}
        />
      )}
    </Touchable>
  );
});
