import { useEffect, useRef, useState } from 'react';

import type { Draft } from '../../requests/proposal';
import type { IsoDate } from '../../schedule/types';
import { useAppDispatch } from '../../store/hooks';
import {
  type CommandFailure,
  discardCommand,
  type ParsedCommand,
  type RequestInput,
  reviseCommand,
  type Revision,
  submitRequest,
} from '../../store/requests/commandThunks';

export type CommandFailureReason = CommandFailure['reason'] | 'databaseFailed';
export type CommandState =
  { status: 'reading' } | { status: 'failed'; reason: CommandFailureReason } | ParsedCommand;

/** Takes a function, so that two quick taps each build on the other's result. */
export type UpdateDraft = (update: (draft: Draft) => Draft) => void;

interface CommandController {
  /** The text that `state` belongs to. */
  input: RequestInput;
  state: CommandState;
  /** True while `state` is one revision behind. */
  isRevising: boolean;
  submitText: (text: string) => void;
  updateDraft: UpdateDraft;
  setReferenceDate: (referenceDate: IsoDate) => void;
  /** Also drops a reply that has not arrived yet. */
  discardRequest: () => void;
}

const DATABASE_FAILURE: CommandState = { status: 'failed', reason: 'databaseFailed' };

/** Reads `initialInput` at once, and keeps its proposal planned while the user answers, edits and removes lines. */
export function useCommand(initialInput: RequestInput): CommandController {
  const dispatch = useAppDispatch();
  const [input, setInput] = useState(initialInput);
  const [state, setState] = useState<CommandState>({ status: 'reading' });
  const [isRevising, setIsRevising] = useState(false);
  const abortControllerRef = useRef<AbortController | null>(null);
  const latestRevisionRef = useRef<Revision | null>(null);

  useEffect(() => {
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    void dispatch(submitRequest(input, abortController.signal))
      .catch(() => DATABASE_FAILURE)
      .then((result) => !abortController.signal.aborted && setState(result));
    return () => abortController.abort();
  }, [dispatch, input]);

  const reviseRequest = async (getPatch: (current: Revision) => Partial<Revision>): Promise<void> => {
    if (state.status !== 'parsed') return;
    const current = latestRevisionRef.current ?? {
      draft: state.proposal.draft,
      referenceDate: state.command.referenceDate,
    };
    const revision = { ...current, ...getPatch(current) };
    latestRevisionRef.current = revision;
    setIsRevising(true);
    const result = await dispatch(reviseCommand(state.command, revision)).catch(() => DATABASE_FAILURE);
    if (latestRevisionRef.current !== revision) return;
    setState(result);
    setIsRevising(false);
  };

  const discardRequest = (): void => {
    abortControllerRef.current?.abort();
    latestRevisionRef.current = null;
    if (state.status === 'parsed') void dispatch(discardCommand(state.command));
  };

  return {
    input,
    state,
    isRevising,
    discardRequest,
    updateDraft: (update) => void reviseRequest(({ draft }) => ({ draft: update(draft) })),
    setReferenceDate: (referenceDate) => void reviseRequest(() => ({ referenceDate })),
    submitText(text) {
      discardRequest();
      setState({ status: 'reading' });
      setIsRevising(false);
      setInput({ ...input, text });
    },
  };
}
