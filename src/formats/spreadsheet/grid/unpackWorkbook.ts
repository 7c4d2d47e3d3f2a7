import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { strToU8, Unzip, UnzipInflate, zipSync } from 'fflate';

import { BYTES_PER_MEGABYTE, concatenateBytes } from '../../bytes';
import { enforceLimit } from '../limits';
import { SheetRefusalError } from '../sheetRefusal';

/** Deflate expands about a thousandfold at most, so the limit is checked at least every 8 MB. */
const CHUNK_BYTE_COUNT = 8192;

/** SheetJS allocates a cell for each address in a hyperlink's range, which can be the whole sheet. */
function removeHyperlinks(part: Uint8Array): Uint8Array {
  const xml = legacyHookDecode(part);
  const stripped = xml.replace(/<(\w+:)?hyperlink\s[^<>]*>/g, '');
  return stripped.length === xml.length ? part : strToU8(stripped);
}

/**
 * The workbook's XML parts as an archive without compression. SheetJS's own inflate has no size limit and
 * may not return on damaged data. The bytes are counted as they come, since declared sizes can be false.
 */
export function unpackWorkbook(bytes: Uint8Array): Uint8Array {
  const parts: Record<string, Uint8Array> = {};
  let unpackedByteCount = 0;
  const archive = new Unzip((file) => {
    if (!/\.(xml|rels)$/i.test(file.name)) return;
    enforceLimit('unpacksTooLarge', (file.originalSize ?? 0) / BYTES_PER_MEGABYTE);
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal): void => {
      if (error) throw error;
      unpackedByteCount += chunk.length;
      enforceLimit('unpacksTooLarge', unpackedByteCount / BYTES_PER_MEGABYTE);
      chunks.push(chunk);
      if (isFinal) parts[file.name] = removeHyperlinks(concatenateBytes(chunks));
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const end = offset + CHUNK_BYTE_COUNT;
    archive.push(bytes.subarray(offset, end), end >= bytes.length);
  }
  if (!Object.keys(parts).some((name) => /^xl[/\\]/i.test(name)))
    throw new SheetRefusalError({ type: 'otherFormat' });
  return zipSync(parts, { level: 0 });
}
