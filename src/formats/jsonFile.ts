import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { REPLACEMENT_CHARACTER } from './bytes';
import { RefusalError } from './refusal';

/** Writes JSON text as ASCII, so that names survive an editor or mail program that changes the encoding. */
export function encodeJsonText(json: string): Uint8Array {
  const toEscape = (character: string): string =>
    `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return new TextEncoder().encode(json.replace(/[\u0080-\uffff]/g, toEscape));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new RefusalError({ type: 'damaged' });
  }
}

export function parseJsonFile(bytes: Uint8Array): unknown {
  const text = legacyHookDecode(bytes);
  const json = parseJson(text);
  if (text.includes(REPLACEMENT_CHARACTER)) throw new RefusalError({ type: 'wrongEncoding' });
  return json;
}
