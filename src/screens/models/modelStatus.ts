import type { ModelState } from '../../schedule/modelInstall';
import { selectAiAvailability, selectOfferedRelease } from '../../store/model/modelSelectors';
import type { RootState } from '../../store/store';

export type ModelStatus = ModelState | 'turnedOff' | 'crashed' | 'unavailable';

/** The install's state or, for an installed model that is not in use, the reason. */
export function selectModelStatus(state: RootState): ModelStatus {
  if (!selectOfferedRelease(state)) return 'unavailable';
  if (state.model.install.state !== 'ready') return state.model.install.state;
  const availability = selectAiAvailability(state);
  return availability === 'turnedOff' || availability === 'crashed' ? availability : 'ready';
}
