import { sendsBody, type Call } from '@latchway/shared/contracts/call';
import {
  Injectable,
  StreamableFile,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { z } from 'zod';
import { Config } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { NOBODY } from '../database/scope.ts';
import { Live } from '../live/live.ts';
import { bearerToken, isFromThisMachine, mayCall } from './access.ts';
import { readBody } from './body.ts';
import { Credentials, type Caller, type CallRequest } from './caller.ts';
import { InvalidInput } from './error.filter.ts';
import { Idempotency } from './idempotency.ts';
import { forbidden, notFound, Refusal, signedOut } from './refusal.ts';
import { declarationOf, type RouteDeclaration } from './route.ts';

/** The one path that every request takes. */
@Injectable()
export class CallInterceptor implements NestInterceptor {
  constructor(
    private readonly config: Config,
    private readonly credentials: Credentials,
    private readonly db: Database,
    private readonly idempotency: Idempotency,
    private readonly live: Live,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const route = declarationOf(context.getHandler());
    if (!route) throw forbidden();
    return from(this.serve(route, context.getArgByIndex(0), next));
  }

  private async serve(
    route: RouteDeclaration,
    request: CallRequest,
    next: CallHandler,
  ): Promise<unknown> {
    const { call } = route;
    if (route.localOnly && !(this.config.isLocal && isFromThisMachine(request))) throw notFound();
    if (call.access !== 'public') request.caller = await this.admit(call, request);
    // Only now, so that a stranger can't make the server read megabytes.
    if (sendsBody(call)) await readBody(route, request, request.res!);
    request.input = readInput(call, request);

    const handle = async (): Promise<unknown> =>
      checkAnswer(call, await lastValueFrom(next.handle()));
    const answer = await this.db.as(request.caller ?? NOBODY, () => {
      if (route.ownTransactions) return handle();
      return this.db.transaction(() =>
        call.method === 'GET' || route.isPage
          ? handle().catch(keepRefusal)
          : this.idempotency.once(call, request, () => this.write(request, handle)),
      );
    });
    if (answer instanceof Refusal) throw answer;
    return answer;
  }

  private async admit(call: Call, request: CallRequest): Promise<Caller> {
    const token = bearerToken(request);
    const caller = token && (await this.db.asSystem(() => this.credentials.resolve(token)));
    if (!caller) throw signedOut();
    if (!mayCall(call, caller)) throw forbidden();
    return caller;
  }

  private async write({ caller }: CallRequest, handle: () => Promise<unknown>): Promise<unknown> {
    const answer = await handle().catch(keepRefusal);
    if (caller) this.live.changed(...caller.tenantIds);
    return answer;
  }
}

/** Returning a refusal, rather than throwing it, lets the transaction commit. */
function keepRefusal(error: unknown): Refusal {
  if (error instanceof Refusal && error.keepsWrites) return error;
  throw error;
}

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** Compiled at first use, so that starting pays nothing. */
function compiled(schema: z.ZodType): z.ZodType {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema)!;
}

function readInput(call: Call, { body, query, params }: CallRequest): unknown {
  if (Array.isArray(body)) throw new Refusal(400, 'invalid_input', 'errors:notJson');
  const result = compiled(call.input).safeParse(
    { ...(sendsBody(call) ? body : query), ...params },
    { reportInput: true },
  );
  if (result.success) return result.data;
  const { issues } = result.error;
  // A malformed id names nothing.
  if (issues.some(({ path }) => Object.hasOwn(params, path[0] ?? ''))) throw notFound();
  throw new InvalidInput(issues);
}

/** Parsing drops every field that the contract doesn't name, so none can leak. */
const checkAnswer = (call: Call, answer: unknown): unknown =>
  answer === undefined || answer instanceof StreamableFile
    ? answer
    : compiled(call.output).parse(answer);
