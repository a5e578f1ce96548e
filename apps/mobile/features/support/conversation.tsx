import type { SupportMessage } from '@latchway/shared/contracts/support';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Stack } from '@/components/layout';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/text';
import { formatDateTime } from '@/lib/time';

interface ConversationProps {
  /** Newest first, as the server sends them. */
  messages: {
    items: SupportMessage[];
    data: unknown;
    error: Error | null;
    hasNextPage: boolean;
    refetch: () => unknown;
    loadMore: () => void;
  };
}

/** Oldest at the top, so that the latest message sits above the box for the next. */
export function Conversation({ messages }: ConversationProps) {
  const { t } = useTranslation('support');
  const bubble = ({ id, author, authorName, body, createdAt }: SupportMessage) => (
    <Card key={id} soft tone={author === 'agent' ? 'info' : 'neutral'} gap="xs">
      <Text variant="label" tone="muted">
        {`${author === 'agent' ? t('agent', { name: authorName }) : authorName} · ${formatDateTime(createdAt)}`}
      </Text>
      <Text selectable>{body}</Text>
    </Card>
  );
  return (
    <QueryState query={messages} skeleton={<Skeleton rows={2} />}>
      {() =>
        messages.items.length > 0 && (
          <Stack gap="sm">
            {messages.hasNextPage && (
              <Button label={t('earlier')} variant="text" onPress={messages.loadMore} />
            )}
            {[...messages.items].reverse().map(bubble)}
          </Stack>
        )
      }
    </QueryState>
  );
}
