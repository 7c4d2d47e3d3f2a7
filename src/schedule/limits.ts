export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MAX_REQUEST_LENGTH = 500;
export const MAX_SHIFT_MINUTES = 16 * 60;

/** Counts code points, so that a character outside the BMP counts once against a limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Cuts a text that is longer than `maxLength`, and marks the cut with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
}
