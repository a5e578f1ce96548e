import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { SECOND } from './infra/clock.ts';
import { Config } from './infra/config/config.ts';
import { Database } from './infra/database/database.ts';
import { useMiddleware } from './infra/http/middleware.ts';
import { openApiDocument } from './infra/http/openapi.ts';
import { listRoutes } from './infra/http/routes.ts';
import { webApp } from './infra/http/web-app.ts';
import { Jobs } from './infra/jobs/jobs.ts';
import { Streams } from './infra/live/streams.ts';
import { Courier } from './infra/messages/courier.ts';
import { Samples } from './infra/samples.ts';

const DRAIN_TIME = 10 * SECOND;
// Longer than common load balancers keep an idle connection, so they never reuse a closing one.
const KEEP_ALIVE = 65 * SECOND;

export interface RunningServer {
  url: string;
  /** Finishes the requests and jobs under way, then closes the database. */
  stop(): Promise<void>;
}

export async function serve(
  app: NestExpressApplication,
  { runsJobs = true } = {},
): Promise<RunningServer> {
  const config = app.get(Config);
  const [jobs, streams, courier] = [app.get(Jobs), app.get(Streams), app.get(Courier)];
  const routes = listRoutes(app);

  useMiddleware(app);
  app.use(webApp(routes.map(({ url }) => url)));
  SwaggerModule.setup('v1/docs', app, () => openApiDocument(routes) as OpenAPIObject, {
    jsonDocumentUrl: 'v1/openapi.json',
    raw: ['json'],
    customSiteTitle: 'Latchway API',
    swaggerOptions: { validatorUrl: null, filter: true },
  });
  await app.init();
  await jobs.prepare();
  const samples = app.get(Samples);
  await (config.isLocal ? samples.load() : samples.retire());
  await streams.start();

  const http = app.getHttpServer();
  http.keepAliveTimeout = KEEP_ALIVE;
  http.listen(config.settings.PORT, config.isLoopbackOnly ? '127.0.0.1' : config.settings.HOST);
  await once(http, 'listening');
  const host = config.settings.LAN ? lanAddress() : 'localhost';
  config.noteAddress(`http://${host}:${(http.address() as AddressInfo).port}`);

  if (runsJobs) {
    courier.start();
    await jobs.startWorking();
  }
  return {
    url: config.publicUrl,
    async stop() {
      const closed = once(http.close(), 'close');
      streams.stop();
      const closeIdle = setInterval(() => http.closeIdleConnections(), 50);
      const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_TIME);
      await Promise.all([closed, jobs.stop()]);
      clearInterval(closeIdle);
      clearTimeout(deadline);
      await courier.stop();
      await app.close();
      await app.get(Database).engine.close();
    },
  };
}

const lanAddress = (): string =>
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost';
