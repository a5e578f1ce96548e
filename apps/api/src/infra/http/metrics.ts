import { Injectable } from '@nestjs/common';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { Config } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { Streams } from '../live/streams.ts';

@Injectable()
export class Metrics {
  readonly registry = new Registry();
  readonly requests = new Histogram({
    name: 'latchway_request_seconds',
    help: 'Time to answer, by route',
    labelNames: ['method', 'route', 'status'],
    registers: [this.registry],
  });

  constructor(db: Database, streams: Streams, config: Config) {
    if (config.settings.METRICS_TOKEN) collectDefaultMetrics({ register: this.registry });
    this.gauge(
      'latchway_open_streams',
      'Event streams on this instance',
      async () => streams.count,
    );
    this.gauge('latchway_waiting_messages', 'Email and SMS not yet delivered', async () => {
      const text = `select count(*)::int from messages where status = 'waiting'`;
      return (await db.inBackground(() => db.query<{ count: number }>({ text }))).rows[0]!.count;
    });
  }

  private gauge(name: string, help: string, read: () => Promise<number>): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [this.registry],
      collect: async () => gauge.set(await read()),
    });
  }
}
