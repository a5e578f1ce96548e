import { Module } from '@nestjs/common';

import { PropertiesController } from './properties.controller.ts';
import { PropertiesService } from './properties.service.ts';

@Module({  controllers: [PropertiesController], providers: [PropertiesService], exports: [PropertiesService] })
export class PropertiesModule {}
