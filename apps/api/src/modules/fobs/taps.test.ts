import { randomUUID } from 'node:crypto';
import {
  changeDueTime,
  logOutKey,
  markKeyFound,
  markKeyLost,
  moveKeys,
  toggleKey,
} from '@latchway/shared/contracts/fobs';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openCabinet, type Cabinet } from '../../../test/cabinet.ts';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';
import { HOUR, MINUTE } from '../../infra/clock.ts';

let server: TestServer;
let office: Cabinet;
let ana: Client;
let ben: Client;

beforeAll(async () => {
  server = await startServer();
  office = await openCabinet(server);
  ana = await office.addStaff('Ana');
  ben = await office.addStaff('Ben');
});
afterAll(() => server.stop());

const fromNow = (ms: number) => server.clock.after(ms).toISOString();
const story = async (key: { id: string }) =>
  (await office.log(key)).map(({ type, partyName }) => `${type} ${partyName}`);

describe('a tap', () => {
  it('books the key out in the tapper’s name and logs it; the next books it in', async () => {
    const { id } = await office.addKey('Front door');
    const out = await ana.call(toggleKey, { id });
    expect(await office.read({ id })).toMatchObject({
      status: 'out',
      holderType: 'user',
      holderId: ana.user.id,
      holderName: 'Ana',
      dueAt: out.dueAt,
    });
    expect(Date.parse(out.dueAt!) - Date.parse(out.tap.at)).toBe(24 * HOUR);
    expect(await office.log({ id })).toMatchObject([{ type: 'out', actorId: ana.user.id }]);

    expect(await ana.call(toggleKey, { id })).toMatchObject({
      status: 'in_office',
      holderId: null,
      dueAt: null,
    });
    expect(await story({ id })).toEqual(['out Ana', 'in Ana']);
  });

  it('transfers a colleague’s key and logs both halves', async () => {
    const { id } = await office.addKey('Back door');
    await ana.call(toggleKey, { id });
    expect(await ben.call(toggleKey, { id })).toMatchObject({
      holderName: 'Ben',
      tap: { outcome: 'transfer', previousHolderName: 'Ana' },
    });
    expect(await story({ id })).toEqual(['out Ana', 'in Ana', 'out Ben']);
  });

  it('gives the first answer again for a repeated id, even at the same moment', async () => {
    const { id } = await office.addKey('Shed');
    const tap = { id, tapId: randomUUID() };
    const answers = await Promise.all(Array.from({ length: 6 }, () => ana.call(toggleKey, tap)));
    await ben.call(toggleKey, { id });
    for (const answer of [...answers, await ana.call(toggleKey, tap)])
      expect(answer).toEqual(answers[0]);
    expect(await story({ id })).toEqual(['out Ana', 'in Ana', 'out Ben']);
  });

  it('logs a late tap at its own time and leaves the key with the later tapper', async () => {
    const { id } = await office.addKey('Garage');
    const at = fromNow(-2 * HOUR);
    await ben.call(toggleKey, { id, at: fromNow(-HOUR), intent: 'out' });
    expect(await ana.call(toggleKey, { id, at, intent: 'out' })).toMatchObject({
      holderName: 'Ben',
      tap: { outcome: 'late', at },
    });
    expect(await story({ id })).toEqual(['out Ana', 'out Ben']);
  });

  it('takes a time in the future as now', async () => {
    const { id } = await office.addKey('Gate');
    const { tap } = await ana.call(toggleKey, { id, at: fromNow(48 * HOUR) });
    expect(tap.at <= fromNow(0)).toBe(true);
  });

  it('is refused for a lost key, and stays refused when repeated after it is found', async () => {
    const { id } = await office.addKey('Meter box');
    await ana.call(toggleKey, { id });
    await ana.call(markKeyLost, { id, note: 'On the bus' });
    const tap = { id, tapId: randomUUID() };
    const refused = {
      status: 409,
      body: { code: 'key_lost', reason: expect.stringContaining('Meter box') },
    };
    expect(await ben.attempt(toggleKey, tap)).toMatchObject(refused);

    expect(await ben.call(markKeyFound, { id })).toMatchObject({ status: 'in_office' });
    expect(await ben.attempt(toggleKey, tap)).toMatchObject(refused);
    expect(await story({ id })).toEqual(['out Ana', 'lost Ana', 'found null']);
  });

  it('finds no key of another office, and refuses bad input', async () => {
    const { id } = await office.addKey('Loft');
    const stranger = await server.signUp('office');
    expect((await stranger.attempt(toggleKey, { id })).status).toBe(404);
    for (const body of [{ at: 'yesterday' }, { intent: 'up' }, { tapId: 'a\0' }]) {
      expect((await ana.http('POST', `/keys/${id}/toggle`, body)).status).toBe(400);
    }
    expect(await office.log({ id })).toEqual([]);
  });

  it('ends with the latest tap’s holder, each tap logged once, however several phones deliver them', async () => {
    const phones = [ana, ben, office.manager];
    const tap = fc.record({
      phone: fc.nat(2),
      intent: fc.constantFrom('out' as const, 'in' as const),
      minutesAgo: fc.integer({ min: 1, max: 600 }),
    });
    const deliveries = fc
      .uniqueArray(tap, { minLength: 2, maxLength: 7, selector: ({ minutesAgo }) => minutesAgo })
      .chain((taps) => fc.shuffledSubarray([...taps, ...taps], { minLength: taps.length * 2 }));

    const check = fc.asyncProperty(deliveries, fc.boolean(), async (sent, allAtOnce) => {
      const { id } = await office.addKey('Shared');
      const now = server.clock.now().getTime();
      const timeOf = ({ minutesAgo }: (typeof sent)[number]) =>
        new Date(now - minutesAgo * MINUTE).toISOString();
      const deliver = (each: (typeof sent)[number]) =>
        phones[each.phone]!.call(toggleKey, {
          id,
          tapId: `${id}/${each.minutesAgo}`,
          at: timeOf(each),
          intent: each.intent,
        });
      if (allAtOnce) await Promise.all(sent.map(deliver));
      else for (const each of sent) await deliver(each);

      const taps = [...new Set(sent)].sort((a, b) => b.minutesAgo - a.minutesAgo);
      const latest = taps.at(-1)!;
      expect((await office.read({ id })).holderId).toBe(
        latest.intent === 'out' ? phones[latest.phone]!.user.id : null,
      );
      // A transfer also logs the last holder's return, at the same moment.
      const logged = (await office.log({ id })).filter(
        (event, index, log) =>
          !(
            event.type === 'in' &&
            log[index + 1]?.type === 'out' &&
            log[index + 1]?.at === event.at
          ),
      );
      expect(logged.map(({ type, at, actorId }) => [type, at, actorId])).toEqual(
        taps.map((each) => [each.intent, timeOf(each), phones[each.phone]!.user.id]),
      );
    });
    await fc.assert(check, { seed: 9, numRuns: 25 });
  }, 180_000);
});

describe('logging out to a contact', () => {
  it('records the holder, due time and note, and lets the due time move', async () => {
    const [{ id }, contact] = await Promise.all([
      office.addKey('Boiler room'),
      office.addContact('Dev Plumbing'),
    ]);
    const dueAt = fromNow(3 * HOUR);
    await ana.call(logOutKey, { id, contactId: contact.id, dueAt, note: 'Annual service' });
    expect(await office.read({ id })).toMatchObject({
      status: 'out',
      holderType: 'contact',
      holderId: contact.id,
      dueAt,
    });
    expect(await office.log({ id })).toMatchObject([
      { type: 'out', actorName: 'Ana', partyName: 'Dev Plumbing', note: 'Annual service' },
    ]);

    const later = fromNow(30 * HOUR);
    await ana.call(changeDueTime, { id, dueAt: later });
    expect(await office.read({ id })).toMatchObject({ holderId: contact.id, dueAt: later });
    await ana.call(toggleKey, { id, intent: 'in' });
    expect((await ana.attempt(changeDueTime, { id, dueAt })).body.code).toBe('key_not_out');
  });

  it('refuses another office’s contact, and a personal key', async () => {
    const [key, personal, own, other] = await Promise.all([
      office.addKey('Bin store'),
      office.addKey('My flat', { personal: true }),
      office.addContact('Ours'),
      openCabinet(server).then((rival) => rival.addContact('Theirs')),
    ]);
    const logOut = (id: string, contactId: string) =>
      office.manager.attempt(logOutKey, { id, contactId, dueAt: fromNow(HOUR) });
    expect((await logOut(key.id, other.id)).status).toBe(404);
    expect((await logOut(personal.id, own.id)).body.code).toBe('not_an_office_key');
  });
});

it('moves many keys at once and names those that stayed', async () => {
  const [one, two, lost] = await Promise.all([
    office.addKey('One'),
    office.addKey('Two'),
    office.addKey('Three'),
  ]);
  const contact = await office.addContact('Clean Team');
  await ana.call(markKeyLost, { id: lost.id });
  const keyIds = [one.id, two.id, two.id, lost.id, randomUUID()];

  const { moved, refused } = await ana.call(moveKeys, {
    keyIds,
    intent: 'out',
    contactId: contact.id,
    dueAt: fromNow(HOUR),
  });
  expect([moved, refused.map(({ code }) => code).sort()]).toEqual([2, ['key_lost', 'not_found']]);
  await ben.call(moveKeys, { keyIds, intent: 'in' });
  expect(await story(two)).toEqual(['out Clean Team', 'in Clean Team']);
});
