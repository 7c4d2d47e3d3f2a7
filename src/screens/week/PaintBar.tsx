import { useFocusEffect } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, type RefObject, useCallback, useEffect, useState } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import type { Brush } from '../../schedule/edits/paintCell';
import { DEFAULT_HOURS } from '../../schedule/usualHours';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { QuickHoursChip } from '../entry/QuickHoursChip';
import { type QuickHours, useQuickHours } from '../entry/useQuickHours';
import { useAppNavigation } from '../routes';
import { HistoryButtons } from './HistoryButtons';

const FALLBACK_HOURS: QuickHours = { ...DEFAULT_HOURS, key: 'default', name: null, breakRange: null };

interface PaintBarProps {
  /** Holds the selected brush while the bar shows. A ref, so that picking one renders no grid row. */
  brushRef: RefObject<Brush | null>;
  onDone: () => void;
}

export function PaintBar({ brushRef, onDone }: PaintBarProps): ReactNode {
  const { t } = useFormatter();
  const navigation = useAppNavigation();
  const quickHours = useQuickHours();
  const presets = quickHours.filter(({ name }) => name !== null);
  // Recent hours serve a team without presets. Showing both would leave little of the grid in view.
  const [firstHours = FALLBACK_HOURS, ...otherHours] = presets.length > 0 ? presets : quickHours;
  const [selectedKey, setSelectedKey] = useState(firstHours.key);
  const brush: Brush =
    selectedKey === 'off' || selectedKey === 'eraser'
      ? selectedKey
      : (otherHours.find(({ key }) => key === selectedKey) ?? firstHours);

  useEffect(() => {
    brushRef.current = brush;
    return () => {
      brushRef.current = null;
    };
  }, [brushRef, brush]);

  // Android's Back would otherwise leave the app.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onDone();
        return true;
      });
      return () => subscription.remove();
    }, [onDone]),
  );

  return (
    <View style={styles.bar}>
      <ScrollView style={styles.brushes}>
        <ChipGroup>
          {[firstHours, ...otherHours].map((hours) => (
            <QuickHoursChip
              key={hours.key}
              hours={hours}
              isSelected={hours === brush}
              onPress={() => setSelectedKey(hours.key)}
            />
          ))}
          <Chip
            label={t('shift.kind.off')}
            isSelected={brush === 'off'}
            onPress={() => setSelectedKey('off')}
          />
          <Chip
            icon={Eraser}
            label={t('week.eraser')}
            isSelected={brush === 'eraser'}
            onPress={() => setSelectedKey('eraser')}
          />
          <Chip icon={Pencil} label={t('week.editPresets')} onPress={() => navigation.navigate('Setup')} />
        </ChipGroup>
      </ScrollView>
      <View style={styles.footer}>
        <Text variant="caption" color="secondaryText" style={styles.hint}>
          {t('week.paintHint')}
        </Text>
        <HistoryButtons />
        <Button label={t('common.done')} onPress={onDone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  brushes: { maxHeight: 176 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  hint: { flex: 1 },
});
