import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo, useState } from 'react';

import { getRotaFileName } from '../../../formats/exports/describeRota';
import { buildPayroll, listPersonTotals } from '../../../formats/payroll/payroll';
import { isPayrollRangeTooLong } from '../../../formats/payroll/ranges';
import { CSV_MIME_TYPE, writePayrollCsv } from '../../../formats/payroll/writeCsv';
import { writePayrollXlsx, XLSX_MIME_TYPE } from '../../../formats/payroll/writeXlsx';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { DateRange } from '../../../schedule/types';
import { useAppSelector } from '../../../store/hooks';
import { selectEmployeesById } from '../../../store/teamSelectors';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { OptionRow } from '../../../ui/OptionRow';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Screen } from '../../shared/Screen';
import { ExportOptions } from '../ExportOptions';
import { RotaPreview } from '../RotaPreview';
import { useExportForm } from '../useExportForm';
import { useShareAction } from '../useShareAction';
import { PayrollPreview } from './PayrollPreview';
import { PayrollRangeFields } from './PayrollRangeFields';

const FILE_TYPES = [
  { label: 'Excel', extension: 'xlsx', mimeType: XLSX_MIME_TYPE, writePayroll: writePayrollXlsx },
  { label: 'CSV', extension: 'csv', mimeType: CSV_MIME_TYPE, writePayroll: writePayrollCsv },
] as const;

export function PayrollExport(): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const employeesById = useAppSelector(selectEmployeesById);
  const hasPayRates = [...employeesById.values()].some(({ hourlyRate }) => hourlyRate !== null);
  const form = useExportForm();
  const { rota } = form;
  // Apart from the selection, so that a range past the limit is shown but never read.
  const [range, setRange] = useState(form.selection.range);
  const [fileType, setFileType] = useState<(typeof FILE_TYPES)[number]>(FILE_TYPES[0]);
  const [includesPay, setIncludesPay] = useState(false);
  const totals = useMemo(() => (rota ? listPersonTotals(rota) : []), [rota]);
  const isEmpty = totals.length === 0;
  const isTooLong = isPayrollRangeTooLong(range);

  const changeRange = (newRange: DateRange): void => {
    setRange(newRange);
    if (!isPayrollRangeTooLong(newRange)) form.updateSelection({ range: newRange });
  };

  const shareAction = useShareAction(
    isEmpty || isTooLong ? null : form.currentRota,
    (sharedRota, outbox) =>
      outbox.shareFile({
        name: getRotaFileName(sharedRota, fileType.extension, sharedRota.range.to),
        mimeType: fileType.mimeType,
        bytes: fileType.writePayroll(
          buildPayroll(sharedRota, includesPay ? employeesById : null, formatter),
          formatter,
        ),
      }),
    // Staff do not receive the payroll, so it is no baseline for "What changed".
    { isRecorded: false },
  );

  return (
    <Screen footer={<Button label={t('share.submit')} icon={Share} {...shareAction} />}>
      <PayrollRangeFields value={range} onChange={changeRange} />
      {isTooLong && <Callout tone="error" message={t('payroll.tooLong')} />}
      <ExportOptions form={form}>
        <OptionRow
          title={t('payroll.fileType')}
          options={FILE_TYPES.map((value) => ({ value, label: value.label }))}
          value={fileType}
          onChange={setFileType}
        />
        {hasPayRates && (
          <SwitchRow title={t('payroll.includePay')} value={includesPay} onChange={setIncludesPay} />
        )}
      </ExportOptions>
      {!isTooLong && (
        <RotaPreview form={form} isEmpty={isEmpty}>
          <PayrollPreview totals={totals} includesPay={includesPay} />
        </RotaPreview>
      )}
    </Screen>
  );
}
