import type { Config } from '../config/config.ts';
import type { Channel } from './outbox.ts';
import type { Transport } from './transport.ts';

/** Loads a client library only where its server is configured. */
export async function openTransports({
  settings,
}: Config): Promise<Map<Channel, Transport<never>>> {
  const { SMTP_URL, MAIL_FROM = 'latchway@localhost', SMS_URL, SMS_FROM } = settings;
  const transports = new Map<Channel, Transport<never>>();
  if (SMTP_URL) {
    const { smtpTransport } = await import('./smtp-transport.ts');
    transports.set('email', smtpTransport(SMTP_URL, MAIL_FROM));
  }
  if (SMS_URL?.startsWith('http')) {
    const { gatewayTransport } = await import('./gateway-transport.ts');
    transports.set('sms', gatewayTransport(SMS_URL, SMS_FROM));
  } else if (SMS_URL) {
    const { smppTransport } = await import('./smpp-transport.ts');
    transports.set('sms', smppTransport(SMS_URL, SMS_FROM));
  }
  return transports;
}
