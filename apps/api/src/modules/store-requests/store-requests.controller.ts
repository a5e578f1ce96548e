import type { InputOf } from '@latchway/shared/contracts/call';
import type { Page } from '@latchway/shared/contracts/fields';
import {
  answerStoreRequests,
  listMyStoreRequests,
  listRequestAreas,
  requestStore,
  type RequestArea,
  type StoreRequest,
} from '@latchway/shared/contracts/store-requests';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { StoreRequestsService } from './store-requests.service.ts';

@Controller()
export class StoreRequestsController {
  constructor(private readonly requests: StoreRequestsService) {}

  @Route(requestStore)
  create(
    @Caller() { userId }: Caller,
    @Input() input: InputOf<typeof requestStore>,
  ): Promise<StoreRequest> {
    return this.requests.create(userId, input);
  }

  @Route(listMyStoreRequests)
  async mine(@Caller() { userId }: Caller): Promise<Page<StoreRequest>> {
    return onePage(await this.requests.madeBy(userId));
  }

  @Route(listRequestAreas)
  async areas(@Input() input: InputOf<typeof listRequestAreas>): Promise<Page<RequestArea>> {
    return onePage(await this.requests.byArea(input));
  }

  @Route(answerStoreRequests)
  async answer(@Input() input: InputOf<typeof answerStoreRequests>): Promise<Page<StoreRequest>> {
    return onePage(await this.requests.answer(input));
  }
}
