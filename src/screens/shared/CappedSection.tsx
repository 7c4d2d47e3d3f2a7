import { type ComponentProps, type ReactNode, useState } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 50;

interface CappedSectionProps<Item> {
  title: string;
  items: readonly Item[];
  getRowProps: (item: Item) => ComponentProps<typeof ListRow>;
}

/** The first few rows of a list that may be long, with a row that shows more. Nothing without items. */
export function CappedSection<Item>({ title, items, getRowProps }: CappedSectionProps<Item>): ReactNode {
  const { t, formatNumber } = useFormatter();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.slice(0, rowCount).map((item, index) => (
        <ListRow key={index} {...getRowProps(item)} />
      ))}
      {items.length > rowCount && (
        <ListRow
          color="accent"
          title={t('preview.more', { number: formatNumber(items.length - rowCount) })}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Section>
  );
}
