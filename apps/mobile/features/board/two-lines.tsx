import { Stack } from '@/components/layout';
import { Text } from '@/components/text';

/** A table cell: a name, and under it what tells it from others of that name. */
export function TwoLines({ first, second }: { first: string; second?: string | null }) {
  return (
    <Stack gap="none">
      <Text variant="strong" numberOfLines={1}>
        {first}
      </Text>
      {second ? (
        <Text variant="small" tone="muted" numberOfLines={1}>
          {second}
        </Text>
      ) : null}
    </Stack>
  );
}
