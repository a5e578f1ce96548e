import {
  listThreads,
  THREAD_STATUSES,
  type SupportThread,
  type ThreadStatus,
} from '@latchway/shared/contracts/support';
import InboxIcon from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chips } from '@/components/chips';
import { Columns, Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Empty, QueryState } from '@/components/states';
import { useIsDesk } from '@/components/theme';
import { usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatRelative } from '@/lib/time';
import { Thread } from './thread';

export function Inbox() {
  const { t } = useTranslation('support');
  const isDesk = useIsDesk();
  const [status, setStatus] = useState<ThreadStatus>('waiting');
  const [open, setOpen] = useState<SupportThread>();
  const threads = usePagedCall(listThreads, { status }, { secret: true });

  const row = (thread: SupportThread) => (
    <ListRow
      key={thread.id}
      title={thread.name}
      subtitle={thread.preview}
      value={formatRelative(thread.updatedAt)}
      selected={thread.id === open?.id}
      onPress={() => setOpen(thread)}
    />
  );
  const list = (
    <Stack gap="sm">
      <Chips
        label={t('inbox.show')}
        options={THREAD_STATUSES.map((value) => ({ value, label: t(`inbox.statuses.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <QueryState query={threads}>
        {() =>
          threads.items.length > 0 ? (
            threads.items.map(row)
          ) : (
            <Empty icon={InboxIcon} title={t('inbox.empty')} message={t('inbox.emptyHint')} />
          )
        }
      </QueryState>
      {threads.hasNextPage && (
        <Button label={t('earlier')} variant="text" onPress={threads.loadMore} />
      )}
    </Stack>
  );
  if (!open) return list;

  const about = [open.email ?? t('inbox.noEmail'), open.language.toUpperCase()].join(' · ');
  const thread = <Thread key={open.id} thread={open} onClosed={() => setOpen(undefined)} />;
  return isDesk ? (
    <Columns weights={[2, 3]}>
      {list}
      <Card>
        <Section title={open.name} hint={about}>
          {thread}
        </Section>
      </Card>
    </Columns>
  ) : (
    <>
      {list}
      <Sheet visible title={open.name} message={about} onClose={() => setOpen(undefined)}>
        {thread}
      </Sheet>
    </>
  );
}
