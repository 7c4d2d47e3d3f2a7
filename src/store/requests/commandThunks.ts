import { AI_COMMAND_TABLE, markCommandDiscarded } from '../../db/aiCommandTable';
import type { SqlConnection } from '../../ports/sql';
import type { FailureReason } from '../../requests/failure';
import { type Draft, listReadyOperations, type Proposal, type ReadResult } from '../../requests/proposal';
import type { AiCommand, InputMode } from '../../schedule/aiCommand';
import type { ChangeSet } from '../../schedule/changeSet';
import { toIsoDate } from '../../schedule/dates';
import { applyOperations } from '../../schedule/edits/operations/applyOperations';
import { type OperationReview, reviewOperations } from '../../schedule/edits/operations/reviewOperations';
import type { Plan } from '../../schedule/plan';
import type { IsoDate } from '../../schedule/types';
import { commitEdit, previewEdit } from '../editThunks';
import type { AppThunk } from '../store';
import { readText, resolveProposal, selectRequestLanguage } from './readThunks';

export interface RequestInput {
  text: string;
  inputMode: InputMode;
}

/** What the user can change about a parsed command. */
export interface Revision {
  draft: Draft;
  referenceDate: IsoDate;
}

/** A proposal, with what applying it now would do. */
export interface ParsedCommand {
  status: 'parsed';
  command: AiCommand;
  proposal: Proposal;
  /** Has an entry for each line without a question. */
  reviewsByLineId: ReadonlyMap<string, OperationReview | undefined>;
  changes: ChangeSet;
  hasErrors: boolean;
}

export interface CommandFailure {
  status: 'failed';
  /** `noChange`: the model found nothing to change in the text. */
  reason: FailureReason | 'noChange';
}

export type CommandResult = ParsedCommand | (CommandFailure & { command: AiCommand });

/** A history row that a full disk refuses is no reason to refuse the request. */
function writeHistory(write: (sql: SqlConnection) => Promise<void>): AppThunk {
  return (_dispatch, _getState, { database }) => database.runExclusive(write).catch(() => undefined);
}

function planCommand(command: AiCommand, result: ReadResult | CommandFailure): AppThunk<CommandResult> {
  return async (dispatch) => {
    if (result.status === 'failed')
      return { ...result, command: { ...command, state: 'failed', error: result.reason } };
    const { proposal } = result;
    const operations = listReadyOperations(proposal);
    const plan = await dispatch(previewEdit(applyOperations(operations, command.id)));
    const reviews = reviewOperations(plan);
    const readyLines = proposal.lines.filter(({ question }) => question === null);
    return {
      status: 'parsed',
      command: { ...command, detectedLang: proposal.detectedLang, operations },
      proposal,
      reviewsByLineId: new Map(readyLines.map(({ id }, index) => [id, reviews[index]])),
      changes: plan.changes,
      hasErrors: plan.errors.length > 0,
    };
  };
}

/** Reads a request against today's date and records it as parsed or failed. The schedule stays as it is. */
export function submitRequest(
  { text, inputMode }: RequestInput,
  signal: AbortSignal,
): AppThunk<CommandResult> {
  return async (dispatch, getState, { device }) => {
    const now = device.getNow();
    const command: AiCommand = {
      id: device.createId(),
      inputText: text,
      inputMode,
      detectedLang: selectRequestLanguage(getState()),
      referenceDate: toIsoDate(now),
      operations: [],
      state: 'parsed',
      error: null,
      createdAt: now.toISOString(),
    };
    const readResult = await dispatch(readText(text, command.referenceDate, signal));
    const isEmpty = readResult.status === 'read' && readResult.proposal.lines.length === 0;
    const result = await dispatch(
      planCommand(command, isEmpty ? { status: 'failed', reason: 'noChange' } : readResult),
    );
    const record: AiCommand = signal.aborted ? { ...command, state: 'discarded' } : result.command;
    // The history holds no text over the length limit.
    if (result.command.error !== 'tooLong')
      void dispatch(writeHistory((sql) => AI_COMMAND_TABLE.upsertRows(sql, [record])));
    return result;
  };
}

export function reviseCommand(
  command: AiCommand,
  { draft, referenceDate }: Revision,
): AppThunk<CommandResult> {
  return async (dispatch) => {
    const readResult = await dispatch(resolveProposal(draft, referenceDate));
    return dispatch(planCommand({ ...command, referenceDate }, readResult));
  };
}

export function discardCommand(command: AiCommand): AppThunk {
  return writeHistory((sql) => markCommandDiscarded(sql, command.id));
}

/** Plans the operations again, and writes them with the command's record in one transaction unless the plan has errors. */
export function applyCommand(command: AiCommand): AppThunk<Plan> {
  return commitEdit(applyOperations(command.operations, command.id), {
    writeRecords: (sql) => AI_COMMAND_TABLE.upsertRows(sql, [{ ...command, state: 'applied' }]),
  });
}
