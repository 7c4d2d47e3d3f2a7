import type { ChangeSet } from './changeSet';
import { expandRange, getEnclosingRange, isDateInRange } from './dates';
import { Draft, type DraftEnvironment } from './draft';
import { groupBy } from './groupBy';
import { checkShifts } from './rules/checkShifts';
import type { Finding } from './rules/finding';
import { getRuleRange, listRelatedShifts } from './rules/relatedShifts';
import { getSeverity } from './rules/severity';
import { RULE_WINDOW_DAYS, type RuleSettings } from './settings';
import type { Scope, Snapshot } from './snapshot';
import type { RowChange, Shift, ShiftSource } from './types';

/** One user action. It is pure, so it is planned once for the preview and again for the commit. */
export interface Edit<Result = unknown> {
  source: ShiftSource;
  /** The rows that `apply` reads or writes. The dates that the rules need are added to it. */
  scope: Scope;
  apply: (draft: Draft, settings: RuleSettings) => Result;
}

export interface Plan<Result = unknown> {
  changes: ChangeSet;
  errors: Finding[];
  prompts: Finding[];
  warnings: Finding[];
  /** What the edit's `apply` returned, such as a summary for its preview. */
  result: Result;
}

export interface PlanEnvironment extends DraftEnvironment {
  settings: RuleSettings;
}

const CHECKED_FIELDS = ['employeeId', 'date', 'start', 'end', 'kind', 'status'] as const;

/** The rows to read before planning an edit with this scope. */
export function addRuleWindow(scope: Scope): Scope {
  return scope.range ? { ...scope, range: expandRange(scope.range, RULE_WINDOW_DAYS) } : scope;
}

function listShiftsToCheck(changes: readonly RowChange<Shift>[]): Shift[] {
  return changes.flatMap(({ before, after }) => {
    if (!after) return [];
    const requiresNewRole = after.roleId !== null && after.roleId !== before?.roleId;
    return requiresNewRole || CHECKED_FIELDS.some((field) => before?.[field] !== after[field]) ? [after] : [];
  });
}

/** Outside the scope the snapshot looks empty, and every rule would pass. A break may move to the previous date. */
function assertInScope(shift: Shift, { range, employeeIds }: Scope): void {
  const isDateLoaded = shift.kind === 'break' || (range !== undefined && isDateInRange(shift.date, range));
  if (!isDateLoaded || employeeIds?.includes(shift.employeeId) === false) {
    throw new RangeError(
      `Shift with employeeId "${shift.employeeId}" and date "${shift.date}" is outside edit.scope`,
    );
  }
}

/** The findings in the draft's end state that involve one of `shifts`. */
function checkDraft(draft: Draft, shifts: readonly Shift[], settings: RuleSettings): Finding[] {
  const shiftIds = new Set(shifts.map((shift) => shift.id));
  return [...groupBy(shifts, (shift) => shift.employeeId)]
    .flatMap(([employeeId, ownShifts]) => {
      const employee = employeeId === null ? null : draft.getRow('employees', employeeId);
      const ruleRange = getRuleRange(getEnclosingRange(ownShifts.map((shift) => shift.date)), settings);
      return checkShifts(employee, listRelatedShifts(draft.listShifts(employeeId), ruleRange), settings);
    })
    .filter((finding) => finding.shifts.some((shift) => shiftIds.has(shift.id)));
}

export function planEdit<Result>(
  snapshot: Snapshot,
  edit: Edit<Result>,
  environment: PlanEnvironment,
): Plan<Result> {
  const draft = new Draft(snapshot, environment);
  const result = edit.apply(draft, environment.settings);
  const changes = draft.getChangeSet();

  const changedShifts = listShiftsToCheck(changes.shifts);
  for (const shift of changedShifts) assertInScope(shift, edit.scope);
  const findings = groupBy(
    [...draft.sideEffects, ...checkDraft(draft, changedShifts, environment.settings)],
    (finding) => getSeverity(finding.rule, edit.source),
  );
  return {
    changes,
    errors: findings.get('error') ?? [],
    prompts: findings.get('prompt') ?? [],
    warnings: findings.get('warning') ?? [],
    result,
  };
}
