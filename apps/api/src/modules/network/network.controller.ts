import type { InputOf, OutputOf } from '@latchway/shared/contracts/call';
import type { Page } from '@latchway/shared/contracts/fields';
import {
  getOccupancy,
  importStores,
  listAllStores,
  type CountryOccupancy,
} from '@latchway/shared/contracts/network';
import { createStore, updateStore, type Store } from '@latchway/shared/contracts/stores';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Caller } from '../../infra/http/caller.ts';
import { RequestLanguage } from '../../infra/http/language.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { textIn } from '../../infra/text/text.ts';
import { NetworkService } from './network.service.ts';
import { OverviewService } from './overview.service.ts';
import { StoreImportService } from './store-import.service.ts';

@Controller()
export class NetworkController {
  constructor(
    private readonly network: NetworkService,
    private readonly overview: OverviewService,
    private readonly importer: StoreImportService,
  ) {}

  @Route(createStore)
  open(@Caller() caller: Caller, @Input() input: InputOf<typeof createStore>): Promise<Store> {
    return this.network.open(caller, input);
  }

  @Route(updateStore)
  change(@Input() input: InputOf<typeof updateStore>): Promise<Store> {
    return this.network.change(input);
  }

  @Route(importStores, { largeBody: true })
  import(
    @Caller() caller: Caller,
    @Input() input: InputOf<typeof importStores>,
    @RequestLanguage() language: Language,
  ): Promise<OutputOf<typeof importStores>> {
    return this.importer.import(caller, input, textIn(language));
  }

  @Route(listAllStores)
  list(@Input() input: InputOf<typeof listAllStores>): Promise<Page<Store>> {
    return this.overview.list(input);
  }

  @Route(getOccupancy)
  async occupancy(): Promise<Page<CountryOccupancy>> {
    return onePage(await this.overview.occupancy());
  }
}
