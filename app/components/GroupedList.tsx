import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatCount } from '@domain/plural';
import { layout } from '@app/theme/metrics';

import { Card, GroupHeader } from './Group';

interface Cell {
  key: string;
  title?: string;
  isFirst: boolean;
  isLast: boolean;
  render: () => ReactElement;
}

interface ListGroup<Item> {
  title?: string;
  /** Follows the title. The number of items, unless there are more to come. */
  count?: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  render: (item: Item) => ReactElement;
}

/** One card of a <GroupedList>. Its rows are built only as they come into view. */
export function listGroup<Item>({
  title,
  items,
  count = formatCount(items.length),
  keyOf,
  render,
}: ListGroup<Item>): Cell[] {
  const counted = title && `${title} · ${count}`;
  return items.map((item, index) => ({
    key: keyOf(item),
    title: counted,
    isFirst: index === 0,
    isLast: index === items.length - 1,
    render: () => render(item),
  }));
}

export const byId = ({ id }: { id: string }) => id;

interface Props {
  groups: Cell[][];
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onEndReached?: () => void;
  /** The number of rows that fill a phone's screen under `header`. */
  initialRowCount?: number;
}

// FlatList calls `renderItem` for every mounted row each time it mounts more.
const CellView = memo(function CellView({ cell }: { cell: Cell }) {
  return (
    <>
      {cell.isFirst && <GroupHeader title={cell.title} />}
      <Card isFirst={cell.isFirst} isLast={cell.isLast}>
        {cell.render()}
      </Card>
    </>
  );
});

const renderCell = ({ item }: { item: Cell }) => <CellView cell={item} />;

/** Grouped cards for lists of any length. */
export function GroupedList({
  groups,
  header,
  footer,
  empty,
  onEndReached,
  initialRowCount = 10,
}: Props) {
  return (
    <FlatList
      data={groups.flat()}
      renderItem={renderCell}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty && <View style={styles.empty}>{empty}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      initialNumToRender={initialRowCount}
      maxToRenderPerBatch={4}
      windowSize={3}
      tabIndex={0}
      // Clipping would detach the search box, and so close the keyboard, on Android.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
  empty: { paddingTop: 32 },
});
