import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import type { Answer, HoursOption, OpenLine, PartialOperation, Question } from '../../requests/proposal';
import { capitalizeName } from '../../schedule/edits/operations/addPeople';
import { DEFAULT_HOURS, guessBreakHours } from '../../schedule/usualHours';
import { useAppSelector } from '../../store/hooks';
import { selectPresets } from '../../store/teamSelectors';
import { Chip, ChipGroup } from '../../ui/Chip';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { QuickHoursChip } from '../entry/QuickHoursChip';
import { useEmployeeName } from '../shared/useEmployeeName';
import { isPersonQuestion, PersonAnswers } from './PersonAnswers';
import { DayPickerSheet, HoursPickerSheet } from './PickerSheets';

interface AnswersProps<Kind extends Question['kind']> {
  question: Extract<Question, { kind: Kind }>;
  onAnswer: (answer: Answer) => void;
}

function DayAnswers({ question, onAnswer }: AnswersProps<'day'>): ReactNode {
  const { t, formatDate } = useFormatter();
  const { openSheet } = useSheets();
  const chooseDate = (date: string): void => onAnswer({ kind: 'day', date });
  return (
    <>
      {question.options.map((date) => (
        <Chip
          key={date}
          label={formatDate(date, 'weekdayShort')}
          detail={formatDate(date, 'dayMonth')}
          accessibilityLabel={formatDate(date)}
          onPress={() => chooseDate(date)}
        />
      ))}
      <Chip
        icon={CalendarDays}
        label={t('question.otherDay')}
        onPress={() => openSheet(<DayPickerSheet onPick={chooseDate} />)}
      />
    </>
  );
}

function HoursAnswers({
  question,
  isBreak,
  onAnswer,
}: AnswersProps<'hours'> & { isBreak: boolean }): ReactNode {
  const { t } = useFormatter();
  const { openSheet } = useSheets();
  const presets = useAppSelector(selectPresets);
  const defaultHours: HoursOption = isBreak ? guessBreakHours(DEFAULT_HOURS) : DEFAULT_HOURS;
  const [firstOption = defaultHours, ...otherOptions] = question.options;
  const chooseHours = (hours: HoursOption): void => onAnswer({ kind: 'hours', hours });
  return (
    <>
      {[firstOption, ...otherOptions].map((option, index) => (
        <QuickHoursChip
          key={index}
          hours={{ ...option, name: presets.find(({ id }) => id === option.presetId)?.name ?? null }}
          onPress={() => chooseHours(option)}
        />
      ))}
      <Chip
        icon={Clock}
        label={t('question.otherHours')}
        onPress={() => openSheet(<HoursPickerSheet initialHours={firstOption} onPick={chooseHours} />)}
      />
    </>
  );
}

function ShiftAnswers({ question: { options, allowsAll }, onAnswer }: AnswersProps<'whichShift'>): ReactNode {
  const { t, formatTimeRange } = useFormatter();
  return (
    <>
      {options.map((option) => (
        <Chip
          key={option.id}
          label={formatTimeRange(option)}
          onPress={() => onAnswer({ kind: 'shifts', shiftIds: [option.id] })}
        />
      ))}
      {allowsAll && (
        <Chip
          label={t('question.allShifts')}
          onPress={() => onAnswer({ kind: 'shifts', shiftIds: options.map(({ id }) => id) })}
        />
      )}
    </>
  );
}

export function QuestionBox({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={useStyles().box}>
      <Text variant="label" color="accent">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface LineQuestionProps extends AnswersProps<OpenLine['question']['kind']> {
  operation: PartialOperation;
  /** How many lines the answer settles. */
  lineCount: number;
}

/** What the request left open on one line, with its one-tap answers. */
export function LineQuestion({ question, operation, lineCount, onAnswer }: LineQuestionProps): ReactNode {
  const { t } = useFormatter();
  const getEmployeeName = useEmployeeName();

  const getTitle = (): string => {
    if (isPersonQuestion(question))
      return t(`question.${question.kind}`, { name: capitalizeName(question.name) });
    if (question.kind === 'whichShift')
      return t('question.whichShift', { name: getEmployeeName(question.employeeId) });
    return t(`question.${question.kind}`);
  };

  return (
    <QuestionBox title={getTitle()}>
      <ChipGroup>
        {isPersonQuestion(question) && (
          <PersonAnswers
            question={question}
            onChoose={(employeeId) => onAnswer({ kind: 'person', employeeId })}
          />
        )}
        {question.kind === 'day' && <DayAnswers question={question} onAnswer={onAnswer} />}
        {question.kind === 'hours' && (
          <HoursAnswers question={question} isBreak={operation.action === 'set_break'} onAnswer={onAnswer} />
        )}
        {question.kind === 'whichShift' && <ShiftAnswers question={question} onAnswer={onAnswer} />}
      </ChipGroup>
      {lineCount > 1 && (
        <Text variant="caption" color="accent">
          {t('question.sharedBy', { count: lineCount })}
        </Text>
      )}
    </QuestionBox>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentFill,
  },
}));
