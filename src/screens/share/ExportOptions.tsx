import type { PropsWithChildren, ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { DAYS_PER_WEEK, getWeekRange, listDates } from '../../schedule/dates';
import { useAppSelector } from '../../store/hooks';
import { selectEmployees } from '../../store/teamSelectors';
import { OptionRow } from '../../ui/OptionRow';
import { Section } from '../../ui/Section';
import { StepperRow } from '../../ui/StepperRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { EmployeeDot } from '../shared/EmployeeDot';
import { TeamNameRow } from './TeamNameRow';
import type { ExportForm } from './useExportForm';

const MAX_WEEK_COUNT = 6;

interface FormProps {
  form: ExportForm;
}

function AudienceRow({ form }: FormProps): ReactNode {
  const { t } = useFormatter();
  const employees = useAppSelector(selectEmployees);
  // Archived people come last: somebody who has left still needs their final payroll.
  const options = [...employees]
    .sort((first, second) => Number(first.archived) - Number(second.archived))
    .map(({ id, name, archived }) => ({
      value: id,
      label: archived ? `${name} (${t('week.archived')})` : name,
      leading: <EmployeeDot employeeId={id} />,
    }));
  return (
    <OptionRow
      title={t('share.audience')}
      options={[{ value: null, label: t('share.wholeTeam') }, ...options]}
      value={form.selection.employeeId}
      onChange={(employeeId) => form.updateSelection({ employeeId })}
    />
  );
}

export function NotesRow({ form }: FormProps): ReactNode {
  const { t } = useFormatter();
  return (
    <SwitchRow
      title={t('share.includeNotes')}
      value={form.selection.includesNotes}
      onChange={(includesNotes) => form.updateSelection({ includesNotes })}
    />
  );
}

export function WeekCountRow({ form }: FormProps): ReactNode {
  const { t, formatDateRange } = useFormatter();
  const { range } = form.selection;
  return (
    <StepperRow
      title={t('share.weekCount')}
      subtitle={formatDateRange(range)}
      value={listDates(range).length / DAYS_PER_WEEK}
      min={1}
      max={MAX_WEEK_COUNT}
      onChange={(weekCount) => form.updateSelection({ range: getWeekRange(range.from, weekCount) })}
    />
  );
}

/** The options that every format has. Children are the rows of one format's own. */
export function ExportOptions({ form, children }: PropsWithChildren<FormProps>): ReactNode {
  return (
    <Section>
      <AudienceRow form={form} />
      <TeamNameRow />
      {children}
      <NotesRow form={form} />
    </Section>
  );
}
