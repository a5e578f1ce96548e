import { revealAlarmNote } from '@latchway/shared/contracts/keys';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { ConfirmSheet, Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useAction } from '@/lib/api';
import { useTranslation } from '@/lib/text';

/** The note is fetched only on request, and forgotten when its sheet closes. */
export function AlarmNote({ keyId }: { keyId: string }) {
  const { t } = useTranslation('keys');
  const [open, setOpen] = useState(false);
  const reveal = useAction(revealAlarmNote, { inlineError: true });
  const sheet = {
    visible: open,
    title: t('fields.alarmNote'),
    onClose: () => {
      setOpen(false);
      reveal.reset();
    },
  };
  return (
    <>
      <ListRow
        icon={ShieldAlert}
        tone="accent"
        title={t('fields.alarmNote')}
        subtitle={t('alarm.hidden')}
        onPress={() => setOpen(true)}
      />
      {reveal.data ? (
        <Sheet {...sheet}>
          <Card tone="accent" soft>
            <Text variant="subheading" selectable>
              {reveal.data.alarmNote}
            </Text>
          </Card>
        </Sheet>
      ) : (
        <ConfirmSheet
          {...sheet}
          message={t('alarm.logged')}
          confirmLabel={t('alarm.reveal')}
          loading={reveal.isPending}
          error={reveal.error?.reason}
          onConfirm={() => reveal.mutate({ id: keyId })}
        />
      )}
    </>
  );
}
