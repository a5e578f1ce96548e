import { WEEKDAYS, type OpeningPeriod } from '@latchway/shared/contracts/hours';
import type { Store } from '@latchway/shared/contracts/stores';
import dayjs from 'dayjs';
import { Details } from '@/components/details';
import { t } from '@/lib/text';
import { formatWallClock } from '@/lib/time';

const describeDay = (periods: OpeningPeriod[]): string =>
  periods.map(({ open, close }) => `${open}–${close}`).join(', ') || t('stores:opening.closed');

/** Days that follow one another with the same hours share a row. */
function weekRows({ open24h, hours }: Store) {
  if (open24h) return [{ label: t('stores:hours.everyDay'), value: t('stores:opening.always') }];
  const runs: { from: string; to: string; value: string }[] = [];
  for (const day of WEEKDAYS) {
    const [name, value, last] = [
      t(`stores:day.${day}`),
      describeDay(hours.weekly[day]),
      runs.at(-1),
    ];
    if (last?.value === value) last.to = name;
    else runs.push({ from: name, to: name, value });
  }
  return runs.map(({ from, to, value }) => ({
    label: runs.length === 1 ? t('stores:hours.everyDay') : from === to ? from : `${from} – ${to}`,
    value,
  }));
}

function closureRows({ hours }: Store) {
  // The store's date can be a day behind the viewer's.
  const yesterday = dayjs().subtract(1, 'day').format('YYYY-MM-DD');
  return hours.closures
    .filter(({ to }) => to >= yesterday)
    .map(({ from, to, note }) => ({
      label: [...new Set([from, to])].map((date) => formatWallClock(date, 'date')).join(' – '),
      value: [t('stores:opening.closed'), note].filter(Boolean).join(' · '),
    }));
}

export function WeekHours({ store }: { store: Store }) {
  return <Details rows={[...weekRows(store), ...closureRows(store)]} />;
}
