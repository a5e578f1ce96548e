import { getHealth } from '@latchway/shared/contracts/service';
import { DONE, nothing } from '@latchway/shared/contracts/fields';
import { Controller, Header, Req } from '@nestjs/common';
import type { Request } from 'express';
import { Config } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { isSameSecret } from '../security/tokens.ts';
import { Metrics } from './metrics.ts';
import { notFound } from './refusal.ts';
import { Page, Route } from './route.ts';

@Controller()
export class HealthController {
  constructor(
    private readonly db: Database,
    private readonly config: Config,
    private readonly metrics: Metrics,
  ) {}

  @Route(getHealth, { ownTransactions: true })
  async health(): Promise<typeof DONE> {
    await this.db.asSystem(() => this.db.query({ text: 'select' }));
    return DONE;
  }

  @Page('GET', '/metrics', nothing, { ownTransactions: true })
  @Header('Content-Type', 'text/plain; version=0.0.4')
  scrape(@Req() request: Request): Promise<string> {
    const token = this.config.settings.METRICS_TOKEN;
    if (!token || !isSameSecret(request.headers.authorization ?? '', `Bearer ${token}`))
      throw notFound();
    return this.metrics.registry.metrics();
  }
}
