import { listMovements, type MovementDay } from '@latchway/shared/contracts/events';
import { getCalendars } from 'expo-localization';
import { View } from 'react-native';
import { Row, Stack } from '@/components/layout';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { makeStyles, radius, space, useTheme } from '@/components/theme';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatDate } from '@/lib/time';

const SERIES = [
  { name: 'out', tone: 'warning' },
  { name: 'in', tone: 'success' },
  { name: 'overdue', tone: 'danger' },
] as const;

const HEIGHT = 64;

export function MovementChart() {
  // Counting two weeks of movements is too much to repeat for every tap in the office.
  const query = useCall(
    listMovements,
    { timezone: getCalendars()[0]?.timeZone ?? undefined },
    { live: false, refetchInterval: 30_000 },
  );
  return (
    <QueryState query={query} skeleton={<Skeleton rows={2} />}>
      {({ items }) => <Bars days={items} />}
    </QueryState>
  );
}

function Bars({ days }: { days: MovementDay[] }) {
  const { t } = useTranslation('board');
  const styles = useStyles();
  const { tones } = useTheme();
  const most = Math.max(1, ...days.flatMap((day) => SERIES.map(({ name }) => day[name])));
  return (
    <Stack gap="md">
      <Row wrap>
        <Text variant="strong">{t('chart.period')}</Text>
        {SERIES.map(({ name, tone }) => (
          <Row key={name} gap="xs">
            <View style={[styles.swatch, { backgroundColor: tones[tone].solid }]} />
            <Text variant="small" tone="muted">
              {t(`chart.${name}`)} {days.reduce((sum, day) => sum + day[name], 0)}
            </Text>
          </Row>
        ))}
      </Row>
      <Row gap="xs" align="flex-end">
        {days.map((day) => (
          <Stack
            key={day.date}
            accessible
            role="img"
            aria-label={t('chart.day', { ...day, date: formatDate(day.date) })}
            gap="xs"
            fill
          >
            <View style={styles.bars}>
              {SERIES.map(({ name, tone }) => (
                <View
                  key={name}
                  style={[
                    styles.bar,
                    {
                      height: day[name] && Math.max(3, (day[name] / most) * HEIGHT),
                      backgroundColor: tones[tone].solid,
                    },
                  ]}
                />
              ))}
            </View>
            <Text variant="caption" tone="muted" center>
              {Number(day.date.slice(-2))}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  bars: {
    height: HEIGHT + 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  bar: { flex: 1, maxWidth: space.md, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
}));
