import { keyName } from '@latchway/shared/rules/keys';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { useTranslation } from '@/lib/text';
import { formatDateTime } from '@/lib/time';
import { dismissTap, needsNotice, syncTaps, useTaps, type QueuedTap } from './tap-queue';

const LABELS_SHOWN = 3;

const nameOf = (tap: QueuedTap) => keyName(tap.label, tap.propertyName);

/** Taps that have not reached the server, and those that it refused or found to be late. */
export function PendingTaps({ keyId }: { keyId?: string }) {
  const { t } = useTranslation('fobs');
  const taps = useTaps((state) => state.taps).filter((tap) => !keyId || tap.keyId === keyId);
  const waiting = taps.filter((tap) => tap.state === 'waiting');
  const noticed = taps.filter(needsNotice);
  if (waiting.length + noticed.length === 0) return null;

  const labels = [...new Set(waiting.map(nameOf))];
  return (
    <Stack gap="sm">
      {waiting.length > 0 && (
        <Banner
          tone="pending"
          icon={CloudOff}
          title={t('queue.waiting', { count: waiting.length })}
          message={
            labels.slice(0, LABELS_SHOWN).join('\n') + (labels.length > LABELS_SHOWN ? '…' : '')
          }
          action={
            <Button compact variant="secondary" label={t('queue.syncNow')} onPress={syncTaps} />
          }
        />
      )}
      {noticed.map((tap) => (
        <Banner
          key={tap.tapId}
          tone={tap.state === 'refused' ? 'danger' : 'warning'}
          title={t('queue.notMoved', { label: nameOf(tap), time: formatDateTime(tap.at) })}
          message={tap.reason ?? t('queue.late')}
          action={
            <>
              <Button
                compact
                variant="secondary"
                label={t('openKey')}
                href={`/keys/${tap.keyId}`}
              />
              <Button
                compact
                variant="text"
                label={t('queue.dismiss')}
                onPress={() => dismissTap(tap)}
              />
            </>
          }
        />
      ))}
    </Stack>
  );
}
