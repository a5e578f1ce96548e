import 'reflect-metadata';
import { readdir } from 'node:fs/promises';
import { extname } from 'node:path';
import type { Engine } from '@latchway/db/engine';
import { migrate } from '@latchway/db/migrate';
import { Module, type Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { Clock } from './infra/clock.ts';
import type { Config } from './infra/config/config.ts';
import { Database } from './infra/database/database.ts';
import { InfraModule } from './infra/infra.module.ts';
import { Log } from './infra/log.ts';
import { Secrets } from './infra/security/secrets.ts';

@Module({})
class AppModule {}

/** Every `*.module.ts` under `modules`, which exports only its Nest module. */
async function subjectModules(): Promise<Type[]> {
  const folder = new URL('./modules/', import.meta.url);
  const files = (await readdir(folder, { recursive: true })).filter((file) =>
    file.endsWith(`.module${extname(import.meta.url)}`),
  );
  const loaded: Record<string, Type>[] = [];
  for (const file of files.sort()) loaded.push(await import(new URL(file, folder).href));
  return loaded.flatMap((exported) => Object.values(exported));
}

/** Migrates the database and wires the modules. Nothing listens or runs jobs yet. */
export async function createApp(
  config: Config,
  engine: Engine,
  clock = new Clock(),
): Promise<NestExpressApplication> {
  const [modules] = await Promise.all([subjectModules(), migrate(engine)]);
  const db = new Database(engine);
  const secrets = await Secrets.load(db, config.settings.APP_SECRET);
  const infra = InfraModule.on({ config, clock, db, secrets, log: new Log(config) });
  return NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports: [infra, ...modules] },
    { logger: ['fatal'], abortOnError: false, bodyParser: false },
  );
}
