import isEqual from 'fast-deep-equal';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useEffect, useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { editEmployee } from '../../schedule/edits/employeeEdits';
import { toggleId } from '../../schedule/edits/setupEdits';
import { parseNameList } from '../../schedule/nameList';
import { validateName } from '../../schedule/names';
import type { Edit } from '../../schedule/plan';
import { MINUTES_PER_HOUR } from '../../schedule/times';
import type { Employee } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { selectRoles } from '../../store/teamSelectors';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { TextField } from '../../ui/TextField';
import { useSingleFlight } from '../../ui/useSingleFlight';
import type { ScreenProps } from '../routes';
import { SaveFooter } from '../shared/SaveFooter';
import { Screen } from '../shared/Screen';
import { useCommitEdit } from '../shared/useCommitEdit';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { useNameInput } from '../shared/useNameInput';
import { AvailabilitySheet } from './AvailabilitySheet';
import { ColorField } from './ColorField';
import { parseAmount } from './parseAmount';
import { TimeOffSheet } from './TimeOffSheet';
import { useArchiveEmployee } from './useArchiveEmployee';

const HOURS_PER_WEEK = 168;

interface EmployeeFormValues extends Pick<Employee, 'colorHex' | 'roleIds' | 'availability'> {
  aliasesText: string;
  contractText: string;
  rateText: string;
}

function toFormValues({
  colorHex,
  roleIds,
  availability,
  aliases,
  contractMinutes,
  hourlyRate,
}: Employee): EmployeeFormValues {
  const contractHours =
    contractMinutes === null ? '' : Number((contractMinutes / MINUTES_PER_HOUR).toFixed(2));
  return {
    colorHex,
    roleIds,
    availability,
    aliasesText: aliases.join(', '),
    contractText: String(contractHours),
    rateText: String(hourlyRate ?? ''),
  };
}

export function EmployeeScreen({ route, navigation }: ScreenProps<'Employee'>): ReactNode {
  const { employee } = route.params;
  const { t } = useFormatter();
  const commitEdit = useCommitEdit();
  const { openSheet } = useSheets();
  const roles = useAppSelector(selectRoles);
  const teamHasContracts = useAppSelector((state) =>
    state.team.employees.some(
      ({ contractMinutes, hourlyRate }) => contractMinutes !== null || hourlyRate !== null,
    ),
  );
  const nameInput = useNameInput(employee.name);
  const [values, setValues] = useState(() => toFormValues(employee));
  const [showsContract, setShowsContract] = useState(teamHasContracts);
  const [isCommitted, setIsCommitted] = useState(false);
  const updateValues = (patch: Partial<EmployeeFormValues>): void =>
    setValues((current) => ({ ...current, ...patch }));

  // Leaving waits for a render, so that the guard is off by then.
  useDiscardGuard(!isCommitted && (nameInput.isChanged || !isEqual(values, toFormValues(employee))));
  useEffect(() => {
    if (isCommitted) navigation.goBack();
  }, [isCommitted, navigation]);
  const commitAndLeave = useSingleFlight(async (edit: Edit) =>
    setIsCommitted((await commitEdit(edit)) !== null),
  );
  const archiveEmployee = useArchiveEmployee(employee, commitAndLeave);

  const aliases = parseNameList(values.aliasesText);
  const contractHours = parseAmount(values.contractText);
  const hourlyRate = parseAmount(values.rateText);
  const errors = {
    aliases: aliases.some(validateName) ? t('common.name.tooLong') : null,
    contract:
      contractHours === null || contractHours <= HOURS_PER_WEEK ? null : t('employee.contractHoursInvalid'),
    rate: Number.isNaN(hourlyRate) ? t('employee.hourlyRateInvalid') : null,
  };

  const saveEmployee = (): void => {
    const { colorHex, roleIds, availability } = values;
    const contractMinutes = contractHours === null ? null : Math.round(contractHours * MINUTES_PER_HOUR);
    commitAndLeave(
      editEmployee(employee.id, {
        name: nameInput.name,
        colorHex,
        aliases,
        roleIds,
        availability,
        contractMinutes,
        hourlyRate,
      }),
    );
  };

  return (
    <Screen
      footer={
        <SaveFooter
          canSave={nameInput.isValid && !Object.values(errors).some(Boolean)}
          onSave={saveEmployee}
        />
      }
    >
      <TextField {...nameInput.fieldProps} autoCapitalize="words" autoCorrect={false} />
      <ColorField value={values.colorHex} onChange={(colorHex) => updateValues({ colorHex })} />
      <TextField
        label={t('employee.aliases')}
        hint={t('employee.aliasesHint')}
        value={values.aliasesText}
        error={errors.aliases}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(aliasesText) => updateValues({ aliasesText })}
      />
      {roles.length > 0 && (
        <Field label={t('setup.roles')}>
          <ChipGroup>
            {roles.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                isSelected={values.roleIds.includes(id)}
                onPress={() => updateValues({ roleIds: toggleId(values.roleIds, id) })}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      {showsContract && (
        <>
          <TextField
            label={t('employee.contractHours')}
            value={values.contractText}
            error={errors.contract}
            inputMode="decimal"
            onChangeText={(contractText) => updateValues({ contractText })}
          />
          <TextField
            label={t('employee.hourlyRate')}
            value={values.rateText}
            error={errors.rate}
            inputMode="decimal"
            onChangeText={(rateText) => updateValues({ rateText })}
          />
        </>
      )}
      <Section>
        {!showsContract && (
          <ListRow
            icon={Wallet}
            title={t('employee.contractAndPay')}
            hasChevron
            onPress={() => setShowsContract(true)}
          />
        )}
        <ListRow
          icon={CalendarClock}
          title={t('availability.title')}
          value={t(
            Object.keys(values.availability).length === 0 ? 'availability.always' : 'availability.limited',
          )}
          hasChevron
          onPress={() =>
            openSheet(
              <AvailabilitySheet
                initialValue={values.availability}
                onChange={(availability) => updateValues({ availability })}
              />,
            )
          }
        />
        <ListRow
          icon={CalendarOff}
          title={t('timeOff.title')}
          hasChevron
          onPress={() => openSheet(<TimeOffSheet employee={employee} />)}
        />
      </Section>
      <Section>
        <ListRow icon={Archive} title={t('employee.archive')} color="danger" onPress={archiveEmployee} />
      </Section>
    </Screen>
  );
}
