import type { ActorType, Language, Role } from '@latchway/shared/contracts/vocabulary';
import { createParamDecorator, Injectable } from '@nestjs/common';
import type { Request } from 'express';
import type { Scope } from '../database/scope.ts';

/** Whoever the bearer token stands for. */
export interface Caller extends Scope {
  /** For a locker, the device's id. */
  userId: string;
  name: string;
  roles: readonly Role[];
  orgId: string | null;
  language: Language;
  credential: { kind: 'session' | 'api_key' | 'device'; id: string; isReadOnly?: boolean };
}

/** Who a key event names. */
export interface Actor {
  type: ActorType;
  id: string | null;
  name: string;
}

export const actorOf = ({ userId, name }: Caller): Actor => ({ type: 'user', id: userId, name });
export const SYSTEM_ACTOR: Actor = { type: 'system', id: null, name: 'Latchway' };

export type CallRequest = Request & { caller?: Caller; input?: unknown; rawBody?: Buffer };

/** Undefined on a public route. */
export const Caller = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<CallRequest>().caller,
);

type Resolver = (token: string) => Promise<Caller | undefined>;

/** Each kind of token has its own prefix, and a module that knows how to look it up. */
@Injectable()
export class Credentials {
  private readonly resolvers: { prefix: string; resolve: Resolver }[] = [];

  /** `resolve` runs as the system, outside any transaction. */
  accept(prefix: string, resolve: Resolver): void {
    this.resolvers.push({ prefix, resolve });
  }

  async resolve(token: string): Promise<Caller | undefined> {
    return this.resolvers.find(({ prefix }) => token.startsWith(prefix))?.resolve(token);
  }
}
