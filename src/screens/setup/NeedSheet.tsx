import { type ReactNode, useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { DAYS_PER_WEEK, listWeekdays } from '../../schedule/dates';
import { deleteUnreferencedRow, saveNeed } from '../../schedule/edits/setupEdits';
import type { Need } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { selectPresets } from '../../store/teamSelectors';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { Section } from '../../ui/Section';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { StepperRow } from '../../ui/StepperRow';
import { RoleField } from '../shared/RoleField';
import { SaveFooter } from '../shared/SaveFooter';
import { useSubmitAndClose } from '../shared/useSubmitAndClose';

const COUNT_LIMITS = { min: 0, max: 999 };

function fillWeek(count: number): number[] {
  return Array<number>(DAYS_PER_WEEK).fill(count);
}

export function NeedSheet({
  initialValues,
}: {
  initialValues: Pick<Need, 'presetId'> & Partial<Need>;
}): ReactNode {
  const { t, formatWeekday } = useFormatter();
  const submitAndClose = useSubmitAndClose();
  const presets = useAppSelector(selectPresets);
  const weekStart = useAppSelector((state) => state.settings.weekStart);
  const [need, setNeed] = useState({ roleId: null, countByWeekday: fillWeek(1), ...initialValues });
  const { id, countByWeekday } = need;

  const footer = (
    <SaveFooter
      canSave
      onSave={() => submitAndClose(saveNeed(need))}
      onDelete={id === undefined ? undefined : () => submitAndClose(deleteUnreferencedRow('needs', id))}
    />
  );

  return (
    <Sheet title={t('setup.need')} height={790} footer={footer}>
      <SheetScrollView>
        <Field label={t('setup.preset')}>
          <ChipGroup>
            {presets.map((preset) => (
              <Chip
                key={preset.id}
                label={preset.name}
                isSelected={preset.id === need.presetId}
                onPress={() => setNeed({ ...need, presetId: preset.id })}
              />
            ))}
          </ChipGroup>
        </Field>
        <RoleField
          value={need.roleId}
          hint={t('setup.needRoleHint')}
          onChange={(roleId) => setNeed({ ...need, roleId })}
        />
        <Section>
          <StepperRow
            {...COUNT_LIMITS}
            title={t('setup.everyDay')}
            value={Math.max(...countByWeekday)}
            valueText={new Set(countByWeekday).size > 1 ? '–' : undefined}
            onChange={(count) => setNeed({ ...need, countByWeekday: fillWeek(count) })}
          />
        </Section>
        <Section>
          {listWeekdays(weekStart).map((weekday) => (
            <StepperRow
              {...COUNT_LIMITS}
              key={weekday}
              title={formatWeekday(weekday)}
              value={countByWeekday[weekday] ?? 0}
              onChange={(count) =>
                setNeed({
                  ...need,
                  countByWeekday: countByWeekday.map((current, index) =>
                    index === weekday ? count : current,
                  ),
                })
              }
            />
          ))}
        </Section>
      </SheetScrollView>
    </Sheet>
  );
}
