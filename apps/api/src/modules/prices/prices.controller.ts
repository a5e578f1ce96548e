import type { InputOf } from '@latchway/shared/contracts/call';
import type { Page } from '@latchway/shared/contracts/fields';
import {
  getCountryPrice,
  listPrices,
  setPrice,
  type ListedPrice,
  type Price,
} from '@latchway/shared/contracts/prices';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { PricesService } from './prices.service.ts';

@Controller()
export class PricesController {
  constructor(private readonly prices: PricesService) {}

  @Route(getCountryPrice)
  forCountry(@Input() { country }: InputOf<typeof getCountryPrice>): Promise<Price> {
    return this.prices.forCountry(country);
  }

  @Route(listPrices)
  async list(): Promise<Page<ListedPrice>> {
    return onePage(await this.prices.list());
  }

  @Route(setPrice)
  set(@Input() price: InputOf<typeof setPrice>): Promise<ListedPrice> {
    return this.prices.set(price);
  }
}
