import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Separator } from '../Section';
import { SPACING } from '../theme';
import { SHEET_ANIMATION_MS } from './sheetContexts';

/** A list of up to this length is drawn whole, and a longer one in batches. */
export const MAX_SHORT_LIST_LENGTH = 15;
const TALL_ROWS_PER_BATCH = 6;

interface SheetListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Set it when rows have several lines, so that a long list draws fewer of them at once. */
  hasTallRows?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onContentHeightChange?: (height: number) => void;
}

/** A virtualised list of rows, for content that grows with the team. */
export function SheetList<Item>({
  items,
  getKey,
  renderItem,
  hasTallRows = false,
  header,
  footer,
  empty,
  onContentHeightChange,
}: SheetListProps<Item>): ReactNode {
  const batchSize =
    hasTallRows && items.length > MAX_SHORT_LIST_LENGTH ? TALL_ROWS_PER_BATCH : MAX_SHORT_LIST_LENGTH;
  // Further rows wait for the end of the sheet's slide, which rendering them would hold up.
  const [isSliding, setIsSliding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsSliding(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <BottomSheetFlatList
      data={isSliding ? items.slice(0, batchSize) : items}
      keyExtractor={getKey}
      renderItem={({ item, index }: { item: Item; index: number }) => renderItem(item, index)}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      onContentSizeChange={(_width: number, height: number) => onContentHeightChange?.(height)}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={batchSize}
      maxToRenderPerBatch={batchSize}
      windowSize={3}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0 }, content: { paddingBottom: SPACING.sm } });
