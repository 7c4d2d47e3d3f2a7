import { groupBy } from '../../schedule/groupBy';
import { MAX_SHIFT_MINUTES } from '../../schedule/limits';
import { getWallClockMinutes, hasSameTimes } from '../../schedule/times';
import type { ShiftSummary } from '../../schedule/types';
import type { Step } from '../plan/step';
import type { Action, Plan } from '../plan/vocabulary';
import { MAX_OPERATION_COUNT, type LoadShifts, type PartialOperation } from '../proposal';
import { countOperations, expandSteps, type ExpandedStep } from './expandSteps';
import { loadCalendar } from './loadCalendar';
import { getPersonDayKey, haveOverlappingHours } from './overlaps';
import { resolvePerson } from './people';
import { resolveSteps } from './resolveSteps';
import type { Scope } from './scope';
import { WorkingCalendar } from './workingCalendar';

/** Each anomaly multiplies a plan's weight by this. It is not 0, because managers do ask for odd things. */
const ANOMALY_WEIGHT = 0.03;
/** Whoever sends a text usually wants a change, but the model takes many long requests for small talk. */
const EMPTY_PLAN_WEIGHT = 0.25;
const MIN_USUAL_SHIFT_MINUTES = 90;
const MAX_USUAL_BREAK_MINUTES = 180;

const ACTIONS_WITHOUT_WORK: Action[] = ['shift', 'off', 'break'];
const ACTIONS_WITHOUT_HOURS: Action[] = ['delete', 'swap', 'cover'];

/** True for a step that changes work which is neither saved nor set by the request. */
function changesMissingWork(
  scope: Scope,
  { step, people, days }: ExpandedStep,
  calendar: WorkingCalendar,
): boolean {
  if (ACTIONS_WITHOUT_WORK.includes(step.action) || days.length === 0) return false;
  const isAdjustment = step.action !== 'move' && !ACTIONS_WITHOUT_HOURS.includes(step.action);
  const workers = step.action === 'swap' ? step.people.map((label) => resolvePerson(scope, label)) : people;
  const lacksWork = workers.map((person) =>
    days.every(({ date, sourceDate = date }) => {
      const work = isAdjustment
        ? calendar.listWork(person, date)
        : calendar.listSavedWork(person, sourceDate);
      return work.length === 0;
    }),
  );
  return step.isEveryone ? lacksWork.every(Boolean) : lacksWork.some(Boolean);
}

/** When none of a step's people has any shift yet, a missing one is no evidence against a swap or a removal. */
function hasScheduledPerson(scope: Scope, step: Step, calendar: WorkingCalendar): boolean {
  return step.people.some((label) => calendar.listSavedWork(resolvePerson(scope, label)).length > 0);
}

function hasOddHours(operation: PartialOperation, shifts: readonly ShiftSummary[]): boolean {
  const { action, start, end, keepsStatus, targetShiftId } = operation;
  if (!start || !end) return false;
  const minutes = getWallClockMinutes({ start, end });
  if (action === 'set_break') return minutes > MAX_USUAL_BREAK_MINUTES;
  const adjustsNothing =
    keepsStatus === true &&
    shifts.some((shift) => shift.id === targetShiftId && hasSameTimes(shift, operation));
  return adjustsNothing || minutes < MIN_USUAL_SHIFT_MINUTES || minutes > MAX_SHIFT_MINUTES;
}

/** `first` and `second` are for one person on one date. */
function areContradictory(first: PartialOperation, second: PartialOperation): boolean {
  if (first.action === 'set_off') return second.action === 'set_shift' || second.action === 'set_break';
  if (first.action === 'swap')
    return second.action === 'swap' && first.targetShiftId === second.targetShiftId;
  return first.action === second.action && haveOverlappingHours(first, second);
}

function countContradictedPeople(operations: readonly PartialOperation[]): number {
  const operationsByDay = groupBy(operations, getPersonDayKey);
  const contradicted = [...operationsByDay.values()].flatMap((group) =>
    group.filter((first) => group.some((second) => first !== second && areContradictory(first, second))),
  );
  return new Set(contradicted.map(({ employeeId }) => employeeId)).size;
}

/** 1 for a plan that fits the calendar. "She does his Wednesday" is about whichever of them works that day. */
export async function getPlausibility(scope: Scope, plan: Plan, loadShifts: LoadShifts): Promise<number> {
  if (plan.length === 0) return EMPTY_PLAN_WEIGHT;
  const steps = expandSteps(scope, plan, 'step');
  if (countOperations(steps) > MAX_OPERATION_COUNT) return 1;
  const shifts = await loadCalendar(scope, steps, loadShifts);
  const calendar = new WorkingCalendar(shifts);
  const operations = resolveSteps(scope, steps, calendar).map((line) => line.operation);

  const stepsWithoutWork = steps
    .filter(
      ({ step }) => !ACTIONS_WITHOUT_HOURS.includes(step.action) || hasScheduledPerson(scope, step, calendar),
    )
    .filter((step) => changesMissingWork(scope, step, calendar));
  const oddHours = new Set(
    operations
      .filter((operation) => hasOddHours(operation, shifts))
      .map(({ start, end }) => `${start}-${end}`),
  );
  return ANOMALY_WEIGHT ** (stepsWithoutWork.length + oddHours.size + countContradictedPeople(operations));
}
