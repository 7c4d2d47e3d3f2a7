import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { describeHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import { capitalizeName } from '../../schedule/edits/operations/addPeople';
import type { OperationReview } from '../../schedule/edits/operations/reviewOperations';
import { isTimed } from '../../schedule/shifts';
import { getWallClockMinutes, hasSameTimes } from '../../schedule/times';
import type { Shift } from '../../schedule/types';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { useEmployeeName } from '../shared/useEmployeeName';
import { KIND_BY_ACTION } from './useOperationText';

/** "09:00–17:00 →" before its children, when there is something that they replace. */
function ChangeRow({
  replaced = [],
  children,
}: PropsWithChildren<{ replaced?: readonly Shift[] }>): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const hours = formatter.formatList(replaced.map((shift) => describeHours(shift, formatter)));
  return (
    <View style={styles.row}>
      {replaced.length > 0 && (
        <>
          <Text color="secondaryText" style={styles.replaced}>
            {hours}
          </Text>
          <Text color="secondaryText">{formatter.direction === 'rtl' ? '←' : '→'}</Text>
        </>
      )}
      {children}
    </View>
  );
}

/** "10:00–18:00 8 h Pending" */
function NewHours({ shift }: { shift: Shift }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <>
      <Text>{describeHours(shift, formatter)}</Text>
      {isTimed(shift) && (
        <Text variant="caption" color="secondaryText">
          {formatter.formatDuration(getWallClockMinutes(shift))}
        </Text>
      )}
      {shift.status === 'pending' && (
        <View style={styles.pending}>
          <Text variant="small">{formatter.t('shift.status.pending')}</Text>
        </View>
      )}
    </>
  );
}

/** What a planned operation replaces, and what stands there afterwards. */
export function LineChange({
  review: { operation, replaced, written },
}: {
  review: OperationReview;
}): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const getEmployeeName = useEmployeeName();
  const { action } = operation;

  if (action === 'swap') {
    // A person whom the request creates is not in the store yet.
    const getReceiverName = ({ employeeId }: Shift): string =>
      getEmployeeName(employeeId) ||
      capitalizeName(
        (employeeId === operation.employeeId ? operation.employeeRef : operation.otherEmployeeRef) ?? '',
      );
    return written.map((shift) => (
      <ChangeRow key={shift.id}>
        {operation.mode === 'exchange' && <Text color="secondaryText">{getReceiverName(shift)}</Text>}
        <NewHours shift={shift} />
      </ChangeRow>
    ));
  }
  if (action === 'delete') {
    const result = t(operation.status === 'pending' ? 'line.maybeRemoved' : 'line.removed');
    return (
      <ChangeRow replaced={replaced}>
        <Text>{replaced.length > 0 ? result : t('line.clearDay')}</Text>
      </ChangeRow>
    );
  }

  const shift = written.find(({ kind }) => kind === KIND_BY_ACTION[action]);
  if (!shift) return null;
  const presetBreak = action === 'set_shift' ? written.find(({ kind }) => kind === 'break') : undefined;
  const keepsHours = replaced.every((earlier) => hasSameTimes(earlier, shift));
  return (
    <>
      <ChangeRow replaced={keepsHours ? [] : replaced}>
        <NewHours shift={shift} />
      </ChangeRow>
      {presetBreak && (
        <Text variant="caption" color="secondaryText">
          {describeHours(presetBreak, formatter)}
        </Text>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs + 2 },
  replaced: { flexShrink: 1, textDecorationLine: 'line-through' },
  pending: {
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: 1,
    borderRadius: RADIUS.block,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
