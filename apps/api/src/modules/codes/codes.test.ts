import {
  cancelBooking,
  issueRetrievalCode,
  restartBooking,
} from '@latchway/shared/contracts/bookings';
import {
  checkCodeWindow,
  createCollectionCode,
  getCollectionCode,
  listCollectionCodes,
  revokeCollectionCode,
  sendCollectionCode,
  updateCollectionCode,
} from '@latchway/shared/contracts/codes';
import { releaseKeys } from '@latchway/shared/contracts/counter';
import { everyDay } from '@latchway/shared/contracts/hours';
import { cancelPlan } from '@latchway/shared/contracts/plans';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { addCode, openShop, PROPERTY_ADDRESS, reserve, storeKeys } from '../../../test/bookings.ts';
import { startServer, type TestServer } from '../../../test/harness.ts';
import { DAY } from '../../infra/clock.ts';
import { StoreCodesService } from '../bookings/store-codes.service.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ env: { SMS_DAILY_CAP_DESTINATION: '2' } });
});
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

async function stay(plan: 'weekly' | 'single' = 'weekly') {
  const [host, shop] = [await server.signUp(), await openShop(server)];
  return { host, shop, booking: await storeKeys(host, shop, plan) };
}

it('texts and emails all that a guest needs, and nothing of the property', async () => {
  server.clock.set('2027-06-01T09:00Z');
  const { host, booking } = await stay();
  const code = await addCode(host, booking, {
    recipientPhone: '+351 912 345 678',
    recipientEmail: 'Ana@Example.org',
    validFrom: '2027-06-04T15:00',
    validTo: '2027-06-07T11:00',
  });

  expect(code).toMatchObject({
    validFrom: '2027-06-04T15:00:00+01:00',
    usesLeft: 1,
    status: 'active',
  });
  expect(code.passUrl).toMatch(/\/p\/[\w-]{32}$/);
  const [sms] = await server.outbox('+351912345678');
  const [email] = await server.outbox('ana@example.org');
  for (const { body } of [sms!, email!]) {
    for (const fact of [
      code.code,
      'Lantern Stores',
      '2 Market Row',
      '4 Jun, 15:00',
      '7 Jun, 11:00',
      '+12025550123',
      code.passUrl,
    ]) {
      expect(body).toContain(fact);
    }
    expect(body).not.toContain(PROPERTY_ADDRESS);
    expect(body).not.toContain('Mews');
  }
  expect(sms!.body).toBe(code.shareText);
});

it('writes to the guest in their own language', async () => {
  const { host, booking } = await stay();
  const { code } = await addCode(host, booking, { recipientPhone: '+33612345678', language: 'fr' });
  expect((await server.outbox('+33612345678'))[0]?.body).toContain(`Votre code Latchway : ${code}`);
});

it('shows the sender a held message with its reason', async () => {
  const { host, booking } = await stay();
  const { id, deliveries } = await addCode(host, booking, {
    recipientPhone: '+12025550177',
    send: false,
  });
  expect(deliveries).toEqual([]);
  const send = async () => (await host.call(sendCollectionCode, { id, channel: 'sms' })).deliveries;

  expect(await send()).toMatchObject([{ channel: 'sms', status: 'sent' }]);
  await send();
  expect(await send()).toMatchObject([
    { status: 'held', reason: expect.stringContaining('too many') },
  ]);
  expect((await host.attempt(sendCollectionCode, { id, channel: 'email' })).body.code).toBe(
    'no_address',
  );
});

it('reads times on the store’s clock across a clock change', async () => {
  server.clock.set('2027-03-20T09:00Z');
  const { host, booking } = await stay();
  const times = async (validFrom: string, validTo: string) => {
    const code = await addCode(host, booking, { validFrom, validTo });
    return [code.validFrom, code.validTo];
  };

  expect(await times('2027-03-28T01:30', '2027-10-31T01:30')).toEqual([
    '2027-03-28T02:30:00+01:00',
    '2027-10-31T01:30:00+00:00',
  ]);
  expect(await times('2027-10-31T01:30:00', '2027-11-01T09:00+11:00')).toEqual([
    '2027-10-31T01:30:00+01:00',
    '2027-10-31T22:00:00+00:00',
  ]);
});

it('refuses input that could not work, naming the field', async () => {
  const { host, booking } = await stay('single');
  const faultOf = async (fields: object) => {
    const input = { bookingId: booking.id, recipientName: 'Ana', reusable: false, ...fields };
    const { status, body } = await host.attempt(createCollectionCode, input);
    return `${status} ${Object.keys(body.details.fields)}`;
  };

  expect(await faultOf({ reusable: true })).toBe('400 reusable');
  expect(await faultOf({ recipientPhone: '07400 123456' })).toBe('400 recipientPhone');
  expect(await faultOf({ validFrom: '2030-02-02T10:00', validTo: '2030-02-01T10:00' })).toBe(
    '400 validTo',
  );
  expect(await faultOf({ validFrom: '2030-02-30T10:00' })).toBe('400 validFrom');
  expect(await faultOf({ dailyEarliest: '24:00' })).toBe('400 dailyEarliest');
});

it('extends an expired code with the same digits, and stops a revoked one for good', async () => {
  const { host, shop, booking } = await stay();
  const validTo = server.clock.after(DAY).toISOString();
  const { id, code, passUrl } = await addCode(host, booking, {
    validTo,
    reusable: true,
    recipientEmail: 'cleo@example.org',
  });
  const entry = { storeId: shop.storeId, code };
  server.clock.advance(2 * DAY);
  expect((await host.call(getCollectionCode, { id })).status).toBe('expired');
  expect((await shop.partner.attempt(releaseKeys, entry)).body.code).toBe('code_expired');

  expect(await host.call(updateCollectionCode, { id, validTo: null })).toMatchObject({
    code,
    passUrl,
    status: 'active',
    reusable: true,
    recipientEmail: 'cleo@example.org',
  });
  expect((await host.call(revokeCollectionCode, { id })).status).toBe('revoked');
  expect((await shop.partner.attempt(releaseKeys, entry)).body.code).toBe('code_revoked');
  expect((await host.attempt(updateCollectionCode, { id, recipientName: 'Bo' })).status).toBe(409);
  expect((await host.attempt(sendCollectionCode, { id, channel: 'email' })).status).toBe(409);
});

it('hides codes from other tenants and makes none on a cancelled booking', async () => {
  const { host, booking } = await stay();
  const stranger = await server.signUp();
  const { id } = await addCode(host, booking);

  expect((await host.call(listCollectionCodes, { bookingId: booking.id })).items).toMatchObject([
    { id },
  ]);
  expect((await stranger.attempt(listCollectionCodes, { bookingId: booking.id })).status).toBe(404);
  expect((await stranger.attempt(revokeCollectionCode, { id })).status).toBe(404);
  await expect(addCode(stranger, booking)).rejects.toThrow('404');
  await host.call(cancelBooking, { id: booking.id });
  await expect(addCode(host, booking)).rejects.toThrow('409');
});

it('issues no digits that are live or resting at the store, whoever had them', async () => {
  const { host, shop, booking } = await stay();
  const retired = await addCode(host, booking);
  await host.call(revokeCollectionCode, { id: retired.id });
  const draw = vi.spyOn(server.app.get(StoreCodesService), 'drawDigits');
  const afterDrawing = async (digits: string) => {
    const neighbour = await server.signUp();
    draw.mockReturnValueOnce(digits);
    return (await reserve(neighbour, shop)).dropCode;
  };

  const live = await addCode(host, booking);
  expect(await afterDrawing(live.code)).not.toBe(live.code);
  server.clock.advance(89 * DAY);
  await server.runJobs();
  expect(await afterDrawing(retired.code)).not.toBe(retired.code);
  server.clock.advance(2 * DAY);
  await server.runJobs();
  expect(await afterDrawing(retired.code)).toBe(retired.code);
  draw.mockRestore();
});

it('warns the editor of a closed store and of a daily earliest time', async () => {
  server.clock.set('2027-06-01T09:00Z');
  const host = await server.signUp();
  const shop = await openShop(server, {
    open24h: false,
    hours: everyDay({ open: '07:00', close: '23:00' }),
  });
  const { id } = await reserve(host, shop);

  expect(
    (await host.call(checkCodeWindow, { id, validFrom: '2027-06-03T01:00' })).warnings,
  ).toEqual([{ kind: 'closed_at_start', at: '2027-06-03T07:00:00+01:00' }]);
  expect((await host.call(checkCodeWindow, { id, dailyEarliest: '14:00' })).warnings).toMatchObject(
    [{ kind: 'refuses_night_arrival' }],
  );
});

const mailTo = async (to: string) => (await server.outbox(to)).map(({ body }) => body);
const withdrawalsTo = async (to: string) =>
  (await mailTo(to)).filter((body) => body.includes('no longer works'));

it('tells a collector once that their code was revoked, only where it was sent', async () => {
  const { host, booking } = await stay();
  const [recipientPhone, recipientEmail] = ['+12025550141', 'revoked@example.org'];
  const { id, code, passUrl } = await addCode(host, booking, {
    recipientPhone,
    recipientEmail,
    send: false,
  });
  await host.call(sendCollectionCode, { id, channel: 'sms' });
  await host.call(revokeCollectionCode, { id });
  await host.call(revokeCollectionCode, { id });
  await host.call(cancelBooking, booking);

  const texts = await withdrawalsTo(recipientPhone);
  expect(texts).toEqual([expect.stringContaining(code)]);
  expect(texts[0]).toContain('+12025550123');
  expect(texts[0]).not.toContain(passUrl);
  expect(await mailTo(recipientEmail)).toEqual([]);
});

it('tells collectors once when a booking stops, and sends their code again if it restarts', async () => {
  const { host, shop, booking } = await stay();
  const [awaited, past] = ['awaited@example.org', 'past@example.org'];
  const { id, passUrl } = await addCode(host, booking, { recipientEmail: awaited });
  const validTo = server.clock.after(DAY).toISOString();
  await addCode(host, booking, { recipientEmail: past, validTo });
  server.clock.advance(2 * DAY);

  await host.call(cancelBooking, booking);
  expect(await withdrawalsTo(awaited)).toHaveLength(1);
  await host.call(restartBooking, booking);
  expect((await mailTo(awaited)).filter((body) => body.includes(passUrl))).toHaveLength(2);

  await host.call(cancelBooking, booking);
  await host.call(revokeCollectionCode, { id });
  const { retrievalCode } = await host.call(issueRetrievalCode, booking);
  await shop.partner.call(releaseKeys, { storeId: shop.storeId, code: retrievalCode! });
  expect(await withdrawalsTo(awaited)).toHaveLength(2);
  expect(await mailTo(past)).toHaveLength(1);
});

it('tells the other collectors when one takes the keys for good', async () => {
  const { host, shop, booking } = await stay('single');
  const { code } = await addCode(host, booking, { recipientEmail: 'first@example.org' });
  await addCode(host, booking, { recipientEmail: 'second@example.org' });
  await shop.partner.call(releaseKeys, { storeId: shop.storeId, code });
  expect(await withdrawalsTo('first@example.org')).toEqual([]);
  expect(await withdrawalsTo('second@example.org')).toHaveLength(1);
});

it('tells a collector when the plan ends and resumes, however long ago the code was sent', async () => {
  const { host, shop, booking } = await stay();
  const cleaner = 'long-standing@example.org';
  const { passUrl } = await addCode(host, booking, { recipientEmail: cleaner, reusable: true });
  server.clock.advance(40 * DAY);
  await server.runJobs();
  expect(await mailTo(cleaner)).toEqual([]);

  await host.call(cancelPlan);
  server.clock.advance(8 * DAY);
  await server.runJobs();
  await server.runJobs();
  expect(await withdrawalsTo(cleaner)).toHaveLength(1);

  await reserve(host, shop);
  const [fresh, mistaken] = ['fresh@example.org', 'mistaken@example.org'];
  await addCode(host, booking, { recipientEmail: fresh });
  await host.call(revokeCollectionCode, await addCode(host, booking, { recipientEmail: mistaken }));
  await server.runJobs();
  await server.runJobs();
  expect(await mailTo(fresh)).toHaveLength(1);
  expect(await withdrawalsTo(mistaken)).toHaveLength(1);
  expect((await mailTo(cleaner)).filter((body) => body.includes(passUrl))).toHaveLength(1);
});
