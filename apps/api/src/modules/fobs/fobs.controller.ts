import type { InputOf } from '@latchway/shared/contracts/call';
import {
  changeDueTime,
  enrolFob,
  getFobMap,
  getTagSheet,
  logOutKey,
  markKeyFound,
  markKeyLost,
  moveKeys,
  removeFob,
  toggleKey,
} from '@latchway/shared/contracts/fobs';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Controller } from '@nestjs/common';
import { actorOf, Caller } from '../../infra/http/caller.ts';
import { RequestLanguage } from '../../infra/http/language.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { CustodyService } from './custody.service.ts';
import { FobsService } from './fobs.service.ts';
import { TapsService } from './taps.service.ts';

@Controller()
export class FobsController {
  constructor(
    private readonly custody: CustodyService,
    private readonly fobs: FobsService,
    private readonly taps: TapsService,
  ) {}

  @Route(toggleKey)
  toggle(@Caller() caller: Caller, @Input() input: InputOf<typeof toggleKey>) {
    return this.taps.toggle(caller, input);
  }

  @Route(logOutKey)
  logOut(@Caller() caller: Caller, @Input() input: InputOf<typeof logOutKey>) {
    return this.taps.logOut(caller, input);
  }

  @Route(moveKeys)
  moveMany(
    @Caller() caller: Caller,
    @Input() input: InputOf<typeof moveKeys>,
    @RequestLanguage() language: Language,
  ) {
    return this.taps.moveMany(caller, input, language);
  }

  @Route(changeDueTime)
  changeDueTime(@Caller() caller: Caller, @Input() { id, dueAt }: InputOf<typeof changeDueTime>) {
    return this.custody.changeDueTime(actorOf(caller), id, new Date(dueAt));
  }

  @Route(markKeyLost)
  markLost(@Caller() caller: Caller, @Input() { id, note }: InputOf<typeof markKeyLost>) {
    return this.custody.markLost(actorOf(caller), id, note);
  }

  @Route(markKeyFound)
  markFound(@Caller() caller: Caller, @Input() { id, note }: InputOf<typeof markKeyFound>) {
    return this.custody.markFound(actorOf(caller), id, note);
  }

  @Route(enrolFob)
  enrol(@Caller() caller: Caller, @Input() input: InputOf<typeof enrolFob>) {
    return this.fobs.enrol(caller, input);
  }

  @Route(removeFob)
  removeFob(@Caller() caller: Caller, @Input() { id }: InputOf<typeof removeFob>) {
    return this.fobs.remove(caller, id);
  }

  @Route(getFobMap)
  map(@Caller() caller: Caller, @Input() { versions }: InputOf<typeof getFobMap>) {
    return this.fobs.map(caller, versions);
  }

  @Route(getTagSheet)
  async tags(@Input() { keyIds }: InputOf<typeof getTagSheet>) {
    return { html: await this.fobs.printableTags(keyIds) };
  }
}
