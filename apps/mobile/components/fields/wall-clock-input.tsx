import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as dates from 'react-native-paper-dates';
import { Row, Stack } from '../layout';
import { Opener } from './choice-field';
import { WALL_CLOCK_FORMATS, type WallClockInputProps } from './wall-clock';

const { en, fr, es, de, it, pt } = dates;
for (const [language, text] of Object.entries({ en, fr, es, de, it, pt })) {
  dates.registerTranslation(language, text);
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

export function WallClockInput({ label, mode, value, onChange }: WallClockInputProps) {
  const { t, i18n } = useTranslation('kit');
  const [picking, setPicking] = useState<'date' | 'time'>();
  const close = () => setPicking(undefined);
  // The two halves stay text: a `Date` would move a time that the phone's own zone skips.
  const [date, time] = mode === 'time' ? ['', value] : value.split('T');
  const day = date ? dayjs(date).toDate() : undefined;
  const [hours = 12, minutes = 0] = time ? time.split(':').map(Number) : [];

  const pick = (nextDate: string, nextTime: string) => {
    close();
    onChange({ date: nextDate, time: nextTime, datetime: `${nextDate}T${nextTime}` }[mode]);
  };

  return (
    <Row gap="sm">
      {mode !== 'time' && (
        <Stack fill>
          <Opener
            label={label}
            icon={Calendar}
            placeholder={t('date')}
            value={day?.toLocaleDateString(i18n.language, { dateStyle: 'medium' })}
            onPress={() => setPicking('date')}
          />
        </Stack>
      )}
      {mode !== 'date' && (
        <Stack fill={mode === 'time'}>
          <Opener
            label={mode === 'time' ? label : `${label}, ${t('time')}`}
            icon={Clock}
            placeholder={t('time')}
            value={time}
            onPress={() => setPicking('time')}
          />
        </Stack>
      )}
      {picking === 'date' && (
        <dates.DatePickerModal
          visible
          mode="single"
          locale={i18n.language}
          label={label}
          date={day}
          onDismiss={close}
          onConfirm={(picked) =>
            picked.date
              ? pick(dayjs(picked.date).format(WALL_CLOCK_FORMATS.date), time || '12:00')
              : close()
          }
        />
      )}
      {picking === 'time' && (
        <dates.TimePickerModal
          visible
          use24HourClock
          locale={i18n.language}
          label={label}
          cancelLabel={t('cancel')}
          confirmLabel={t('done')}
          hours={hours}
          minutes={minutes}
          onDismiss={close}
          onConfirm={(picked) =>
            pick(
              date || dayjs().format(WALL_CLOCK_FORMATS.date),
              `${twoDigits(picked.hours)}:${twoDigits(picked.minutes)}`,
            )
          }
        />
      )}
    </Row>
  );
}
