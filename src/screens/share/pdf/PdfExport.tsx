import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo, useState } from 'react';

import { describePageStamp, getRotaFileName, joinParts } from '../../../formats/exports/describeRota';
import { renderPdfHtml } from '../../../formats/exports/pdfHtml';
import { getPaper, layOutPdf, PIXELS_PER_POINT } from '../../../formats/exports/pdfLayout';
import { useFormatter } from '../../../i18n/FormatterContext';
import { Button } from '../../../ui/Button';
import { useDevice } from '../../../ui/DeviceContext';
import { Screen } from '../../shared/Screen';
import { useCurrentTime } from '../../shared/useCurrentTime';
import { ExportOptions, WeekCountRow } from '../ExportOptions';
import { PagePreview, usePager } from '../PagePreview';
import { RotaPreview } from '../RotaPreview';
import { useExportForm } from '../useExportForm';
import { useShareAction } from '../useShareAction';
import { PdfPageView } from './PdfPageView';

export function PdfExport(): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { getLocale } = useDevice();
  const [paper] = useState(() => getPaper(getLocale().region));
  const madeAt = useCurrentTime().toISOString();
  const form = useExportForm();
  const { rota } = form;
  const pages = useMemo(() => (rota ? layOutPdf(rota, paper, formatter) : []), [rota, paper, formatter]);
  const pager = usePager(pages);

  const shareAction = useShareAction(form.sharableRota, async (sharedRota, outbox) => {
    await outbox.shareFile({
      name: getRotaFileName(sharedRota, 'pdf'),
      mimeType: 'application/pdf',
      bytes: await outbox.renderPdf(renderPdfHtml(pages, { paper, madeAt }, formatter), paper),
    });
  });

  return (
    <Screen footer={<Button label={t('share.submit')} icon={Share} {...shareAction} />}>
      <ExportOptions form={form}>
        <WeekCountRow form={form} />
      </ExportOptions>
      <RotaPreview form={form}>
        <PagePreview
          title={joinParts([t('share.preview'), paper.name])}
          pager={pager}
          pageWidth={paper.width * PIXELS_PER_POINT}
        >
          <PdfPageView
            page={pages[pager.pageIndex] ?? []}
            paper={paper}
            stamp={describePageStamp({ madeAt, ...pager }, formatter)}
          />
        </PagePreview>
      </RotaPreview>
    </Screen>
  );
}
