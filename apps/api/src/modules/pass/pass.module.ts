import { Module } from '@nestjs/common';
import { SupportModule } from '../support/support.module.ts';
import { PassController } from './pass.controller.ts';
import { PassService } from './pass.service.ts';

@Module({ imports: [SupportModule], controllers: [PassController], providers: [PassService] })
export class PassModule {}
