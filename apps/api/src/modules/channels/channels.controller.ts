import type { InputOf } from '@latchway/shared/contracts/call';
import {
  connectChannel,
  disconnectChannel,
  listChannels,
  mapListing,
  receiveChannelEvent,
  receiveChannelEventAtSecretUrl,
  setChannelSecret,
} from '@latchway/shared/contracts/channels';
import { DONE } from '@latchway/shared/contracts/fields';
import { Controller, Req } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Caller, type CallRequest } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { ChannelInbox } from './channel-inbox.ts';
import { ChannelsService } from './channels.service.ts';

@Controller()
export class ChannelsController {
  constructor(
    private readonly channels: ChannelsService,
    private readonly inbox: ChannelInbox,
  ) {}

  @Route(listChannels)
  async list() {
    return onePage(await this.channels.list());
  }

  @Route(connectChannel)
  connect(@Caller() caller: Caller, @Input() { provider }: InputOf<typeof connectChannel>) {
    return this.channels.connect(caller, provider);
  }

  @Route(setChannelSecret)
  async setSecret(@Input() input: InputOf<typeof setChannelSecret>) {
    await this.channels.setSecret(input);
    return DONE;
  }

  @Route(mapListing)
  async mapListing(@Input() input: InputOf<typeof mapListing>) {
    await this.channels.mapListing(input);
    return DONE;
  }

  @Route(disconnectChannel)
  async disconnect(@Input() { id }: InputOf<typeof disconnectChannel>) {
    await this.channels.disconnect(id);
    return DONE;
  }

  @Route(receiveChannelEvent)
  receive(
    @Req() { headers, rawBody, body }: CallRequest,
    @Input() { channelId }: InputOf<typeof receiveChannelEvent>,
  ) {
    return this.inbox.receive(channelId, { headers, rawBody }, body);
  }

  @Route(receiveChannelEventAtSecretUrl)
  receiveAtSecretUrl(
    @Req() { headers, body }: CallRequest,
    @Input() { channelId, urlSecret }: InputOf<typeof receiveChannelEventAtSecretUrl>,
  ) {
    return this.inbox.receive(channelId, { headers, urlSecret }, body);
  }
}
