import { getTagSheet, MAX_PRINTED_TAGS } from '@latchway/shared/contracts/fobs';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import { useDeferredValue, useMemo, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Checkbox } from '@/components/checkbox';
import { Chip } from '@/components/chips';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { reasonOf, send } from '@/lib/api';
import { printPage } from '@/lib/print';
import { useTranslation } from '@/lib/text';
import { WithKeys } from './key-finder';
import { placeOf } from './key-lines';
import { searchKeys, useLocalKeys } from './local-custody';
import { useLiveFobMap } from './tap-sync';
import { useKeyIds } from './use-key-ids';

/** The sheets are fetched a few at a time, to keep each address short, and printed as one job. */
async function printTags(keyIds: string[]): Promise<void> {
  let html = '';
  for (let start = 0; start < keyIds.length; start += MAX_PRINTED_TAGS) {
    const batch = keyIds.slice(start, start + MAX_PRINTED_TAGS);
    html += (await send(getTagSheet, { keyIds: batch.join(',') })).html;
  }
  await printPage(`<!doctype html><meta charset="utf-8">${html}`);
}

export function TagsScreen() {
  const { t } = useTranslation('fobs');
  const keys = useLocalKeys();
  const [chosen, setChosen] = useState(new Set(useKeyIds()));
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  const matches = useMemo(() => searchKeys(keys, settledQuery), [keys, settledQuery]);
  const toPrint = keys.filter(({ id }) => chosen.has(id)).map(({ id }) => id);
  const print = useMutation({ mutationFn: printTags });
  useLiveFobMap();

  const choose = (some: typeof keys) =>
    setChosen(new Set([...chosen, ...some.map(({ id }) => id)]));
  const toggle = (id: string) => {
    const next = new Set(chosen);
    if (!next.delete(id)) next.add(id);
    setChosen(next);
  };

  return (
    <Screen
      title={t('tags.title')}
      subtitle={t('tags.subtitle')}
      back="/scan"
      scroll={false}
      footer={
        <>
          <Banner tone="danger" message={print.error && reasonOf(print.error)} />
          <Button
            icon={Printer}
            label={t('tags.print', { count: toPrint.length })}
            disabled={toPrint.length === 0}
            loading={print.isPending}
            onPress={() => print.mutate(toPrint)}
          />
        </>
      }
    >
      <WithKeys>
        <SearchField label={t('finder.search')} value={query} onChange={setQuery} />
        <PagedList
          query={{ items: matches }}
          header={
            <Row gap="sm" wrap>
              <Chip label={t('tags.all')} onPress={() => choose(matches)} />
              <Chip
                label={t('tags.withoutFob')}
                onPress={() => choose(matches.filter((key) => !key.fobUid))}
              />
              <Chip label={t('kit:clear')} onPress={() => setChosen(new Set())} />
            </Row>
          }
          empty={<Text tone="muted">{t('finder.noMatch')}</Text>}
          renderItem={(key) => (
            <ListRow
              title={key.label}
              subtitle={placeOf(key)}
              leading={
                <Checkbox
                  label={key.label}
                  checked={chosen.has(key.id)}
                  onChange={() => toggle(key.id)}
                />
              }
            />
          )}
        />
      </WithKeys>
    </Screen>
  );
}
