const MAX_PART_LENGTH = 24;

function sanitizePart(part: string): string {
  const words = part.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return Array.from(words.join('-')).slice(0, MAX_PART_LENGTH).join('').replace(/-$/, '');
}

/**
 * Joins `parts` into a name of letters, digits and hyphens, which every file system accepts.
 * It has one dot, since Android's `pathPattern` does not match a name with an earlier one.
 */
export function buildFileName(parts: readonly string[], extension: string): string {
  return `${parts.map(sanitizePart).filter(Boolean).join('-')}.${extension}`;
}
