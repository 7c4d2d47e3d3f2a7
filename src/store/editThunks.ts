import { runTransaction } from '../db/database';
import { readSnapshot } from '../db/readSnapshot';
import { writeChangeSet } from '../db/writeChangeSet';
import type { Device } from '../ports/device';
import type { SqlConnection } from '../ports/sql';
import { invertChangeSet, isChangeSetEmpty } from '../schedule/changeSet';
import { addRuleWindow, type Edit, type Plan, planEdit } from '../schedule/plan';
import type { RuleSettings } from '../schedule/settings';
import type { Scope, Snapshot } from '../schedule/snapshot';
import { changesCommitted } from './events';
import type { AppThunk } from './store';

async function planAgainstDatabase<Result>(
  sql: SqlConnection,
  edit: Edit<Result>,
  device: Device,
  settings: RuleSettings,
): Promise<Plan<Result>> {
  const snapshot = await readSnapshot(sql, addRuleWindow(edit.scope));
  return planEdit(snapshot, edit, {
    now: device.getNow().toISOString(),
    createId: device.createId,
    settings,
  });
}

export function loadSnapshot(scope: Scope): AppThunk<Snapshot> {
  return (_dispatch, _getState, { database }) => database.runExclusive((sql) => readSnapshot(sql, scope));
}

/** Plans and checks an edit without writing. */
export function previewEdit<Result>(edit: Edit<Result>): AppThunk<Plan<Result>> {
  return (_dispatch, getState, { database, device }) =>
    database.runExclusive((sql) => planAgainstDatabase(sql, edit, device, getState().settings));
}

export interface CommitOptions {
  /** Returns a plan with prompts unwritten, so that the caller can ask first. */
  stopsAtPrompts?: boolean;
  /** Joins the transaction, for bookkeeping that undo leaves alone. */
  writeRecords?: (sql: SqlConnection) => Promise<void>;
}

/**
 * The only way to change the schedule: plans against the stored rows, checks, writes one transaction,
 * then updates the store. A plan with errors is returned unwritten; a failed write rejects.
 */
export function commitEdit<Result>(
  edit: Edit<Result>,
  { stopsAtPrompts = false, writeRecords }: CommitOptions = {},
): AppThunk<Plan<Result>> {
  return (dispatch, getState, { database, device }) =>
    database.runExclusive(async (sql) => {
      const plan = await planAgainstDatabase(sql, edit, device, getState().settings);
      if (plan.errors.length > 0 || (stopsAtPrompts && plan.prompts.length > 0)) return plan;
      await runTransaction(sql, async () => {
        await writeChangeSet(sql, plan.changes);
        await writeRecords?.(sql);
      });
      if (!isChangeSetEmpty(plan.changes))
        dispatch(changesCommitted({ changes: plan.changes, cause: 'edit' }));
      return plan;
    });
}

function commitInverse(cause: 'undo' | 'redo'): AppThunk {
  return (dispatch, getState, { database }) =>
    database.runExclusive(async (sql) => {
      const { undoStack, redoStack } = getState().history;
      const latestChanges = (cause === 'undo' ? undoStack : redoStack).at(-1);
      if (!latestChanges) return;
      const changes = invertChangeSet(latestChanges);
      await runTransaction(sql, () => writeChangeSet(sql, changes));
      dispatch(changesCommitted({ changes, cause }));
    });
}

export function undoEdit(): AppThunk {
  return commitInverse('undo');
}

export function redoEdit(): AppThunk {
  return commitInverse('redo');
}
