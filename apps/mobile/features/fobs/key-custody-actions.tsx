import { markKeyFound, type FobKey } from '@latchway/shared/contracts/fobs';
import { isHeldBy, refusalFor } from '@latchway/shared/rules/custody';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Nfc from 'lucide-react-native/icons/nfc';
import Printer from 'lucide-react-native/icons/printer';
import SearchX from 'lucide-react-native/icons/search-x';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { toast } from '@/components/toast';
import { useAction } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { ContactReplies } from './contact-replies';
import { DueSheet, LostSheet, RemoveFobSheet } from './custody-sheets';
import { rememberKey } from './fob-map';
import { holderFor, withUnsentTaps } from './local-custody';
import { PendingTaps } from './pending-taps';
import { tapKey, type TappableKey } from './tap-key';
import { useTaps } from './tap-queue';

const SHEETS = { due: DueSheet, lost: LostSheet, removeFob: RemoveFobSheet };

/** Everything that moves one key or changes its fob, for the key's own screen. */
export function KeyCustodyActions({
  keyRecord,
}: {
  keyRecord: TappableKey & Pick<FobKey, 'fobUid'>;
}) {
  const { t } = useTranslation('fobs');
  const key = withUnsentTaps(
    keyRecord,
    useTaps((state) => state.taps),
  );
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  const found = useAction(markKeyFound, {
    onSuccess: (foundKey) => {
      rememberKey(foundKey);
      toast.success(t('lost.foundDone'));
    },
  });

  const { id, status } = key;
  const canMove = !refusalFor(status);
  const isOut = status === 'out';
  const OpenSheet = sheet && SHEETS[sheet];
  return (
    <Stack>
      <PendingTaps keyId={id} />
      {key.holderType === 'contact' && <ContactReplies keyId={id} />}
      {status !== 'in_store' && (
        <Stack gap="sm">
          {status === 'lost' && (
            <Button
              label={t('lost.found')}
              loading={found.isPending}
              onPress={() => found.mutate({ id })}
            />
          )}
          {isOut && (
            <Button label={t('book.in')} onPress={() => tapKey(keyRecord, { intent: 'in' })} />
          )}
          {canMove && !isHeldBy(key, holderFor()) && (
            <Button
              label={t(isOut ? 'book.takeOver' : 'book.out')}
              variant="secondary"
              onPress={() => tapKey(keyRecord, { intent: 'out' })}
            />
          )}
        </Stack>
      )}
      <Stack gap="none">
        {canMove && key.orgId && (
          <ListRow icon={UserRound} title={t('logOut.title')} href={`/keys/${id}/log-out`} />
        )}
        {isOut && key.dueAt && (
          <ListRow icon={CalendarClock} title={t('due.change')} onPress={() => setSheet('due')} />
        )}
        <ListRow
          icon={Nfc}
          title={t(key.fobUid ? 'fob.replace' : 'fob.enrol')}
          href={`/fobs/enrol?keyId=${id}`}
        />
        {key.fobUid && (
          <ListRow icon={Unlink} title={t('fob.remove')} onPress={() => setSheet('removeFob')} />
        )}
        <ListRow icon={Printer} title={t('tags.one')} href={`/fobs/tags?keyIds=${id}`} />
        {canMove && (
          <ListRow icon={SearchX} title={t('lost.mark')} onPress={() => setSheet('lost')} />
        )}
      </Stack>
      {OpenSheet && <OpenSheet id={id} dueAt={key.dueAt} onClose={() => setSheet(null)} />}
    </Stack>
  );
}
