import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import {
  linkPlatform,
  listLoginProviders,
  listPlatformLinks,
  signInWithPlatform,
  unlinkPlatform,
  type PlatformGrant,
} from '@latchway/shared/contracts/platform-login';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { Visitor } from '../../infra/http/visitor.ts';
import { PlatformLinksService } from './platform-links.service.ts';
import { ProvidersService } from './providers.service.ts';

@Controller()
export class PlatformLoginController {
  constructor(
    private readonly links: PlatformLinksService,
    private readonly providers: ProvidersService,
  ) {}

  @Route(listLoginProviders, { ownTransactions: true })
  async listProviders() {
    return onePage(await this.providers.list());
  }

  @Route(signInWithPlatform, { ownTransactions: true })
  signIn(@Input() grant: PlatformGrant, @Visitor() visitor: Visitor) {
    return this.links.signIn(grant, visitor);
  }

  @Route(listPlatformLinks)
  async list(@Caller() { userId }: Caller) {
    return onePage(await this.links.list(userId));
  }

  @Route(linkPlatform, { ownTransactions: true })
  link(@Caller() { userId }: Caller, @Input() grant: PlatformGrant) {
    return this.links.link(userId, grant);
  }

  @Route(unlinkPlatform)
  async unlink(
    @Caller() { userId }: Caller,
    @Input() { provider }: InputOf<typeof unlinkPlatform>,
  ) {
    await this.links.unlink(userId, provider);
    return DONE;
  }
}
