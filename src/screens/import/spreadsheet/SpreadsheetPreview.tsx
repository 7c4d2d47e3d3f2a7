import { type ReactNode, useMemo, useState } from 'react';

import { formatAddress } from '../../../formats/spreadsheet/grid/grid';
import { NO_ANSWERS, resolveScan } from '../../../formats/spreadsheet/resolveScan';
import { describeSheetRefusal } from '../../../formats/spreadsheet/sheetRefusal';
import { useFormatter } from '../../../i18n/FormatterContext';
import { Button } from '../../../ui/Button';
import { ImportPreview } from '../ImportPreview';
import { ReadingIndicator } from '../ReadingIndicator';
import { RefusedFile } from '../RefusedFile';
import { CodeQuestions } from './CodeQuestions';
import { DateQuestionForm } from './DateQuestionForm';
import { ReadingNotes } from './ReadingNotes';
import { useSheetScan } from './useSheetScan';

interface SpreadsheetPreviewProps {
  bytes: Uint8Array;
  fileName: string | null;
}

export function SpreadsheetPreview({ bytes, fileName }: SpreadsheetPreviewProps): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const scan = useSheetScan(bytes);
  const [codes, setCodes] = useState(NO_ANSWERS.codes);
  const [dates, setDates] = useState(NO_ANSWERS.dates);
  const result = useMemo(() => scan && resolveScan(scan, { codes, dates }), [scan, codes, dates]);

  if (!result) return <ReadingIndicator />;
  if (result.status === 'refused')
    return (
      <RefusedFile
        title={t('spreadsheet.refusalTitle')}
        message={describeSheetRefusal(result.refusal, formatter)}
      />
    );
  if (result.status === 'undated') {
    const address = formatAddress(result.question.cell);
    return (
      <DateQuestionForm
        key={address}
        question={result.question}
        onAnswer={(date) => setDates({ ...dates, [address]: date })}
      />
    );
  }
  return (
    <ImportPreview
      schedule={result.schedule}
      fileName={fileName}
      isBlocked={result.unknownCodes.some(({ key }) => !codes.has(key))}
    >
      {dates !== NO_ANSWERS.dates && (
        <Button
          variant="secondary"
          label={t('spreadsheet.changeDates')}
          onPress={() => setDates(NO_ANSWERS.dates)}
        />
      )}
      <CodeQuestions unknownCodes={result.unknownCodes} answers={codes} onChange={setCodes} />
      <ReadingNotes reading={result} />
    </ImportPreview>
  );
}
