import { listStockTakes } from '@latchway/shared/contracts/stock-take';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { Button } from '@/components/button';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { Empty, QueryState } from '@/components/states';
import { useLiveFobMap } from '@/features/fobs/tap-sync';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatDateTime } from '@/lib/time';
import { startCount, useCount } from './count';
import { Counting } from './counting';

export function StockTakeScreen() {
  const { t } = useTranslation('stock-take');
  const count = useCount();
  const history = useCall(listStockTakes, {}, { enabled: !count });
  useLiveFobMap();
  if (count) return <Counting count={count} />;

  return (
    <Screen
      title={t('title')}
      subtitle={t('intro')}
      back="/scan"
      footer={<Button label={t('start')} disabled={count === undefined} onPress={startCount} />}
    >
      <QueryState query={history}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon={ClipboardCheck} title={t('none')} message={t('noneHint')} />
          ) : (
            <Section title={t('earlier')} gap="none">
              {items.map(({ id, finishedAt, takenBy, missingCount, unexpectedCount }) => (
                <ListRow
                  key={id}
                  icon={ClipboardCheck}
                  title={formatDateTime(finishedAt)}
                  subtitle={takenBy}
                  href={`/stock-take/${id}`}
                  value={
                    missingCount + unexpectedCount === 0 ? (
                      <Pill tone="success" label={t('allThere')} />
                    ) : (
                      <Pill
                        tone="warning"
                        label={t('differences', { count: missingCount + unexpectedCount })}
                      />
                    )
                  }
                />
              ))}
            </Section>
          )
        }
      </QueryState>
    </Screen>
  );
}
