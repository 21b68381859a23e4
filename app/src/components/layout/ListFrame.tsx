import { type ReactElement, type ReactNode, useMemo } from 'react';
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
  // FlatList re-renders every cell unless all of its props keep their identity.
  const listHeader = useMemo(() => (children ? <Column>{children}</Column> : null), [children]);
  const listFooter = useMemo(() => (afterItems ? <Column>{afterItems}</Column> : null), [afterItems]);
  return (
    <FixedFrame {...frameProps}>
      <FlatList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        ListFooterComponent={listFooter}
        onEndReached={onEndReached}
        windowSize={5}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyles.scrollContent}
      />
    </FixedFrame>
  );
}
