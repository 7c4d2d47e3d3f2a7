import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { matchesSearch } from '../../schedule/names';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { TextBox } from '../TextField';
import { SPACING } from '../theme';
import { Sheet } from './Sheet';
import { useCurrentSheet } from './sheetContexts';
import { SheetList } from './SheetList';

/** A list longer than this gets a search field. */
export const MAX_ROWS_WITHOUT_SEARCH = 15;
const HEADER_HEIGHT = 100;
const ROW_HEIGHT = 51;

export interface Option<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

export function SearchBox({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactNode {
  const { t } = useFormatter();
  return (
    <TextBox
      label={t('common.search')}
      placeholder={t('common.search')}
      autoCorrect={false}
      value={query}
      onChangeText={onChange}
      style={styles.search}
    />
  );
}

/** Picks one value from a list, and closes. */
export function OptionSheet<Value>({
  title,
  subtitle,
  options,
  selectedValue,
  onSelect,
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useFormatter();
  const { close } = useCurrentSheet();
  const [query, setQuery] = useState('');
  return (
    <Sheet title={title} subtitle={subtitle} height={HEADER_HEIGHT + options.length * ROW_HEIGHT}>
      {options.length > MAX_ROWS_WITHOUT_SEARCH && <SearchBox query={query} onChange={setQuery} />}
      <SheetList
        items={options.filter((option) => matchesSearch(option.label, query))}
        getKey={(option, index) => `${index}:${option.label}`}
        empty={<ListRow title={t('common.noMatches')} color="secondaryText" />}
        renderItem={({ value, label, leading }) => (
          <ListRow
            title={label}
            leading={leading}
            trailing={value === selectedValue && <Icon glyph={Check} color="accent" />}
            onPress={() => {
              close();
              onSelect(value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm } });
