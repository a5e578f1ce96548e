import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { goBack } from './back-button';
import { Button } from './button';
import { Icon, type Glyph } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { makeStyles, radius, space } from './theme';

/** Grey shapes in place of rows that are on their way. */
export function Skeleton({ rows = 4 }: { rows?: number }) {
  const { t } = useTranslation('kit');
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      {Array.from({ length: rows }, (_, index) => (
        <Row key={index}>
          <View style={styles.tile} />
          <Stack gap="sm" fill>
            <View style={[styles.line, styles.long]} />
            <View style={styles.line} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

interface EmptyProps {
  icon: Glyph;
  title: string;
  message?: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function Empty({ icon, title, message, children }: EmptyProps) {
  const styles = useStyles();
  return (
    <Stack style={styles.empty}>
      <View style={styles.picture}>
        <Icon icon={icon} size={34} tone="muted" />
      </View>
      <Stack gap="xs">
        <Text variant="subheading" center>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" center>
            {message}
          </Text>
        ) : null}
      </Stack>
      {children && <Stack gap="sm">{children}</Stack>}
    </Stack>
  );
}

export function ErrorState({ message, onRetry }: { message?: string; onRetry: () => unknown }) {
  const { t } = useTranslation('kit');
  return (
    <View role="alert">
      <Empty icon={CircleAlert} title={t('loadFailed')} message={message}>
        <Button label={t('retry')} variant="secondary" onPress={onRetry} />
      </Empty>
    </View>
  );
}

export function NoMatches({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation('kit');
  return (
    <Empty icon={SearchX} title={t('noMatches')}>
      <Button label={t('showEverything')} variant="secondary" onPress={onClear} />
    </Empty>
  );
}

/** Trying again won't bring back what was deleted. */
function Gone({ message }: { message: string }) {
  const { t } = useTranslation('kit');
  return (
    <Empty icon={SearchX} title={message}>
      <Button label={t('back')} variant="secondary" onPress={() => goBack()} />
    </Empty>
  );
}

export interface QuerySource<Data> {
  data: Data | undefined;
  error: (Error & { status?: number }) | null;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QuerySource<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the answer if there is one, even an old one; otherwise the failure or a skeleton. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error?.status === 404) return <Gone message={query.error.message} />;
  if (query.error) return <ErrorState message={query.error.message} onRetry={query.refetch} />;
  return skeleton ?? <Skeleton />;
}

const useStyles = makeStyles(({ colors }) => ({
  skeleton: { paddingVertical: space.sm },
  tile: { width: 42, height: 42, borderRadius: radius.control, backgroundColor: colors.fill },
  line: { width: '40%', height: 12, borderRadius: radius.pill, backgroundColor: colors.fill },
  long: { width: '70%' },
  empty: { width: '100%', maxWidth: 380, alignSelf: 'center', paddingVertical: space.xxl },
  picture: {
    width: 88,
    height: 88,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.fill,
  },
}));
