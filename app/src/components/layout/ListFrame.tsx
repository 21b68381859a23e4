import type { ReactElement, ReactNode } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';

import { Column } from './Column';
import { contentStyles } from './contentStyles';
import { FixedFrame, type FrameProps } from './FixedFrame';

interface ListFrameProps<Item> extends FrameProps {
  items: readonly Item[] | undefined;
  getItemKey(item: Item): string;
  renderItem: ListRenderItem<Item>;
  /** Shown when `items` is empty or undefined: an EmptyState or a QueryFallback. */
  emptyState?: ReactElement;
  /** Scrolls below the items. `children` scroll above them. */
  afterItems?: ReactNode;
  onEndReached?(): void;
}

/** A screen with a virtualized list, for content that has no small upper bound. */
export function ListFrame<Item>({
  items,
  getItemKey,
  renderItem,
  emptyState,
  afterItems,
  onEndReached,
  children,
  ...frameProps
}: ListFrameProps<Item>) {
  return (
    <FixedFrame {...frameProps}>
      <FlatList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        ListHeaderComponent={children ? <Column>{children}</Column> : null}
        ListEmptyComponent={emptyState}
        ListFooterComponent={afterItems ? <Column>{afterItems}</Column> : null}
        onEndReached={onEndReached}
        windowSize={5}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyles.scrollContent}
      />
    </FixedFrame>
  );
}
