import { randomUUID } from 'node:crypto';
import {
  confirmEmailChange,
  dismissChecklist,
  exportMyData,
  getChecklist,
  listDevices,
  requestEmailChange,
  signOutDevice,
  signOutOtherDevices,
  updateProfile,
} from '@latchway/shared/contracts/account';
import { createApiKey } from '@latchway/shared/contracts/api-keys';
import { getMe, verifySignInCode } from '@latchway/shared/contracts/auth';
import { toggleKey } from '@latchway/shared/contracts/fobs';
import { getKey, updateKey } from '@latchway/shared/contracts/keys';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addCode, addKey, openShop, reserve, storeKeys } from '../../../test/bookings.ts';
import { Client, startServer, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const newEmail = () => `${randomUUID()}@example.org`;
const lastCodeTo = async (email: string) =>
  /\b\d{6}\b/.exec((await server.outbox(email))[0].body)![0];

describe('the profile', () => {
  test('keeps a name as one line of text, and shows it on held keys', async () => {
    const manager = await server.signUp('office');
    const { id } = await addKey(manager);
    await manager.call(toggleKey, { id });
    const { name } = await manager.call(updateProfile, { name: '=1+1\r\nBcc: <script>' });
    expect(name).toBe('=1+1 Bcc: <script>');
    expect((await manager.call(getKey, { id })).holderName).toBe(name);
  });

  test('saves a phone as E.164, refuses a bad one, and clears it', async () => {
    const host = await server.signUp();
    expect((await host.call(updateProfile, { phone: '+1 (202) 555-0123' })).phone).toBe(
      '+12025550123',
    );
    expect((await host.attempt(updateProfile, { phone: '12' })).body.details.fields.phone).toMatch(
      /phone/,
    );
    expect((await host.call(updateProfile, {})).phone).toBe('+12025550123');
    expect((await host.call(updateProfile, { phone: null })).phone).toBeNull();
  });
});

describe('a change of email', () => {
  test('waits for the code at the new address, tells the old one, and ends other sessions', async () => {
    const host = await server.signUp();
    const [old, email] = [host.user.email, newEmail()];
    const elsewhere = await server.signIn(old);
    await host.call(requestEmailChange, { email });
    expect((await host.call(getMe)).email).toBe(old);

    expect(
      (await host.call(confirmEmailChange, { email, code: await lastCodeTo(email) })).email,
    ).toBe(email);
    expect((await server.outbox(old))[0].body).toContain(email);
    expect((await elsewhere.attempt(getMe)).status).toBe(401);
    expect((await server.signIn(email)).user.id).toBe(host.user.id);
    expect((await server.signIn(old)).user.id).not.toBe(host.user.id);
  });

  test('has a code that serves no other person and no sign-in', async () => {
    const [host, other, email] = [await server.signUp(), await server.signUp(), newEmail()];
    await host.call(requestEmailChange, { email });
    const code = await lastCodeTo(email);
    expect((await other.attempt(confirmEmailChange, { email, code })).body.code).toBe('wrong_code');
    expect((await server.anonymous.attempt(verifySignInCode, { email, code })).body.code).toBe(
      'wrong_code',
    );
  });

  test('says that an address is taken only to someone who can read its mail', async () => {
    const [
      host,
      {
        user: { email },
      },
    ] = [await server.signUp(), await server.signUp()];
    expect((await host.attempt(requestEmailChange, { email })).status).toBe(200);
    expect(
      (await host.attempt(confirmEmailChange, { email, code: await lastCodeTo(email) })).body.code,
    ).toBe('email_taken');
  });
});

test('a device is listed by name and signed out from another, stream and all', async () => {
  const laptop = await server.signUp();
  const { token } = await server.anonymous.call(
    verifySignInCode,
    { email: laptop.user.email, code: '123456' },
    { 'user-agent': 'Mozilla/5.0 (Android 15; Mobile; rv:140.0) Gecko/140.0 Firefox/140.0' },
  );
  const phone = new Client(server.url, token);
  const stream = await phone.listen();
  const { items } = await laptop.call(listDevices);
  expect(items).toMatchObject([
    { isCurrent: true },
    { isCurrent: false, name: 'Firefox, Android' },
  ]);

  expect((await (await server.signUp()).attempt(signOutDevice, { id: items[1].id })).status).toBe(
    404,
  );
  await laptop.call(signOutDevice, { id: items[1].id });
  await expect.poll(() => stream.hasEnded, { timeout: 20_000 }).toBe(true);
  expect((await phone.attempt(getMe)).status).toBe(401);

  await server.signIn(laptop.user.email);
  await laptop.call(signOutOtherDevices);
  expect((await laptop.call(listDevices)).items).toMatchObject([{ isCurrent: true }]);
});

test('the checklist follows what the person has done', async () => {
  const person = await server.signUp('both');
  const nothingYet = {
    isDismissed: false,
    propertyId: null,
    keyId: null,
    hasBooking: false,
    hasFob: false,
    hasMovedKey: false,
  };
  expect(await person.call(getChecklist)).toEqual(nothingYet);

  const { id, propertyId } = await addKey(person);
  expect(await person.call(getChecklist)).toEqual({ ...nothingYet, propertyId, keyId: id });
  await person.call(toggleKey, { id });
  await reserve(person, await openShop(server));
  await person.call(dismissChecklist);
  const onAnotherDevice = await server.signIn(person.user.email);
  expect(await onAnotherDevice.call(getChecklist)).toMatchObject({
    hasBooking: true,
    hasMovedKey: true,
    hasFob: false,
    isDismissed: true,
  });
});

test('the export holds the person’s records, and no secret or stranger’s record', async () => {
  const [host, stranger] = [await server.signUp(), await server.signUp()];
  await addKey(stranger, 'A stranger’s key');
  const booking = await storeKeys(host, await openShop(server));
  const { code, passUrl } = await addCode(host, booking);
  const apiKey = await host.call(createApiKey, { name: 'Script' });
  await host.call(updateKey, { id: booking.keyId, label: 'Side gate' });

  const data = await host.call(exportMyData);
  expect(data.profile.email).toBe(host.user.email);
  expect(data.records).toMatchObject({
    keys: [{ label: 'Side gate' }],
    bookings: [{ status: 'stored' }],
    payments: [{ plan: 'weekly' }],
    apiKeys: [{ name: 'Script' }],
  });
  expect(data.records.events.map(({ type }) => type)).toContain('drop_off');
  const text = JSON.stringify(data);
  for (const secret of [
    `"${code}"`,
    passUrl.split('/').at(-1),
    apiKey.token,
    'stranger’s',
    'Hash"',
    '"sealed',
  ]) {
    expect(text).not.toContain(secret);
  }
  expect((await new Client(server.url, apiKey.token).attempt(exportMyData)).status).toBe(403);
});
