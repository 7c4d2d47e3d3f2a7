import { isUnderstaffed } from '../schedule/coverage';
import { getLabourCost } from '../schedule/paidTime';
import { compareText, isWork } from '../schedule/shifts';
import {
  selectRowFindings,
  selectRowIds,
  selectRowMinutes,
  selectRowShifts,
  selectWeekCoverage,
} from './calendarSelectors';
import type { Problem, WeekReview } from './reviewReducer';
import type { RootState } from './store';
import { selectEmployee } from './teamSelectors';

function listRowProblems(state: RootState, employeeId: string | null): Problem[] {
  const shifts = selectRowShifts(state, employeeId);
  const findings = selectRowFindings(state, employeeId);
  const listedShifts =
    employeeId === null ? shifts.filter(isWork) : shifts.filter((shift) => shift.status === 'pending');
  return [
    ...findings.map((finding) => ({ type: 'finding' as const, date: finding.date, finding })),
    ...listedShifts.map((shift) => ({
      type: employeeId === null ? ('unassigned' as const) : ('pending' as const),
      date: shift.date,
      shift,
    })),
  ];
}

/** Totals and problems of the week on screen. It yields before each row, so that a large team never delays a tap. */
export function* reviewWeek(state: RootState): Generator<void, WeekReview> {
  const review: WeekReview = {
    firstDate: state.calendar.firstDate,
    problems: [],
    shiftCount: 0,
    paidMinutes: 0,
    labourCost: null,
  };
  for (const employeeId of selectRowIds(state)) {
    yield;
    review.problems.push(...listRowProblems(state, employeeId));
    const employee = selectEmployee(state, employeeId);
    const paidMinutes = selectRowMinutes(state, employeeId);
    if (!employee || paidMinutes === 0) continue;
    review.shiftCount += selectRowShifts(state, employeeId).filter(isWork).length;
    review.paidMinutes += paidMinutes;
    const cost = getLabourCost(employee, paidMinutes);
    if (cost !== null) review.labourCost = (review.labourCost ?? 0) + cost;
  }

  const shortfalls = selectWeekCoverage(state).flatMap(({ date, needs }) =>
    needs.filter(isUnderstaffed).map((coverage) => ({ type: 'understaffed' as const, date, coverage })),
  );
  return {
    ...review,
    problems: [...shortfalls, ...review.problems].sort((first, second) =>
      compareText(first.date, second.date),
    ),
  };
}
