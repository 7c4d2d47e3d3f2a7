import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { IconButton } from '../../ui/IconButton';
import { TextBox } from '../../ui/TextField';
import { createStylesHook, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { canSubmitText, REQUEST_INPUT_PROPS } from './requestText';

interface RequestFieldProps {
  text: string;
  isEnabled: boolean;
  onChange: (text: string) => void;
  onFocus: () => void;
  onBlur: () => void;
  onSend: () => void;
  onSpeak: () => void;
}

/** The field and its one button: the microphone while it is empty, and Send once it has text. */
export function RequestField({
  text,
  isEnabled,
  onChange,
  onFocus,
  onBlur,
  onSend,
  onSpeak,
}: RequestFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useFormatter();
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextBox
          {...REQUEST_INPUT_PROPS}
          label={t('request.placeholder')}
          placeholder={t('request.placeholder')}
          editable={isEnabled}
          aria-disabled={!isEnabled}
          value={text}
          onChangeText={onChange}
          onFocus={onFocus}
          onBlur={onBlur}
          onSubmitEditing={onSend}
          style={[styles.input, text !== '' && styles.clearable, !isEnabled && styles.disabled]}
        />
        {text !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon={X}
              label={t('request.clear')}
              color="secondaryText"
              onPress={() => onChange('')}
            />
          </View>
        )}
      </View>
      {text === '' ? (
        <IconButton
          icon={Mic}
          label={t('voice.start')}
          color="onAccent"
          fill="accent"
          disabled={!isEnabled}
          onPress={onSpeak}
        />
      ) : (
        <IconButton
          icon={ArrowUp}
          label={t('request.send')}
          color="onAccent"
          fill="accent"
          disabled={!isEnabled || !canSubmitText(text)}
          onPress={onSend}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
  clearable: { paddingEnd: MIN_TOUCH_SIZE },
  clearButton: { position: 'absolute', end: 0, bottom: 0 },
  disabled: { backgroundColor: colors.faintFill },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderWidth: 0,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.fill,
  },
}));
