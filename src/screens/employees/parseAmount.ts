import { foldText } from '../../requests/words/foldText';

/** Null for empty text and NaN for invalid text. "1,200" is invalid, since it could mean 1200 or 1.2. */
export function parseAmount(text: string): number | null {
  // Folding turns the digits of every script into ASCII.
  const amount = foldText(text.trim()).folded.replace(/[,٫]/, '.');
  if (amount === '') return null;
  return /^\d{1,9}(\.\d{0,2})?$/.test(amount) ? Number(amount) : NaN;
}
