import type { TextInputProps } from 'react-native';

import { countCharacters, MAX_REQUEST_LENGTH } from '../../schedule/limits';

/**
 * Multiline, so that a pasted list keeps its line breaks, while the return key still sends. Without
 * `maxLength`, which would cut a paste, and without autocorrection, which would rewrite names.
 */
export const REQUEST_INPUT_PROPS = {
  multiline: true,
  blurOnSubmit: true,
  enterKeyHint: 'send',
  autoCorrect: false,
} satisfies TextInputProps;

export function getRequestLength(text: string): number {
  return countCharacters(text.trim());
}

export function canSubmitText(text: string): boolean {
  const length = getRequestLength(text);
  return length > 0 && length <= MAX_REQUEST_LENGTH;
}
