import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { describeFinding, describeHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import type { NeedCoverage } from '../../schedule/coverage';
import { getWeekRange } from '../../schedule/dates';
import type { IsoDate } from '../../schedule/types';
import { selectFirstDate } from '../../store/calendarSelectors';
import { showCell } from '../../store/calendarThunks';
import { useAppSelector } from '../../store/hooks';
import type { Problem } from '../../store/reviewReducer';
import { useWeekReview } from '../../store/useWeekReview';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { MAX_SHORT_LIST_LENGTH, SheetList } from '../../ui/sheet/SheetList';
import { useAppNavigation } from '../routes';
import { EmployeeDot } from '../shared/EmployeeDot';
import { useEmployeeName } from '../shared/useEmployeeName';
import { useNeedName } from '../shared/useNeedName';
import { useRunThunk } from '../shared/useRunThunk';

function UnderstaffedRow({ date, coverage }: { date: IsoDate; coverage: NeedCoverage }): ReactNode {
  const { t, formatDate } = useFormatter();
  const { close } = useCurrentSheet();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={useNeedName()(coverage.need)}
      value={formatDate(date)}
      subtitle={t('problems.understaffed', {
        scheduled: coverage.scheduledCount,
        required: coverage.requiredCount,
      })}
      leading={<EmployeeDot employeeId={null} />}
      hasChevron
      onPress={() => {
        close();
        navigation.navigate('Day', { date });
      }}
    />
  );
}

function CellProblemRow({ problem }: { problem: Exclude<Problem, { type: 'understaffed' }> }): ReactNode {
  const formatter = useFormatter();
  const { t, formatDate } = formatter;
  const { close } = useCurrentSheet();
  const runThunk = useRunThunk();
  const cell = problem.type === 'finding' ? problem.finding : problem.shift;
  const description =
    problem.type === 'finding'
      ? describeFinding(problem.finding, formatter)
      : t(`problems.${problem.type}`, { hours: describeHours(problem.shift, formatter) });
  return (
    <ListRow
      title={useEmployeeName()(cell.employeeId)}
      value={formatDate(problem.date)}
      subtitle={description}
      leading={<EmployeeDot employeeId={cell.employeeId} />}
      hasChevron
      onPress={() => {
        close();
        void runThunk(showCell(cell), t('common.loadFailed'));
      }}
    />
  );
}

/** The week's warnings, shortfalls, open shifts and pending entries. */
export function ProblemsSheet(): ReactNode {
  const { t, formatDateRange } = useFormatter();
  const firstDate = useAppSelector(selectFirstDate);
  const review = useWeekReview();
  return (
    <Sheet
      title={t('problems.title')}
      subtitle={formatDateRange(getWeekRange(firstDate))}
      height={600}
      fitsContent={review !== null && review.problems.length <= MAX_SHORT_LIST_LENGTH}
    >
      {review && (
        <SheetList
          hasTallRows
          items={review.problems}
          getKey={(_problem, index) => String(index)}
          empty={
            <EmptyState
              icon={CircleCheck}
              title={t('problems.emptyTitle')}
              message={t('problems.emptyMessage')}
            />
          }
          renderItem={(problem) =>
            problem.type === 'understaffed' ? (
              <UnderstaffedRow {...problem} />
            ) : (
              <CellProblemRow problem={problem} />
            )
          }
        />
      )}
    </Sheet>
  );
}
