import type { Page } from '@latchway/shared/contracts/fields';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Section } from '@/components/layout';
import { QueryState, Skeleton } from '@/components/states';
import { useTranslation } from '@/lib/text';

interface ConnectionListProps<Item> {
  title: string;
  hint: string;
  /** Where "Add" alone would not say what. */
  addLabel?: string;
  query: ComponentProps<typeof QueryState<Page<Item>>>['query'];
  row: (item: Item, open: () => void) => ReactNode;
  itemSheet: (item: Item, close: () => void) => ReactNode;
  addSheet: (close: () => void, open: (id: string) => void) => ReactNode;
}

/** A section of links to other systems, with a sheet that adds one and a sheet for each. */
export function ConnectionList<Item extends { id: string }>(props: ConnectionListProps<Item>) {
  const { title, hint, addLabel, query, row, itemSheet, addSheet } = props;
  const { t } = useTranslation('integrations');
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = query.data?.items.find(({ id }) => id === openId);
  return (
    <Section
      title={title}
      hint={hint}
      gap="none"
      action={
        <Button
          compact
          variant="text"
          icon={Plus}
          label={addLabel ?? t('add')}
          spokenLabel={addLabel ?? `${t('add')}: ${title}`}
          onPress={() => setAdding(true)}
        />
      }
    >
      <QueryState query={query} skeleton={<Skeleton rows={1} />}>
        {({ items }) =>
          items.map((item) => (
            <Fragment key={item.id}>{row(item, () => setOpenId(item.id))}</Fragment>
          ))
        }
      </QueryState>
      {adding && addSheet(() => setAdding(false), setOpenId)}
      {opened && itemSheet(opened, () => setOpenId(undefined))}
    </Section>
  );
}
