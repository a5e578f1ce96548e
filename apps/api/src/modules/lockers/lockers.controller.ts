import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import {
  createLockerDevice,
  listLockerDevices,
  revokeLockerDevice,
} from '@latchway/shared/contracts/lockers';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { LockersService } from './lockers.service.ts';

@Controller()
export class LockersController {
  constructor(private readonly lockers: LockersService) {}

  @Route(createLockerDevice)
  create(@Input() { storeId, name }: InputOf<typeof createLockerDevice>) {
    return this.lockers.create(storeId, name);
  }

  @Route(listLockerDevices)
  async list(@Input() { storeId }: InputOf<typeof listLockerDevices>) {
    return onePage(await this.lockers.list(storeId));
  }

  @Route(revokeLockerDevice)
  async revoke(@Input() { id }: InputOf<typeof revokeLockerDevice>) {
    await this.lockers.revoke(id);
    return DONE;
  }
}
