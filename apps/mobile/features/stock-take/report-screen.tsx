import {
  getStockTake,
  type StockLine,
  type StockTake,
} from '@latchway/shared/contracts/stock-take';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Nfc from 'lucide-react-native/icons/nfc';
import { useMemo } from 'react';
import { Button } from '@/components/button';
import { StatCard } from '@/components/card';
import { Row, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { Empty, QueryState } from '@/components/states';
import { Text } from '@/components/text';
import { useFobMap } from '@/features/fobs/fob-map';
import { placeOf, whereabouts } from '@/features/fobs/key-lines';
import { withUnsentTaps } from '@/features/fobs/local-custody';
import { tapKey } from '@/features/fobs/tap-key';
import { useTaps } from '@/features/fobs/tap-queue';
import { useLiveFobMap } from '@/features/fobs/tap-sync';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatDateTime } from '@/lib/time';

export function ReportScreen() {
  const { t } = useTranslation('stock-take');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCall(getStockTake, { id }, { live: false });
  const subtitle =
    query.data &&
    [formatDateTime(query.data.finishedAt), query.data.takenBy].filter(Boolean).join(' · ');
  useLiveFobMap();
  return (
    <Screen title={t('title')} subtitle={subtitle} back="/stock-take" scroll={false}>
      <QueryState query={query}>{(report) => <Differences report={report} />}</QueryState>
    </Screen>
  );
}

function Differences({ report }: { report: StockTake }) {
  const { t } = useTranslation('stock-take');
  const items = useMemo(
    () => [
      ...report.unexpected.map((line) => ({ id: line.keyId, line, isMissing: false })),
      ...report.unknownFobs.map((uid) => ({ id: uid, line: null, isMissing: false })),
      ...report.missing.map((line) => ({ id: line.keyId, line, isMissing: true })),
    ],
    [report],
  );
  return (
    <PagedList
      query={{ items }}
      header={
        <Stack>
          <Row gap="sm">
            <StatCard
              tone={report.missingCount ? 'danger' : undefined}
              label={t('missing')}
              value={report.missingCount}
            />
            <StatCard
              tone={report.unexpectedCount ? 'warning' : undefined}
              label={t('unexpected')}
              value={report.unexpectedCount}
            />
          </Row>
          <Text tone="muted">{t('found', { total: report.foundCount })}</Text>
        </Stack>
      }
      empty={<Empty icon={CircleCheck} title={t('allThere')} message={t('allThereHint')} />}
      renderItem={({ id, line, isMissing }) =>
        line ? (
          <KeyLine line={line} isMissing={isMissing} countedAt={report.finishedAt} />
        ) : (
          <ListRow icon={Nfc} title={t('fobs:unknown.title')} subtitle={id} />
        )
      }
    />
  );
}

function KeyLine({
  line,
  isMissing,
  countedAt,
}: {
  line: StockLine;
  isMissing: boolean;
  countedAt: string;
}) {
  const { t } = useTranslation('stock-take');
  const cached = useFobMap((map) => map.byId.get(line.keyId));
  const taps = useTaps((state) => state.taps);
  const key = cached && withUnsentTaps(cached, taps);
  const hasMoved = Date.parse(key?.movedAt ?? '') > Date.parse(countedAt);

  const details = isMissing
    ? [t('missing'), !line.hasFob && t('noFob')]
    : [t('unexpected'), t('recordedAs', { whereabouts: t(`kit:keyStatus.${line.status}`) })];
  return (
    <ListRow
      icon={KeyRound}
      tone={isMissing ? 'danger' : 'warning'}
      title={line.label}
      subtitle={placeOf(line)}
      href={`/keys/${line.keyId}`}
      action={
        !isMissing &&
        !hasMoved &&
        key?.status === 'out' && (
          <Button
            compact
            label={t('fobs:mode.in')}
            spokenLabel={`${t('fobs:book.in')}: ${line.label}`}
            onPress={() => tapKey(key, { intent: 'in' })}
          />
        )
      }
    >
      <Text variant="small" tone={isMissing ? 'danger' : 'warning'}>
        {details.filter(Boolean).join(' · ')}
      </Text>
      {key && hasMoved && (
        <Text variant="small">{t('now', { whereabouts: whereabouts(key) })}</Text>
      )}
    </ListRow>
  );
}
