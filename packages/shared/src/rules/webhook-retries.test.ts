import fc from 'fast-check';
import { expect, it } from 'vitest';
import { afterDeliveryAttempt } from './webhook-retries.ts';

it('counts only 2xx as delivered, and disables only on 410', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 599 }), (responseStatus) => {
      const verdict = afterDeliveryAttempt({ attempts: 1, responseStatus }, new Date(0));
      expect(verdict.status === 'delivered').toBe(Math.floor(responseStatus / 100) === 2);
      expect(verdict.disableEndpoint).toBe(responseStatus === 410);
    }),
    { seed: 6, examples: [[410], [299], [300]] },
  );
});

it('gives up after ten attempts and about three days', () => {
  let now = new Date(0);
  let attempts = 1;
  for (;;) {
    const { nextAttemptAt } = afterDeliveryAttempt({ attempts, responseStatus: null }, now);
    if (!nextAttemptAt) break;
    now = nextAttemptAt;
    attempts += 1;
  }
  expect(attempts).toBe(10);
  expect(Math.round(now.getTime() / 86_400_000)).toBe(3);
});
