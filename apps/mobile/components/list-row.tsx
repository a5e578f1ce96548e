import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconTile, type Glyph } from './icon';
import { Stack } from './layout';
import { Text } from './text';
import { makeStyles, radius, space, useIsCramped, type Tone } from './theme';
import { Touchable, type Pressing } from './touchable';

interface ListRowProps extends Pressing {
  title: string;
  subtitle?: string | null;
  icon?: Glyph;
  tone?: Tone;
  /** Text or a pill at the end of the row, pressed along with it. */
  value?: ReactNode;
  /** Controls of their own, before and after the pressable part. */
  leading?: ReactNode;
  action?: ReactNode;
  selected?: boolean;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, value, leading, action, selected, children, ...pressing } =
    props;
  const styles = useStyles();
  const pressable = Boolean(pressing.onPress ?? pressing.href);
  const isCramped = useIsCramped();
  const shownValue = value != null && (
    <View style={isCramped ? styles.valueBelow : styles.value}>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text variant="small" tone="muted">
          {value}
        </Text>
      )}
    </View>
  );
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Stack gap="none" fill>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isCramped && shownValue}
      </Stack>
      {!isCramped && shownValue}
      {pressable && !value && !action && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {leading}
      {pressable ? (
        <Touchable {...pressing} style={[styles.main, selected && styles.selected]}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    // The pressed state reaches past the content, which stays in line with the screen's edge.
    marginHorizontal: -space.sm,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.fill },
  value: { maxWidth: '45%', alignItems: 'flex-end' },
  valueBelow: { marginTop: space.xs, alignItems: 'flex-start' },
}));
