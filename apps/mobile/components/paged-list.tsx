import type { ReactElement } from 'react';
import { FlatList, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ErrorState, Skeleton } from './states';
import { space } from './theme';

/** What `usePagedCall` returns. A list that is already in memory passes only `items`. */
export interface ListSource<Item> {
  items: readonly Item[] | undefined;
  isPending?: boolean;
  error?: Error | null;
  refetch?: () => unknown;
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?: () => unknown;
}

export interface PagedListProps<Item> {
  query: ListSource<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Defaults to the item's `id`. */
  keyOf?: (item: Item, index: number) => string;
  empty: ReactElement;
  /** These scroll with the rows. */
  header?: ReactElement | null;
  footer?: ReactElement | null;
  contentStyle?: StyleProp<ViewStyle>;
  role?: 'rowgroup';
}

/** A virtualised list that fetches the next page as its end comes near. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const { query, renderItem, keyOf, empty, header, footer, contentStyle, role } = props;
  const { items, isPending, error, hasNextPage, isFetching } = query;
  const failure = error && <ErrorState message={error.message} onRetry={() => query.refetch?.()} />;
  return (
    <FlatList
      role={role}
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={keyOf}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={failure || (isPending || !items ? <Skeleton rows={6} /> : empty)}
      ListFooterComponent={
        <View>
          {hasNextPage && (
            <View role={role && 'row'}>
              <View role={role && 'cell'}>{failure || <Skeleton rows={1} />}</View>
            </View>
          )}
          {footer}
        </View>
      }
      onEndReached={() => hasNextPage && !isFetching && !error && query.fetchNextPage?.()}
      onEndReachedThreshold={1.5}
      initialNumToRender={16}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      style={styles.list}
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  // Room for a row's pressed state, which reaches past its content.
  list: { flex: 1, marginHorizontal: -space.sm, outlineOffset: -2 },
  content: { paddingHorizontal: space.sm, paddingBottom: space.lg },
  header: { marginBottom: space.md },
});
