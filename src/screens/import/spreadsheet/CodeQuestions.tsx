import type { ReactNode } from 'react';

import type { SheetAnswers, UnknownCode } from '../../../formats/spreadsheet/resolveScan';
import type { Meaning } from '../../../formats/spreadsheet/types';
import { useFormatter } from '../../../i18n/FormatterContext';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { CappedSection } from '../../shared/CappedSection';
import { CodeQuestion } from './CodeQuestion';

/** Further questions appear as these are answered. */
const MAX_SHOWN_QUESTION_COUNT = 3;

interface CodeQuestionsProps {
  unknownCodes: readonly UnknownCode[];
  answers: SheetAnswers['codes'];
  onChange: (answers: SheetAnswers['codes']) => void;
}

/** One question for each unknown code. A press on an answer asks its question again. */
export function CodeQuestions({ unknownCodes, answers, onChange }: CodeQuestionsProps): ReactNode {
  const { t, formatList, formatTimeRange } = useFormatter();
  const openCodes = unknownCodes.filter(({ key }) => !answers.has(key));
  const answerCodes = (codes: readonly UnknownCode[], meaning: Meaning): void =>
    onChange(new Map([...answers, ...codes.map(({ key }) => [key, meaning] as const)]));
  const describeAnswer = (meaning: Meaning | undefined): string => {
    if (meaning?.kind === 'work') return formatList(meaning.ranges.map(formatTimeRange));
    return t(meaning?.kind === 'off' ? 'shift.kind.off' : 'spreadsheet.ignore');
  };

  return (
    <>
      {openCodes.length > 0 && (
        <Callout tone="warning" message={t('spreadsheet.answerFirst', { count: openCodes.length })} />
      )}
      {openCodes.slice(0, MAX_SHOWN_QUESTION_COUNT).map((code) => (
        <CodeQuestion
          key={code.key}
          unknownCode={code}
          onAnswer={(meaning) => answerCodes([code], meaning)}
        />
      ))}
      {openCodes.length > MAX_SHOWN_QUESTION_COUNT && (
        <Button
          variant="plain"
          label={t('spreadsheet.ignoreRest')}
          onPress={() => answerCodes(openCodes, { kind: 'blank' })}
        />
      )}
      <CappedSection
        title={t('spreadsheet.answers')}
        items={unknownCodes.filter(({ key }) => answers.has(key))}
        getRowProps={({ key, code }) => ({
          title: code,
          value: describeAnswer(answers.get(key)),
          hasChevron: true,
          onPress: () => onChange(new Map([...answers].filter(([answeredKey]) => answeredKey !== key))),
        })}
      />
    </>
  );
}
