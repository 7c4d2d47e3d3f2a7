import type { Settings } from '../../schedule/settings';
import { useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/settingsThunks';
import { useRunThunk } from '../shared/useRunThunk';

/** One setting's value, and a function that stores a new one. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const runThunk = useRunThunk();
  const value = useAppSelector((state) => state.settings[key]);
  return [value, (newValue) => void runThunk(updateSettings({ [key]: newValue }))];
}
