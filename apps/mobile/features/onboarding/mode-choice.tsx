import { MODES, type Mode } from '@latchway/shared/contracts/auth';
import { getCalendars, getLocales } from 'expo-localization';
import Building2 from 'lucide-react-native/icons/building-2';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import { Card } from '@/components/card';
import { Tick } from '@/components/checkbox';
import { IconTile } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { RadioGroup } from '@/components/radio-group';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/text';

const LOOKS = {
  host: { icon: House, tone: 'info' },
  office: { icon: Building2, tone: 'success' },
  both: { icon: Layers, tone: 'pending' },
} as const;

/** A new office starts with this device's country and time zone. */
export const modeInput = (mode: Mode) => ({
  mode,
  country: getLocales()[0]?.regionCode?.match(/^[A-Z]{2}$/)?.[0],
  timezone: getCalendars()[0]?.timeZone ?? undefined,
});

export function ModeChoice({ value, onChange }: { value: Mode; onChange: (mode: Mode) => void }) {
  const { t } = useTranslation('onboarding');
  return (
    <RadioGroup label={t('mode.title')} gap="md">
      {MODES.map((mode) => (
        <Card
          key={mode}
          label={t(`mode.${mode}.name`)}
          selected={mode === value}
          onPress={() => onChange(mode)}
        >
          <Row>
            <IconTile {...LOOKS[mode]} />
            <Stack gap="none" fill>
              <Text variant="strong">{t(`mode.${mode}.name`)}</Text>
              <Text variant="small" tone="muted">
                {t(`mode.${mode}.hint`)}
              </Text>
            </Stack>
            <Tick round checked={mode === value} />
          </Row>
        </Card>
      ))}
    </RadioGroup>
  );
}
