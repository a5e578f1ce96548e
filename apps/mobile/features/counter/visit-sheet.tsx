import type { Handover, RefusalFacts } from '@latchway/shared/contracts/counter';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Details } from '@/components/details';
import { Stack } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import type { Tone } from '@/components/theme';
import { useTranslation } from '@/lib/text';
import { formatStoreTime } from '@/lib/time';
import { useSupportLine } from './support-line';
import { keysComeIn, type Visit } from './use-visit';

/** Who is reading: a shopkeeper, or the visitor at an unattended locker. */
export type Reader = 'shop' | 'locker';

function SlotCard({
  reader,
  handover,
  done,
}: {
  reader: Reader;
  handover: Handover;
  done: boolean;
}) {
  const { t } = useTranslation('counter');
  const tone: Tone = done ? 'success' : keysComeIn(handover) ? 'info' : 'accent';
  const { action, slot, slotFreed } = handover;
  const after = slotFreed ? 'last' : action;
  return (
    <Card tone={tone} gap="xs">
      <Text variant={reader === 'locker' ? 'title' : 'figure'} center>
        {t(`${reader}.slot`, { slot })}
      </Text>
      <Text variant="strong" center aria-live="polite">
        {t(done ? `${reader}.after.${after}` : `${reader}.before.${action}`, { slot })}
      </Text>
    </Card>
  );
}

interface RefusedProps {
  reader: Reader;
  reason: string;
  facts?: RefusalFacts;
}

function Refused({ reader, reason, facts }: RefusedProps) {
  const { t } = useTranslation('counter');
  const supportLine = useSupportLine();
  const advice = facts?.holdsKeys ? 'holdsKeys' : facts?.hostTold ? 'hostTold' : 'askHost';
  return (
    <Stack gap="md">
      <Card tone="danger">
        <Text variant="heading" center role="alert">
          {reason}
        </Text>
      </Card>
      <Text>{t(`${reader}.${advice}`)}</Text>
      <Details
        rows={[
          { label: t('usedAt'), value: facts?.usedAt && formatStoreTime(facts.usedAt) },
          supportLine,
        ]}
      />
    </Stack>
  );
}

/** What follows a code: the question, then the outcome. One sheet, so nothing jumps under the thumb. */
export function VisitSheet({ visit, reader }: { visit: Visit; reader: Reader }) {
  const { t } = useTranslation('counter');
  const { step, busy, reset } = visit;
  if (step.name === 'entry') return null;

  if (step.name === 'refused') {
    return (
      <Sheet visible title={t(`${reader}.refused`)} onClose={reset}>
        <Refused reader={reader} reason={step.reason} facts={step.facts} />
        <Stack gap="xs">
          {step.facts?.bringBack && (
            <Button
              label={t(`${reader}.bringBack`)}
              variant="secondary"
              onPress={visit.bringBack}
            />
          )}
          <Button label={t('checkAgain')} loading={busy} onPress={() => visit.lookUp(step.code)} />
          <Button label={t(`${reader}.next`)} variant="text" onPress={reset} />
        </Stack>
      </Sheet>
    );
  }

  const { handover } = step;
  const done = step.name === 'done';
  // Closing during a confirmation would hide whether the keys may change hands.
  const close = () => !busy && reset();
  return (
    <Sheet
      visible
      title={t(`${reader}.${done ? 'done' : 'ask'}.${handover.action}`)}
      onClose={close}
    >
      <SlotCard reader={reader} handover={handover} done={done} />
      {!done && step.problem ? (
        <Banner tone="danger" title={step.problem} message={t(`${reader}.inDoubt`)} />
      ) : (
        <Details
          rows={[
            {
              label: t(keysComeIn(handover) ? 'broughtBy' : 'collector'),
              value: handover.collectorName,
            },
            { label: t('keys'), value: handover.keyDescription },
          ]}
        />
      )}
      {done ? (
        <Button label={t(`${reader}.next`)} variant="text" onPress={reset} />
      ) : (
        <Stack gap="xs">
          <Button label={t('confirm')} loading={busy} onPress={visit.confirm} />
          <Button label={t('kit:cancel')} variant="text" onPress={close} />
        </Stack>
      )}
    </Sheet>
  );
}
