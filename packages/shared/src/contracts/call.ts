import type { z } from 'zod';
import type { Role } from './vocabulary.ts';

/**
 * Who may call: `public` needs no token, `account` is any signed-in person, and a list admits
 * whoever has one of its roles.
 */
export type Access = 'public' | 'account' | readonly Role[];

/** One HTTP call. The server's routing, checks and OpenAPI and the app's client all read this. */
export interface Call<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/v1`. Each `:name` is filled from the input field of that name. */
  path: string;
  summary: string;
  access: Access;
  /** Set where an API key may stand in for a session. Account management never sets it. */
  apiKeys?: true;
  /** The path fields, and the query (GET, DELETE) or JSON body, as one object. */
  input: Input;
  output: Output;
}

export const defineCall = <Input extends z.ZodType, Output extends z.ZodType>(
  call: Call<Input, Output>,
): Call<Input, Output> => call;

/** What a client sends. */
export type RequestOf<C extends Call> = z.input<C['input']>;
/** What a handler receives, after defaults and clean-up. */
export type InputOf<C extends Call> = z.output<C['input']>;
export type OutputOf<C extends Call> = z.output<C['output']>;

export const sendsBody = ({ method }: Call): boolean => method !== 'GET' && method !== 'DELETE';

export const pathFields = ({ path }: Call): string[] =>
  Array.from(path.matchAll(/:(\w+)/g), ([, name]) => name!);
