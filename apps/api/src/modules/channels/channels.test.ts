import { disconnectChannel, listChannels, mapListing } from '@latchway/shared/contracts/channels';
import { listCollectionCodes } from '@latchway/shared/contracts/codes';
import {
  addCalendar,
  CHANNEL_PROVIDERS,
  listStays,
  syncCalendar,
  type ChannelProvider,
} from '@latchway/shared/contracts/stays';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  BODIES,
  CARD_NUMBER,
  connect,
  GUEST_PHONE,
  type ChannelEvent,
} from '../../../test/channel-events.ts';
import { feedOf } from '../../../test/feeds.ts';
import { startServer, type TestServer } from '../../../test/harness.ts';
import { reachMocks, startMock } from '../../../test/loopback.ts';
import { addFlat, dayIn, newRental, type Rental } from '../../../test/rentals.ts';

let server: TestServer;
let rental: Rental;
let booked: ChannelEvent;
let bookingId: string;
beforeAll(async () => {
  server = await startServer();
  reachMocks(server.app);
});
afterAll(() => server.stop());
beforeEach(async () => {
  rental = await newRental(server);
  bookingId = (await rental.storeKey()).id;
  const email = `guest-${rental.keyId}@example.org`;
  booked = {
    id: 41,
    listing: 7,
    status: 'new',
    arrival: dayIn(5),
    departure: dayIn(8),
    email,
    minute: 1,
  };
});

async function linked(provider: ChannelProvider) {
  const channel = await connect(rental.host, provider);
  await rental.host.call(mapListing, {
    id: channel.id,
    listingId: '7',
    propertyId: rental.propertyId,
  });
  return channel;
}
const liveCodes = async () =>
  (await rental.host.call(listCollectionCodes, { bookingId })).items.filter(
    ({ status }) => status === 'active',
  );
const channelState = async () => (await rental.host.call(listChannels)).items[0];

describe.each(CHANNEL_PROVIDERS)('%s', (provider) => {
  it('makes one code, moves it and revokes it, whatever repeats or comes late', async () => {
    const { send } = await linked(provider);
    const longer = {
      ...booked,
      status: 'changed',
      departure: dayIn(9),
      minute: 2,
    } as const;
    expect([await send(booked), await send(booked)]).toEqual(['applied', 'repeat']);
    const [code] = await liveCodes();
    expect(await rental.stays()).toMatchObject([
      {
        step: 'scheduled',
        guestName: 'Ana Silva',
        guestEmail: booked.email,
        guestPhone: GUEST_PHONE,
        checkIn: `${booked.arrival}T16:00:00+09:00`,
      },
    ]);

    expect([await send(longer), await send(booked)]).toEqual(['applied', 'stale']);
    expect(await liveCodes()).toMatchObject([
      { code: code!.code, validTo: `${longer.departure}T10:00:00+09:00` },
    ]);

    expect([await send({ ...longer, status: 'cancelled', minute: 3 }), await send(longer)]).toEqual(
      ['applied', 'stale'],
    );
    expect(await liveCodes()).toEqual([]);
    expect(await rental.notices()).toEqual(['stay_cancelled']);
    expect(
      JSON.stringify([
        await server.sql('select * from reservations'),
        await server.sql('select * from channels'),
      ]),
    ).not.toContain(CARD_NUMBER);
  });

  it('makes no code when the cancellation overtakes the booking', async () => {
    const { send } = await linked(provider);
    await send({ ...booked, status: 'cancelled', minute: 2 });
    expect(await send(booked)).toBe('stale');
    expect(await rental.stays()).toEqual([]);
  });

  it('refuses and reports wrong credentials and unreadable reservations', async () => {
    const { post } = await linked(provider);
    expect((await post(BODIES[provider](booked), { authentic: false })).status).toBe(401);
    expect(await channelState()).toMatchObject({ lastOutcome: 'bad_credentials' });
    for (const arrival of ['soon', dayIn(20)]) {
      expect((await post(BODIES[provider]({ ...booked, arrival }))).status).toBe(400);
    }
    expect(await channelState()).toMatchObject({ lastOutcome: 'unreadable' });
    expect(await rental.stays()).toEqual([]);
    // One notice a day for each kind of fault.
    expect(await rental.notices()).toEqual(['channel_refused', 'channel_refused']);
  });

  it('writes the pass in the guest’s language', async () => {
    const { send } = await linked(provider);
    await send({ ...booked, language: 'fr-CA' });
    expect(await liveCodes()).toMatchObject([{ language: 'fr' }]);
  });

  it('answers 200 to what is not a stay', async () => {
    const { post } = await linked(provider);
    const body = BODIES[provider](booked);
    const notAStay = {
      status: 'inquiry',
      'is-blocked-booking': true,
      reservation_status: { current: { category: 'request' } },
    };
    for (const payload of [
      {},
      { object: 'conversationMessage', action: 'message.created', data: {} },
      { ...body, data: { ...body.data, ...notAStay } },
    ]) {
      expect(await post(payload)).toEqual({ status: 200, outcome: 'ignored' });
    }
    expect(await rental.stays()).toEqual([]);
  });
});

it('holds an unlinked listing’s reservations until the host links it', async () => {
  const { id, send } = await connect(rental.host, 'smoobu');
  const longer = { ...booked, status: 'changed', departure: dayIn(9), minute: 2 } as const;
  expect([await send(longer), await send(booked)]).toEqual(['unmapped', 'stale']);
  expect(await channelState()).toMatchObject({
    url: null,
    listings: [{ listingId: '7', name: 'Loft by the canal', propertyId: null }],
  });
  expect(await rental.notices()).toEqual(['listing_unmapped']);

  const stranger = await server.signUp();
  const theirs = await addFlat(stranger);
  expect(
    (await rental.host.attempt(mapListing, { id, listingId: '7', propertyId: theirs.propertyId }))
      .status,
  ).toBe(404);
  expect(
    (await stranger.attempt(mapListing, { id, listingId: '7', propertyId: theirs.propertyId }))
      .status,
  ).toBe(404);
  await rental.host.call(mapListing, { id, listingId: '7', propertyId: rental.propertyId });
  expect(await liveCodes()).toMatchObject([{ validTo: `${longer.departure}T10:00:00+09:00` }]);
});

it.each(['linked', 'unlinked'])(
  'revokes the code when the guest moves to another, %s, listing',
  async (kind) => {
    const { id, send } = await linked('hostaway');
    const other = await addFlat(rental.host, 'Garden house');
    if (kind === 'linked')
      await rental.host.call(mapListing, { id, listingId: '8', propertyId: other.propertyId });
    await send(booked);
    await send({ ...booked, status: 'changed', listing: 8, minute: 2 });
    expect(await liveCodes()).toEqual([]);
    expect(
      (await rental.host.call(listStays)).items.map(({ propertyName }) => propertyName),
    ).toEqual(kind === 'linked' ? ['Garden house'] : []);
  },
);

it('takes the codes back when a listing’s link is corrected or removed', async () => {
  const { id, send } = await linked('smoobu');
  const other = await addFlat(rental.host, 'Garden house');
  const link = (propertyId: string | null) =>
    rental.host.call(mapListing, { id, listingId: '7', propertyId });
  const allStays = async () => (await rental.host.call(listStays)).items;
  await send(booked);
  const [first] = await liveCodes();
  await link(rental.propertyId);
  expect(await liveCodes()).toMatchObject([{ id: first!.id }]);

  await link(other.propertyId);
  expect(await liveCodes()).toEqual([]);
  expect(await allStays()).toMatchObject([{ propertyName: 'Garden house' }]);
  await link(null);
  expect(await allStays()).toEqual([]);
  await link(rental.propertyId);
  expect(await liveCodes()).toMatchObject([{ recipientEmail: booked.email }]);
});

it('revokes the code of a Hostaway reservation that is declined', async () => {
  const { post, send } = await linked('hostaway');
  await send(booked);
  const body = BODIES.hostaway({ ...booked, minute: 2 });
  await post({ ...body, data: { ...body.data, status: 'declined' } });
  expect(await liveCodes()).toEqual([]);
});

it.each(['feed', 'channel'])(
  'makes one code for a stay that arrives both ways, %s first',
  async (first) => {
    const airbnb = await startMock();
    onTestFinished(() => airbnb.close());
    airbnb.respond = (response) =>
      response.end(feedOf('airbnb', [{ uid: 'a', summary: 'Reserved', ...booked }]));
    const { send } = await linked('hospitable');
    if (first === 'channel') await send(booked);
    const calendar = await rental.host.call(addCalendar, {
      propertyId: rental.propertyId,
      url: airbnb.url,
    });
    await send(booked);
    expect(await rental.stays()).toMatchObject([
      { sources: ['airbnb', 'hospitable'], step: 'scheduled' },
    ]);
    const [code] = await liveCodes();
    expect(await liveCodes()).toMatchObject([{ recipientEmail: booked.email }]);

    // The feed still lists the cancelled stay when another guest takes the same nights.
    await send({ ...booked, status: 'cancelled', minute: 2 });
    await rental.host.call(syncCalendar, { id: calendar.id });
    expect(await liveCodes()).toEqual([]);
    await send({ ...booked, id: 42, minute: 3 });
    expect((await liveCodes()).map(({ id }) => id === code!.id)).toEqual([false]);
  },
);

it('makes one code from deliveries that arrive at the same moment', async () => {
  const channels = [await linked('hostaway'), await linked('smoobu')];
  await Promise.all([...channels, ...channels].map(({ send }) => send(booked)));
  expect(await liveCodes()).toHaveLength(1);
});

it('takes nothing once disconnected, and hands the codes already made to a new connection', async () => {
  const { id, post, send } = await linked('hostaway');
  await send(booked);
  await rental.host.call(disconnectChannel, { id });
  expect((await post(BODIES.hostaway(booked))).status).toBe(404);
  expect(await liveCodes()).toHaveLength(1);

  const again = await linked('hostaway');
  await again.send({ ...booked, status: 'cancelled', minute: 2 });
  expect(await liveCodes()).toEqual([]);
});
