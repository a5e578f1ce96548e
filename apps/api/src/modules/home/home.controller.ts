import { getHome, getKeyCounts } from '@latchway/shared/contracts/home';
import { Controller } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { Route } from '../../infra/http/route.ts';
import { KeysService } from '../keys/keys.service.ts';
import { HomeService } from './home.service.ts';

@Controller()
export class HomeController {
  constructor(
    private readonly home: HomeService,
    private readonly keys: KeysService,
  ) {}

  @Route(getHome)
  get(@Caller() caller: Caller) {
    return this.home.get(caller);
  }

  @Route(getKeyCounts)
  counts(@Caller() caller: Caller) {
    return this.keys.counts(caller);
  }
}
