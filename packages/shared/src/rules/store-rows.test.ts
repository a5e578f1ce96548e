import fc from 'fast-check';
import { expect, it } from 'vitest';
import { everyDay } from '../contracts/hours.ts';
import { readHours } from './store-rows.ts';

it.each(['24h', '24/7', '24 Hours', '00:00-24:00'])('reads “%s” as always open', (cell) => {
  expect(readHours(cell)).toEqual({ open24h: true });
});

it('reads one period as every day', () => {
  expect(readHours('7:00 – 02:00')).toEqual({
    open24h: false,
    hours: everyDay({ open: '07:00', close: '02:00' }),
  });
});

it('reads day ranges that wrap, split days and closed days', () => {
  const { weekly } = readHours(
    'Fri-Mon 08:00-13:00, 15:00-19:00; Wednesday 09:00-12:00; Sun closed',
  )!.hours!;
  expect(Object.values(weekly).map((periods) => periods.length)).toEqual([2, 0, 1, 0, 2, 2, 0]);
});

it.each(['', ';', 'mornings', 'Mon 25:00-26:00', 'Someday 08:00-09:00', 'Mon 08:00'])(
  'refuses “%s”',
  (cell) => {
    expect(readHours(cell)).toBeNull();
  },
);

it('never throws', () => {
  fc.assert(
    fc.property(fc.string(), (cell) => void readHours(cell)),
    { seed: 1 },
  );
});
