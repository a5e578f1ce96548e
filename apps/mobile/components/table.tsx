import type { Href } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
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
    const text = (
      <Text variant="label" tone={sorted ? undefined : 'muted'} numberOfLines={1}>
        {title}
      </Text>
    );
    return (
      // Each column has one fixed order, which isn't always a rising or a falling one.
      <View
        key={key}
        role="columnheader"
        {...(sorted && { 'aria-sort': 'other' })}
        style={{ flex }}
      >
        {sortable ? (
          <Touchable
            aria-label={t(sorted ? 'sortedBy' : 'sortBy', { column: title })}
            onPress={() => onSort?.(key)}
            style={styles.heading}
          >
            {text}
            <Icon icon={sorted ? ArrowDown : ChevronsUpDown} size={14} tone="muted" />
          </Touchable>
        ) : (
          <View style={styles.heading}>{text}</View>
        )}
      </View>
    );
  };

  // An empty state is no row, and a virtualised table has rows that are not in the page.
  const count = query.items?.length ?? 0;
  const table = count > 0 && { role: 'table', 'aria-rowcount': query.hasNextPage ? -1 : count + 1 };
  return (
    <View {...(table as ViewProps)} style={styles.card}>
      {table && (
        <View {...rowAt(1)} style={[styles.row, styles.head]}>
          {leading && <Control>{props.leadingHeader}</Control>}
          {columns.map(heading)}
          {action && <Control />}
        </View>
      )}
      <PagedList
        {...list}
        role={table ? 'rowgroup' : undefined}
        renderItem={(item, index) => <TableRow {...props} item={item} index={index} />}
      />
    </View>
  );
}

const rowAt = (position: number) => ({ role: 'row', 'aria-rowindex': position }) as const;

function Control({ children }: { children?: ReactNode }) {
  return (
    <View role="cell" style={useStyles().control}>
      {children}
    </View>
  );
}

function TableRow<Item>(props: TableProps<Item> & { item: Item; index: number }) {
  const { item, index, columns, hrefOf, onRowPress, isSelected, leading, action } = props;
  const styles = useStyles();
  const opens = Boolean(hrefOf ?? onRowPress);
  const rowId = useId();
  const pressing = {
    href: hrefOf?.(item),
    onPress: () => onRowPress?.(item),
    'aria-labelledby': columns.map(({ key }) => rowId + key).join(' '),
  };
  const totalFlex = columns.reduce((sum, { flex = 1 }) => sum + flex, 0);

  const cells = columns.map(({ key, cell, flex = 1 }, column) => {
    const value = cell(item);
    const content =
      typeof value === 'object' ? (
        value
      ) : (
        <Text variant={column === 0 ? 'strong' : 'body'} numberOfLines={1}>
          {value}
        </Text>
      );
    const isLink = opens && column === 0;
    return (
      <View key={key} role="cell" style={[{ flex }, isLink && styles.front]}>
        {isLink ? (
          // A link can't hold cells, so the first cell's link covers the others and reads them out.
          <Touchable {...pressing} style={[styles.link, { width: `${(100 * totalFlex) / flex}%` }]}>
            <View id={rowId + key} style={[styles.cell, { width: `${(100 * flex) / totalFlex}%` }]}>
              {content}
            </View>
          </Touchable>
        ) : (
          <View id={rowId + key} style={styles.cell}>
            {content}
          </View>
        )}
      </View>
    );
  });
  return (
    <View {...rowAt(index + 2)} style={[styles.row, isSelected?.(item) && styles.selected]}>
      {leading && <Control>{leading(item)}</Control>}
      {cells}
      {action && <Control>{action(item)}</Control>}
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
  front: { zIndex: 1, alignSelf: 'stretch' },
  link: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.control, outlineOffset: -2 },
  cell: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  heading: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
}));
