import { useFormatter } from '../../i18n/FormatterContext';
import { useAppSelector } from '../../store/hooks';
import { selectOwnEmployee } from '../../store/ownShifts';
import { updateSettings } from '../../store/settingsThunks';
import { selectActiveEmployees } from '../../store/teamSelectors';
import { OptionSheet } from '../../ui/sheet/OptionSheet';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { useAppNavigation } from '../routes';
import { EmployeeDot } from '../shared/EmployeeDot';
import { useRunThunk } from '../shared/useRunThunk';

/** Returns a function that asks who the user is, and then opens My shifts. */
export function useChooseOwnEmployee(): () => void {
  const { t } = useFormatter();
  const { openSheet } = useSheets();
  const navigation = useAppNavigation();
  const runThunk = useRunThunk();
  const employees = useAppSelector(selectActiveEmployees);
  const ownEmployee = useAppSelector(selectOwnEmployee);

  const saveChoice = async (ownEmployeeId: string | null): Promise<void> => {
    const hasFailed = (await runThunk(updateSettings({ ownEmployeeId }))) === null;
    if (!hasFailed && ownEmployeeId !== null) navigation.navigate('MyShifts');
  };

  return () => {
    const options = [{ id: null, name: t('myShifts.nobody') }, ...employees].map(({ id, name }) => ({
      value: id,
      label: name,
      leading: <EmployeeDot employeeId={id} />,
    }));
    openSheet(
      <OptionSheet
        title={t('myShifts.thisIsMe')}
        options={options}
        selectedValue={ownEmployee?.id ?? null}
        onSelect={saveChoice}
      />,
    );
  };
}
