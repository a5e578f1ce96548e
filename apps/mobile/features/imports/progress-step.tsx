import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Screen } from '@/components/screen';
import { Tally } from '@/features/fobs/tally';
import { reasonOf } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import type { ImportRun } from './use-import-run';

interface ProgressStepProps {
  fileName: string;
  run: ImportRun;
  onLeave: () => void;
}

export function ProgressStep({ fileName, run, onLeave }: ProgressStepProps) {
  const { t } = useTranslation('imports');
  const { sent, total, error } = run;
  return (
    <Screen
      title={t('title')}
      subtitle={fileName}
      back={error ? onLeave : undefined}
      footer={error && <Button label={t('kit:retry')} onPress={run.resume} />}
    >
      <Card>
        <Tally label={t('progress.sent', { sent, total })} done={sent} total={total} />
      </Card>
      {error && <Banner tone="danger" title={reasonOf(error)} message={t('progress.stopped')} />}
    </Screen>
  );
}
