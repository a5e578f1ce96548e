import { KEY_HOLDER_ROLES } from '@latchway/shared/contracts/key-fields';
import { listKeys, type Key } from '@latchway/shared/contracts/keys';
import { listProperties } from '@latchway/shared/contracts/properties';
import type { Role } from '@latchway/shared/contracts/vocabulary';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ComponentProps } from 'react';
import { StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { Banner } from '@/components/banner';
import { Dialog } from '@/components/dialog';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { SearchField } from '@/components/search-field';
import { useSearch } from '@/components/search-sheet';
import { Text } from '@/components/text';
import { KEY_STATUS_TONES, space } from '@/components/theme';
import { KeyPill } from '@/features/keys/key-row';
import { destinationsFor } from '@/features/shell/destinations';
import { useCall } from '@/lib/api';
import { useHasRole } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { closePalette, usePalette, usePaletteShortcut } from './use-palette';

type Result = ComponentProps<typeof ListRow> & { href: string };

const MOST_KEYS = 5;
const MOST_RESULTS = 8;
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export function Palette({ roles }: { roles: Role[] }) {
  usePaletteShortcut();
  return usePalette((palette) => palette.isOpen) && <OpenPalette roles={roles} />;
}

function useResults(roles: Role[], { typed, settled: q }: ReturnType<typeof useSearch>) {
  const { t } = useTranslation('shell');
  const enabled = useHasRole(...KEY_HOLDER_ROLES) && q !== '';
  const keys = useCall(listKeys, { q, sort: 'label', limit: 20 }, { enabled, keepPrevious: true });
  const properties = useCall(listProperties, { q, limit: 3 }, { enabled, keepPrevious: true });

  const wanted = typed.trim().toLowerCase();
  const results: Result[] = destinationsFor(roles)
    .map(({ name, icon, path }) => ({ icon, title: t(`places.${name}`), href: path }))
    .filter(({ title }) => title.toLowerCase().includes(wanted));
  if (enabled && wanted) {
    // A key named for the search is likelier to be meant than one that only shares its address.
    const rank = ({ label }: Key) => (label.toLowerCase().includes(wanted) ? 0 : 1);
    const best = [...(keys.data?.items ?? [])].sort((a, b) => rank(a) - rank(b));
    for (const key of best.slice(0, MOST_KEYS)) {
      const subtitle = [key.propertyName, key.holderName].filter(Boolean).join(' · ');
      results.push({
        icon: KeyRound,
        tone: KEY_STATUS_TONES[key.status],
        title: key.label,
        subtitle,
        value: <KeyPill keyRecord={key} />,
        href: `/keys/${key.id}`,
      });
    }
    for (const { id, name, address } of properties.data?.items ?? []) {
      results.push({ icon: Building, title: name, subtitle: address, href: `/properties/${id}` });
    }
  }
  return {
    results: results.slice(0, MOST_RESULTS),
    isSearching: typed.trim() !== q || keys.isFetching || properties.isFetching,
    error: keys.error,
  };
}

function OpenPalette({ roles }: { roles: Role[] }) {
  const { t } = useTranslation('shell');
  const search = useSearch();
  const { results, isSearching, error } = useResults(roles, search);
  const [cursor, setCursor] = useState(0);
  const active = results[Math.min(cursor, results.length - 1)];

  const moveCursor = (event: TextInputKeyPressEvent) => {
    const step = STEPS[event.nativeEvent.key];
    if (!step || results.length === 0) return;
    event.preventDefault();
    setCursor((cursor + step + results.length) % results.length);
  };

  const openActive = () => {
    if (!active) return;
    closePalette();
    router.navigate(active.href);
  };

  return (
    <Dialog anchored title={t('palette.title')} onClose={closePalette}>
      <Stack gap="md" style={styles.content}>
        <SearchField
          autoFocus
          blurOnSubmit={false}
          label={t('palette.label')}
          value={search.typed}
          onChange={(text) => {
            search.setTyped(text);
            setCursor(0);
          }}
          onKeyPress={moveCursor}
          onSubmitEditing={openActive}
        />
        <Banner tone="danger" message={error?.message} />
        <Stack gap="none">
          {results.map((result) => (
            <ListRow
              key={result.href}
              {...result}
              selected={result === active}
              onPress={closePalette}
            />
          ))}
        </Stack>
        <Text variant="small" tone="muted" aria-live="polite">
          {active
            ? t('palette.enterOpens', { name: active.title })
            : t(isSearching ? 'kit:loading' : 'kit:noMatches')}
        </Text>
      </Stack>
    </Dialog>
  );
}

const styles = StyleSheet.create({ content: { padding: space.xl } });
