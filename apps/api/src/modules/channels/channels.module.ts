import { Module } from '@nestjs/common';
import { StaysModule } from '../stays/stays.module.ts';
import { ChannelInbox } from './channel-inbox.ts';
import { ChannelsController } from './channels.controller.ts';
import { ChannelsService } from './channels.service.ts';

@Module({
  imports: [StaysModule],
  controllers: [ChannelsController],
  providers: [ChannelsService, ChannelInbox],
})
export class ChannelsModule {}
