/** In the order of the Share screen. Most staff install nothing, so the picture comes first. */
export const EXPORT_FORMATS = ['picture', 'pdf', 'message', 'changes', 'calendar', 'payroll'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
