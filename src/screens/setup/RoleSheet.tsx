import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { deleteRole, saveRole, toggleId } from '../../schedule/edits/setupEdits';
import type { Role } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { selectEmployees, selectRoles } from '../../store/teamSelectors';
import { Sheet } from '../../ui/sheet/Sheet';
import { MAX_SHORT_LIST_LENGTH, SheetList } from '../../ui/sheet/SheetList';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { SaveFooter } from '../shared/SaveFooter';
import { useNameInput } from '../shared/useNameInput';
import { useSubmitAndClose } from '../shared/useSubmitAndClose';

export function RoleSheet({ role }: { role?: Role }): ReactNode {
  const { t } = useFormatter();
  const submitAndClose = useSubmitAndClose();
  const employees = useAppSelector(selectEmployees);
  const roles = useAppSelector(selectRoles);
  const nameInput = useNameInput(
    role?.name ?? '',
    roles.map(({ name }) => name),
  );
  const [holderIds, setHolderIds] = useState(() =>
    employees.filter(({ roleIds }) => role && roleIds.includes(role.id)).map(({ id }) => id),
  );

  const footer = (
    <SaveFooter
      canSave={nameInput.isValid}
      onSave={() => submitAndClose(saveRole({ id: role?.id, name: nameInput.name }, holderIds))}
      onDelete={role && (() => submitAndClose(deleteRole(role.id)))}
    />
  );

  return (
    <Sheet
      title={t('shift.field.role')}
      height={730}
      fitsContent={employees.length <= MAX_SHORT_LIST_LENGTH}
      footer={footer}
      hasUnsavedText={nameInput.isChanged}
    >
      <View style={styles.header}>
        <TextField {...nameInput.fieldProps} />
        <Text variant="caption" color="secondaryText">
          {t('setup.roleHolders')}
        </Text>
      </View>
      <SheetList
        items={employees.filter((employee) => !employee.archived)}
        getKey={({ id }) => id}
        renderItem={({ id, name }) => (
          <SwitchRow
            title={name}
            value={holderIds.includes(id)}
            onChange={() => setHolderIds(toggleId(holderIds, id))}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingHorizontal: SPACING.lg } });
