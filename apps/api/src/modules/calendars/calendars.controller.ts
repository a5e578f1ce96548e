import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import {
  addCalendar,
  listCalendars,
  removeCalendar,
  syncCalendar,
} from '@latchway/shared/contracts/stays';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { CalendarsService } from './calendars.service.ts';

@Controller()
export class CalendarsController {
  constructor(private readonly calendars: CalendarsService) {}

  @Route(listCalendars)
  async list(@Input() { propertyId }: InputOf<typeof listCalendars>) {
    return onePage(await this.calendars.list(propertyId));
  }

  @Route(addCalendar, { ownTransactions: true })
  add(@Input() input: InputOf<typeof addCalendar>) {
    return this.calendars.add(input);
  }

  @Route(syncCalendar, { ownTransactions: true })
  sync(@Input() { id }: InputOf<typeof syncCalendar>) {
    return this.calendars.sync(id);
  }

  @Route(removeCalendar)
  async remove(@Input() { id }: InputOf<typeof removeCalendar>) {
    await this.calendars.remove(id);
    return DONE;
  }
}
