import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { PlansModule } from '../plans/plans.module.ts';
import { AccountController } from './account.controller.ts';
import { ChecklistService } from './checklist.service.ts';
import { DataExportService } from './data-export.service.ts';
import { DeletionService } from './deletion.service.ts';
import { ProfileService } from './profile.service.ts';

@Module({
  imports: [AuthModule, PlansModule],
  controllers: [AccountController],
  providers: [ChecklistService, DataExportService, DeletionService, ProfileService],
})
export class AccountModule {}
