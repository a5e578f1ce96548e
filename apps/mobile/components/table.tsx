import type { Href } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './icon';
import { PagedList, type PagedListProps } from './paged-list';
import { Text } from './text';
import { makeStyles, radius, shadow, space, TARGET, useIsDesk } from './theme';
import { Touchable } from './touchable';

export interface Column<Item> {
  key: string;
  title: string;
  /** Text is cut to one line; an element is shown as it is. Controls go in `leading` or `action`. */
  cell: (item: Item) => ReactNode;
  /** Its share of the width. */
  flex?: number;
  sortable?: boolean;
}

interface TableProps<Item> extends Pick<PagedListProps<Item>, 'query' | 'keyOf' | 'empty'> {
  columns: readonly Column<Item>[];
  /** How an item looks on a phone, where columns do not fit. */
  phoneRow: (item: Item, index: number) => ReactElement;
  hrefOf?: (item: Item) => Href;
  onRowPress?: (item: Item) => void;
  isSelected?: (item: Item) => boolean;
  /** One 44 pt control before or after each row, and one before the heading. */
  leading?: (item: Item) => ReactNode;
  action?: (item: Item) => ReactNode;
  leadingHeader?: ReactNode;
  sortedBy?: string;
  onSort?: (key: string) => void;
}

/** A virtualised table in a card at a desk, and a list on a phone. */
export function Table<Item>(props: TableProps<Item>) {
  const { query, keyOf, empty, phoneRow, columns, leading, action, sortedBy, onSort } = props;
  const { t } = useTranslation('kit');
  const styles = useStyles();
  const list = { query, keyOf, empty };
  if (!useIsDesk()) return <PagedList {...list} renderItem={phoneRow} />;

  const heading = ({ key, title, flex = 1, sortable }: Column<Item>) => {
    const sorted = key === sortedBy;
    const style = [styles.heading, { flex }];
    const text = (
      <Text variant="label" tone={sorted ? undefined : 'muted'} numberOfLines={1}>
        {title}
      </Text>
    );
    return sortable ? (
      <Touchable
        key={key}
        aria-label={t(sorted ? 'sortedBy' : 'sortBy', { column: title })}
        onPress={() => onSort?.(key)}
        style={style}
      >
        {text}
        <Icon icon={sorted ? ArrowDown : ChevronsUpDown} size={14} tone="muted" />
      </Touchable>
    ) : (
      <View key={key} style={style}>
        {text}
      </View>
    );
  };

  return (
    <View style={styles.card}>
      <View style={[styles.row, styles.head]}>
        {leading && <View style={styles.control}>{props.leadingHeader}</View>}
        <View style={[styles.cells, styles.headCells]}>{columns.map(heading)}</View>
        {action && <View style={styles.control} />}
      </View>
      <PagedList {...list} renderItem={(item) => <TableRow {...props} item={item} />} />
    </View>
  );
}

function TableRow<Item>(props: TableProps<Item> & { item: Item }) {
  const { item, columns, hrefOf, onRowPress, isSelected, leading, action } = props;
  const styles = useStyles();
  const cells = columns.map(({ key, cell, flex = 1 }, index) => {
    const content = cell(item);
    return (
      <View key={key} style={[styles.cell, { flex }]}>
        {typeof content === 'object' ? (
          content
        ) : (
          <Text variant={index === 0 ? 'strong' : 'body'} numberOfLines={1}>
            {content}
          </Text>
        )}
      </View>
    );
  });
  return (
    <View style={[styles.row, isSelected?.(item) && styles.selected]}>
      {leading && <View style={styles.control}>{leading(item)}</View>}
      {hrefOf || onRowPress ? (
        <Touchable href={hrefOf?.(item)} onPress={() => onRowPress?.(item)} style={styles.cells}>
          {cells}
        </Touchable>
      ) : (
        <View style={styles.cells}>{cells}</View>
      )}
      {action && <View style={styles.control}>{action(item)}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flex: 1,
    marginBottom: space.xl,
    paddingHorizontal: space.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  head: { paddingTop: space.xs },
  selected: { backgroundColor: colors.fill },
  control: { width: TARGET },
  cells: { flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center' },
  headCells: { minHeight: TARGET },
  cell: { minWidth: 0, paddingHorizontal: space.md, paddingVertical: 6 },
  heading: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
}));
