import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { AnswersService } from './answers.service.ts';
import { InvitationRecords } from './invitation-records.ts';
import { InvitationsController } from './invitations.controller.ts';
import { InvitationsService } from './invitations.service.ts';

@Module({
  imports: [AuthModule],
  controllers: [InvitationsController],
  providers: [AnswersService, InvitationRecords, InvitationsService],
  exports: [InvitationsService],
})
export class InvitationsModule {}
