import type { ComponentType, ReactNode } from 'react';

import type { ScreenProps } from '../routes';
import { CalendarExport } from './CalendarExport';
import { ChangesExport } from './ChangesExport';
import type { ExportFormat } from './exportFormats';
import { MessageExport } from './MessageExport';
import { PayrollExport } from './payroll/PayrollExport';
import { PdfExport } from './pdf/PdfExport';
import { PictureExport } from './picture/PictureExport';

const FORMAT_SCREENS: Record<ExportFormat, ComponentType> = {
  picture: PictureExport,
  pdf: PdfExport,
  message: MessageExport,
  changes: ChangesExport,
  calendar: CalendarExport,
  payroll: PayrollExport,
};

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const FormatScreen = FORMAT_SCREENS[route.params.format];
  return <FormatScreen />;
}
