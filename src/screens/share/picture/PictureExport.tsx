import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo, useRef } from 'react';
import type { View } from 'react-native';

import { describePageStamp, getRotaFileName } from '../../../formats/exports/describeRota';
import { getPictureWidth, layOutPictures } from '../../../formats/exports/pictureLayout';
import { useFormatter } from '../../../i18n/FormatterContext';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { Screen } from '../../shared/Screen';
import { useCurrentTime } from '../../shared/useCurrentTime';
import { ExportOptions } from '../ExportOptions';
import { PagePreview, usePager } from '../PagePreview';
import { RotaPreview } from '../RotaPreview';
import { useExportForm } from '../useExportForm';
import { useShareAction } from '../useShareAction';
import { RotaPicture } from './RotaPicture';

/** The share sheet takes one file, so each press shares the picture on screen and turns to the next. */
export function PictureExport(): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const madeAt = useCurrentTime().toISOString();
  const form = useExportForm();
  const { rota } = form;
  const pictures = useMemo(() => (rota ? layOutPictures(rota, formatter) : []), [rota, formatter]);
  const pager = usePager(pictures);
  const { pageIndex, pageCount } = pager;
  const isSplit = pageCount > 1;
  const pictureRef = useRef<View>(null);

  const shareAction = useShareAction(form.sharableRota, async (sharedRota, outbox) => {
    if (!pictureRef.current) throw new Error('pictureRef.current is null: RotaPicture is not mounted');
    await outbox.shareFile({
      name: getRotaFileName(sharedRota, 'png', isSplit ? String(pageIndex + 1) : ''),
      mimeType: 'image/png',
      bytes: await outbox.renderPng(pictureRef.current),
    });
    pager.showPage(Math.min(pageIndex + 1, pageCount - 1));
  });
  const label = isSplit
    ? t('share.submitPicture', { number: pageIndex + 1, total: pageCount })
    : t('share.submit');

  return (
    <Screen footer={<Button label={label} icon={Share} {...shareAction} />}>
      <ExportOptions form={form} />
      <RotaPreview form={form}>
        {rota && (
          <PagePreview title={t('share.preview')} pager={pager} pageWidth={getPictureWidth(rota, formatter)}>
            <RotaPicture
              ref={pictureRef}
              rota={rota}
              rows={pictures[pageIndex] ?? []}
              stamp={describePageStamp({ madeAt, pageIndex, pageCount }, formatter)}
            />
          </PagePreview>
        )}
        {isSplit && <Callout tone="info" message={t('share.splitHint')} />}
      </RotaPreview>
    </Screen>
  );
}
