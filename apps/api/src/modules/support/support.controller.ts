import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import {
  closeThread,
  getSupportConsent,
  getSupportLine,
  listMyMessages,
  listThreadMessages,
  listThreads,
  replyToThread,
  setSupportConsent,
  writeToSupport,
} from '@latchway/shared/contracts/support';
import { Controller } from '@nestjs/common';
import { Config } from '../../infra/config/config.ts';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { ConsentService } from './consent.service.ts';
import { ThreadsService } from './threads.service.ts';

@Controller()
export class SupportController {
  constructor(
    private readonly config: Config,
    private readonly threads: ThreadsService,
    private readonly consent: ConsentService,
  ) {}

  @Route(getSupportLine)
  line() {
    return { phone: this.config.supportPhone };
  }

  @Route(listMyMessages)
  myMessages(@Caller() caller: Caller, @Input() paging: InputOf<typeof listMyMessages>) {
    return this.threads.messagesOfUser(caller.userId, paging);
  }

  @Route(writeToSupport)
  write(@Caller() caller: Caller, @Input() { body }: InputOf<typeof writeToSupport>) {
    return this.threads.writeAsUser(caller, body);
  }

  @Route(getSupportConsent)
  async getConsent(@Caller() caller: Caller) {
    return { allowed: await this.consent.isGivenBy(caller) };
  }

  @Route(setSupportConsent)
  async setConsent(
    @Caller() caller: Caller,
    @Input() { allowed }: InputOf<typeof setSupportConsent>,
  ) {
    await this.consent.set(caller, allowed);
    return { allowed };
  }

  @Route(listThreads)
  inbox(@Input() input: InputOf<typeof listThreads>) {
    return this.threads.inbox(input);
  }

  @Route(listThreadMessages)
  messages(@Input() { id, ...paging }: InputOf<typeof listThreadMessages>) {
    return this.threads.messagesOfThread(id, paging);
  }

  @Route(replyToThread)
  reply(@Caller() agent: Caller, @Input() { id, body }: InputOf<typeof replyToThread>) {
    return this.threads.reply(agent, id, body);
  }

  @Route(closeThread)
  async close(@Input() { id }: InputOf<typeof closeThread>) {
    await this.threads.close(id);
    return DONE;
  }
}
