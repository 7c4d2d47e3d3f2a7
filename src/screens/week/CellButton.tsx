import { memo, type ReactNode, useState } from 'react';

import { describeShiftForScreenReader } from '../../i18n/describe';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Cell } from '../../schedule/edits/shiftEdits';
import type { Tint } from '../../ui/tint';
import { BlockContent } from './BlockContent';
import type { PlacedBlock } from './blockLayout';
import type { GridActions } from './gridActions';

interface CellButtonProps extends Cell, Pick<PlacedBlock, 'shift' | 'appearance' | 'frame'> {
  name: string;
  tint: Tint;
  hasWarning: boolean;
  /** A request that is being typed would replace the shift. */
  isReplaced: boolean;
  actions: GridActions;
}

function describeButton({ name, date, shift, hasWarning }: CellButtonProps, formatter: Formatter): string {
  const { t, formatDate, formatList } = formatter;
  if (!shift) return formatList([name, formatDate(date, 'long'), t('week.emptyCell')]);
  const description = describeShiftForScreenReader(name, shift, formatter);
  return hasWarning ? formatList([description, t('week.hasWarning')]) : description;
}

/** A shift's block or an empty cell. One view serves as both, so paging and scrolling only update it. */
export const CellButton = memo(function CellButton(props: CellButtonProps): ReactNode {
  const { employeeId, date, shift, appearance, frame, tint, hasWarning, isReplaced, actions } = props;
  const formatter = useFormatter();
  const [isPressed, setIsPressed] = useState(false);
  const pressCell = (): void => actions.onPress({ employeeId, date }, shift);
  const startTouch = (): void => {
    setIsPressed(true);
    if (shift) actions.onTouch(shift);
  };
  const endTouch = (): void => setIsPressed(false);

  return (
    <BlockContent
      shift={shift}
      appearance={appearance}
      frame={frame}
      tint={tint}
      preview={isReplaced ? 'replaced' : undefined}
      hasWarning={hasWarning}
      isPressed={isPressed}
      control={{
        role: 'button',
        'aria-label': describeButton(props, formatter),
        onPress: pressCell,
        onPressIn: startTouch,
        onPressOut: endTouch,
      }}
    />
  );
});
