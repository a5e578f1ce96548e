import { createTransport } from 'nodemailer';
import { emailHtml, emailText } from './email-html.ts';
import type { Email } from './outbox.ts';
import { Rejected, TIMEOUT_MS, type Transport } from './transport.ts';

export function smtpTransport(url: string, from: string): Transport<Email> {
  const address = new URL(url);
  // Nodemailer reads its options from the URL's query.
  const defaults = {
    pool: true,
    maxRequeues: 0,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!address.searchParams.has(name)) address.searchParams.set(name, String(value));
  }
  const mailer = createTransport(address.href);
  return {
    async send(email, id) {
      try {
        await mailer.sendMail({
          from,
          to: { name: '', address: email.to },
          messageId: `<${id}@latchway>`,
          subject: email.subject,
          text: emailText(email),
          html: emailHtml(email),
        });
      } catch (error) {
        const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
        // A refused login or sender is ours to mend, and the message should outlast it.
        const isAboutMessage = command === 'RCPT TO' || command === 'DATA';
        throw isAboutMessage && responseCode >= 500 ? new Rejected() : error;
      }
    },
    close: () => mailer.close(),
  };
}
