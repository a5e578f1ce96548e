import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Row } from './layout';
import { Text } from './text';
import { space, useIsCramped } from './theme';

export interface Detail {
  label: string;
  /** A row with no value is left out. */
  value: ReactNode;
}

/** Label and value rows between hairlines. */
export function Details({ rows }: { rows: readonly Detail[] }) {
  const shown = rows.filter(({ value }) => value || value === 0);
  const isCramped = useIsCramped();
  return (
    <View>
      {shown.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <Row justify="space-between" wrap={isCramped} style={styles.row}>
            <Text tone="muted" style={!isCramped && styles.label}>
              {label}
            </Text>
            {typeof value === 'object' ? (
              <View style={styles.custom}>{value}</View>
            ) : (
              <Text variant="strong" selectable style={!isCramped && styles.value}>
                {value}
              </Text>
            )}
          </Row>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, rowGap: 0 },
  label: { flexShrink: 0, maxWidth: '50%' },
  value: { textAlign: 'right' },
  custom: { flexShrink: 1 },
});
