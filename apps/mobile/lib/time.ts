import dayjs, { type Dayjs } from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import utc from 'dayjs/plugin/utc';
import { t } from './text';

dayjs.extend(relativeTime);
dayjs.extend(utc);

type Moment = string | number | Date;
type Style = 'date' | 'time' | 'dateTime';

/** A device's clock is often a little behind the server's. */
const CLOCK_SKEW_SECONDS = 2;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

function format(moment: Dayjs, style: Style): string {
  const time = moment.format('HH:mm');
  const date = moment.format(t(moment.year() === dayjs().year() ? 'core:day' : 'core:dayAndYear'));
  return { date, time, dateTime: `${date}, ${time}` }[style];
}

// These four are in the viewer's zone.
export const formatDate = (moment: Moment): string => format(dayjs(moment), 'date');
export const formatTime = (moment: Moment): string => format(dayjs(moment), 'time');
export const formatDateTime = (moment: Moment): string => format(dayjs(moment), 'dateTime');
/** "just now", "5 minutes ago", "in 2 days". */
export function formatRelative(moment: Moment): string {
  const secondsAgo = dayjs().diff(moment, 'second');
  return secondsAgo >= -CLOCK_SKEW_SECONDS && secondsAgo < 45
    ? t('core:justNow')
    : dayjs(moment).fromNow();
}

/** The `YYYY-MM-DDTHH:mm` that clocks show where a time with an offset was written. */
export const wallClockOf = (withOffset: string): string => withOffset.slice(0, WALL_CLOCK_LENGTH);

/** Read as UTC, so that a clock change in the viewer's zone can't shift it. */
export const formatWallClock = (wallClock: string, style: Style = 'dateTime'): string =>
  format(dayjs.utc(wallClockOf(wallClock)), style);

/** A time that carries a store's offset, as the store's clock shows it. Says so if ours differs. */
export function formatStoreTime(withOffset: string, style: Style = 'dateTime'): string {
  const time = formatWallClock(withOffset, style);
  const sameClock = dayjs(withOffset).format('YYYY-MM-DDTHH:mm') === wallClockOf(withOffset);
  return sameClock || style === 'date' ? time : t('core:storeTime', { time });
}
