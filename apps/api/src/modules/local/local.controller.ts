import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE, type Page as PageOf } from '@latchway/shared/contracts/fields';
import { listOutbox, runJobs, type OutboxItem } from '@latchway/shared/contracts/service';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { Courier } from '../../infra/messages/courier.ts';
import { LocalService } from './local.service.ts';

@Controller()
export class LocalController {
  constructor(
    private readonly local: LocalService,
    private readonly jobs: Jobs,
    private readonly courier: Courier,
  ) {}

  @Route(listOutbox, { localOnly: true })
  async outbox(@Input() { to }: InputOf<typeof listOutbox>): Promise<PageOf<OutboxItem>> {
    return onePage(await this.local.outbox(to));
  }

  @Route(runJobs, { localOnly: true, ownTransactions: true })
  async runJobs(): Promise<typeof DONE> {
    await this.jobs.runNow();
    await this.courier.deliverNow();
    return DONE;
  }
}
