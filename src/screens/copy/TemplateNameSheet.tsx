import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { getWeekRange } from '../../schedule/dates';
import { saveTemplate } from '../../schedule/edits/copyWeeks';
import { toNameKey } from '../../schedule/names';
import type { IsoDate, Template } from '../../schedule/types';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { TextField } from '../../ui/TextField';
import { SaveFooter } from '../shared/SaveFooter';
import { useNameInput } from '../shared/useNameInput';
import { useSubmitAndClose } from '../shared/useSubmitAndClose';

interface TemplateNameSheetProps {
  firstDate: IsoDate;
  templates: readonly Template[];
}

export function TemplateNameSheet({ firstDate, templates }: TemplateNameSheetProps): ReactNode {
  const { t, formatDateRange } = useFormatter();
  const submitAndClose = useSubmitAndClose();
  const { name, isValid, isChanged, fieldProps } = useNameInput('');
  const replacesTemplate = templates.some((template) => toNameKey(template.name) === toNameKey(name));
  return (
    <Sheet
      title={t('copy.saveTemplate')}
      subtitle={formatDateRange(getWeekRange(firstDate))}
      height={290}
      hasUnsavedText={isChanged}
      footer={<SaveFooter canSave={isValid} onSave={() => submitAndClose(saveTemplate(name, firstDate))} />}
    >
      <SheetScrollView>
        <TextField {...fieldProps} hint={replacesTemplate ? t('copy.replacesTemplate') : undefined} />
      </SheetScrollView>
    </Sheet>
  );
}
