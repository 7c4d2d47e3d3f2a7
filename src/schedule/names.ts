import { countCharacters, MAX_NAME_LENGTH } from './limits';

export type NameError = 'empty' | 'tooLong';

/** The form in which a name is stored: composed, on one line, without outer or repeated spaces. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/**
 * Equal for names that differ only in letter case, spacing or Unicode composition. Accents count.
 * The round trip through upper case joins ß with ss and ı with i; the replacement joins İ with i.
 */
export function toNameKey(name: string): string {
  return normalizeName(name.normalize('NFKC')).toUpperCase().toLowerCase().replaceAll('i\u0307', 'i');
}

export function validateName(name: string): NameError | null {
  const length = countCharacters(normalizeName(name));
  if (length === 0) return 'empty';
  return length > MAX_NAME_LENGTH ? 'tooLong' : null;
}

/** Substring search that also ignores Latin, Greek and Cyrillic accents. */
export function matchesSearch(name: string, query: string): boolean {
  const toSearchKey = (text: string): string =>
    toNameKey(text)
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '');
  return query === '' || toSearchKey(name).includes(toSearchKey(query));
}
