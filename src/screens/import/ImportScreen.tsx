import { type ReactNode, useEffect, useState } from 'react';

import { describeRefusal } from '../../formats/refusal';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { fileClosed, type OpenedFile } from '../../store/inboxReducer';
import { RestorePreview } from '../backup/RestorePreview';
import type { ScreenProps } from '../routes';
import { ImportPreview } from './ImportPreview';
import { ReadingIndicator } from './ReadingIndicator';
import { RefusedFile } from './RefusedFile';
import { SpreadsheetPreview } from './spreadsheet/SpreadsheetPreview';

function FilePreview({ name, content }: OpenedFile): ReactNode {
  const { t } = useFormatter();
  if (!content) return <ReadingIndicator />;
  switch (content.kind) {
    case 'roster':
      return <ImportPreview schedule={content.schedule} fileName={name} />;
    case 'backup':
      return <RestorePreview backup={content.backup} />;
    case 'spreadsheet':
      return <SpreadsheetPreview bytes={content.bytes} fileName={name} />;
    case 'refused':
      return <RefusedFile {...describeRefusal(content.refusal, t)} />;
  }
}

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const dispatch = useAppDispatch();
  const openedFile = useAppSelector((state) => state.inbox);
  // The store drops the file as the screen starts to leave, and it must not turn blank on its way out.
  const [shownFile, setShownFile] = useState(openedFile);
  if (openedFile && openedFile !== shownFile) setShownFile(openedFile);

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(fileClosed())),
    [navigation, dispatch],
  );

  return shownFile && <FilePreview key={shownFile.id} {...shownFile} />;
}
