import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import {
  acceptInvitation,
  createInvitation,
  declineInvitation,
  listInvitations,
  listMyInvitations,
  readInvitation,
  withdrawInvitation,
} from '@latchway/shared/contracts/invitations';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { UsersService } from '../auth/users.service.ts';
import { AnswersService } from './answers.service.ts';
import { InvitationsService } from './invitations.service.ts';

@Controller()
export class InvitationsController {
  constructor(
    private readonly answers: AnswersService,
    private readonly invitations: InvitationsService,
    private readonly users: UsersService,
  ) {}

  @Route(createInvitation)
  create(@Caller() caller: Caller, @Input() input: InputOf<typeof createInvitation>) {
    return this.invitations.invite(caller, input);
  }

  @Route(listInvitations)
  async list(@Caller() caller: Caller, @Input() input: InputOf<typeof listInvitations>) {
    return onePage(await this.invitations.list(caller, input));
  }

  @Route(withdrawInvitation)
  async withdraw(@Caller() caller: Caller, @Input() { id }: InputOf<typeof withdrawInvitation>) {
    await this.invitations.withdraw(caller, id);
    return DONE;
  }

  @Route(readInvitation)
  read(@Input() { token }: InputOf<typeof readInvitation>) {
    return this.answers.read(token);
  }

  @Route(listMyInvitations)
  async listMine(@Caller() { userId }: Caller) {
    return onePage(await this.answers.waitingFor(userId));
  }

  @Route(acceptInvitation)
  async accept(
    @Caller() { userId }: Caller,
    @Input() { id, name }: InputOf<typeof acceptInvitation>,
  ) {
    await this.answers.accept(userId, id);
    if (name) await this.users.rename(userId, name);
    return this.users.get(userId);
  }

  @Route(declineInvitation)
  async decline(@Caller() { userId }: Caller, @Input() { id }: InputOf<typeof declineInvitation>) {
    await this.answers.decline(userId, id);
    return DONE;
  }
}
