import {
  getNoticePreferences,
  NOTICE_CHANNELS,
  setNoticePreference,
} from '@latchway/shared/contracts/notices';
import { Toggle } from '@/components/fields/switch-field';
import { Section, Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { useAction, useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';

export function NoticePreferencesScreen() {
  const { t } = useTranslation('account');
  const query = useCall(getNoticePreferences, {});
  const change = useAction(setNoticePreference, { onSuccess: () => query.refetch() });
  const pending = change.isPending ? change.variables : undefined;
  return (
    <Screen title={t('notices.title')} subtitle={t('notices.message')} back="/account">
      <QueryState query={query}>
        {({ topics }) =>
          topics.map(({ topic, ...channels }) => (
            <Section key={topic} title={t(`notices.topics.${topic}`)}>
              <Stack gap="none" role="group" aria-label={t(`notices.topics.${topic}`)}>
                {NOTICE_CHANNELS.map((channel) => (
                  <Toggle
                    key={channel}
                    label={t(`notices.${channel}`)}
                    value={
                      pending?.topic === topic && pending.channel === channel
                        ? pending.isOn
                        : channels[channel]
                    }
                    onChange={(isOn) => change.mutate({ topic, channel, isOn })}
                  />
                ))}
              </Stack>
            </Section>
          ))
        }
      </QueryState>
    </Screen>
  );
}
