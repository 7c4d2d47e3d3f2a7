import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { useAppSelector } from '../../store/hooks';
import { selectRequestLanguage } from '../../store/requests/readThunks';
import { selectActiveEmployees, selectPresets } from '../../store/teamSelectors';
import { Chip } from '../../ui/Chip';
import { SPACING } from '../../ui/theme';
import { listSuggestions } from './suggestions';

export function SuggestionRow({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const { t } = useFormatter();
  const language = useAppSelector(selectRequestLanguage);
  const names = useAppSelector(selectActiveEmployees).map(({ name }) => name);
  const [preset] = useAppSelector(selectPresets);
  if (names.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {listSuggestions(names, preset?.name, t, language).map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
