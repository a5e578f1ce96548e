import { keyName } from '@latchway/shared/rules/keys';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row, Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/text';
import { formatDateTime, formatTime } from '@/lib/time';
import { useFobMap } from './fob-map';
import { placeOf } from './key-lines';
import { withUnsentTaps } from './local-custody';
import { bookInInstead, describeTap } from './tap-key';
import { needsNotice, useTaps, type QueuedTap } from './tap-queue';

const ICONS = { in: ArrowDownLeft, out: ArrowUpRight };
const TONES = { in: 'success', out: 'warning' } as const;

/** The last tap, large enough to read at arm's length. */
export function TapResult({ tap }: { tap: QueuedTap }) {
  const { t } = useTranslation('fobs');
  const cached = useFobMap((map) => map.byId.get(tap.keyId));
  const taps = useTaps((state) => state.taps);
  const key = cached && withUnsentTaps(cached, taps);
  // Once someone else has moved the key, this card would say something untrue.
  const holderId = tap.intent === 'in' ? null : (tap.loan?.contactId ?? tap.userId);
  if (!key || needsNotice(tap) || key.holderId !== holderId) return null;

  return (
    <Card tone={TONES[tap.intent]}>
      <Row gap="sm">
        <Icon icon={ICONS[tap.intent]} />
        <Text variant="strong">{describeTap(tap)}</Text>
      </Row>
      <Stack gap="none">
        <Text variant="heading">{tap.label}</Text>
        <Text>{placeOf(key)}</Text>
        {key.dueAt && <Text>{t('tap.due', { time: formatDateTime(key.dueAt) })}</Text>}
        {tap.previousHolderName && tap.outcome !== 'out' && (
          <Text>{t('tap.wasWith', { name: tap.previousHolderName })}</Text>
        )}
      </Stack>
      {tap.outcome === 'transfer' && (
        <Button label={t('tap.bookInInstead')} onPress={() => bookInInstead(tap)} />
      )}
    </Card>
  );
}

export function LatestTaps({ taps }: { taps: QueuedTap[] }) {
  const { t } = useTranslation('fobs');
  const moved = taps.filter((tap) => !needsNotice(tap)).reverse();
  if (moved.length === 0) return null;
  return (
    <Section title={t('tap.latest', { total: moved.length })} gap="none">
      {moved.map((tap) => (
        <ListRow
          key={tap.tapId}
          icon={ICONS[tap.intent]}
          tone={TONES[tap.intent]}
          title={keyName(tap.label, tap.propertyName)}
          subtitle={describeTap(tap)}
          value={
            tap.state === 'waiting' ? (
              <Pill tone="pending" label={t('queue.queued')} />
            ) : (
              formatTime(tap.at)
            )
          }
          href={`/keys/${tap.keyId}`}
        />
      ))}
    </Section>
  );
}
