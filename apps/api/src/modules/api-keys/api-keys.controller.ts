import { createApiKey, listApiKeys, revokeApiKey } from '@latchway/shared/contracts/api-keys';
import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { ApiKeysService } from './api-keys.service.ts';

@Controller()
export class ApiKeysController {
  constructor(private readonly apiKeys: ApiKeysService) {}

  @Route(listApiKeys)
  async list() {
    return onePage(await this.apiKeys.list());
  }

  @Route(createApiKey)
  create(@Caller() caller: Caller, @Input() input: InputOf<typeof createApiKey>) {
    return this.apiKeys.create(caller, input);
  }

  @Route(revokeApiKey)
  async revoke(@Input() { id }: InputOf<typeof revokeApiKey>) {
    await this.apiKeys.revoke(id);
    return DONE;
  }
}
