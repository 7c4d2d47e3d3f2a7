import type { OperationLine } from '../proposal';

/** Equal for readings that would leave the same calendar, which need no question. */
function describeOutcome(lines: readonly OperationLine[]): string {
  return lines
    .map(({ operation: { action, employeeRef, otherEmployeeRef, mode, date, start, end, status } }) =>
      [action, employeeRef, otherEmployeeRef, mode, date, start, end, status].join(),
    )
    .sort()
    .join();
}

function movesMissingShift({ moveId, operation, question }: OperationLine): boolean {
  return (
    moveId !== null &&
    operation.action === 'delete' &&
    !operation.targetShiftId &&
    question?.kind !== 'whichShift'
  );
}

/**
 * The index of the reading that the calendar leaves, or undefined when the user has to choose. "Ana from Monday
 * to Wednesday, 9 to 5" is no move when she has no shift on Monday.
 */
export function findEvidentReading(readings: readonly OperationLine[][]): number | undefined {
  const possible = readings.filter((lines) => !lines.some(movesMissingShift));
  const [first] = possible;
  return first?.length && new Set(possible.map(describeOutcome)).size === 1
    ? readings.indexOf(first)
    : undefined;
}
