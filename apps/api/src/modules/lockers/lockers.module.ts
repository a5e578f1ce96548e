import { Module } from '@nestjs/common';
import { LockersController } from './lockers.controller.ts';
import { LockersService } from './lockers.service.ts';

@Module({ controllers: [LockersController], providers: [LockersService] })
export class LockersModule {}
