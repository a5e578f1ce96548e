import dayjs from 'dayjs';
import { Chips } from '@/components/chips';
import { DateTimeInput } from '@/components/fields/date-time-field';
import { Stack } from '@/components/layout';
import { useTranslation } from '@/lib/text';

const CLOSING_TIME = '17:00';
const PRESETS = { today: 0, tomorrow: 1, threeDays: 3, week: 7 };

/** A wall-clock time on this device, as the date field holds it. */
const closingTimeIn = (days: number): string =>
  `${dayjs().add(days, 'day').format('YYYY-MM-DD')}T${CLOSING_TIME}`;

export const defaultDueTime = (): string => closingTimeIn(PRESETS.tomorrow);

/** Where an extension starts from: the current due time, unless that has passed. */
export const upcomingDueTime = (dueAt: string | null): string =>
  dueAt && dayjs(dueAt).isAfter() ? dayjs(dueAt).format('YYYY-MM-DDTHH:mm') : defaultDueTime();

/** Empty for a field that is not filled in, which the call's schema then reports. */
export function dueInstant(wallClock: string): string {
  const due = dayjs(wallClock);
  return due.isValid() ? due.toISOString() : '';
}

interface DueInputProps {
  value: string;
  onChange: (wallClock: string) => void;
  error?: string;
}

export function DueInput({ value, onChange, error }: DueInputProps) {
  const { t } = useTranslation('fobs');
  const presets = Object.entries(PRESETS)
    .map(([name, days]) => ({ label: t(`due.${name}`), value: closingTimeIn(days) }))
    .filter((preset) => dayjs(preset.value).isAfter());
  return (
    <Stack gap="sm">
      <DateTimeInput
        label={t('due.label')}
        value={value}
        onChange={onChange}
        error={error}
        hint={dayjs(value).isBefore() ? t('due.past') : undefined}
      />
      <Chips scroll label={t('due.presets')} options={presets} value={value} onChange={onChange} />
    </Stack>
  );
}
