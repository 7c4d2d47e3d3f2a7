import { isWork } from '../../shifts';
import {
  changeRequestedShift,
  collectBreaks,
  filterByAction,
  type OperationOutcome,
  type RequestDraft,
  type ShiftWithBreaks,
} from './outcome';

interface Direction {
  giverId: string | null;
  receiverId: string | null;
  /** Absent means all of the giver's work that day. */
  shiftId?: string;
}

interface HandOver extends ShiftWithBreaks {
  outcome: OperationOutcome;
  receiverId: string | null;
}

function listDirections({ operation, openShifts }: OperationOutcome): Direction[] {
  const { action, mode, employeeId, otherEmployeeId, coverEmployeeId } = operation;
  if (action === 'set_off')
    return coverEmployeeId === undefined ? [] : [{ giverId: employeeId, receiverId: coverEmployeeId }];
  const fillsOpenShift = openShifts.some(({ id }) => id === operation.targetShiftId);
  const forward = {
    giverId: fillsOpenShift ? null : employeeId,
    receiverId: otherEmployeeId,
    shiftId: operation.targetShiftId,
  };
  const backward = { giverId: otherEmployeeId, receiverId: employeeId, shiftId: operation.otherShiftId };
  return mode === 'exchange' ? [forward, backward] : [forward];
}

/** A shift that two operations name goes with the first. */
function listHandOvers(request: RequestDraft): HandOver[] {
  const { draft } = request;
  const handOverByShiftId = new Map<string, HandOver>();
  for (const outcome of [...filterByAction(request, 'swap'), ...filterByAction(request, 'set_off')]) {
    for (const { giverId, receiverId, shiftId } of listDirections(outcome)) {
      const givenWork = draft
        .listShifts(giverId, outcome.operation.date)
        .filter(isWork)
        .filter(({ id }) => (shiftId === undefined || id === shiftId) && !handOverByShiftId.has(id));
      for (const work of givenWork)
        handOverByShiftId.set(work.id, { ...collectBreaks(draft, work), outcome, receiverId });
    }
  }
  return [...handOverByShiftId.values()];
}

/**
 * Applies every swap and cover at once, so that in "Ben covers Ana, Carl covers Ben" Carl gets only Ben's
 * own shift. Returns the ids of the shifts that were reassigned.
 */
export function applyHandOvers(request: RequestDraft): Set<string> {
  const handOvers = listHandOvers(request);
  for (const handOver of handOvers) {
    const { outcome, shift, receiverId } = handOver;
    const status = outcome.operation.status === 'pending' ? 'pending' : shift.status;
    outcome.replaced.push(shift);
    outcome.written.push(changeRequestedShift(request, handOver, { employeeId: receiverId, status }));
  }
  return new Set(handOvers.map(({ shift }) => shift.id));
}
