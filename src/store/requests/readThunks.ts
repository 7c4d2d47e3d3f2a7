import type { Database } from '../../db/database';
import { readShifts } from '../../db/readSnapshot';
import type { Device } from '../../ports/device';
import type { RequestContext } from '../../requests/mentions';
import type { Draft, LoadShifts, ReadResult } from '../../requests/proposal';
import { readRequest } from '../../requests/readRequest';
import { resolveDraft } from '../../requests/resolve/resolveDraft';
import type { Language } from '../../schedule/languages';
import type { IsoDate } from '../../schedule/types';
import { getModelSession } from '../model/sessionThunks';
import type { AppThunk, RootState } from '../store';
import { selectEmployees } from '../teamSelectors';

/** The AI input language; on Auto, the interface language. */
export function selectRequestLanguage({ settings }: RootState): Language {
  return settings.aiLang === 'auto' ? settings.uiLang : settings.aiLang;
}

function buildContext(state: RootState, device: Device, referenceDate: IsoDate): RequestContext {
  return {
    today: referenceDate,
    weekStart: state.settings.weekStart,
    language: selectRequestLanguage(state),
    detectLanguage: state.settings.aiLang === 'auto',
    region: device.getLocale().region,
    team: selectEmployees(state),
    presets: state.team.presets,
  };
}

function createShiftLoader(database: Database): LoadShifts {
  return (employeeIds, range) => database.runExclusive((sql) => readShifts(sql, { employeeIds, range }));
}

/** Loads the model while the user is still typing or speaking. */
export function preloadModel(): AppThunk {
  return async (dispatch) => {
    const session = await dispatch(getModelSession());
    await session?.preloadModel();
  };
}

/** Runs the model on `text`. It writes nothing. */
export function readText(text: string, referenceDate: IsoDate, signal: AbortSignal): AppThunk<ReadResult> {
  return async (dispatch, getState, { database, device }) => {
    const session = await dispatch(getModelSession());
    if (!session) return { status: 'failed', reason: 'loadFailed' };
    const context = buildContext(getState(), device, referenceDate);
    return readRequest(text, context, { session, signal, loadShifts: createShiftLoader(database) });
  };
}

/** Derives the proposal again after an answer, an edit or a removal, without the model. */
export function resolveProposal(draft: Draft, referenceDate: IsoDate): AppThunk<ReadResult> {
  return (_dispatch, getState, { database, device }) =>
    resolveDraft(draft, buildContext(getState(), device, referenceDate), createShiftLoader(database));
}
