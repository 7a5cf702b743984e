import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/metrics';

import { CardListItem } from './Card';

interface CardListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** The list scrolls to its start when this changes, for example with the search text. */
  scrollResetKey?: string;
  bottomPadding?: number;
  onEndReached?: () => void;
}

/** A virtualized list that fills a screen and looks like one card of rows. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  scrollResetKey,
  bottomPadding,
  onEndReached,
}: CardListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardListItem index={index} itemCount={items.length}>
          {renderRow(item)}
        </CardListItem>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // By default FlashList keeps the first visible row in position, which hides new search results.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: spacing.xxl,
        paddingBottom: bottomPadding ?? insets.bottom + spacing.xl,
      }}
    />
  );
}
