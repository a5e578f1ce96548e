import { deleteContact, type Contact } from '@latchway/shared/contracts/contacts';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ConfirmSheet, Sheet } from '@/components/sheet';
import { toast } from '@/components/toast';
import { reasonOf, useAction } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { ContactForm } from './contact-form';

/** Edits or deletes `contact`, or without one adds a new contact. */
export function ContactSheet({ contact, onClose }: { contact?: Contact; onClose: () => void }) {
  const { t } = useTranslation('contacts');
  const [isDeleting, setIsDeleting] = useState(false);
  const finish = (message: string) => {
    toast.success(message);
    onClose();
  };
  const remove = useAction(deleteContact, {
    inlineError: true,
    onSuccess: () => finish(t('deleted')),
  });

  if (contact && isDeleting) {
    return (
      <ConfirmSheet
        visible
        destructive
        title={t('deleteTitle', { name: contact.name })}
        message={t('deleteMessage')}
        confirmLabel={t('kit:delete')}
        loading={remove.isPending}
        error={remove.error && reasonOf(remove.error)}
        onConfirm={() => remove.mutate({ id: contact.id })}
        onClose={() => setIsDeleting(false)}
      />
    );
  }
  return (
    <Sheet visible title={contact?.name ?? t('new')} onClose={onClose}>
      {contact && contact.keysHeld > 0 && (
        <Banner
          tone="warning"
          icon={KeyRound}
          message={t('holds', { count: contact.keysHeld })}
          action={
            <Button
              compact
              label={t('seeKeys')}
              href={{ pathname: '/keys', params: { holderId: contact.id } }}
              onPress={onClose}
            />
          }
        />
      )}
      <ContactForm contact={contact} onSaved={() => finish(t('saved'))}>
        {contact && (
          <Button label={t('delete')} variant="dangerText" onPress={() => setIsDeleting(true)} />
        )}
      </ContactForm>
    </Sheet>
  );
}
