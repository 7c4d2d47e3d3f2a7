import type { TFunction } from 'i18next';

import type { Language } from '../../schedule/languages';

const SUGGESTION_KEYS = ['shift', 'off', 'preset', 'cover', 'later', 'swap', 'leave'] as const;

/** Example requests in `language`, each about the next person of the team. */
export function listSuggestions(
  names: readonly string[],
  presetName: string | undefined,
  t: TFunction,
  language: Language,
): string[] {
  if (names.length === 0) return [];
  const getName = (index: number): string => names[index % names.length] ?? '';
  return SUGGESTION_KEYS.filter((key) => key !== 'preset' || presetName !== undefined)
    .filter((key) => names.length > 1 || (key !== 'cover' && key !== 'swap'))
    .map((key, index) =>
      t(`request.suggestion.${key}`, {
        lng: language,
        name: getName(index),
        other: getName(index + 1),
        preset: presetName ?? '',
      }),
    );
}
