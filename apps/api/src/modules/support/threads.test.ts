import {
  closeThread,
  listMyMessages,
  listThreadMessages,
  listThreads,
  replyToThread,
  writeToSupport,
} from '@latchway/shared/contracts/support';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addCode, openShop, storeKeys } from '../../../test/bookings.ts';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
let agent: Client;

beforeAll(async () => {
  server = await startServer();
  agent = await server.signIn('support@example.com');
});
afterAll(() => server.stop());

const waiting = async (preview: string) =>
  (await agent.call(listThreads)).items.find((thread) => thread.preview === preview);
const post = (passUrl: string, fields: Record<string, string>) =>
  fetch(`${passUrl}/help`, { method: 'POST', body: new URLSearchParams(fields) });

async function newPass(fields = {}) {
  const [host, shop] = await Promise.all([server.signUp(), openShop(server)]);
  return addCode(host, await storeKeys(host, shop), fields);
}

it('carries a host’s message to the inbox, and the reply back and by email', async () => {
  const [host, stranger] = await Promise.all([server.signUp(), server.signUp()]);
  await host.call(writeToSupport, { body: 'Where is my key?' });
  const { id } = (await waiting('Where is my key?'))!;
  await agent.call(replyToThread, { id, body: 'In slot 4.' });

  expect((await host.call(listMyMessages)).items.map(({ author, body }) => [author, body])).toEqual(
    [
      ['agent', 'In slot 4.'],
      ['customer', 'Where is my key?'],
    ],
  );
  expect(await server.outbox(host.user.email)).toContainEqual(
    expect.objectContaining({ channel: 'email', body: expect.stringContaining('In slot 4.') }),
  );
  expect((await stranger.call(listMyMessages)).items).toEqual([]);
  expect((await stranger.attempt(listThreadMessages, { id })).status).toBe(403);

  await agent.call(closeThread, { id });
  await host.call(writeToSupport, { body: 'One more thing' });
  expect((await waiting('One more thing'))?.id).toBe(id);
});

it('takes a guest’s message from their pass, and shows the reply there', async () => {
  const { passUrl, bookingId } = await newPass({ recipientEmail: 'ana@example.org' });
  const page = await (await post(passUrl, { body: 'The shop is <dark>', email: '' })).text();
  expect(page).toContain('The shop is &lt;dark&gt;');

  const thread = (await waiting('The shop is <dark>'))!;
  expect(thread).toMatchObject({ name: 'Ana Guest', email: 'ana@example.org', bookingId });
  await agent.call(replyToThread, { id: thread.id, body: 'Ring the night bell.' });
  expect(await (await fetch(passUrl)).text()).toContain('Read support’s reply');
  expect(await (await fetch(`${passUrl}/help`)).text()).toContain('Ring the night bell.');
  expect((await server.outbox('ana@example.org'))[0]!.body).toContain(`${passUrl}/help`);
});

it('mails the reply, but not the pass, to an address that the guest typed', async () => {
  const { passUrl } = await newPass();
  await post(passUrl, { body: 'Running late', email: 'Typo@Example.org' });
  await agent.call(replyToThread, { id: (await waiting('Running late'))!.id, body: 'No problem.' });
  const [mail] = await server.outbox('typo@example.org');
  expect(mail!.body).toContain('No problem.');
  expect(mail!.body).not.toContain(passUrl);
});

it('keeps what a guest typed when it cannot be sent', async () => {
  const { passUrl } = await newPass();
  const response = await post(passUrl, { body: 'Help </textarea>', email: 'nope' });
  expect(response.status).toBe(400);
  expect(await response.text()).toContain('>Help &lt;/textarea&gt;</textarea>');
  expect((await post(passUrl, {})).status).toBe(400);

  const flood = await Promise.all(
    Array.from({ length: 32 }, () => post(passUrl, { body: 'Hello?' })),
  );
  expect(flood.filter(({ status }) => status === 429)).toHaveLength(2);
});
