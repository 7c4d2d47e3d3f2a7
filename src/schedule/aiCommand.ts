import type { Language } from './languages';
import type { IsoDate, Operation, Timestamp } from './types';

export type InputMode = 'voice' | 'text';

/** The record of one submitted request. Shifts point to it with `commandId`. */
export interface AiCommand {
  id: string;
  inputText: string;
  inputMode: InputMode;
  detectedLang: Language;
  /** The date from which "tomorrow" and "Monday" were counted. */
  referenceDate: IsoDate;
  operations: Operation[];
  state: 'parsed' | 'applied' | 'discarded' | 'failed';
  error: string | null;
  createdAt: Timestamp;
}
