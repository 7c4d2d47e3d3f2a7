import type { SqlConnection } from '../ports/sql';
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

/** A command that was applied in the meantime stays applied. */
export async function markCommandDiscarded(sql: SqlConnection, id: string): Promise<void> {
  await sql.executeQuery(`UPDATE aiCommands SET state = 'discarded' WHERE id = ? AND state = 'parsed'`, [id]);
}
