import type { InputOf } from '@latchway/shared/contracts/call';
import {
  decideStay,
  getStaySettings,
  listStays,
  putReservation,
  setStayGuest,
  updateStaySettings,
} from '@latchway/shared/contracts/stays';
import { Controller } from '@nestjs/common';
import { Input, Route } from '../../infra/http/route.ts';
import { StayViews } from './stay-views.ts';
import { StaysService } from './stays.service.ts';

@Controller()
export class StaysController {
  constructor(
    private readonly stays: StaysService,
    private readonly views: StayViews,
  ) {}

  @Route(listStays)
  list(@Input() input: InputOf<typeof listStays>) {
    return this.views.list(input);
  }

  @Route(decideStay)
  decide(@Input() input: InputOf<typeof decideStay>) {
    return this.stays.decide(input);
  }

  @Route(setStayGuest)
  setGuest(@Input() input: InputOf<typeof setStayGuest>) {
    return this.stays.setGuest(input);
  }

  @Route(getStaySettings)
  settings(@Input() { id }: InputOf<typeof getStaySettings>) {
    return this.stays.settings(id);
  }

  @Route(updateStaySettings)
  updateSettings(@Input() input: InputOf<typeof updateStaySettings>) {
    return this.stays.updateSettings(input);
  }

  @Route(putReservation)
  putReservation(@Input() input: InputOf<typeof putReservation>) {
    return this.stays.putReservation(input);
  }
}
