import type { OperationLine } from '../proposal';

function describeOutcome(lines: readonly OperationLine[]): string {
  return lines
    .map(({ operation: { action, employeeRef, otherEmployeeRef, mode, date, start, end, status } }) =>
      [action, employeeRef, otherEmployeeRef, mode, date, start, end, status].join(),
    )
    .sort()
    .join();
}

/** True for readings that would leave the same calendar, which need no question. */
export function haveSameOutcome(readings: readonly OperationLine[][]): boolean {
  return new Set(readings.map(describeOutcome)).size === 1;
}
