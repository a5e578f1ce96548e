import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { requestSignInCode, verifySignInCode } from '@latchway/shared/contracts/auth';
import { createInvitation, listInvitations } from '@latchway/shared/contracts/invitations';
import smpp from 'smpp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startServer } from '../../../test/harness.ts';
import { startMailServer } from '../../../test/mail-server.ts';
import { DAY, MINUTE } from '../clock.ts';
import { Database } from '../database/database.ts';
import { gatewayTransport } from './gateway-transport.ts';
import { Outbox } from './outbox.ts';
import { Rejected } from './transport.ts';

const SCRIPTS = [
  'Code 123456 @ Café £5 {ok}',
  'Ключи ждут вас',
  '鍵は店にあります 🔑',
  'Código válido até às 14:00',
  `long ${'é€'.repeat(200)}`,
];

async function startSmsCentre() {
  let listener;
  const centre = {
    port: 0,
    received: [],
    async up() {
      listener = smpp.createServer((session) => {
        session.on('error', () => {});
        session.on('bind_transmitter', (pdu) =>
          session.send(
            pdu.response({ command_status: pdu.password === 'p@ss' ? 0 : smpp.ESME_RBINDFAIL }),
          ),
        );
        session.on('submit_sm', (pdu) => {
          if (pdu.destination_addr.endsWith('0199'))
            return session.send(pdu.response({ command_status: smpp.ESME_RINVDSTADR }));
          centre.received.push({ to: pdu.destination_addr, text: pdu.message_payload.message });
          session.send(pdu.response());
        });
      });
      await once(listener.listen(centre.port, '127.0.0.1'), 'listening');
      centre.port = listener.address().port;
    },
    async down() {
      [...listener.sessions].forEach((session) => session.destroy());
      await once(listener.close(), 'close');
    },
  };
  await centre.up();
  return centre;
}

describe('over SMTP and SMPP', () => {
  let server, mail, centre, outbox;
  beforeAll(async () => {
    [mail, centre] = await Promise.all([startMailServer(), startSmsCentre()]);
    const env = {
      SMTP_URL: `smtp://127.0.0.1:${mail.port}`,
      SMS_URL: `smpp://latchway:p%40ss@127.0.0.1:${centre.port}`,
      SMS_DAILY_CAP: '8',
      SMS_DAILY_CAP_NEW_ACCOUNT: '6',
      SMS_DAILY_CAP_DESTINATION: '5',
      LOG_LEVEL: 'silent',
    };
    server = await startServer({ env });
    outbox = server.app.get(Outbox);
  });
  afterAll(async () => {
    await server.stop();
    await Promise.all([mail.down(), centre.down()]);
  });

  const newSender = async () => ({
    tenantId: (await server.signUp()).user.id,
    aboutId: randomUUID(),
  });
  const seenBy = (tenantId, aboutId) =>
    server.app.get(Database).asTenant(tenantId, () => outbox.deliveriesAbout([aboutId], 'en'));

  test('the emailed code signs in, and comes as HTML with a text part', async () => {
    const email = 'real@example.org';
    await server.anonymous.call(requestSignInCode, { email });
    await server.runJobs();
    const [message] = mail.to(email);
    const [code] = message.text.match(/\d{6}/);
    expect(message.html).toContain(code);
    expect((await server.anonymous.call(verifySignInCode, { email, code })).user.email).toBe(email);
  });

  test('markup and line breaks in a name stay text', async () => {
    const to = 'markup@example.org';
    await outbox.email([
      {
        to,
        language: 'en',
        subject: 'Hi\r\nBcc: other@example.org',
        paragraphs: ['<script>alert(1)</script>'],
      },
    ]);
    await server.runJobs();
    const [message] = mail.to(to);
    expect(message.headers.has('bcc')).toBe(false);
    expect(message.html).toContain('&lt;script&gt;');
    expect(message.text).toContain('<script>');
  });

  test('texts arrive unchanged in any script', async () => {
    const sender = await newSender();
    await outbox.sms(SCRIPTS.map((text) => ({ ...sender, to: '+12025550101', text })));
    await server.runJobs();
    expect(
      centre.received
        .filter(({ to }) => to === '12025550101')
        .map(({ text }) => text)
        .sort(),
    ).toEqual(SCRIPTS.toSorted());
  });

  test('messages outlast an outage, but an expired sign-in code is dropped', async () => {
    const sender = await newSender();
    await Promise.all([mail.down(), centre.down()]);
    await server.anonymous.call(requestSignInCode, { email: 'late@example.org' });
    await outbox.email([
      { ...sender, to: 'patient@example.org', language: 'en', subject: 'Keys', paragraphs: [] },
    ]);
    await outbox.sms([{ ...sender, to: '+12025550102', text: 'Waited' }]);
    await server.runJobs();
    const waiting = { status: 'waiting', reason: expect.stringContaining('keep trying') };
    expect(await seenBy(sender.tenantId, sender.aboutId)).toMatchObject([waiting, waiting]);

    await Promise.all([mail.up(), centre.up()]);
    server.clock.advance(11 * MINUTE);
    await server.runJobs();
    await server.runJobs();
    expect(mail.to('patient@example.org')).toHaveLength(1);
    expect(centre.received.filter(({ text }) => text === 'Waited')).toHaveLength(1);
    expect(mail.to('late@example.org')).toEqual([]);
    expect(await seenBy(sender.tenantId, sender.aboutId)).toMatchObject([
      { status: 'sent' },
      { status: 'sent' },
    ]);
  });

  test('a refused recipient is shown to the sender alone', async () => {
    const sender = await newSender();
    await outbox.email([
      { ...sender, to: 'nobody@example.org', language: 'en', subject: 'Keys', paragraphs: [] },
    ]);
    await outbox.sms([{ ...sender, to: '+12025550199', text: 'Keys' }]);
    await server.runJobs();
    expect(await seenBy(sender.tenantId, sender.aboutId)).toMatchObject([
      { status: 'failed' },
      { status: 'failed' },
    ]);
    expect(await seenBy(randomUUID(), sender.aboutId)).toEqual([]);
  });

  test('an invitation that bounces says so to whoever sent it', async () => {
    const manager = await server.signUp('office');
    for (const email of ['nobody@example.org', 'somebody@example.org'])
      await manager.call(createInvitation, { email, role: 'staff' });
    await server.runJobs();
    const { items } = await manager.call(listInvitations, {});
    expect(Object.fromEntries(items.map((item) => [item.email, item.deliveryProblem]))).toEqual({
      'nobody@example.org': expect.stringContaining('was refused'),
      'somebody@example.org': null,
    });
  });

  test('caps hold texts by account, lower when new, and by destination', async () => {
    const problems = async (sender, numbers) =>
      (await outbox.sms(numbers.map((to) => ({ ...sender, to, text: 'Hi' })))).map(
        ({ problem }) => problem,
      );
    const numbers = (count) => Array.from({ length: count }, (_, index) => `+1202555011${index}`);
    const sent = (count) => Array(count).fill(null);
    const sender = await newSender();
    expect(await problems(sender, numbers(7))).toEqual([...sent(6), 'newAccountCap']);
    expect(await problems(await newSender(), Array(6).fill('+12025550130'))).toEqual([
      ...sent(5),
      'destinationCap',
    ]);
    server.clock.advance(8 * DAY);
    expect(await problems(sender, numbers(9))).toEqual([...sent(8), 'accountCap']);
    await server.runJobs();
    expect(centre.received.filter(({ to }) => to === '12025550118')).toEqual([]);
  });
});

test('an HTTP gateway gets each script as JSON or in its URL, and its refusals are told apart', async () => {
  const received = [];
  let status = 202;
  const gateway = createServer(async (request, response) => {
    received.push(
      request.method === 'POST'
        ? await json(request)
        : Object.fromEntries(new URL(request.url, 'http://gateway').searchParams),
    );
    response.writeHead(status).end();
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  const url = `http://127.0.0.1:${gateway.address().port}/send`;
  const send = (target, text) =>
    gatewayTransport(target, 'Latchway').send({ tenantId: '', to: '+12025550101', text }, 'id');

  for (const text of [...SCRIPTS, 'a&to=+1 {to}']) {
    for (const target of [url, `${url}?to={to}&text={text}`]) {
      await send(target, text);
      expect(received.pop()).toMatchObject({ to: '+12025550101', text });
    }
  }
  status = 400;
  await expect(send(url, 'x')).rejects.toBeInstanceOf(Rejected);
  status = 503;
  await expect(send(url, 'x')).rejects.toThrow('503');
  gateway.close().closeAllConnections();
});
