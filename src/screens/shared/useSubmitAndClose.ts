import type { Edit } from '../../schedule/plan';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useSubmitEdit } from './useSubmitEdit';

/** A sheet's final action: submits an edit once, and closes the sheets when it is written. */
export function useSubmitAndClose(): (edit: Edit) => void {
  const submitEdit = useSubmitEdit();
  const { closeAllSheets } = useSheets();
  return useSingleFlight(async (edit: Edit) => {
    if (await submitEdit(edit)) closeAllSheets();
  });
}
