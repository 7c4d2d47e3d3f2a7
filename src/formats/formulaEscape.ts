/**
 * CSV text that gets a leading apostrophe, since a spreadsheet would evaluate it. Text that already
 * has apostrophes there gets one more, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
