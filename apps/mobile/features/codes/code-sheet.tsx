import type { Booking } from '@latchway/shared/contracts/bookings';
import { revokeCollectionCode, type CollectionCode } from '@latchway/shared/contracts/codes';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { ConfirmSheet, Sheet } from '@/components/sheet';
import { Ticket } from '@/components/ticket';
import { useAction } from '@/lib/api';
import { composeSms, copyText, shareText } from '@/lib/share';
import { useTranslation } from '@/lib/text';
import { CodeDeliveries } from './code-deliveries';
import { describeWindow } from './code-summary';

interface CodeSheetProps {
  code: CollectionCode;
  booking: Booking;
  onClose: () => void;
}

/** One collection code, with every way of passing it on. */
export function CodeSheet({ code, booking, onClose }: CodeSheetProps) {
  const { t } = useTranslation('codes');
  const [isRevoking, setRevoking] = useState(false);
  const revoke = useAction(revokeCollectionCode, { inlineError: true, onSuccess: onClose });
  const takesCodes = booking.actions.includes('add_code');
  const works = code.status === 'active' && takesCodes;
  // A code that has only run out of time can be given more.
  const isOpen = booking.live && (code.status === 'active' || code.status === 'expired');

  if (isRevoking) {
    return (
      <ConfirmSheet
        visible
        title={t('revoke.title')}
        message={t('revoke.message', { name: code.recipientName })}
        confirmLabel={t('revoke.confirm')}
        destructive
        loading={revoke.isPending}
        error={revoke.error?.reason}
        onConfirm={() => revoke.mutate({ id: code.id })}
        onClose={() => setRevoking(false)}
      />
    );
  }

  return (
    <Sheet
      visible
      title={code.recipientName}
      onClose={onClose}
      footer={
        <>
          {works && <Button label={t('sheet.share')} onPress={() => shareText(code.shareText)} />}
          {isOpen && (
            <Row justify="center" wrap>
              {takesCodes && (
                <Button
                  label={t('kit:edit')}
                  variant="text"
                  onPress={() => {
                    onClose();
                    router.push(`/bookings/${booking.id}/code?codeId=${code.id}`);
                  }}
                />
              )}
              <Button
                label={t('sheet.revoke')}
                variant="dangerText"
                onPress={() => setRevoking(true)}
              />
            </Row>
          )}
        </>
      }
    >
      <Ticket
        title={t(code.reusable ? 'sheet.reusable' : 'sheet.singleUse')}
        subtitle={describeWindow(code)}
        tone={works ? 'info' : 'neutral'}
        code={code.code}
        note={works ? undefined : t(`status.${code.status === 'active' ? 'stopped' : code.status}`)}
      >
        {works && (
          <Row gap="none" justify="center" wrap>
            <Button
              compact
              variant="text"
              icon={Copy}
              label={t('sheet.copyCode')}
              onPress={() => copyText(code.code)}
            />
            <Button
              compact
              variant="text"
              icon={Link}
              label={t('sheet.copyLink')}
              onPress={() => copyText(code.passUrl)}
            />
            <Button
              compact
              variant="text"
              icon={MessageSquare}
              label={t('sheet.ownSms')}
              onPress={() => composeSms(code.shareText, code.recipientPhone)}
            />
          </Row>
        )}
      </Ticket>
      {works && <CodeDeliveries code={code} />}
    </Sheet>
  );
}
