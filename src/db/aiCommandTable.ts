import type { AiCommand } from '../schedule/aiCommand';
import { defineTable } from './table';

export const AI_COMMAND_TABLE = defineTable<AiCommand>('aiCommands', {
  id: 'scalar',
  inputText: 'scalar',
  inputMode: 'scalar',
  detectedLang: 'scalar',
  referenceDate: 'scalar',
  operations: 'json',
  state: 'scalar',
  error: 'scalar',
  createdAt: 'scalar',
});
