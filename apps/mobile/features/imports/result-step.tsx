import type { OutputOf } from '@latchway/shared/contracts/call';
import type { importKeys } from '@latchway/shared/contracts/imports';
import type { KeyColumn } from '@latchway/shared/sheets/key-columns';
import Building from 'lucide-react-native/icons/building-2';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { StatCard } from '@/components/card';
import { Row, Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/text';
import { saveRejectedRows } from './downloads';
import { UndoButton } from './undo-button';
import type { DraftRow } from './use-import-draft';

const ERRORS_SHOWN = 20;

interface ResultStepProps {
  result: OutputOf<typeof importKeys>;
  rejected: DraftRow[];
  fields: KeyColumn[];
  onFinished: () => void;
}

export function ResultStep({ result, rejected, fields, onFinished }: ResultStepProps) {
  const { t } = useTranslation('imports');
  const { importId, created, propertiesCreated, unlocated } = result;
  return (
    <Screen
      title={t('result.title', { count: created })}
      back={onFinished}
      actions={importId && <UndoButton id={importId} count={created} onUndone={onFinished} />}
      footer={
        <>
          <Button label={t('result.seeKeys')} href="/keys" />
          <Button label={t('result.another')} variant="text" onPress={onFinished} />
        </>
      }
    >
      <Row>
        <StatCard label={t('result.keys')} value={created} tone="success" icon={KeyRound} />
        <StatCard label={t('result.properties')} value={propertiesCreated} icon={Building} />
        <StatCard
          label={t('result.rejected')}
          value={rejected.length}
          tone={rejected.length ? 'warning' : undefined}
          icon={CircleAlert}
        />
      </Row>
      {unlocated > 0 && <Banner message={t('result.unlocated', { count: unlocated })} />}
      {rejected.length > 0 && (
        <Section title={t('result.rejectedRows', { count: rejected.length })} gap="xs">
          {rejected.slice(0, ERRORS_SHOWN).map(({ row, values, error }) => (
            <ListRow
              key={row}
              title={[t('sheets:rowNumber', { row }), values.label].filter(Boolean).join(' · ')}
              subtitle={error?.reason}
            />
          ))}
          {rejected.length > ERRORS_SHOWN && (
            <Text tone="muted">{t('result.more', { more: rejected.length - ERRORS_SHOWN })}</Text>
          )}
          <Button
            label={t('result.download')}
            variant="secondary"
            icon={Download}
            onPress={() => saveRejectedRows(rejected, fields)}
          />
        </Section>
      )}
    </Screen>
  );
}
