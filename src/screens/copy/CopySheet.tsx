import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { getWeekRange } from '../../schedule/dates';
import { deleteUnreferencedRow } from '../../schedule/edits/setupEdits';
import { usePlan } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { useCurrentSheet, useSheets } from '../../ui/sheet/sheetContexts';
import { useIsSheetActive } from '../../ui/sheet/useIsSheetActive';
import { StepperRow } from '../../ui/StepperRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useCommitEdit } from '../shared/useCommitEdit';
import { useShowWeek } from '../shared/useShowWeek';
import { WeekPickerSheet } from '../week/WeekPickerSheet';
import { CopyPreview } from './CopyPreview';
import { TemplateNameSheet } from './TemplateNameSheet';
import { useCopyForm } from './useCopyForm';

const MAX_TARGET_WEEKS = 26;

/** Copies a week, a rotation of several weeks, or a template, once or repeatedly. */
export function CopySheet(): ReactNode {
  const { t, formatDateRange } = useFormatter();
  const commitEdit = useCommitEdit();
  const showWeek = useShowWeek();
  const { openSheet } = useSheets();
  const { close } = useCurrentSheet();
  const { options, updateOptions, templates, edit, hasFailed } = useCopyForm();
  const { sourceDate, templateId, weekCount, targetDate, repeatCount } = options;
  const { data: plan, isLoading, hasFailed: hasPlanFailed } = usePlan(useIsSheetActive() ? edit : null);
  const targetRange = getWeekRange(targetDate, weekCount * repeatCount);

  const applyCopy = useSingleFlight(async () => {
    if (!edit || !(await commitEdit(edit))) return;
    close();
    showWeek(targetDate);
  });

  const deleteTemplate = useSingleFlight(async (id: string) => {
    if (await commitEdit(deleteUnreferencedRow('templates', id))) updateOptions({ templateId: null });
  });

  const pickWeek = (title: string, key: 'sourceDate' | 'targetDate'): void =>
    openSheet(
      <WeekPickerSheet
        title={title}
        firstDate={options[key]}
        onSelect={(date) => updateOptions({ [key]: date })}
      />,
    );

  const footer = (
    <>
      <Text variant="caption" color="secondaryText" isCentered>
        {t('copy.target', { range: formatDateRange(targetRange) })}
      </Text>
      <Button
        label={plan ? t('copy.apply', { count: plan.result.workCount }) : t('week.copy')}
        disabled={!plan?.changes.shifts.length || isLoading}
        onPress={applyCopy}
      />
    </>
  );

  return (
    <Sheet title={t('copy.title')} height={640} footer={footer}>
      <SheetScrollView>
        {templates.length > 0 && (
          <Field label={t('copy.templates')}>
            <ChipGroup>
              {templates.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  isSelected={id === templateId}
                  onPress={() => updateOptions({ templateId: id === templateId ? null : id, weekCount: 1 })}
                />
              ))}
            </ChipGroup>
          </Field>
        )}
        <Section>
          {templateId === null && (
            <ListRow
              title={t('copy.from')}
              value={formatDateRange(getWeekRange(sourceDate, weekCount))}
              hasChevron
              onPress={() => pickWeek(t('copy.from'), 'sourceDate')}
            />
          )}
          {templateId === null && (
            <StepperRow
              title={t('copy.weekCount')}
              subtitle={t('copy.weekCountHint')}
              value={weekCount}
              min={1}
              max={Math.floor(MAX_TARGET_WEEKS / repeatCount)}
              onChange={(count) => updateOptions({ weekCount: count })}
            />
          )}
          <ListRow
            title={t('copy.to')}
            value={formatDateRange(getWeekRange(targetDate))}
            hasChevron
            onPress={() => pickWeek(t('copy.to'), 'targetDate')}
          />
          <StepperRow
            title={t('copy.repeatCount')}
            value={repeatCount}
            min={1}
            max={Math.floor(MAX_TARGET_WEEKS / weekCount)}
            onChange={(count) => updateOptions({ repeatCount: count })}
          />
          <SwitchRow
            title={t('copy.includeDaysOff')}
            value={options.includesDaysOff}
            onChange={(includesDaysOff) => updateOptions({ includesDaysOff })}
          />
        </Section>
        {(hasFailed || hasPlanFailed) && <Callout tone="error" message={t('common.loadFailed')} />}
        {plan && <CopyPreview plan={plan} />}
        <Section>
          {templateId === null ? (
            <ListRow
              icon={BookmarkPlus}
              title={t('copy.saveTemplate')}
              subtitle={formatDateRange(getWeekRange(sourceDate))}
              onPress={() => openSheet(<TemplateNameSheet firstDate={sourceDate} templates={templates} />)}
            />
          ) : (
            <ListRow
              icon={Trash}
              color="danger"
              title={t('copy.deleteTemplate')}
              onPress={() => deleteTemplate(templateId)}
            />
          )}
        </Section>
      </SheetScrollView>
    </Sheet>
  );
}
