import { FlashList } from '@shopify/flash-list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { editEmployee } from '../../schedule/edits/employeeEdits';
import type { Employee } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { selectEmployees, selectRoles } from '../../store/teamSelectors';
import { Chip } from '../../ui/Chip';
import { ColorDot } from '../../ui/ColorDot';
import { ListRow } from '../../ui/ListRow';
import { Section, Separator } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { type ScreenProps, useAppNavigation } from '../routes';
import { Screen, UNDO_BAR_CLEARANCE } from '../shared/Screen';
import { useCommitEdit } from '../shared/useCommitEdit';
import { AddNamesForm } from './AddNamesForm';

interface EmployeeItem {
  employee: Employee;
  /** Set on the first row of the active group and of the archived group. */
  heading: string | null;
  isLast: boolean;
}

function EmployeeRow({ employee, heading, isLast }: EmployeeItem): ReactNode {
  const styles = useStyles();
  const { t, formatDuration } = useFormatter();
  const navigation = useAppNavigation();
  const commitEdit = useCommitEdit();
  const roles = useAppSelector(selectRoles);
  const { id, name, aliases, roleIds, contractMinutes } = employee;
  const details = [
    ...aliases,
    ...roles.filter((role) => roleIds.includes(role.id)).map((role) => role.name),
    ...(contractMinutes === null ? [] : [formatDuration(contractMinutes)]),
  ];
  const dot = <ColorDot colorHex={employee.colorHex} size={14} />;

  return (
    <View>
      {heading !== null && (
        <Text role="heading" variant="label" color="secondaryText" style={styles.heading}>
          {heading}
        </Text>
      )}
      <View style={[styles.row, heading !== null && styles.firstRow, isLast && styles.lastRow]}>
        {employee.archived ? (
          <ListRow
            title={name}
            leading={dot}
            trailing={
              <Chip
                label={t('employees.restore')}
                accessibilityLabel={t('employees.restoreName', { name })}
                onPress={() => commitEdit(editEmployee(id, { archived: false }))}
              />
            }
          />
        ) : (
          <ListRow
            title={name}
            subtitle={details.length > 0 && details.join(' · ')}
            leading={dot}
            hasChevron
            onPress={() => navigation.navigate('Employee', { employee })}
          />
        )}
        {!isLast && <Separator />}
      </View>
    </View>
  );
}

function toItems(employees: readonly Employee[], heading: string): EmployeeItem[] {
  return employees.map((employee, index) => ({
    employee,
    heading: index === 0 ? heading : null,
    isLast: index === employees.length - 1,
  }));
}

export function EmployeesScreen({ navigation }: ScreenProps<'Employees'>): ReactNode {
  const styles = useStyles();
  const { t } = useFormatter();
  const employees = useAppSelector(selectEmployees);
  const items = useMemo(() => {
    const activeEmployees = employees.filter((employee) => !employee.archived);
    const archivedEmployees = employees.filter((employee) => employee.archived);
    return [
      ...toItems(activeEmployees, t('setup.peopleCount', { count: activeEmployees.length })),
      ...toItems(archivedEmployees, t('employees.archived')),
    ];
  }, [employees, t]);

  const header = (
    <View style={styles.header}>
      <AddNamesForm />
      {employees.length > 0 && (
        <Section>
          <ListRow
            icon={SlidersHorizontal}
            title={t('setup.title')}
            hasChevron
            onPress={() => navigation.navigate('Setup')}
          />
        </Section>
      )}
    </View>
  );

  return (
    <Screen isScrollable={false}>
      <FlashList
        data={items}
        keyExtractor={({ employee }) => employee.id}
        renderItem={({ item }) => <EmployeeRow {...item} />}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: UNDO_BAR_CLEARANCE },
  header: { gap: SPACING.lg, paddingTop: SPACING.sm },
  heading: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopStartRadius: RADIUS.control, borderTopEndRadius: RADIUS.control },
  lastRow: { borderBottomStartRadius: RADIUS.control, borderBottomEndRadius: RADIUS.control },
}));
