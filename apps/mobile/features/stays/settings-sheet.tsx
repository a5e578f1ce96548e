import { listKeys } from '@latchway/shared/contracts/keys';
import { updateStaySettings, type StaySettings } from '@latchway/shared/contracts/stays';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/fields/choice-field';
import { DateTimeField } from '@/components/fields/date-time-field';
import { TextField } from '@/components/fields/text-field';
import { Sheet } from '@/components/sheet';
import { useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { languageOptions } from './language-options';

interface SettingsSheetProps {
  propertyId: string;
  settings: StaySettings;
  onClose: () => void;
}

export function SettingsSheet({ propertyId, settings, onClose }: SettingsSheetProps) {
  const { t } = useTranslation('stays');
  const keys = useCall(listKeys, { propertyId }).data?.items ?? [];
  const { control, submit, isSending, reason } = useCallForm(updateStaySettings, {
    defaultValues: { id: propertyId, ...settings },
    onSuccess: onClose,
  });
  return (
    <Sheet
      visible
      title={t('settings.title')}
      message={t('settings.hint')}
      onClose={onClose}
      footer={<Button label={t('save')} loading={isSending} onPress={submit} />}
    >
      <DateTimeField control={control} name="checkInTime" mode="time" label={t('checkIn')} />
      <DateTimeField control={control} name="checkOutTime" mode="time" label={t('checkOut')} />
      <TextField control={control} name="leadHours" kind="number" label={t('settings.leadHours')} />
      <ChoiceField
        control={control}
        name="language"
        look="select"
        label={t('settings.language')}
        options={languageOptions(t('settings.byPhone'))}
      />
      {keys.length > 1 && (
        <ChoiceField
          control={control}
          name="keyId"
          label={t('settings.key')}
          options={[
            { value: null, label: t('settings.anyKey') },
            ...keys.map(({ id, label }) => ({ value: id, label })),
          ]}
        />
      )}
      <Banner tone="danger" message={reason} />
    </Sheet>
  );
}
