import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useFormatter } from '../../i18n/FormatterContext';
import type { Proposal } from '../../requests/proposal';
import { useAppSelector } from '../../store/hooks';
import { selectEmployeesById } from '../../store/teamSelectors';
import { useFieldStyles } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { TextBox } from '../../ui/TextField';
import { SPACING, useTheme } from '../../ui/theme';
import { getTint } from '../../ui/tint';
import { Touchable } from '../../ui/Touchable';
import { LengthError } from '../request/LengthError';
import { REQUEST_INPUT_PROPS } from '../request/requestText';
import { type Mark, splitTranscript } from './transcriptSegments';

/** Four and a half lines: a longer text visibly continues, and scrolls. */
const MAX_HEIGHT = 120;

interface TranscriptProps {
  text: string;
  proposal: Proposal | null;
  onPress: () => void;
}

/** The request, with the words behind each line in the colour of that line's person. */
export function Transcript({ text, proposal, onPress }: TranscriptProps): ReactNode {
  const { t } = useFormatter();
  const theme = useTheme();
  const fieldStyles = useFieldStyles();
  const employeesById = useAppSelector(selectEmployeesById);
  const segments = useMemo(
    () => (proposal ? splitTranscript(proposal) : [{ text, mark: null }]),
    [proposal, text],
  );

  const getMarkStyle = (mark: Mark): TextStyle => {
    const { colors } = theme;
    if (mark.kind === 'unused')
      return { color: colors.warning, backgroundColor: colors.warningFill, textDecorationLine: 'underline' };
    const colorHex = mark.kind === 'person' ? employeesById.get(mark.employeeId)?.colorHex : undefined;
    const tint = colorHex ? getTint(colorHex, theme) : { text: colors.text, fill: colors.fill };
    return { color: tint.text, backgroundColor: tint.fill };
  };

  return (
    <ScrollView style={[fieldStyles.box, styles.scrollArea]}>
      <Touchable aria-label={t('command.editTranscript', { text })} onPress={onPress} style={styles.content}>
        <Text style={styles.text}>
          {segments.map((segment, index) =>
            segment.mark ? (
              <Text key={index} testID="marked-words" variant="bodyStrong" style={getMarkStyle(segment.mark)}>
                {segment.text}
              </Text>
            ) : (
              segment.text
            ),
          )}
        </Text>
        <Icon glyph={Pencil} size={18} color="secondaryText" />
      </Touchable>
    </ScrollView>
  );
}

interface TranscriptInputProps {
  text: string;
  autoFocus: boolean;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

export function TranscriptInput({ text, autoFocus, onChange, onSubmit }: TranscriptInputProps): ReactNode {
  const { t } = useFormatter();
  return (
    <>
      <TextBox
        {...REQUEST_INPUT_PROPS}
        label={t('command.transcript')}
        autoFocus={autoFocus}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      <LengthError text={text} />
    </>
  );
}

const styles = StyleSheet.create({
  scrollArea: { maxHeight: MAX_HEIGHT, paddingHorizontal: 0, paddingVertical: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 11,
  },
  text: { flex: 1, lineHeight: 24 },
  input: { maxHeight: MAX_HEIGHT, paddingTop: 13, paddingBottom: 13 },
});
