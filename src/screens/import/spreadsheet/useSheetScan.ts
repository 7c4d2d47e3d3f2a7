import { useDeferredValue, useMemo } from 'react';

import { scanSpreadsheet, type SheetScan } from '../../../formats/spreadsheet/scanSpreadsheet';
import type { RefusedSheet } from '../../../formats/spreadsheet/sheetRefusal';
import { useFormatter } from '../../../i18n/FormatterContext';
import { useAppSelector } from '../../../store/hooks';
import { selectPresets } from '../../../store/teamSelectors';
import { useDevice } from '../../../ui/DeviceContext';

/** Null in the first render, so that the screen is drawn before a large file is read. */
export function useSheetScan(bytes: Uint8Array): SheetScan | RefusedSheet | null {
  const { language } = useFormatter();
  const { region } = useDevice().getLocale();
  const today = useAppSelector((state) => state.calendar.today);
  const presets = useAppSelector(selectPresets);
  const deferredBytes = useDeferredValue<Uint8Array | null>(bytes, null);
  return useMemo(
    () => deferredBytes && scanSpreadsheet(deferredBytes, { language, region, today, presets }),
    [deferredBytes, language, region, today, presets],
  );
}
