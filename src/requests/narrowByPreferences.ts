/** Filters `options` by each preference in turn, skipping a preference that no remaining option meets. */
export function narrowByPreferences<Option>(
  options: readonly Option[],
  preferences: readonly ((option: Option) => boolean)[],
): Option[] {
  let remaining = [...options];
  for (const isPreferred of preferences) {
    const preferred = remaining.filter(isPreferred);
    if (preferred.length > 0) remaining = preferred;
  }
  return remaining;
}
