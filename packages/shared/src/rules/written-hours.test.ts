import fc from 'fast-check';
import { expect, it } from 'vitest';
import { everyDay } from '../contracts/hours.ts';
import { readHours } from './written-hours.ts';

it.each(['24h', '24/7', '24 Hours', '00:00-24:00'])('reads “%s” as always open', (cell) => {
  expect(readHours(cell)).toEqual({ open24h: true });
});

it.each(['7:00 – 02:00', '7am to 2am', 'Daily 07.00-02.00', 'Mo-Su 7h-02h'])(
  'reads “%s” as one period every day',
  (cell) => {
    expect(readHours(cell)).toEqual({
      open24h: false,
      hours: everyDay({ open: '07:00', close: '02:00' }),
    });
  },
);

it('reads day ranges that wrap, split days and closed days', () => {
  const { weekly } = readHours(
    'Fri-Mon 08:00-13:00, 15:00-19:00; Wednesday 09:00-12:00; Sun closed',
  )!.hours!;
  expect(Object.values(weekly).map((periods) => periods.length)).toEqual([2, 0, 1, 0, 2, 2, 0]);
});

it('reads rules separated by commas, and a whole day', () => {
  const { weekly } = readHours('Mon, Tue 9am-12pm, 1pm-5:30pm, Sat 24h')!.hours!;
  expect(weekly).toMatchObject({
    tue: [
      { open: '09:00', close: '12:00' },
      { open: '13:00', close: '17:30' },
    ],
    wed: [],
    sat: [{ open: '00:00', close: '24:00' }],
  });
});

it.each([
  '',
  ';',
  '9-5',
  '9:00-5:00',
  '1-5pm',
  'mornings',
  'Mon 25:00-26:00',
  'Someday 08:00-09:00',
  'Mon 08:00',
])('refuses “%s”', (cell) => {
  expect(readHours(cell)).toBeNull();
});

it('never throws', () => {
  fc.assert(
    fc.property(fc.string(), (cell) => void readHours(cell)),
    { seed: 1 },
  );
});
