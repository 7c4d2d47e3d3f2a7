import { type ReactNode, useState } from 'react';

import type { DateQuestion } from '../../../formats/spreadsheet/dates/dateTable';
import { formatAddress } from '../../../formats/spreadsheet/grid/grid';
import { useFormatter } from '../../../i18n/FormatterContext';
import { findWeekday, getFirstDateOfMonth, splitDate } from '../../../requests/days/calendar';
import { addDays, DAYS_PER_WEEK } from '../../../schedule/dates';
import type { IsoDate } from '../../../schedule/types';
import { useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useAppNavigation } from '../../routes';
import { Screen } from '../../shared/Screen';

const CHOICE_COUNT = 4;

interface DateQuestionFormProps {
  question: DateQuestion;
  onAnswer: (date: IsoDate) => void;
}

/** The month or week that is `offset` after the one that has `today`. */
function getChoice(question: DateQuestion, today: IsoDate, offset: number): IsoDate {
  if (question.kind === 'week')
    return findWeekday(question.weekday, addDays(today, (offset - 1) * DAYS_PER_WEEK + 1));
  const { year, month } = splitDate(today);
  return getFirstDateOfMonth(year, month + offset);
}

/** Asks for the month, or the week, that a sheet does not name. */
export function DateQuestionForm({ question, onAnswer }: DateQuestionFormProps): ReactNode {
  const { t, formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const today = useAppSelector((state) => state.calendar.today);
  const [firstOffset, setFirstOffset] = useState(-1);
  const isMonth = question.kind === 'month';
  const choices = Array.from({ length: CHOICE_COUNT }, (_, index) =>
    getChoice(question, today, firstOffset + index),
  );
  return (
    <Screen footer={<Button variant="secondary" label={t('common.cancel')} onPress={navigation.goBack} />}>
      <Text role="heading" variant="largeTitle">
        {t(isMonth ? 'spreadsheet.whichMonth' : 'spreadsheet.whichWeek')}
      </Text>
      <Text color="secondaryText">
        {t(isMonth ? 'spreadsheet.whichMonthHint' : 'spreadsheet.whichWeekHint', {
          address: formatAddress(question.cell),
        })}
      </Text>
      <Section>
        <ListRow
          color="accent"
          title={t('spreadsheet.earlier')}
          onPress={() => setFirstOffset(firstOffset - CHOICE_COUNT)}
        />
        {choices.map((date) => (
          <ListRow
            key={date}
            title={formatDate(date, isMonth ? 'monthYear' : 'full')}
            hasChevron
            onPress={() => onAnswer(date)}
          />
        ))}
        <ListRow
          color="accent"
          title={t('spreadsheet.later')}
          onPress={() => setFirstOffset(firstOffset + CHOICE_COUNT)}
        />
      </Section>
    </Screen>
  );
}
