import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { Edit, Plan } from '../schedule/plan';
import type { Scope, Snapshot } from '../schedule/snapshot';
import { loadSnapshot, previewEdit } from './editThunks';
import type { AppDispatch, AppStore, AppThunk, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export interface QueryState<Result> {
  /** The latest result. It stays while a newer one loads, so that the screen does not flicker. */
  data: Result | null;
  hasFailed: boolean;
  isLoading: boolean;
}

/** Runs a read-only thunk, and again after each commit. Memoise `query`; null runs nothing. */
export function useQuery<Result>(query: AppThunk<Result> | null): QueryState<Result> {
  const dispatch = useAppDispatch();
  // The commit itself is drawn first.
  const revision = useDeferredValue(useAppSelector((state) => state.history.revision));
  const [outcome, setOutcome] = useState<{
    query: AppThunk<Result>;
    revision: number;
    data: Result | null;
    hasFailed: boolean;
  }>();

  useEffect(() => {
    if (!query) return;
    let isCurrent = true;
    dispatch(query).then(
      (data) => isCurrent && setOutcome({ query, revision, data, hasFailed: false }),
      () => isCurrent && setOutcome({ query, revision, data: null, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, query, revision]);

  if (!query || !outcome) return { data: null, hasFailed: false, isLoading: query !== null };
  return {
    data: outcome.data,
    hasFailed: outcome.hasFailed,
    isLoading: outcome.query !== query || outcome.revision !== revision,
  };
}

/** The current plan of a memoised edit. */
export function usePlan<Result>(edit: Edit<Result> | null): QueryState<Plan<Result>> {
  return useQuery(useMemo(() => edit && previewEdit(edit), [edit]));
}

/** The current rows of a memoised scope. */
export function useSnapshot(scope: Scope | null): QueryState<Snapshot> {
  return useQuery(useMemo(() => scope && loadSnapshot(scope), [scope]));
}
