import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { nearestLanguage, passLanguage } from './guest-language.ts';
import { DEFAULT_STAY_SETTINGS, stayDays, stayWindow } from './stay-times.ts';
import {
  afterMissedPoll,
  combineReservations,
  findSameStay,
  judgeDelivery,
  nextCodeMove,
  type MatchableStay,
  type Reservation,
} from './stays.ts';

const seeded = { seed: 6, numRuns: 200 };
const days = { arrival: '2027-03-10', departure: '2027-03-14' };
const reservation = (changes: Partial<Reservation> = {}): Reservation => ({
  externalId: 'r1',
  status: 'confirmed',
  ...days,
  guestName: null,
  guestEmail: null,
  guestPhone: null,
  guestLanguage: null,
  changedAt: null,
  ...changes,
});

describe('deliveries', () => {
  it('end at the newest version in any order and with any repeats', () => {
    const version = fc.record({
      status: fc.constantFrom('confirmed' as const, 'cancelled' as const),
      departure: fc.constantFrom('2027-03-12', '2027-03-14'),
    });
    const histories = fc.array(version, { minLength: 1, maxLength: 5 }).chain((versions) => {
      const dated = versions.map((one, at) => reservation({ ...one, changedAt: new Date(at) }));
      const twice = [...dated, ...dated];
      return fc.tuple(fc.constant(dated), fc.shuffledSubarray(twice, { minLength: twice.length }));
    });
    fc.assert(
      fc.property(histories, ([versions, deliveries]) => {
        let known: Reservation | undefined;
        for (const sent of deliveries) if (judgeDelivery(known, sent) !== 'stale') known = sent;
        expect(known).toEqual(versions.at(-1));
      }),
      seeded,
    );
  });

  it('never undo a cancellation without a later time', () => {
    expect(judgeDelivery(reservation({ status: 'cancelled' }), reservation())).toBe('stale');
    expect(judgeDelivery(reservation(), reservation({ status: 'cancelled' }))).toBe('applied');
    expect(judgeDelivery(reservation(), reservation())).toBe('repeat');
  });
});

describe('a stay from several sources', () => {
  const feed = { ...reservation({ guestName: 'Ana' }), source: 'vrbo' as const };

  it('follows the channel manager and fills gaps from the feed', () => {
    const channel = {
      ...reservation({ departure: '2027-03-15', guestEmail: 'ana@example.com' }),
      source: 'smoobu' as const,
    };
    expect(combineReservations([feed, channel], null)).toMatchObject({
      departure: '2027-03-15',
      guestName: 'Ana',
      guestEmail: 'ana@example.com',
    });
    expect(combineReservations([feed, { ...channel, status: 'cancelled' }], null)?.status).toBe(
      'cancelled',
    );
  });

  it('takes the host’s word only for an unclear entry', () => {
    const unclear = { ...feed, status: 'unconfirmed' as const };
    expect(combineReservations([unclear], null)?.status).toBe('unconfirmed');
    expect(combineReservations([unclear], true)?.status).toBe('confirmed');
    expect(combineReservations([unclear], false)?.status).toBe('dismissed');
    expect(combineReservations([{ ...feed, status: 'cancelled' }], true)?.status).toBe('cancelled');
  });

  it('is joined on its dates, unless it is the same source’s, cancelled or vanishing', () => {
    const fromFeed = { sourceId: 'feed', source: 'airbnb' as const, missedPolls: 0 };
    const stay: MatchableStay = { days, status: 'confirmed', reservations: [fromFeed] };
    const sent = { days, sourceId: 'pms', source: 'hostaway', status: 'confirmed' } as const;
    const on = (arrival: string, departure: string) => ({ ...sent, days: { arrival, departure } });
    expect(findSameStay([stay], sent)).toBe(stay);
    expect(findSameStay([stay], on('2027-03-10', '2027-03-16'))).toBe(stay);
    expect(findSameStay([stay], on('2027-03-14', '2027-03-16'))).toBeUndefined();
    expect(findSameStay([stay], { ...sent, sourceId: 'feed' })).toBeUndefined();
    expect(findSameStay([{ ...stay, status: 'cancelled' }], sent)).toBeUndefined();
    const vanishing = { ...stay, reservations: [{ ...fromFeed, missedPolls: 1 }] };
    expect(findSameStay([vanishing], sent)).toBeUndefined();
  });
});

describe('a stay’s window', () => {
  it('uses the property’s times across a clock change', () => {
    const dates = { arrival: '2027-03-27', departure: '2027-03-29' };
    expect(stayWindow(dates, DEFAULT_STAY_SETTINGS, 'Europe/Paris')).toEqual({
      checkIn: new Date('2027-03-27T15:00+01:00'),
      checkOut: new Date('2027-03-29T11:00+02:00'),
      tellAt: new Date('2027-03-26T15:00+01:00'),
    });
  });

  it('reads offsets as days at the property', () => {
    const dates = { arrival: '2027-03-10T23:30:00Z', departure: '2027-03-12T20:00:00+01:00' };
    expect(stayDays(dates, 'Asia/Tokyo')).toEqual({
      arrival: '2027-03-11',
      departure: '2027-03-13',
    });
  });

  it('always ends after it starts', () => {
    const day = (offset: number) =>
      new Date(Date.UTC(2027, 0, 1 + offset)).toISOString().slice(0, 10);
    const time = fc.constantFrom('00:00', '02:30', '11:00', '23:59');
    const zone = fc.constantFrom('Europe/Paris', 'America/Santiago', 'Australia/Lord_Howe');
    fc.assert(
      fc.property(fc.nat(365), fc.nat(2), time, time, zone, (start, nights, from, to, timezone) => {
        const { checkIn, checkOut } = stayWindow(
          { arrival: day(start), departure: day(start + nights) },
          { checkInTime: from, checkOutTime: to, leadHours: 0 },
          timezone,
        );
        expect(checkOut.getTime()).toBeGreaterThan(checkIn.getTime());
      }),
      seeded,
    );
  });
});

describe('a stay’s code', () => {
  const now = new Date('2027-03-01T00:00Z');
  const future = new Date('2027-03-14T11:00Z');

  it('is given up after three missed polls, unless the stay had begun', () => {
    expect(afterMissedPoll({ missedPolls: 1, checkIn: future }, now).cancelled).toBe(false);
    expect(afterMissedPoll({ missedPolls: 2, checkIn: future }, now).cancelled).toBe(true);
    expect(afterMissedPoll({ missedPolls: 0, checkIn: now }, future).missedPolls).toBe(0);
  });

  it.each([
    ['confirmed', null, 'b1', 'create'],
    ['confirmed', null, null, 'none'],
    ['unconfirmed', null, 'b1', 'none'],
    ['confirmed', 'active', 'b1', 'update'],
    ['confirmed', 'active', 'b2', 'replace'],
    ['cancelled', 'active', 'b1', 'revoke'],
    ['confirmed', 'used', 'b2', 'none'],
    ['confirmed', 'revoked', 'b1', 'none'],
    ['confirmed', 'revoked', 'b2', 'create'],
  ] as const)('%s stay, %s code, booking %s: %s', (status, codeStatus, bookingId, move) => {
    const code = codeStatus && { bookingId: 'b1', status: codeStatus };
    expect(nextCodeMove({ status, checkOut: future, code }, bookingId, now)).toBe(move);
  });
});

describe('a pass’s language', () => {
  it.each([
    ['pt-BR', 'pt'],
    ['DE_at', 'de'],
    ['ja', 'en'],
  ])('reads %s as %s', (tag, language) => expect(nearestLanguage(tag)).toBe(language));

  it.each([
    ['fr', 'it', '+4915123456789', 'fr'],
    [null, 'it', '+4915123456789', 'it'],
    [null, null, '+4915123456789', 'de'],
    [null, null, '+5511961234567', 'pt'],
    [null, null, '+819012345678', 'en'],
    [null, null, null, 'en'],
  ] as const)(
    'for guest %s, property %s and phone %s is %s',
    (guestLanguage, chosen, guestPhone, language) => {
      expect(passLanguage({ guestLanguage, guestPhone }, chosen)).toBe(language);
    },
  );
});
