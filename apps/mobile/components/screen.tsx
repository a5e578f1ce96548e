import { createContext, use, useEffect, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { BackButton, type Back } from './back-button';
import { Row, Stack } from './layout';
import { Text } from './text';
import { makeStyles, space, useIsCramped, useIsDesk } from './theme';

interface ScreenProps {
  title: string;
  subtitle?: string | null;
  /** Shows a back button. A route is where it leads when there is no screen to go back to. */
  back?: Back | false;
  /** Makes going back ask first. */
  unsaved?: boolean;
  /** Icon buttons or compact buttons, beside the title. */
  actions?: ReactNode;
  /** The main button and a text button under it: pinned on a phone, after the content at a desk. */
  footer?: ReactNode;
  /** Turn off when the content is a `PagedList` or `Table`, which scroll by themselves. */
  scroll?: boolean;
  /** Uses the whole desk, where the default is a column suited to forms. */
  wide?: boolean;
  children?: ReactNode;
}

/** True where the tab bar or sidebar leads straight to the screen, which then needs no way back. */
export const AtTopLevel = createContext(false);

// The skip link's target.
const FOCUSABLE_BY_SCRIPT = Platform.OS === 'web' && { tabIndex: -1 };

export function Screen(props: ScreenProps) {
  const { title, subtitle, unsaved, actions, footer, scroll = true, wide, children } = props;
  const styles = useStyles();
  const isDesk = useIsDesk();
  const isCramped = useIsCramped();
  const isTitleSmall = isCramped || (title.length > 28 && !isDesk);
  // A function steps back within the screen, which navigation cannot stand in for.
  const back = use(AtTopLevel) && typeof props.back !== 'function' ? false : props.back;

  useEffect(() => {
    if (Platform.OS === 'web') document.title = `${title} · Latchway`;
  }, [title]);

  const backButton = back && <BackButton back={back} unsaved={unsaved} />;
  const actionRow = actions && <Row gap="sm">{actions}</Row>;
  // A phone gives the back button a bar of its own, which stays put while the title scrolls away.
  const hasBar = Boolean(back) && !isDesk;
  const footerFollows = isDesk && scroll;
  const column = [styles.column, wide && styles.wide, isDesk && styles.deskColumn];

  const body = (
    <Stack
      gap={scroll ? 'xl' : 'lg'}
      fill={!scroll}
      style={[column, hasBar ? styles.underBar : isDesk ? styles.deskTop : styles.top]}
    >
      <Row gap={isCramped ? 'sm' : 'lg'} style={isCramped && styles.actionsAbove}>
        {!hasBar && backButton}
        <Stack gap="xs" fill={!isCramped} style={isCramped && styles.ownWidth}>
          <Text variant={isTitleSmall ? 'heading' : 'title'} level={1} {...FOCUSABLE_BY_SCRIPT}>
            {title}
          </Text>
          {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
        </Stack>
        {!hasBar && actionRow}
      </Row>
      {children}
      {footer && footerFollows && (
        <Stack gap="xs" style={wide && styles.deskFooter}>
          {footer}
        </Stack>
      )}
    </Stack>
  );

  return (
    <View style={[styles.screen, isDesk && styles.desk]}>
      {hasBar && (
        <Row justify="space-between" style={[column, styles.bar]}>
          {backButton}
          {actionRow}
        </Row>
      )}
      {scroll ? (
        <ScrollView
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.scrolled}
        >
          {body}
        </ScrollView>
      ) : (
        body
      )}
      {footer && !footerFollows && (
        <Stack gap="xs" style={[column, styles.footer]}>
          {footer}
        </Stack>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  desk: { backgroundColor: colors.canvas },
  column: { width: '100%', maxWidth: 660, alignSelf: 'center', paddingHorizontal: space.xl },
  wide: { maxWidth: 1280 },
  deskColumn: { paddingHorizontal: space.xxl },
  actionsAbove: { flexWrap: 'wrap-reverse', justifyContent: 'flex-end' },
  ownWidth: { flexGrow: 1, maxWidth: '100%' },
  bar: { paddingTop: space.md, paddingBottom: space.sm },
  top: { paddingTop: space.xl },
  deskTop: { paddingTop: space.xxl },
  underBar: { paddingTop: space.sm },
  scroller: { outlineOffset: -2 },
  scrolled: { flexGrow: 1, paddingBottom: space.xxl },
  footer: { paddingTop: space.sm, paddingBottom: space.lg },
  deskFooter: { width: 380 },
}));
