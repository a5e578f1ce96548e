import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller.ts';
import { EmailedCodesService } from './emailed-codes.service.ts';
import { MembershipsService } from './memberships.service.ts';
import { SampleAccounts } from './sample-accounts.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';
import { TenantsService } from './tenants.service.ts';
import { UsersService } from './users.service.ts';

const services = [
  EmailedCodesService,
  MembershipsService,
  SessionsService,
  SignInService,
  TenantsService,
  UsersService,
];

@Module({
  controllers: [AuthController],
  providers: [...services, SampleAccounts],
  exports: services,
})
export class AuthModule {}
