import type { Call } from '@latchway/shared/contracts/call';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
  SetMetadata,
} from '@nestjs/common';
import { z } from 'zod';
import type { CallRequest } from './caller.ts';

export interface RouteOptions {
  /** The handler waits on the network or streams, so it opens its own short transactions. */
  ownTransactions?: true;
  /** Takes 8 MB, not 256 KB: room for 5,000 spreadsheet rows, or the ids of a whole cabinet. */
  largeBody?: true;
  /** Answers 404 in production, and to any other machine. */
  localOnly?: true;
}

export interface RouteDeclaration extends RouteOptions {
  call: Call;
  /** The whole path. */
  url: string;
  isPage: boolean;
}

const DECLARATION = 'route declaration';

export const declarationOf = (handler: object): RouteDeclaration | undefined =>
  Reflect.getMetadata(DECLARATION, handler);

const declare = (route: RouteDeclaration): MethodDecorator =>
  applyDecorators(
    RequestMapping({ path: route.url, method: RequestMethod[route.call.method] }),
    HttpCode(200),
    SetMetadata(DECLARATION, route),
  );

/** Serves a call: checks access and input, runs the handler in one transaction, checks its answer. */
export const Route = (call: Call, options: RouteOptions = {}): MethodDecorator =>
  declare({ ...options, call, url: `/v1${call.path}`, isPage: false });

/** A public page outside `/v1`. A POST takes a form. The handler returns HTML or redirects. */
export const Page = (
  method: 'GET' | 'POST',
  path: string,
  input: z.ZodType,
  options: RouteOptions = {},
): MethodDecorator =>
  declare({
    ...options,
    call: { method, path, summary: '', access: 'public', input, output: z.unknown() },
    url: path,
    isPage: true,
  });

/** The call's checked input. */
export const Input = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<CallRequest>().input,
);
