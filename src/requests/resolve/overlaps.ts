import { groupBy } from '../../schedule/groupBy';
import { intervalsOverlap, toInterval } from '../../schedule/times';
import type { OperationLine, PartialOperation } from '../proposal';

export function getPersonDayKey({ employeeId, employeeRef, date }: PartialOperation): string {
  return `${employeeId ?? employeeRef} ${date}`;
}

export function haveOverlappingHours(first: PartialOperation, second: PartialOperation): boolean {
  const [firstInterval, secondInterval] = [first, second].map(({ date, start, end }) =>
    date && start && end ? toInterval({ date, start, end }) : null,
  );
  return Boolean(firstInterval && secondInterval && intervalsOverlap(firstInterval, secondInterval));
}

/** Half of a move is left alone, since removing it would delete a shift without setting it again. */
function setsNewShift({ operation, moveId }: OperationLine): boolean {
  return operation.action === 'set_shift' && operation.placement === 'replace' && !moveId;
}

/** In "Ana Friday 12 to 8 … PS: Ana's Friday is 2 to 9" the later shift corrects the one that it overlaps. */
export function removeCorrectedShifts(lines: readonly OperationLine[]): OperationLine[] {
  const groups = groupBy(lines.filter(setsNewShift), (line) => getPersonDayKey(line.operation));
  const correctedLines = new Set(
    [...groups.values()].flatMap((group) =>
      group.filter((line, index) =>
        group.slice(index + 1).some((later) => haveOverlappingHours(line.operation, later.operation)),
      ),
    ),
  );
  return lines.filter((line) => !correctedLines.has(line));
}
