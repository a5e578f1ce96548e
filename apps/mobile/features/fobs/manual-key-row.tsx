import type { FobKey } from '@latchway/shared/contracts/fobs';
import { refusalFor, type TapIntent } from '@latchway/shared/rules/custody';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { KEY_STATUS_TONES } from '@/components/theme';
import { useTranslation } from '@/lib/text';
import { placeOf, whereabouts } from './key-lines';

interface ManualKeyRowProps {
  keyRecord: FobKey;
  /** Set by a mode that sends every key the same way. */
  intent: TapIntent | undefined;
  onTap: (intent: TapIntent) => void;
}

export function ManualKeyRow({ keyRecord: key, intent: fixed, onTap }: ManualKeyRowProps) {
  const { t } = useTranslation('fobs');
  const intent = fixed ?? (key.status === 'out' ? 'in' : 'out');
  return (
    <ListRow
      icon={KeyRound}
      tone={KEY_STATUS_TONES[key.status]}
      title={key.label}
      subtitle={placeOf(key)}
      href={`/keys/${key.id}`}
      action={
        !refusalFor(key.status) && (
          <Button
            compact
            variant={intent === 'in' ? 'primary' : 'secondary'}
            label={t(`mode.${intent}`)}
            spokenLabel={`${t(`book.${intent}`)}: ${key.label}`}
            onPress={() => onTap(intent)}
          />
        )
      }
    >
      <Text variant="small" tone={KEY_STATUS_TONES[key.status]}>
        {whereabouts(key)}
      </Text>
    </ListRow>
  );
}
