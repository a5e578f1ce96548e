import { setStayGuest, type Stay } from '@latchway/shared/contracts/stays';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/fields/choice-field';
import { SwitchField } from '@/components/fields/switch-field';
import { TextField } from '@/components/fields/text-field';
import { Sheet } from '@/components/sheet';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { formatWallClock } from '@/lib/time';
import { languageOptions } from './language-options';

export function GuestSheet({ stay, onClose }: { stay: Stay; onClose: () => void }) {
  const { t } = useTranslation('stays');
  const { control, submit, isSending, reason } = useCallForm(setStayGuest, {
    defaultValues: {
      id: stay.id,
      guestName: stay.guestName ?? '',
      guestEmail: stay.guestEmail ?? '',
      guestPhone: stay.guestPhone ?? '',
      guestLanguage: stay.guestLanguage,
      sendNow: false,
    },
    onSuccess: onClose,
  });
  return (
    <Sheet
      visible
      title={t('guest.title')}
      message={t('guest.hint', { time: formatWallClock(stay.tellAt) })}
      onClose={onClose}
      footer={<Button label={t('save')} loading={isSending} onPress={submit} />}
    >
      <TextField control={control} name="guestName" label={t('guest.name')} />
      <TextField control={control} name="guestEmail" kind="email" label={t('guest.email')} />
      <TextField control={control} name="guestPhone" kind="phone" label={t('guest.phone')} />
      <ChoiceField
        control={control}
        name="guestLanguage"
        look="select"
        label={t('guest.language')}
        options={languageOptions(t('guest.unknownLanguage'))}
      />
      {stay.code && <SwitchField control={control} name="sendNow" label={t('guest.sendNow')} />}
      <Banner tone="danger" message={reason} />
    </Sheet>
  );
}
