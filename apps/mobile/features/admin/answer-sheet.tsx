import {
  answerStoreRequests,
  type RequestStatus,
  type StoreRequest,
} from '@latchway/shared/contracts/store-requests';
import { findStores } from '@latchway/shared/contracts/stores';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/fields/choice-field';
import { TextField } from '@/components/fields/text-field';
import { Sheet } from '@/components/sheet';
import { describeDistance } from '@/features/stores/describe';
import { useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';

export interface Answer {
  status: Exclude<RequestStatus, 'open'>;
  requests: StoreRequest[];
}

const NEARBY = { withinM: 25_000, hasSpace: true, limit: 5 };

export function AnswerSheet({
  answer: { status, requests },
  onClose,
}: {
  answer: Answer;
  onClose: () => void;
}) {
  const { t } = useTranslation('admin');
  const ids = requests.map(({ id }) => id);
  const { lat, lng } = requests[0]!;
  const isOpening = status === 'opened';
  const nearby =
    useCall(findStores, { lat, lng, ...NEARBY }, { enabled: isOpening }).data?.items ?? [];
  const form = useCallForm(answerStoreRequests, {
    defaultValues: { ids, status, note: '' },
    onSuccess: onClose,
  });
  const canSend = !isOpening || nearby.length > 0;

  return (
    <Sheet
      visible
      title={t(`requests.to.${status}`)}
      message={t('requests.told', { count: ids.length })}
      onClose={onClose}
      footer={
        canSend && (
          <Button label={t('requests.send')} loading={form.isSending} onPress={form.submit} />
        )
      }
    >
      {isOpening && (
        <Button
          label={t('requests.newStore')}
          variant={canSend ? 'secondary' : 'primary'}
          onPress={onClose}
          href={{ pathname: '/admin/stores/edit', params: { requests: ids.join() } }}
        />
      )}
      {isOpening && canSend && (
        <ChoiceField
          control={form.control}
          name="storeId"
          look="rows"
          label={t('requests.existing')}
          options={nearby.map(({ id, name, distanceM }) => ({
            value: id,
            label: name,
            hint: describeDistance(distanceM, 'district'),
          }))}
        />
      )}
      {canSend && (
        <TextField control={form.control} name="note" multiline label={t('requests.note')} />
      )}
      <Banner tone="danger" message={form.reason} />
    </Sheet>
  );
}
