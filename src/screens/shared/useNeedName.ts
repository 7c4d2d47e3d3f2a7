import type { Need } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';

/** Returns a function that names a need: "Early", or "Early · Senior". */
export function useNeedName(): (need: Pick<Need, 'presetId' | 'roleId'>) => string {
  const presets = useAppSelector((state) => state.team.presets);
  const roles = useAppSelector((state) => state.team.roles);
  return ({ presetId, roleId }) =>
    [presets.find(({ id }) => id === presetId), roles.find(({ id }) => id === roleId)]
      .flatMap((row) => row?.name ?? [])
      .join(' · ');
}
