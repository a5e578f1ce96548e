import { listTurnoverWarnings } from '@latchway/shared/contracts/turnover';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Caller } from '../../infra/http/caller.ts';
import { Route } from '../../infra/http/route.ts';
import { TurnoverService } from './turnover.service.ts';

@Controller()
export class TurnoverController {
  constructor(private readonly turnover: TurnoverService) {}

  @Route(listTurnoverWarnings)
  async list(@Caller() caller: Caller) {
    return onePage(await this.turnover.list(caller));
  }
}
