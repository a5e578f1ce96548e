import {
  linkPlatform,
  listLoginProviders,
  listPlatformLinks,
  unlinkPlatform,
  type LoginProvider,
} from '@latchway/shared/contracts/platform-login';
import House from 'lucide-react-native/icons/house';
import Link from 'lucide-react-native/icons/link';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Empty, QueryState } from '@/components/states';
import { refreshQueries, send, useAction, useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { usePlatformGrant } from './use-platform-grant';

export function PlatformsScreen() {
  const { t } = useTranslation('account');
  const providers = useCall(listLoginProviders, {}, { live: false });
  const links = useCall(listPlatformLinks, {});
  return (
    <Screen title={t('platforms.title')} subtitle={t('platforms.message')} back="/account">
      <QueryState query={providers}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon={Link} title={t('platforms.none')} message={t('platforms.noneHint')} />
          ) : (
            <QueryState query={links}>
              {(linked) =>
                items.map((provider) => (
                  <PlatformRow
                    key={provider.id}
                    provider={provider}
                    links={linked.items.filter((link) => link.provider === provider.id)}
                  />
                ))
              }
            </QueryState>
          )
        }
      </QueryState>
    </Screen>
  );
}

function PlatformRow({
  provider,
  links,
}: {
  provider: LoginProvider;
  links: { email: string | null }[];
}) {
  const { t } = useTranslation('account');
  const { id, name } = provider;
  const login = usePlatformGrant(provider, (grant) =>
    send(linkPlatform, grant).then(refreshQueries),
  );
  const unlink = useAction(unlinkPlatform);
  const isLinked = links.length > 0;
  return (
    <Stack gap="sm">
      <ListRow
        icon={House}
        tone={isLinked ? 'success' : 'neutral'}
        title={name}
        subtitle={
          isLinked
            ? [t('platforms.linked'), ...links.flatMap(({ email }) => email ?? [])].join(' · ')
            : t('platforms.notLinked')
        }
        action={
          isLinked ? (
            <Button
              compact
              variant="secondary"
              label={t('platforms.unlink')}
              spokenLabel={t('platforms.unlinkName', { name })}
              loading={unlink.isPending}
              onPress={() => unlink.mutate({ provider: id })}
            />
          ) : (
            <Button
              compact
              label={t('platforms.link')}
              spokenLabel={t('platforms.linkName', { name })}
              disabled={!login.isReady}
              loading={login.isBusy}
              onPress={login.start}
            />
          )
        }
      />
      <Banner tone="warning" message={login.problem} />
    </Stack>
  );
}
