import type { OutgoingFile } from '../../ports/documents';
import { toIsoDate } from '../../schedule/dates';
import type { Settings } from '../../schedule/settings';
import type { UserTableName } from '../../schedule/userRows';
import { concatenateBytes } from '../bytes';
import { buildFileName } from '../fileName';
import { encodeJsonText } from '../jsonFile';
import { BACKUP_EXTENSION, BACKUP_FORMAT_VERSION } from './backupFile';
import { BACKUP_TABLE_NAMES, COLUMN_SCHEMAS } from './backupSchemas';

/** Calls `onPage` with each non-empty page of a table's rows. */
type ReadPages = (name: UserTableName, onPage: (rows: readonly object[]) => void) => Promise<void>;

/** Encodes page by page, so that years of rows are never in memory as objects. Each row takes one line. */
export async function writeBackupFile(
  settings: Settings,
  now: Date,
  readPages: ReadPages,
): Promise<OutgoingFile> {
  const chunks: Uint8Array[] = [];
  const appendText = (json: string): void => void chunks.push(encodeJsonText(json));

  appendText(`{"backupVersion":${BACKUP_FORMAT_VERSION},"createdAt":"${now.toISOString()}",\n`);
  appendText(`"settings":${JSON.stringify(settings)},\n"tables":{`);
  for (const [tableIndex, name] of BACKUP_TABLE_NAMES.entries()) {
    const columns = Object.keys(COLUMN_SCHEMAS[name]);
    const toLine = (row: object): string =>
      `\n${JSON.stringify(columns.map((column) => Reflect.get(row, column)))}`;
    appendText(`${tableIndex > 0 ? ',' : ''}\n"${name}":{"columns":${JSON.stringify(columns)},"rows":[`);
    let separator = '';
    await readPages(name, (rows) => {
      appendText(separator + rows.map(toLine).join(','));
      separator = ',';
    });
    appendText(']}');
  }
  appendText('}}\n');

  return {
    name: buildFileName([settings.senderLabel, toIsoDate(now)], BACKUP_EXTENSION),
    mimeType: 'application/octet-stream',
    bytes: concatenateBytes(chunks),
  };
}
