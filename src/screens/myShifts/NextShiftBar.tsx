import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { findNextWork } from '../../schedule/ownShifts';
import { useAppSelector } from '../../store/hooks';
import { selectOwnEmployee, useUpcomingShifts } from '../../store/ownShifts';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../routes';
import { useCurrentTime } from '../shared/useCurrentTime';
import { describeNextWork } from './describeOwnShift';

function NextShiftButton({ employeeId }: { employeeId: string }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { t, formatList } = formatter;
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const work = findNextWork(useUpcomingShifts(employeeId).data ?? [], now);
  const next = work && describeNextWork(work, now, formatter, 'short');
  const details = next
    ? [next.day, next.hours, ...(work.status === 'pending' ? [t('shift.status.pending')] : [])]
    : [];

  return (
    <Touchable
      aria-label={formatList([t('myShifts.title'), next?.caption ?? t('myShifts.none'), ...details])}
      onPress={() => navigation.navigate('MyShifts')}
      style={styles.bar}
    >
      <Text variant="label" color="accent" maxFontSizeMultiplier={1.5}>
        {t('myShifts.title')}
      </Text>
      <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.details}>
        {formatList(details)}
      </Text>
      <Icon glyph={ChevronRight} size={18} color="accent" isDirectional />
    </Touchable>
  );
}

/** Leads to My shifts. It takes no room until the user has said who they are. */
export function NextShiftBar(): ReactNode {
  const employeeId = useAppSelector((state) => selectOwnEmployee(state)?.id);
  return employeeId !== undefined && <NextShiftButton employeeId={employeeId} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentFill,
  },
  details: { flex: 1 },
}));
