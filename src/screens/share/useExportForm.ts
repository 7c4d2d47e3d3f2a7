import { useMemo, useState } from 'react';

import type { RotaSelection, RotaTable } from '../../formats/exports/rotaTable';
import { getWeekRange } from '../../schedule/dates';
import { useAppSelector, useQuery } from '../../store/hooks';
import { loadRotaTable } from '../../store/shareThunks';

export interface ExportForm {
  selection: RotaSelection;
  updateSelection: (patch: Partial<RotaSelection>) => void;
  /** For the preview. It stays while the next selection loads. */
  rota: RotaTable | null;
  /** `rota` once it matches `selection`. */
  currentRota: RotaTable | null;
  /** `currentRota` if it has any shifts. */
  sharableRota: RotaTable | null;
  hasFailed: boolean;
}

/** The options of an export and the rota that they select. It starts on the week on screen, for the team, without notes. */
export function useExportForm(): ExportForm {
  const firstDate = useAppSelector((state) => state.calendar.firstDate);
  const teamName = useAppSelector((state) => state.settings.senderLabel);
  const [choices, setChoices] = useState<Partial<RotaSelection>>({});
  const selection = useMemo(
    () => ({ range: getWeekRange(firstDate), employeeId: null, includesNotes: false, ...choices }),
    [firstDate, choices],
  );
  const { data, isLoading, hasFailed } = useQuery(useMemo(() => loadRotaTable(selection), [selection]));
  // Renaming the team is not a commit, so the query does not run again.
  const rota = useMemo(() => data && { ...data, teamName }, [data, teamName]);
  const currentRota = isLoading ? null : rota;
  return {
    selection,
    updateSelection: (patch) => setChoices((previous) => ({ ...previous, ...patch })),
    rota,
    currentRota,
    sharableRota: currentRota?.shifts.length ? currentRota : null,
    hasFailed,
  };
}
