import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { addEmployees } from '../../schedule/edits/employeeEdits';
import { MAX_NAME_LENGTH, truncateText } from '../../schedule/limits';
import { parseNameList } from '../../schedule/nameList';
import { toNameKey, validateName } from '../../schedule/names';
import { useAppSelector } from '../../store/hooks';
import { selectActiveEmployees } from '../../store/teamSelectors';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { TextBox } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useCommitEdit } from '../shared/useCommitEdit';
import { useDiscardGuard } from '../shared/useDiscardGuard';

const MAX_NAME_COUNT = 2000;

/** Adds one person, or a whole pasted list. */
export function AddNamesForm(): ReactNode {
  const { t, formatList, formatNumber } = useFormatter();
  const commitEdit = useCommitEdit();
  const employees = useAppSelector(selectActiveEmployees);
  const [text, setText] = useState('');
  const [skippedNames, setSkippedNames] = useState<string[]>([]);
  const names = parseNameList(text);
  useDiscardGuard(names.length > 0);

  const findError = (): string | null => {
    if (names.length > MAX_NAME_COUNT)
      return t('employees.tooManyNames', { limit: formatNumber(MAX_NAME_COUNT) });
    const longName = names.find((name) => validateName(name) === 'tooLong');
    return longName ? t('employees.nameTooLong', { name: truncateText(longName, MAX_NAME_LENGTH) }) : null;
  };
  const getHint = (): string => {
    if (names.length > 1) return t('setup.peopleCount', { count: names.length });
    return skippedNames.length > 0
      ? t('employees.alreadyOnTeam', { names: formatList(skippedNames) })
      : t('employees.namesHint');
  };
  const error = findError();
  const canAdd = names.length > 0 && error === null;

  const addNames = useSingleFlight(async () => {
    const teamKeys = new Set(employees.map((employee) => toNameKey(employee.name)));
    if (!canAdd) return;
    // Cleared first, so that the user can type the next name or leave while the commit runs.
    setText('');
    if (await commitEdit(addEmployees(names)))
      setSkippedNames(names.filter((name) => teamKeys.has(toNameKey(name))));
    else setText(text);
  });

  return (
    <Field label={t('employees.names')} hint={getHint()} error={error}>
      <View style={styles.row}>
        <TextBox
          label={t('employees.names')}
          placeholder={t('employees.namesPlaceholder')}
          value={text}
          error={error}
          multiline
          autoFocus={employees.length === 0}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={setText}
          style={styles.input}
        />
        <Button label={t('common.add')} disabled={!canAdd} onPress={addNames} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  input: { flex: 1, minWidth: 0, maxHeight: 160, paddingVertical: SPACING.md },
});
