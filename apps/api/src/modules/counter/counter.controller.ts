import type { InputOf } from '@latchway/shared/contracts/call';
import {
  acceptKeys,
  acceptReturnBySlot,
  listCounterStores,
  listDrawer,
  lookUpCode,
  releaseKeys,
} from '@latchway/shared/contracts/counter';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Controller } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { RequestLanguage } from '../../infra/http/language.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { CounterService } from './counter.service.ts';
import { DrawerService } from './drawer.service.ts';

type Entered = InputOf<typeof lookUpCode>;

@Controller()
export class CounterController {
  constructor(
    private readonly counter: CounterService,
    private readonly drawer: DrawerService,
  ) {}

  @Route(lookUpCode)
  lookUp(
    @Caller() caller: Caller,
    @Input() entered: Entered,
    @RequestLanguage() language: Language,
  ) {
    return this.counter.present(caller, entered, 'any', language);
  }

  @Route(acceptKeys)
  accept(
    @Caller() caller: Caller,
    @Input() entered: Entered,
    @RequestLanguage() language: Language,
  ) {
    return this.counter.present(caller, entered, 'drop', language);
  }

  @Route(releaseKeys)
  release(
    @Caller() caller: Caller,
    @Input() entered: Entered,
    @RequestLanguage() language: Language,
  ) {
    return this.counter.present(caller, entered, 'release', language);
  }

  @Route(acceptReturnBySlot)
  returnBySlot(
    @Caller() caller: Caller,
    @Input() { storeId, slot }: InputOf<typeof acceptReturnBySlot>,
    @RequestLanguage() language: Language,
  ) {
    return this.counter.returnBySlot(caller, storeId, slot, language);
  }

  @Route(listCounterStores)
  stores(@Caller() caller: Caller, @Input() paging: InputOf<typeof listCounterStores>) {
    return this.drawer.storesOf(caller, paging);
  }

  @Route(listDrawer)
  slots(@Caller() caller: Caller, @Input() input: InputOf<typeof listDrawer>) {
    return this.drawer.slots(caller, input);
  }
}
