import type { Home } from '@latchway/shared/contracts/home';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../infra/http/caller.ts';
import { EventsService } from '../events/events.service.ts';
import { KeysService } from '../keys/keys.service.ts';
import { PropertiesService } from '../properties/properties.service.ts';

@Injectable()
export class HomeService {
  constructor(
    private readonly events: EventsService,
    private readonly keys: KeysService,
    private readonly properties: PropertiesService,
  ) {}

  async get(caller: Caller): Promise<Home> {
    const [counts, keys, events] = await Promise.all([
      this.keys.counts(caller),
      this.keys.firstOfEachStatus(caller),
      this.events.recent(caller),
    ]);
    const hasProperties = keys.length > 0 || (await this.properties.hasAny(caller));
    return { counts, keys, events, hasProperties };
  }
}
