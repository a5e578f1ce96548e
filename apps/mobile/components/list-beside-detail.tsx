import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Row, Stack } from './layout';
import { makeStyles, radius, space } from './theme';

/** For a `Screen` that does not scroll: the list and the open item each scroll by themselves. */
export function ListBesideDetail({
  children,
  detail,
}: {
  children: ReactNode;
  detail?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Row fill gap="xl" align="stretch">
      <Stack fill>{children}</Stack>
      {detail && (
        <ScrollView style={styles.pane} contentContainerStyle={styles.content}>
          {detail}
        </ScrollView>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pane: {
    flexGrow: 1.3,
    flexBasis: 0,
    marginBottom: space.xl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  content: { padding: space.xl },
}));
