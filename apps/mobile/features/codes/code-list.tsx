import type { Booking } from '@latchway/shared/contracts/bookings';
import { listCollectionCodes } from '@latchway/shared/contracts/codes';
import Repeat from 'lucide-react-native/icons/repeat';
import TicketIcon from 'lucide-react-native/icons/ticket';
import { Button } from '@/components/button';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { CodeSheet } from './code-sheet';
import { CODE_TONES, describeWindow, isUndelivered } from './code-summary';
import { useOpenCode } from './open-code';

const setOpenId = (id: string | null) => useOpenCode.setState({ id });

export function CodeList({ booking }: { booking: Booking }) {
  const { t } = useTranslation('codes');
  const query = usePagedCall(listCollectionCodes, { bookingId: booking.id, limit: 20 });
  const openId = useOpenCode(({ id }) => id);
  const open = query.items.find(({ id }) => id === openId);
  const isEmpty = query.data !== undefined && query.items.length === 0;
  if (isEmpty && !booking.actions.includes('add_code')) return null;

  return (
    <Section title={t('list.title')} hint={isEmpty ? t('list.empty') : undefined} gap="none">
      <QueryState query={query} skeleton={<Skeleton rows={2} />}>
        {() =>
          query.items.map((code) => {
            const isStopped = code.status === 'active' && booking.retrievalOnly;
            return (
              <ListRow
                key={code.id}
                icon={code.reusable ? Repeat : TicketIcon}
                title={`${code.recipientName} · ${code.code}`}
                subtitle={describeWindow(code)}
                value={
                  <Pill
                    label={t(`status.${isStopped ? 'stopped' : code.status}`)}
                    tone={isStopped ? 'danger' : CODE_TONES[code.status]}
                  />
                }
                onPress={() => setOpenId(code.id)}
              >
                {code.status === 'active' &&
                  code.deliveries.filter(isUndelivered).map(({ channel }) => (
                    <Text key={channel} variant="small" tone="danger">
                      {t(`undelivered.${channel}`)}
                    </Text>
                  ))}
              </ListRow>
            );
          })
        }
      </QueryState>
      {query.hasNextPage && (
        <Button label={t('list.more')} variant="text" onPress={query.loadMore} />
      )}
      {open && <CodeSheet code={open} booking={booking} onClose={() => setOpenId(null)} />}
    </Section>
  );
}
