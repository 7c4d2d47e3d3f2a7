import type { ShiftSource } from '../types';
import type { RuleName } from './finding';

/** An error stops the commit. A prompt needs the user's consent, in a dialog or a preview. A warning is only shown. */
export type Severity = 'error' | 'prompt' | 'warning';

const SEVERITIES: Record<RuleName, Severity> = {
  missingTimes: 'error',
  tooLong: 'error',
  overlap: 'error',
  pendingOverlap: 'error',
  workOnDayOff: 'error',
  offRemovesShifts: 'prompt',
  workReplacesOff: 'prompt',
  breakOutsideWork: 'warning',
  shortRest: 'warning',
  consecutiveDays: 'warning',
  weeklyHours: 'warning',
  overContract: 'warning',
  unavailable: 'warning',
  requestedOff: 'warning',
  wrongRole: 'warning',
};

/** An import keeps both sides of a conflict, with the incoming one pending. */
const IMPORT_SEVERITIES: Record<RuleName, Severity> = {
  ...SEVERITIES,
  pendingOverlap: 'warning',
  workOnDayOff: 'warning',
};

export function getSeverity(rule: RuleName, source: ShiftSource): Severity {
  return (source === 'import' ? IMPORT_SEVERITIES : SEVERITIES)[rule];
}
