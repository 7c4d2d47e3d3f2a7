import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import {
  answerQuestion,
  type Draft,
  editLine,
  type OperationLine,
  type ReadyLine,
  removeLine,
} from '../../requests/proposal';
import type { OperationReview } from '../../schedule/edits/operations/reviewOperations';
import type { Operation } from '../../schedule/types';
import { IconButton } from '../../ui/IconButton';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { Text } from '../../ui/Text';
import { createStylesHook, SPACING } from '../../ui/theme';
import { EmployeeDot } from '../shared/EmployeeDot';
import { EditLineSheet } from './EditLineSheet';
import { LineChange } from './LineChange';
import { LineChoices } from './LineChoices';
import { LineNotes } from './LineNotes';
import { LineQuestion } from './LineQuestion';
import { isPersonQuestion } from './PersonAnswers';
import type { UpdateDraft } from './useCommand';
import { useOperationText } from './useOperationText';

interface LineRowProps {
  line: OperationLine;
  review: OperationReview | undefined;
  waitingLineCount: number;
  sameHoursLines: readonly ReadyLine[];
  draft: Draft;
  updateDraft: UpdateDraft;
}

/** One operation of a proposal: who and when, what changes, and its notes, choices or question. */
export function LineRow({
  line,
  review,
  waitingLineCount,
  sameHoursLines,
  draft,
  updateDraft,
}: LineRowProps): ReactNode {
  const styles = useRowStyles();
  const { t } = useFormatter();
  const { openSheet } = useSheets();
  const describeOperation = useOperationText();
  const { operation, question } = line;
  const { people, date, change, summary } = describeOperation(operation, question === null);
  const replaceOperation = (edited: Operation): void =>
    updateDraft((current) => editLine(current, line.id, edited));

  return (
    <View testID="proposal-line" style={styles.row}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <View style={styles.title}>
            <View style={styles.people}>
              <EmployeeDot
                employeeId={operation.mode === 'reassign' ? operation.otherEmployeeId : operation.employeeId}
              />
              <Text variant="bodyStrong" style={styles.shrinkable}>
                {people}
              </Text>
            </View>
            {date !== null && <Text color="secondaryText">{date}</Text>}
          </View>
          {review ? <LineChange review={review} /> : change !== null && <Text>{change}</Text>}
        </View>
        {!isPersonQuestion(question) && (
          <IconButton
            icon={Pencil}
            label={t('line.edit', { line: summary })}
            color="secondaryText"
            onPress={() =>
              openSheet(<EditLineSheet operation={operation} review={review} onSave={replaceOperation} />)
            }
          />
        )}
        <IconButton
          icon={Trash2}
          label={t('line.remove', { line: summary })}
          color="secondaryText"
          onPress={() => updateDraft((current) => removeLine(current, line.id))}
        />
      </View>
      <LineNotes line={line} review={review} draft={draft} />
      {line.question === null && review && (
        <LineChoices line={line} review={review} sameHoursLines={sameHoursLines} updateDraft={updateDraft} />
      )}
      {question && waitingLineCount > 0 && (
        <LineQuestion
          question={question}
          operation={operation}
          lineCount={waitingLineCount}
          onAnswer={(answer) => updateDraft((current) => answerQuestion(current, question.id, answer))}
        />
      )}
    </View>
  );
}

export const useRowStyles = createStylesHook(({ colors }) => ({
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACING.md },
  summary: { flex: 1, gap: SPACING.xs },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  people: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  shrinkable: { flexShrink: 1 },
}));
