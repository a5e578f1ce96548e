import type { InputOf } from '@latchway/shared/contracts/call';
import {
  finishStockTake,
  getStockTake,
  listStockTakes,
} from '@latchway/shared/contracts/stock-take';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { StockTakeService } from './stock-take.service.ts';

@Controller()
export class StockTakeController {
  constructor(private readonly stockTakes: StockTakeService) {}

  @Route(finishStockTake, { largeBody: true })
  finish(@Caller() caller: Caller, @Input() input: InputOf<typeof finishStockTake>) {
    return this.stockTakes.finish(caller, input);
  }

  @Route(listStockTakes)
  async list() {
    return onePage(await this.stockTakes.list());
  }

  @Route(getStockTake)
  get(@Input() { id }: InputOf<typeof getStockTake>) {
    return this.stockTakes.get(id);
  }
}
