import axios from 'axios';
import type { Sms } from './outbox.ts';
import { Rejected, TIMEOUT_MS, type Transport } from './transport.ts';

/** A URL with `{to}` and `{text}` is filled in and fetched; any other is sent JSON. */
export function gatewayTransport(url: string, from: string): Transport<Sms> {
  return {
    async send({ to, text }, id) {
      const fields: Record<string, string> = { id, from, to, text };
      const request = url.includes('{text}')
        ? {
            url: url.replace(/\{(id|from|to|text)\}/g, (_, name: string) =>
              encodeURIComponent(fields[name]!),
            ),
          }
        : { url, method: 'POST', data: fields };
      const { status } = await axios({
        ...request,
        timeout: TIMEOUT_MS,
        maxRedirects: 0,
        validateStatus: null,
      });
      if (status === 400 || status === 422) throw new Rejected();
      if (status >= 300) throw new Error(`The SMS gateway answered ${status}`);
    },
    close() {},
  };
}
