import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, space } from '@/theme';

import {
  GroupCell,
  KeyboardScrollView,
  SectionLabel,
  useRefreshControl,
} from '../ui';

export interface ListGroup<Item> {
  key: string;
  title?: string;
  detail?: string;
  items: readonly Item[];
}

type ListCell<Item> =
  | { type: 'label'; key: string; title: string; detail?: string }
  | {
      type: 'item';
      key: string;
      item: Item;
      isFirst: boolean;
      isLast: boolean;
    };

export interface GroupedListProps<Item> {
  groups: ListGroup<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  /** `header` ends with the rows' label or filter, which stays close to them. */
  isHeaderAttached?: boolean;
  footer?: ReactNode;
  emptyState: ReactNode;
  /** The list returns to its top when this changes, as with a new search. */
  scrollResetKey?: string;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

function buildCells<Item>(
  groups: ListGroup<Item>[],
  getItemKey: (item: Item) => string,
): ListCell<Item>[] {
  const cells: ListCell<Item>[] = [];
  for (const { key, title, detail, items } of groups) {
    if (title && items.length > 0)
      cells.push({ type: 'label', key: `label:${key}`, title, detail });
    items.forEach((item, index) => {
      cells.push({
        type: 'item',
        key: getItemKey(item),
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      });
    });
  }
  return cells;
}

/** A virtualized list that draws each group as a labelled card of rows. */
export function GroupedList<Item>({
  groups,
  getItemKey,
  renderItem,
  header,
  isHeaderAttached,
  footer,
  emptyState,
  scrollResetKey,
  onRefresh,
  onEndReached,
}: GroupedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<ListCell<Item>>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={buildCells(groups, getItemKey)}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={({ item: cell }) =>
        cell.type === 'label' ? (
          <View style={[contentColumn, styles.label]}>
            <SectionLabel title={cell.title} detail={cell.detail} />
          </View>
        ) : (
          <View style={[contentColumn, cell.isLast && styles.lastCell]}>
            <GroupCell isFirst={cell.isFirst} isLast={cell.isLast}>
              {renderItem(cell.item)}
            </GroupCell>
          </View>
        )
      }
      ListHeaderComponent={
        header ? (
          <View
            style={[
              contentColumn,
              styles.block,
              isHeaderAttached && styles.attached,
            ]}
          >
            {header}
          </View>
        ) : null
      }
      ListFooterComponent={
        <View style={[contentColumn, styles.block]}>{footer}</View>
      }
      ListEmptyComponent={<View style={contentColumn}>{emptyState}</View>}
      // Anchoring would scroll away from rows that a filter or a save adds at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      // Lets the last rows scroll clear of the keyboard during a search.
      renderScrollComponent={KeyboardScrollView}
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: space.xs, paddingBottom: space.sm },
  lastCell: { paddingBottom: space.lg },
  block: { gap: 14, paddingTop: space.xs, paddingBottom: space.lg },
  attached: { paddingBottom: space.sm },
});
