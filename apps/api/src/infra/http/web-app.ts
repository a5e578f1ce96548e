import { fileURLToPath } from 'node:url';
import { Router, type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';

const BUILT_APP = fileURLToPath(new URL('../../../../mobile/dist', import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\./;

/** Serves the built web app, and its page for every path that the app routes itself. */
export function webApp(serverPaths: string[]): RequestHandler {
  const ownedByServer = new Set(serverPaths.map((path) => path.split('/')[1]));
  const files = expressStaticGzip(BUILT_APP, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      // Bundled assets keep their path under pnpm's dot folder.
      dotfiles: 'allow',
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  const appPage: RequestHandler = (request, response, next) => {
    if (request.path.includes('.')) return next();
    request.url = '/index.html';
    files(request, response, next);
  };
  const router = Router().use(files, appPage);
  return (request, response, next) =>
    ownedByServer.has(request.path.split('/')[1]) ? next() : router(request, response, next);
}
