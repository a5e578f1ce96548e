import { Module } from '@nestjs/common';
import { LocalController } from './local.controller.ts';
import { LocalService } from './local.service.ts';

@Module({ controllers: [LocalController], providers: [LocalService], exports: [LocalService] })
export class LocalModule {}
