import { Module } from '@nestjs/common';
import { StockTakeController } from './stock-take.controller.ts';
import { StockTakeService } from './stock-take.service.ts';

@Module({ controllers: [StockTakeController], providers: [StockTakeService] })
export class StockTakeModule {}
