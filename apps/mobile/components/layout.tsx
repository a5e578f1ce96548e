import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { Text } from './text';
import { space, useIsDesk, type Space } from './theme';

export { Divider };

interface BoxProps extends ViewProps {
  gap?: Space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  align?: 'flex-start' | 'center' | 'flex-end' | 'stretch';
  justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
}

export function Stack({ gap = 'lg', fill, align, justify, style, ...rest }: BoxProps) {
  const arrangement = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[arrangement, fill && styles.fill, style]} />;
}

export function Row({ wrap, style, ...rest }: BoxProps & { wrap?: boolean }) {
  return (
    <Stack gap="md" align="center" {...rest} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

interface ColumnsProps {
  children: ReactNode;
  /** Each column's share of the width. */
  weights?: number[];
  gap?: Space;
}

/** Side by side at a desk, one under another on a phone. */
export function Columns({ children, weights, gap = 'xl' }: ColumnsProps) {
  const isDesk = useIsDesk();
  return (
    <Stack gap={gap} style={isDesk && styles.row}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={isDesk && [styles.fill, { flex: weights?.[index] ?? 1 }]}>
          {child}
        </View>
      ))}
    </Stack>
  );
}

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  gap?: Space;
  children: ReactNode;
}

export function Section({ title, hint, action, gap = 'md', children }: SectionProps) {
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text variant="subheading" level={2}>
          {title}
        </Text>
        {action && <View style={styles.sectionAction}>{action}</View>}
      </Row>
      {hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
      <Stack gap={gap}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  // Keeps a full-size target from making this heading taller than one with no action.
  sectionAction: { marginVertical: -10 },
});
