import { Stack } from '@/components/layout';
import { Progress } from '@/components/progress';
import { Text } from '@/components/text';

/** How far down the cabinet someone has got, in words and as a bar. */
export function Tally({ label, done, total }: { label: string; done: number; total: number }) {
  return (
    <Stack gap="sm">
      <Text variant="strong">{label}</Text>
      <Progress label={label} value={total ? done / total : 1} tone="success" />
    </Stack>
  );
}
