import { getStaySettings, listStays } from '@latchway/shared/contracts/stays';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { useCall, usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { Calendars } from './calendars';
import { SettingsSheet } from './settings-sheet';
import { StayRow } from './stay-row';
import { StaySheet } from './stay-sheet';

/** The part of a property's screen for its stays, their times and its calendar feeds. */
export function PropertyStays({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation('stays');
  const stays = usePagedCall(listStays, { propertyId, limit: 10 });
  const settings = useCall(getStaySettings, { id: propertyId }).data;
  const [openId, setOpenId] = useState<string>();
  const [editing, setEditing] = useState(false);
  const opened = stays.items.find(({ id }) => id === openId);
  return (
    <Stack gap="xl">
      <Section title={t('title')} gap="none">
        <QueryState query={stays} skeleton={<Skeleton rows={2} />}>
          {() =>
            stays.items.length === 0 ? (
              <Text tone="muted">{t('empty.property')}</Text>
            ) : (
              stays.items.map((stay) => (
                <StayRow key={stay.id} stay={stay} onPress={() => setOpenId(stay.id)} />
              ))
            )
          }
        </QueryState>
        {stays.hasNextPage && (
          <Button label={t('showMore')} variant="text" onPress={stays.loadMore} />
        )}
        {settings && (
          <ListRow
            icon={Clock}
            title={t('settings.title')}
            subtitle={t('settings.summary', settings)}
            onPress={() => setEditing(true)}
          />
        )}
      </Section>
      <Calendars propertyId={propertyId} />
      {opened && <StaySheet stay={opened} onClose={() => setOpenId(undefined)} />}
      {editing && settings && (
        <SettingsSheet
          propertyId={propertyId}
          settings={settings}
          onClose={() => setEditing(false)}
        />
      )}
    </Stack>
  );
}
