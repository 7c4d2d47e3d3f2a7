const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** An .xlsx file is a zip archive. An .xls file, or an .xlsx file with a password, is a compound file. */
export function detectContainer(bytes: Uint8Array): 'zip' | 'compoundFile' | null {
  const startsWith = (signature: readonly number[]): boolean =>
    signature.every((byte, index) => bytes[index] === byte);
  if (startsWith(ZIP_SIGNATURE)) return 'zip';
  return startsWith(COMPOUND_FILE_SIGNATURE) ? 'compoundFile' : null;
}
