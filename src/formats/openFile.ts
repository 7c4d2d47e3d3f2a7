import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { IncomingFile } from '../ports/documents';
import type { IncomingSchedule } from '../schedule/import/incomingSchedule';
import { type Backup, BACKUP_EXTENSION } from './backup/backupFile';
import { MAX_BACKUP_MEGABYTES, readBackup } from './backup/readBackup';
import { BYTES_PER_MEGABYTE } from './bytes';
import { type Refusal, type RefusalCause, RefusalError } from './refusal';
import { MAX_ROSTER_MEGABYTES, readRoster } from './roster/readRoster';
import { ROSTER_EXTENSION } from './roster/rosterFile';
import { detectContainer } from './spreadsheet/grid/detectContainer';

export type FileContent =
  | { kind: 'roster'; schedule: IncomingSchedule }
  | { kind: 'backup'; backup: Backup }
  | { kind: 'spreadsheet'; bytes: Uint8Array }
  | { kind: 'refused'; refusal: Refusal };

const SIZE_LIMITS_MEGABYTES = { roster: MAX_ROSTER_MEGABYTES, backup: MAX_BACKUP_MEGABYTES };
const DETECTION_BYTE_COUNT = 16_384;

function hasExtension(name: string | null, extension: string): boolean {
  return name?.toLowerCase().endsWith(`.${extension}`) ?? false;
}

/** Keys identify a file whose start is damaged too. The name counts only where the content says nothing. */
function detectFormat(
  bytes: Uint8Array,
  name: string | null,
): Refusal['format'] | 'spreadsheet' | 'empty' | 'unknownFormat' {
  if (detectContainer(bytes)) return 'spreadsheet';
  const prefix = legacyHookDecode(bytes.subarray(0, DETECTION_BYTE_COUNT)).trim();
  if (prefix === '' && bytes.length <= DETECTION_BYTE_COUNT) return 'empty';
  if (/"(backupVersion|ownEmployeeId)"\s*:/.test(prefix)) return 'backup';
  if (/^\{\s*("|\}|$)|^\[\s*[{\]]|"(formatVersion|colorHex|employeeId)"\s*:/.test(prefix)) return 'roster';
  if (hasExtension(name, ROSTER_EXTENSION)) return 'roster';
  if (hasExtension(name, BACKUP_EXTENSION)) return 'backup';
  const isDelimitedText = /[,;\t\r\n]/.test(prefix) && !/[\x01-\x08]/.test(prefix);
  return isDelimitedText ? 'spreadsheet' : 'unknownFormat';
}

function refuseFile(format: Refusal['format'], cause: RefusalCause): FileContent {
  return { kind: 'refused', refusal: { format, cause } };
}

function refuseIfTooLarge(format: Refusal['format'], sizeBytes: number): FileContent | null {
  const limitMegabytes = SIZE_LIMITS_MEGABYTES[format];
  return sizeBytes > limitMegabytes * BYTES_PER_MEGABYTE
    ? refuseFile(format, { type: 'tooLarge', limitMegabytes })
    : null;
}

function readJsonFormat(format: Refusal['format'], bytes: Uint8Array): FileContent {
  try {
    return format === 'roster'
      ? { kind: 'roster', schedule: readRoster(bytes) }
      : { kind: 'backup', backup: readBackup(bytes) };
  } catch (error) {
    if (error instanceof RefusalError) return refuseFile(format, error.refusalCause);
    throw error;
  }
}

export function readFileContent(bytes: Uint8Array, name: string | null): FileContent {
  const format = detectFormat(bytes, name);
  if (format === 'spreadsheet') return { kind: 'spreadsheet', bytes };
  if (format === 'empty' || format === 'unknownFormat') return refuseFile('roster', { type: format });
  return refuseIfTooLarge(format, bytes.length) ?? readJsonFormat(format, bytes);
}

/** Checks the size before reading. It rejects when the file cannot be read. */
export async function readIncomingFile(file: Omit<IncomingFile, 'discard'>): Promise<FileContent> {
  // Until it is read, any file that is not named as a roster may be a backup, whose limit is the largest.
  const assumedFormat = hasExtension(file.name, ROSTER_EXTENSION) ? 'roster' : 'backup';
  return (
    refuseIfTooLarge(assumedFormat, file.sizeBytes ?? 0) ?? readFileContent(await file.readBytes(), file.name)
  );
}
