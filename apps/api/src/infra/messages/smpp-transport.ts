import smpp, { type Session } from 'smpp';
import type { Sms } from './outbox.ts';
import { Rejected, TIMEOUT_MS, type Transport } from './transport.ts';

const INTERNATIONAL = 1;
const ALPHANUMERIC = 5;
const E164_PLAN = 1;

/** One bound session, opened when needed and again after it is lost. */
export function smppTransport(url: string, from: string): Transport<Sms> {
  const { protocol, hostname, port, username, password } = new URL(url);
  const isNumber = from.startsWith('+');
  let link: { session: Session; bound: Promise<void> } | undefined;

  function connect(): NonNullable<typeof link> {
    const session = smpp.connect({
      host: hostname,
      port: Number(port),
      tls: protocol === 'ssmpp:',
      rejectUnauthorized: true,
    });
    const drop = (): void => {
      session.destroy();
      if (link?.session === session) link = undefined;
    };
    session.setMaxListeners(0).on('error', drop).on('close', drop);
    session.on('enquire_link', (pdu) => session.send(pdu.response()));
    const login = {
      system_id: decodeURIComponent(username),
      password: decodeURIComponent(password),
    };
    const bound = ask(session, 'bind_transmitter', login);
    bound.catch(drop);
    return { session, bound };
  }

  return {
    async send({ to, text }) {
      const { session, bound } = (link ??= connect());
      await bound;
      await ask(session, 'submit_sm', {
        source_addr: from.replace('+', ''),
        source_addr_ton: isNumber ? INTERNATIONAL : ALPHANUMERIC,
        source_addr_npi: isNumber ? E164_PLAN : 0,
        destination_addr: to.replace('+', ''),
        dest_addr_ton: INTERNATIONAL,
        dest_addr_npi: E164_PLAN,
        message_payload: text,
      });
    },
    close: () => link?.session.destroy(),
  };
}

function ask(
  session: Session,
  command: 'bind_transmitter' | 'submit_sm',
  fields: object,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => session.destroy(), TIMEOUT_MS);
    const settle = (error?: Error): void => {
      clearTimeout(timer);
      session.off('close', onClose);
      if (error) reject(error);
      else resolve();
    };
    const onClose = (): void => settle(new Error('The SMPP link closed'));
    session.once('close', onClose);
    const isSent = session[command](fields, ({ command_status: status }) => {
      if (status === smpp.ESME_RINVDSTADR || status === smpp.ESME_RINVMSGLEN)
        settle(new Rejected());
      else settle(status === 0 ? undefined : new Error(`SMPP status ${status}`));
    });
    if (!isSent) onClose();
  });
}
