import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { answerQuestion, type OperationLine, removeLine, type UnsureLine } from '../../requests/proposal';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { QuestionBox } from './LineQuestion';
import { useRowStyles } from './LineRow';
import type { UpdateDraft } from './useCommand';
import { useOperationText } from './useOperationText';

const MAX_LINES_PER_READING = 3;

/** A part of the request that the model is unsure of, with a button for each likely reading. */
export function ReadingRow({ line, updateDraft }: { line: UnsureLine; updateDraft: UpdateDraft }): ReactNode {
  const styles = useRowStyles();
  const { t } = useFormatter();
  const describeOperation = useOperationText();
  const { id, options } = line.question;
  const listSummaries = (lines: readonly OperationLine[]): string[] =>
    lines.map(({ operation }) => describeOperation(operation).summary);
  const readings = options.map((lines) => new Set(listSummaries(lines)));

  /** The lines that tell a reading from the others come first, since a long one is cut. */
  const sortByDistinction = (reading: Set<string>): string[] => {
    const countReadings = (summary: string): number => readings.filter((other) => other.has(summary)).length;
    return [...reading].sort((first, second) => countReadings(first) - countReadings(second));
  };

  return (
    <View testID="proposal-line" style={styles.row}>
      <QuestionBox title={t('question.reading')}>
        <Section>
          {readings.map(
            (reading, optionIndex) =>
              reading.size > 0 && (
                <ListRow
                  key={optionIndex}
                  title={sortByDistinction(reading).slice(0, MAX_LINES_PER_READING).join('\n')}
                  subtitle={
                    reading.size > MAX_LINES_PER_READING &&
                    t('question.moreLines', { count: reading.size - MAX_LINES_PER_READING })
                  }
                  hasChevron
                  onPress={() =>
                    updateDraft((draft) => answerQuestion(draft, id, { kind: 'reading', optionIndex }))
                  }
                />
              ),
          )}
          <ListRow
            title={t('question.noChange')}
            color="secondaryText"
            onPress={() => updateDraft((draft) => removeLine(draft, line.id))}
          />
        </Section>
      </QuestionBox>
    </View>
  );
}
