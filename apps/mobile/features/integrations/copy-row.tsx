import Copy from 'lucide-react-native/icons/copy';
import { IconButton } from '@/components/button';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { copyText } from '@/lib/share';
import { useTranslation } from '@/lib/text';

/** A value to paste into another system. With no value there is no row. */
export function CopyRow({ label, value }: { label: string; value: string | null }) {
  const { t } = useTranslation('integrations');
  if (!value) return null;
  return (
    <Row>
      <Stack gap="none" fill>
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text variant="strong" selectable>
          {value}
        </Text>
      </Stack>
      <IconButton icon={Copy} label={t('copy', { label })} onPress={() => copyText(value)} />
    </Row>
  );
}
