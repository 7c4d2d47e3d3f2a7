import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import type { RequestInput } from '../../store/requests/commandThunks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { canSubmitText } from '../request/requestText';
import { ApplyFooter } from './ApplyFooter';
import { FailureMessage } from './FailureMessage';
import { ProposalList } from './ProposalList';
import { Transcript, TranscriptInput } from './Transcript';
import { type CommandState, useCommand } from './useCommand';

const BASE_HEIGHT = 250;
const MIN_CONTENT_HEIGHT = 170;
const LINE_HEIGHT = 100;
const QUESTION_LINE_HEIGHT = 200;

interface CommandSheetProps {
  initialInput: RequestInput;
  /** Receives the text when the sheet is closed without Apply or Discard, so that it is not lost. */
  onDismiss: (text: string) => void;
}

function estimateHeight(state: CommandState): number {
  const lines = state.status === 'parsed' ? state.proposal.lines : [];
  const linesHeight = lines.reduce(
    (total, { question }) => total + (question ? QUESTION_LINE_HEIGHT : LINE_HEIGHT),
    0,
  );
  return BASE_HEIGHT + Math.max(MIN_CONTENT_HEIGHT, linesHeight);
}

/** The AI Command sheet. */
export function CommandSheet({ initialInput, onDismiss }: CommandSheetProps): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { close } = useCurrentSheet();
  const { input, state, isRevising, submitText, updateDraft, setReferenceDate, discardRequest } =
    useCommand(initialInput);
  /** Null until the user taps the transcript. */
  const [editedText, setEditedText] = useState<string | null>(null);
  // The sheet only grows, so that an answer does not move the next button from under the thumb.
  const [height, setHeight] = useState(estimateHeight(state));
  if (estimateHeight(state) > height) setHeight(estimateHeight(state));

  const text = editedText ?? input.text;
  const isTextChanged = text.trim() !== input.text;

  const readAgain = (): void => {
    if (!canSubmitText(text)) return;
    setEditedText(null);
    submitText(text.trim());
  };

  const discardButton = (
    <Button
      variant="secondary"
      label={t('common.discard')}
      onPress={() => {
        discardRequest();
        close();
      }}
    />
  );
  const footer =
    state.status === 'failed' || isTextChanged ? (
      <ButtonRow>
        {discardButton}
        <Button label={t('command.readAgain')} disabled={!canSubmitText(text)} onPress={readAgain} />
      </ButtonRow>
    ) : (
      <ApplyFooter
        parsed={state.status === 'parsed' ? state : null}
        isRevising={isRevising}
        discardButton={discardButton}
        onRefused={() => updateDraft((draft) => draft)}
      />
    );

  return (
    <Sheet
      title={t('command.title')}
      height={height}
      footer={footer}
      onDismiss={() => {
        discardRequest();
        onDismiss(text);
      }}
    >
      <View style={styles.transcript}>
        {editedText !== null || state.status === 'failed' ? (
          <TranscriptInput
            text={text}
            autoFocus={state.status !== 'failed'}
            onChange={setEditedText}
            onSubmit={readAgain}
          />
        ) : (
          <Transcript
            text={text}
            proposal={state.status === 'parsed' ? state.proposal : null}
            onPress={() => setEditedText(text)}
          />
        )}
      </View>
      {state.status === 'reading' && (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text color="secondaryText">{t('command.reading')}</Text>
        </View>
      )}
      {state.status === 'failed' && (
        <SheetScrollView>
          <FailureMessage reason={state.reason} />
        </SheetScrollView>
      )}
      {state.status === 'parsed' && (
        <ProposalList parsed={state} updateDraft={updateDraft} setReferenceDate={setReferenceDate} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  transcript: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  progress: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
