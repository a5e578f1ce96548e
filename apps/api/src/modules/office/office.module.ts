import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { FobsModule } from '../fobs/fobs.module.ts';
import { OfficeController } from './office.controller.ts';
import { OfficeService } from './office.service.ts';
import { StaffService } from './staff.service.ts';

@Module({
  imports: [AuthModule, FobsModule],
  controllers: [OfficeController],
  providers: [OfficeService, StaffService],
})
export class OfficeModule {}
