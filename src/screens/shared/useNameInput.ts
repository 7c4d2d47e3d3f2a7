import { useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { toNameKey, validateName } from '../../schedule/names';

interface NameInput {
  name: string;
  isValid: boolean;
  isChanged: boolean;
  /** Props for a `TextField`. */
  fieldProps: { label: string; value: string; error: string | null; onChangeText: (name: string) => void };
}

/** State and validation for the name of a person, preset, role or template. */
export function useNameInput(initialName: string, takenNames: readonly string[] = []): NameInput {
  const { t } = useFormatter();
  const [name, setName] = useState(initialName);
  // Fixed when the form opens: saving adds this very name to `takenNames`.
  const [takenKeys] = useState(
    () => new Set(takenNames.filter((takenName) => takenName !== initialName).map(toNameKey)),
  );
  const nameError = validateName(name) ?? (takenKeys.has(toNameKey(name)) ? 'taken' : null);
  const isChanged = name !== initialName;
  const error = nameError && isChanged ? t(`common.name.${nameError}`) : null;
  return {
    name,
    isValid: nameError === null,
    isChanged,
    fieldProps: { label: t('common.name.label'), value: name, error, onChangeText: setName },
  };
}
