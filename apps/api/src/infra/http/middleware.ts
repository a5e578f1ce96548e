import { randomUUID } from 'node:crypto';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import { MINUTE, SECOND } from '../clock.ts';
import { Config } from '../config/config.ts';
import { Log } from '../log.ts';
import { tooManyRequests } from '../security/limits.ts';
import { isFromThisMachine } from './access.ts';
import { Metrics } from './metrics.ts';
import { forbidden } from './refusal.ts';

export function useMiddleware(app: NestExpressApplication): void {
  const config = app.get(Config);
  const { TRUST_PROXY, REQUESTS_PER_MINUTE } = config.settings;
  app.set(
    'trust proxy',
    /^\d+$/.test(TRUST_PROXY ?? '') ? Number(TRUST_PROXY) : (TRUST_PROXY ?? false),
  );
  app.set('etag', false).disable('x-powered-by');

  app.use(observe(app.get(Log), app.get(Metrics)));
  app.use(securityHeaders(config));
  app.use(
    config.isLoopbackOnly
      ? (((request, _, next) =>
          next(isFromThisMachine(request) ? undefined : forbidden())) satisfies RequestHandler)
      : rateLimit({
          windowMs: MINUTE,
          limit: REQUESTS_PER_MINUTE,
          validate: false,
          handler: (_request, _response, next) => next(tooManyRequests()),
        }),
  );
  // Expo's development server runs on a port of its own.
  if (config.isLoopbackOnly) app.enableCors({ origin: true });
}

/** Records the route's template, never its URL, which can hold a token. */
const observe =
  (log: Log, metrics: Metrics): RequestHandler =>
  (request, response, next) => {
    const requestId = (response.locals['requestId'] = randomUUID());
    const startedAt = performance.now();
    response.setHeader('X-Request-Id', requestId).setHeader('Cache-Control', 'no-store');
    response.once('finish', () => {
      const ms = performance.now() - startedAt;
      const labels = {
        method: request.method,
        route: request.route?.path ?? 'other',
        status: response.statusCode,
      };
      metrics.requests.observe(labels, ms / SECOND);
      log.lines.info({ requestId, ...labels, ms: Math.round(ms) }, 'Answered');
    });
    next();
  };

const securityHeaders = ({ isProduction }: Config): RequestHandler =>
  helmet({
    strictTransportSecurity: isProduction,
    // Platform login answers through a pop-up.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
