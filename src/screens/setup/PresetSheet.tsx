import { type ReactNode, useState } from 'react';

import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import { containsRange } from '../../requests/hours/resolveHours';
import { deletePreset, savePreset } from '../../schedule/edits/setupEdits';
import { MAX_SHIFT_MINUTES } from '../../schedule/limits';
import { getWallClockMinutes } from '../../schedule/times';
import type { Preset, TimeRange } from '../../schedule/types';
import { DEFAULT_HOURS, guessBreakHours } from '../../schedule/usualHours';
import { useAppSelector } from '../../store/hooks';
import { selectPresets } from '../../store/teamSelectors';
import { Callout } from '../../ui/Callout';
import { Section } from '../../ui/Section';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { TimeRangeField } from '../../ui/TimeRangeField';
import { SaveFooter } from '../shared/SaveFooter';
import { useNameInput } from '../shared/useNameInput';
import { useSubmitAndClose } from '../shared/useSubmitAndClose';

function findTimesError(
  hours: TimeRange,
  breakRange: TimeRange | null,
  { t, formatDuration }: Formatter,
): string | null {
  const minutes = getWallClockMinutes(hours);
  if (minutes > MAX_SHIFT_MINUTES) return t('finding.tooLong', { duration: formatDuration(minutes) });
  return breakRange && !containsRange(hours, breakRange) ? t('setup.breakOutside') : null;
}

export function PresetSheet({ preset }: { preset?: Preset }): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const submitAndClose = useSubmitAndClose();
  const presets = useAppSelector(selectPresets);
  const nameInput = useNameInput(
    preset?.name ?? '',
    presets.map(({ name }) => name),
  );
  const [hours, setHours] = useState<TimeRange>(preset ?? DEFAULT_HOURS);
  const [breakRange, setBreakRange] = useState(preset?.breakRange ?? null);
  const timesError = findTimesError(hours, breakRange, formatter);

  const footer = (
    <SaveFooter
      canSave={nameInput.isValid && timesError === null}
      onSave={() =>
        submitAndClose(savePreset({ ...hours, id: preset?.id, name: nameInput.name, breakRange }))
      }
      onDelete={preset && (() => submitAndClose(deletePreset(preset.id)))}
    />
  );

  return (
    <Sheet
      title={t('setup.preset')}
      height={580}
      fitsContent
      footer={footer}
      hasUnsavedText={nameInput.isChanged}
    >
      <SheetScrollView>
        <TextField {...nameInput.fieldProps} />
        <TimeRangeField value={hours} onChange={setHours} />
        <Section>
          <SwitchRow
            title={t('setup.withBreak')}
            value={breakRange !== null}
            onChange={(hasBreak) => setBreakRange(hasBreak ? guessBreakHours(hours) : null)}
          />
        </Section>
        {breakRange && (
          <TimeRangeField
            value={breakRange}
            labels={{ start: t('setup.breakStart'), end: t('setup.breakEnd') }}
            onChange={setBreakRange}
          />
        )}
        {timesError !== null && <Callout tone="error" message={timesError} />}
      </SheetScrollView>
    </Sheet>
  );
}
