import type { InputOf } from '@latchway/shared/contracts/call';
import { listEvents, listMovements } from '@latchway/shared/contracts/events';
import { Controller } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { EventsService } from './events.service.ts';

@Controller()
export class EventsController {
  constructor(private readonly events: EventsService) {}

  @Route(listEvents)
  list(@Caller() caller: Caller, @Input() input: InputOf<typeof listEvents>) {
    return this.events.list(caller, input);
  }

  @Route(listMovements)
  movements(@Caller() caller: Caller, @Input() { timezone }: InputOf<typeof listMovements>) {
    return this.events.movements(caller, timezone);
  }
}
