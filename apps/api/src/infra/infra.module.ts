import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, DiscoveryModule } from '@nestjs/core';
import { Clock } from './clock.ts';
import { Config } from './config/config.ts';
import { Database } from './database/database.ts';
import { Upkeep } from './database/upkeep.ts';
import { CallInterceptor } from './http/call.interceptor.ts';
import { Credentials } from './http/caller.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { HealthController } from './http/health.controller.ts';
import { Idempotency } from './http/idempotency.ts';
import { Metrics } from './http/metrics.ts';
import { Jobs } from './jobs/jobs.ts';
import { LiveController } from './live/live.controller.ts';
import { Live } from './live/live.ts';
import { Streams } from './live/streams.ts';
import { Log } from './log.ts';
import { Courier } from './messages/courier.ts';
import { Notifier } from './messages/notifier.ts';
import { Outbox } from './messages/outbox.ts';
import { SendingCaps } from './messages/sending-caps.ts';
import { Samples } from './samples.ts';
import { Limits } from './security/limits.ts';
import { Secrets } from './security/secrets.ts';

export interface Foundation {
  config: Config;
  clock: Clock;
  db: Database;
  log: Log;
  secrets: Secrets;
}

/** Everything here can be injected anywhere, with no import of this module. */
@Module({})
export class InfraModule {
  static on({ config, clock, db, log, secrets }: Foundation): DynamicModule {
    const shared = [
      { provide: Config, useValue: config },
      { provide: Clock, useValue: clock },
      { provide: Database, useValue: db },
      { provide: Log, useValue: log },
      { provide: Secrets, useValue: secrets },
      ...[Courier, Credentials, Idempotency, Jobs, Limits, Live, Notifier, Outbox, Samples],
    ];
    return {
      module: InfraModule,
      global: true,
      imports: [DiscoveryModule],
      controllers: [HealthController, LiveController],
      providers: [
        ...shared,
        ...[Metrics, SendingCaps, Streams, Upkeep],
        { provide: APP_INTERCEPTOR, useClass: CallInterceptor },
        { provide: APP_FILTER, useClass: ErrorFilter },
      ],
      exports: shared,
    };
  }
}
