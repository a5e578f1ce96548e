import { lookUpCode } from '@latchway/shared/contracts/counter';
import type { Shop } from './bookings.ts';
import type { TestServer } from './harness.ts';

/** Six digits that are certainly no code at this store. */
export async function wrongCode(
  server: TestServer,
  { storeId }: { storeId: string },
): Promise<string> {
  const rows = await server.sql('select code from store_codes where store_id = $1', [storeId]);
  let guess = 111_111;
  while (rows.some(({ code }) => code === String(guess))) guess++;
  return String(guess);
}

/** Enters a wrong code so many times at once, and gives the refusals. */
export async function guessWrong(server: TestServer, shop: Shop, times: number, call = lookUpCode) {
  const entered = { storeId: shop.storeId, code: await wrongCode(server, shop) };
  return Promise.all(
    Array.from({ length: times }, async () => (await shop.partner.attempt(call, entered)).body),
  );
}

/** What a collection code's QR holds. */
export const tokenOf = ({ passUrl }: { passUrl: string }): string => passUrl.split('/').pop()!;
