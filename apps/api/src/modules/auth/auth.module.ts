import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';
import { UsersService } from './users.service.ts';

@Module({
  controllers: [AuthController],
  providers: [SessionsService, SignInService, UsersService],
  exports: [SessionsService, UsersService],
})
export class AuthModule {}
