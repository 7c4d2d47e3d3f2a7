import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { REFERENCE_SUNDAY } from '../i18n/formatter';
import { useFormatter } from '../i18n/FormatterContext';
import { endsNextDay, getClockTime } from '../schedule/times';
import type { TimeRange } from '../schedule/types';
import { useDevice } from './DeviceContext';
import { SelectField } from './SelectField';
import { SPACING } from './theme';

const EDGES = ['start', 'end'] as const;

interface TimeRangeFieldProps {
  value: TimeRange;
  onChange: (range: TimeRange) => void;
  /** "Start" and "End" unless given. */
  labels?: Record<keyof TimeRange, string>;
}

export function TimeRangeField({ value, onChange, labels }: TimeRangeFieldProps): ReactNode {
  const { DateTimePicker } = useDevice();
  const { t, formatTime, locale, clock24 } = useFormatter();
  const [openEdge, setOpenEdge] = useState<keyof TimeRange | null>(null);
  const getLabel = (edge: keyof TimeRange): string => labels?.[edge] ?? t(`shift.field.${edge}`);
  return (
    <View>
      <View style={styles.row}>
        {EDGES.map((edge) => (
          <SelectField
            key={edge}
            label={getLabel(edge)}
            valueText={`${formatTime(value[edge])}${edge === 'end' && endsNextDay(value) ? ' +1' : ''}`}
            isOpen={edge === openEdge}
            onPress={() => setOpenEdge(edge === openEdge ? null : edge)}
            style={styles.field}
          />
        ))}
      </View>
      {openEdge && (
        <DateTimePicker
          key={openEdge}
          mode="time"
          label={getLabel(openEdge)}
          value={new Date(`${REFERENCE_SUNDAY}T${value[openEdge]}`)}
          locale={locale}
          is24Hour={clock24}
          onChange={(time) =>
            onChange({ start: value.start, end: value.end, [openEdge]: getClockTime(time) })
          }
          onClose={() => setOpenEdge(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm }, field: { flex: 1 } });
