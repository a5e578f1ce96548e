import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE, type Page } from '@latchway/shared/contracts/fields';
import {
  listPartners,
  listTeam,
  removeFromTeam,
  removePartner,
  type Person,
} from '@latchway/shared/contracts/network';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { MembershipsService } from '../auth/memberships.service.ts';
import { PeopleService } from './people.service.ts';

@Controller()
export class PeopleController {
  constructor(
    private readonly people: PeopleService,
    private readonly memberships: MembershipsService,
  ) {}

  @Route(listPartners)
  async partners(@Input() { id }: InputOf<typeof listPartners>): Promise<Page<Person>> {
    return onePage(await this.people.partnersOf(id));
  }

  @Route(removePartner)
  async removePartner(
    @Input() { id, userId }: InputOf<typeof removePartner>,
  ): Promise<typeof DONE> {
    await this.memberships.removeFromStore(userId, id);
    return DONE;
  }

  @Route(listTeam)
  async team(@Input() { role }: InputOf<typeof listTeam>): Promise<Page<Person>> {
    return onePage(await this.people.withRole(role));
  }

  @Route(removeFromTeam)
  async removeFromTeam(
    @Caller() caller: Caller,
    @Input() input: InputOf<typeof removeFromTeam>,
  ): Promise<typeof DONE> {
    await this.people.removeFromTeam(caller, input);
    return DONE;
  }
}
