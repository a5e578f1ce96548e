import { listRequestAreas, type RequestArea } from '@latchway/shared/contracts/store-requests';
import { canAnswer } from '@latchway/shared/rules/store-requests';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { Segmented } from '@/components/chips';
import { Row, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Empty, QueryState } from '@/components/states';
import { Text } from '@/components/text';
import { RequestStatusPill } from '@/features/store-requests/request-status-pill';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatDate } from '@/lib/time';
import { AdminScreen } from './admin-screen';
import { AnswerSheet, type Answer } from './answer-sheet';
import { countryName } from './country-name';

const ANSWERS = ['opened', 'planned', 'declined'] as const;

export function RequestsScreen() {
  const { t } = useTranslation('admin');
  const [answered, setAnswered] = useState(false);
  const query = useCall(listRequestAreas, { answered });
  const options = [
    { value: false, label: t('requests.waiting') },
    { value: true, label: t('requests.answered') },
  ];
  return (
    <AdminScreen section="requests">
      <Segmented
        label={t('section.requests')}
        options={options}
        value={answered}
        onChange={setAnswered}
      />
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon={Inbox} title={t('requests.none')} message={t('requests.noneHint')} />
          ) : (
            items.map((area) => (
              <AreaCard key={`${area.area} ${area.country}`} area={area} isAnswered={answered} />
            ))
          )
        }
      </QueryState>
    </AdminScreen>
  );
}

function AreaCard({
  area: { area, country, expectedVolume, requests },
  isAnswered,
}: {
  area: RequestArea;
  isAnswered: boolean;
}) {
  const { t } = useTranslation('admin');
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [answer, setAnswer] = useState<Answer>();
  const chosen = requests.filter(({ id }) => !leftOut.includes(id));
  const toggle = (id: string) =>
    setLeftOut(leftOut.includes(id) ? leftOut.filter((other) => other !== id) : [...leftOut, id]);

  return (
    <Card>
      <Stack gap="none">
        <Text variant="subheading" level={2}>
          {country ? `${area} · ${countryName(country)}` : area}
        </Text>
        <Text variant="small" tone="muted">
          {t('requests.volume', { count: expectedVolume })}
        </Text>
      </Stack>
      <Stack gap="none">
        {requests.map(({ id, address, email, expectedVolume: count, createdAt, status }) => (
          <ListRow
            key={id}
            leading={
              !isAnswered && (
                <Checkbox
                  label={address}
                  checked={!leftOut.includes(id)}
                  onChange={() => toggle(id)}
                />
              )
            }
            title={address}
            subtitle={`${email} · ${t('requests.volume', { count })} · ${formatDate(createdAt)}`}
            value={<RequestStatusPill status={status} />}
          />
        ))}
      </Stack>
      {!isAnswered && (
        <Row gap="sm" wrap>
          {ANSWERS.map((status) => {
            const fitting = chosen.filter((request) => canAnswer(request.status, status));
            return (
              <Button
                key={status}
                compact
                label={t(`requests.to.${status}`)}
                variant={status === 'opened' ? 'primary' : 'secondary'}
                disabled={fitting.length === 0}
                onPress={() => setAnswer({ status, requests: fitting })}
              />
            );
          })}
        </Row>
      )}
      {answer && <AnswerSheet answer={answer} onClose={() => setAnswer(undefined)} />}
    </Card>
  );
}
