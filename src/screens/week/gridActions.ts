import type { Cell } from '../../schedule/edits/shiftEdits';
import type { Shift } from '../../schedule/types';

export const LONG_PRESS_MS = 350;

export interface GridActions {
  /** `shift` is the block under the finger, or null in an empty cell. */
  onPress: (cell: Cell, shift: Shift | null) => void;
  /** A touch began, which a long press may turn into a drag. */
  onTouch: (shift: Shift) => void;
}
