import dayjs from 'dayjs';
import { formatRelative, formatStoreTime, formatWallClock } from './time';

test('a store’s time is shown by its own clock, and marked only where ours differs', () => {
  // No zone has this offset, so the viewer's always differs.
  expect(formatStoreTime('2021-03-28T14:00:00+03:07')).toBe('28 Mar 2021, 14:00 store time');
  expect(formatStoreTime(dayjs('2021-03-28T14:00').format(), 'time')).toBe('14:00');
});

test('a wall-clock time that some zones skip is shown as written', () => {
  expect(formatWallClock('2021-03-28T01:30', 'time')).toBe('01:30');
  expect(formatWallClock('2021-03-14T02:30', 'time')).toBe('02:30');
});

test('a moment that has only just passed is "just now", even on a clock that is a little slow', () => {
  const offsets = [-300, -20, 1, 20].map((seconds) => Date.now() + seconds * 1000);
  expect(offsets.map(formatRelative)).toEqual([
    '5 minutes ago',
    'just now',
    'just now',
    'in a few seconds',
  ]);
});
