import type { Cell } from '../../schedule/edits/shiftEdits';
import { isWork } from '../../schedule/shifts';
import { hasSameTimes } from '../../schedule/times';
import type { ShiftKind, TimeRange } from '../../schedule/types';
import { DEFAULT_HOURS, guessBreakHours, guessWorkHours } from '../../schedule/usualHours';
import { selectLoadedShifts } from '../../store/calendarSelectors';
import type { RootState } from '../../store/store';
import { selectPresets } from '../../store/teamSelectors';

/** The hours that the form starts from. Work on a preset's hours brings that preset's break. */
export function guessEntryHours(
  state: RootState,
  cell: Cell,
  kind: ShiftKind,
): TimeRange & { breakRange: TimeRange | null } {
  const shifts = selectLoadedShifts(state).filter((shift) => shift.employeeId === cell.employeeId);
  if (kind === 'break') {
    const work = shifts.filter(isWork).find((shift) => shift.date === cell.date);
    return { ...guessBreakHours(work ?? DEFAULT_HOURS), breakRange: null };
  }
  const presets = selectPresets(state);
  const { start, end } = guessWorkHours(cell, shifts) ?? presets[0] ?? DEFAULT_HOURS;
  return {
    start,
    end,
    breakRange: presets.find((preset) => hasSameTimes(preset, { start, end }))?.breakRange ?? null,
  };
}
