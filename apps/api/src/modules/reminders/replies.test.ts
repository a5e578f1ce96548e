import { decideContactReply, listContactReplies } from '@latchway/shared/contracts/contact-replies';
import { logOutKey, toggleKey } from '@latchway/shared/contracts/fobs';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openCabinet } from '../../../test/cabinet.ts';
import { startServer, type TestServer } from '../../../test/harness.ts';
import { DAY, HOUR } from '../../infra/clock.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

async function chasedContact() {
  const office = await openCabinet(server);
  const [key, contact] = await Promise.all([
    office.addKey('<i>Roof</i>'),
    office.addContact('Rita'),
  ]);
  const dueAt = server.clock.after(-HOUR).toISOString();
  await office.manager.call(logOutKey, { id: key.id, contactId: contact.id, dueAt });
  await server.runJobs();
  const latestText = async () => (await server.outbox(contact.phone!))[0]!.body;
  const link = server.url + /\/r\/\S+/.exec(await latestText())![0];
  return {
    ...office,
    key,
    link,
    latestText,
    reply: (fields: Record<string, string>) =>
      fetch(link, { method: 'POST', body: new URLSearchParams(fields) }),
    waiting: async () => (await office.manager.call(listContactReplies)).items,
  };
}

it('books the key in only when a manager confirms that it is back', async () => {
  const { key, link, reply, waiting, read, manager, addStaff } = await chasedContact();
  const page = await (await fetch(link)).text();
  expect(page).toContain('&lt;i&gt;Roof');
  expect(page).not.toContain('Mill');

  expect(await (await reply({ answer: 'returned', note: 'In the letterbox' })).text()).toContain(
    'will confirm it',
  );
  expect((await read(key)).status).toBe('out');
  const [said] = await waiting();
  expect(said).toMatchObject({ kind: 'returned', contactName: 'Rita', note: 'In the letterbox' });

  const decision = { id: said!.id, confirm: true };
  expect((await (await addStaff('Ana')).attempt(decideContactReply, decision)).status).toBe(403);
  expect((await (await server.signUp('office')).attempt(decideContactReply, decision)).status).toBe(
    404,
  );
  await manager.call(decideContactReply, decision);
  expect((await read(key)).status).toBe('in_office');
  expect((await fetch(link)).status).toBe(404);
});

it('moves the due time once more time is allowed, and tells the contact either way', async () => {
  const { key, reply, waiting, read, manager, latestText } = await chasedContact();
  await reply({ answer: '7' });
  await manager.call(decideContactReply, { id: (await waiting())[0]!.id, confirm: false });
  expect(await latestText()).toContain("can't give you more time");
  expect((await read(key)).remindersSent).toBe(1);

  await reply({ answer: '3' });
  const [asked] = await waiting();
  expect(Date.parse(asked!.requestedDueAt!) - Date.parse(asked!.repliedAt)).toBe(3 * DAY);
  await manager.call(decideContactReply, { id: asked!.id, confirm: true });
  expect(await read(key)).toMatchObject({ dueAt: asked!.requestedDueAt, remindersSent: 0 });
  expect(await latestText()).toContain('you can keep the key');
  expect(await waiting()).toEqual([]);
});

it('drops a reply once the key has moved', async () => {
  const { key, reply, waiting, read, manager } = await chasedContact();
  await reply({ answer: 'returned' });
  const [said] = await waiting();
  await manager.call(toggleKey, { id: key.id });
  expect(await waiting()).toEqual([]);
  expect(
    (await manager.attempt(decideContactReply, { id: said!.id, confirm: true })).body.code,
  ).toBe('reply_settled');
  expect((await read(key)).holderName).toBe('Maya');
});

it('refuses an altered link, a bad answer and a flood', async () => {
  const { link, reply } = await chasedContact();
  expect((await fetch(`${link.slice(0, -4)}AAAA`)).status).toBe(404);
  expect((await fetch(`${server.url}/r/nonsense`)).status).toBe(404);
  expect((await reply({ answer: '365' })).status).toBe(400);
  const statuses = [];
  for (let count = 0; count < 6; count++) statuses.push((await reply({ answer: '1' })).status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});
