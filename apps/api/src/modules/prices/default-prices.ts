import type { Price } from '@latchway/shared/contracts/prices';

/** Charged in countries whose own currency has no price. */
export const FALLBACK_CURRENCY = 'USD';

// prettier-ignore
const WEEKLY_AND_SINGLE: Record<string, [number, number]> = {
  AED: [2900, 2200], AUD: [1190, 890], BRL: [2990, 2290], CAD: [1090, 790], CHF: [790, 590],
  CLP: [6900, 4900], COP: [2_490_000, 1_890_000], CZK: [16_900, 12_900], DKK: [5500, 3900],
  EUR: [690, 490], GBP: [590, 450], INR: [39_900, 29_900], JPY: [1100, 800], KES: [69_000, 49_000],
  KRW: [9900, 7500], MAD: [5900, 4500], MXN: [11_900, 8900], NOK: [7900, 5900],
  NPR: [59_000, 45_000], NZD: [1290, 950], PLN: [2900, 2100], SEK: [7900, 5900], SGD: [990, 750],
  THB: [19_900, 14_900], USD: [790, 590], ZAR: [9900, 7500],
};

/** What a new network charges until the operator sets its own prices. */
export const DEFAULT_PRICES: readonly Price[] = Object.entries(WEEKLY_AND_SINGLE).map(
  ([currency, [weekly, single]]) => ({ currency, weekly, single }),
);
