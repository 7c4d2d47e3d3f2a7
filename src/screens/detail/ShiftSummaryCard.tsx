import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { isTimed } from '../../schedule/shifts';
import { getElapsedMinutes } from '../../schedule/times';
import type { Shift } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { Field } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { EmployeeDot } from '../shared/EmployeeDot';

export function ShiftSummaryCard({ shift }: { shift: Shift }): ReactNode {
  const styles = useStyles();
  const { t, formatTimeRange, formatDuration } = useFormatter();
  const role = useAppSelector((state) => state.team.roles.find(({ id }) => id === shift.roleId));
  const properties = [
    { label: t('shift.field.kind'), value: t(`shift.kind.${shift.kind}`) },
    { label: t('shift.field.status'), value: t(`shift.status.${shift.status}`) },
    { label: t('shift.field.source'), value: t(`shift.source.${shift.source}`) },
    ...(role ? [{ label: t('shift.field.role'), value: role.name }] : []),
  ];
  return (
    <View style={styles.card}>
      <View style={styles.headline}>
        <EmployeeDot employeeId={shift.employeeId} />
        <Text variant="title" style={styles.hours}>
          {isTimed(shift) ? formatTimeRange(shift) : t('shift.kind.off')}
        </Text>
        {isTimed(shift) && <Text color="secondaryText">{formatDuration(getElapsedMinutes(shift))}</Text>}
      </View>
      <View style={styles.properties}>
        {properties.map(({ label, value }) => (
          <Field key={label} label={label} style={styles.property}>
            <Text>{value}</Text>
          </Field>
        ))}
      </View>
      {shift.note !== '' && (
        <Field label={t('shift.field.note')}>
          <Text selectable>{shift.note}</Text>
        </Field>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  hours: { flex: 1 },
  properties: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  property: { flexGrow: 1, maxWidth: '100%', gap: 0 },
}));
