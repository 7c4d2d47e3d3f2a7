import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { type ColorName, PALETTE } from '../../schedule/palette';
import { Field } from '../../ui/Field';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface ColorFieldProps {
  value: string;
  onChange: (colorHex: string) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps): ReactNode {
  const { t } = useFormatter();
  return (
    <Field label={t('employee.color')}>
      <View role="radiogroup" aria-label={t('employee.color')} style={styles.grid}>
        {Object.entries(PALETTE).map(([name, colorHex]) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={colorHex === value}
            aria-label={t(`employee.colors.${name as ColorName}`)}
            onPress={() => onChange(colorHex)}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: colorHex }]}>
              {colorHex === value && <Check size={20} strokeWidth={3} color="#FFFFFF" />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { width: '16.66%', minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
