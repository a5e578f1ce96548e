import type { InputOf } from '@latchway/shared/contracts/call';
import type { Page } from '@latchway/shared/contracts/fields';
import {
  findStores,
  getStore,
  type NearbyStore,
  type Store,
} from '@latchway/shared/contracts/stores';
import { Controller } from '@nestjs/common';
import { Input, Route } from '../../infra/http/route.ts';
import { FinderService } from './finder.service.ts';
import { StoresService } from './stores.service.ts';

@Controller()
export class StoresController {
  constructor(
    private readonly finder: FinderService,
    private readonly stores: StoresService,
  ) {}

  @Route(findStores, { ownTransactions: true })
  nearest(@Input() search: InputOf<typeof findStores>): Promise<Page<NearbyStore>> {
    return this.finder.nearest(search);
  }

  @Route(getStore)
  get(@Input() { id }: InputOf<typeof getStore>): Promise<Store> {
    return this.stores.get(id);
  }
}
