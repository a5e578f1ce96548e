import { prices } from '@latchway/db/schema/prices';
import type { ListedPrice, Price } from '@latchway/shared/contracts/prices';
import { Injectable } from '@nestjs/common';
import countryToCurrency from 'country-to-currency';
import { Database } from '../../infra/database/database.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { DEFAULT_PRICES, FALLBACK_CURRENCY } from './default-prices.ts';

const CURRENCY_OF = new Map<string, string>(Object.entries(countryToCurrency));
const CURRENCIES = new Set(CURRENCY_OF.values());

const PRICES_IN = {
  name: 'prices_in',
  text: 'select currency, weekly, single from prices where currency = any ($1::text[])',
};

@Injectable()
export class PricesService {
  constructor(private readonly db: Database) {}

  /** In the country's own currency if that has a price, and otherwise in the fallback. */
  async forCountry(country: string): Promise<Price> {
    const own = CURRENCY_OF.get(country) ?? FALLBACK_CURRENCY;
    const { rows } = await this.db.query<Price>(PRICES_IN, [[own, FALLBACK_CURRENCY]]);
    const priceIn = (wanted: string) =>
      [...rows, ...DEFAULT_PRICES].find(({ currency }) => currency === wanted);
    return priceIn(own) ?? priceIn(FALLBACK_CURRENCY)!;
  }

  async list(): Promise<ListedPrice[]> {
    const set = await this.db.orm.select().from(prices);
    const unset = DEFAULT_PRICES.filter(
      ({ currency }) => !set.some((price) => price.currency === currency),
    );
    return [
      ...set.map((price) => ({ ...price, isDefault: false })),
      ...unset.map((price) => ({ ...price, isDefault: true })),
    ].sort((a, b) => a.currency.localeCompare(b.currency));
  }

  async set(price: Price): Promise<ListedPrice> {
    if (!CURRENCIES.has(price.currency))
      throw new Refusal(400, 'unknown_currency', 'network:unknownCurrency', price);
    await this.db.orm
      .insert(prices)
      .values(price)
      .onConflictDoUpdate({ target: prices.currency, set: price });
    return { ...price, isDefault: false };
  }
}
