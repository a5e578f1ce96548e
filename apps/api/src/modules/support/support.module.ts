import { Module } from '@nestjs/common';
import { ConsentService } from './consent.service.ts';
import { Replies } from './replies.ts';
import { SupportController } from './support.controller.ts';
import { ThreadsService } from './threads.service.ts';

@Module({
  controllers: [SupportController],
  providers: [ConsentService, Replies, ThreadsService],
  exports: [ThreadsService],
})
export class SupportModule {}
