import { listNotices, markNoticesRead } from '@latchway/shared/contracts/notices';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings-2';
import { useEffect, useState } from 'react';
import { IconButton } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { PagedList } from '@/components/paged-list';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { Empty } from '@/components/states';
import { Text } from '@/components/text';
import { useAction, usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatRelative } from '@/lib/time';

export function NoticesScreen() {
  const { t } = useTranslation('notices');
  const query = usePagedCall(listNotices, {});
  const { mutate: markRead } = useAction(markNoticesRead, { inlineError: true });
  // Seeing the list marks it read, but what was new stays highlighted for this visit.
  const [newFrom, setNewFrom] = useState(Infinity);
  const unread = query.items.filter((notice) => !notice.isRead);
  const [newest, oldest] = [unread[0]?.sequence, unread.at(-1)?.sequence];

  useEffect(() => {
    if (newest === undefined || oldest === undefined) return;
    setNewFrom((from) => Math.min(from, oldest));
    markRead({ upTo: newest });
  }, [newest, oldest, markRead]);

  return (
    <Screen
      title={t('title')}
      back
      scroll={false}
      actions={
        <IconButton icon={Settings} label={t('account:notices.title')} href="/account/notices" />
      }
    >
      <PagedList
        query={query}
        empty={<Empty icon={Bell} title={t('empty')} message={t('emptyHint')} />}
        renderItem={({ title, body, link, createdAt, sequence }) => (
          <ListRow
            icon={Bell}
            tone={sequence >= newFrom ? 'accent' : 'neutral'}
            title={title}
            subtitle={body}
            href={link ?? undefined}
            value={sequence >= newFrom ? <Pill tone="accent" label={t('new')} /> : undefined}
          >
            <Text variant="small" tone="muted">
              {formatRelative(createdAt)}
            </Text>
          </ListRow>
        )}
      />
    </Screen>
  );
}
