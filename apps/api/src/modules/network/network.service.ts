import type { InputOf } from '@latchway/shared/contracts/call';
import type { createStore, Store, updateStore } from '@latchway/shared/contracts/stores';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../../infra/http/caller.ts';
import { found } from '../../infra/http/refusal.ts';
import { BookingsService } from '../bookings/bookings.service.ts';
import { InvitationsService } from '../invitations/invitations.service.ts';
import { StoreRequestsService } from '../store-requests/store-requests.service.ts';
import { StoresService } from '../stores/stores.service.ts';

@Injectable()
export class NetworkService {
  constructor(
    private readonly bookings: BookingsService,
    private readonly invitations: InvitationsService,
    private readonly requests: StoreRequestsService,
    private readonly stores: StoresService,
  ) {}

  async open(
    caller: Caller,
    { requestIds = [], ...input }: InputOf<typeof createStore>,
  ): Promise<Store> {
    const store = found(await this.stores.create([await this.stores.draft(input)]));
    const storeId = store.id;
    if (input.partnerEmail)
      await this.invitations.invite(caller, {
        email: input.partnerEmail,
        role: 'partner',
        storeId,
      });
    if (requestIds.length > 0)
      await this.requests.answer({ ids: requestIds, status: 'opened', storeId });
    return store;
  }

  async change(input: InputOf<typeof updateStore>): Promise<Store> {
    const { before, after } = await this.stores.update(input);
    if (after.status !== 'closed' || before.status === 'closed') return after;
    await this.bookings.closeStore(input.id);
    return this.stores.get(input.id);
  }
}
