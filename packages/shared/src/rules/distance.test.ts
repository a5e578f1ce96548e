import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  bearingBetween,
  distanceBetween,
  roundDistance,
  travel,
  unitForLocale,
  walkingMinutes,
} from './distance.ts';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });

it('measures across the antimeridian and over a pole', () => {
  expect(distanceBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, -1);
  expect(distanceBetween({ lat: 89.5, lng: 0 }, { lat: 89.5, lng: 180 })).toBeCloseTo(111_195, -1);
});

it('finds its way back to where it travelled', () => {
  fc.assert(
    fc.property(
      between(-85, 85),
      between(-180, 180),
      between(-3, 3),
      between(10, 100_000),
      (lat, lng, bearing, metres) => {
        const there = travel({ lat, lng }, bearing, metres);
        expect(distanceBetween({ lat, lng }, there)).toBeCloseTo(metres, 1);
        expect(bearingBetween({ lat, lng }, there)).toBeCloseTo(bearing, 3);
      },
    ),
    { seed: 1 },
  );
});

it('gives no metres, fractions or walking time from a guessed point', () => {
  fc.assert(
    fc.property(
      between(0, 1e6),
      fc.constantFrom('postcode', 'district', 'town' as const),
      (metres, precision) => {
        const { value, unit, wording } = roundDistance(metres, 'km', precision);
        expect([
          Number.isInteger(value),
          unit,
          wording === 'measured',
          walkingMinutes(metres, precision),
        ]).toEqual([true, 'km', false, null]);
      },
    ),
    { seed: 1 },
  );
});

it('rounds a measured distance in the locale’s unit', () => {
  expect(['en-GB', 'en-US', 'en-AU', 'pt'].map(unitForLocale)).toEqual(['mi', 'mi', 'km', 'km']);
  expect(roundDistance(123, 'km', 'exact')).toMatchObject({ value: 120, unit: 'm' });
  expect(roundDistance(998, 'km', 'exact')).toMatchObject({ value: 1, unit: 'km' });
  expect(roundDistance(2414, 'mi', 'address')).toMatchObject({ value: 1.5, unit: 'mi' });
  expect([walkingMinutes(800, 'exact'), walkingMinutes(8000, 'exact')]).toEqual([13, null]);
});
