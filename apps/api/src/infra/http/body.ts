import { promisify } from 'node:util';
import { json, urlencoded, type Request, type Response } from 'express';
import type { CallRequest } from './caller.ts';
import type { RouteDeclaration } from './route.ts';

// Signatures and idempotency keys are checked against the bytes as sent.
const verify = (request: unknown, _response: unknown, bytes: Buffer): void => {
  (request as CallRequest).rawBody = bytes;
};

const readJson = promisify(json({ limit: '256kb', verify }));
const readLargeJson = promisify(json({ limit: '8mb', verify }));
const readForm = promisify(urlencoded({ limit: '256kb', extended: false, verify }));

export async function readBody(
  { largeBody }: RouteDeclaration,
  request: Request,
  response: Response,
): Promise<void> {
  const read = request.is('urlencoded') ? readForm : largeBody ? readLargeJson : readJson;
  await read(request, response);
}
