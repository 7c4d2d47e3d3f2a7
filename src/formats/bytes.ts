export const BYTES_PER_MEGABYTE = 1_000_000;

/** What a decoder writes for bytes that are invalid in its encoding. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
