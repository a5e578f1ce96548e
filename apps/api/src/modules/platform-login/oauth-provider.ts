import { email, line } from '@latchway/shared/contracts/fields';
import type { LoginProvider, PlatformGrant } from '@latchway/shared/contracts/platform-login';
import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { SECOND } from '../../infra/clock.ts';
import { isLoopbackUrl } from '../../infra/http/access.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { loginRefused, type Identity, type Provider } from './provider.ts';

const TIME_LIMIT = 8 * SECOND;
const MOST_BYTES = 1 << 20;

const secureUrl = z
  .url({ protocol: /^https?$/ })
  .refine((url) => url.startsWith('https:') || isLoopbackUrl(url), 'Use https');

const endpoints = z.object({
  authorizationUrl: secureUrl,
  tokenUrl: secureUrl,
  userInfoUrl: secureUrl,
});

export const providerSettings = z.intersection(
  z.object({
    id: z.string().regex(/^(?!sample$)[a-z0-9-]{1,40}$/),
    name: z.string().min(1),
    clientId: z.string().min(1),
    clientSecret: z.string().optional(),
    clientAuth: z.enum(['basic', 'post']).default('basic'),
    scopes: z.array(z.string()).default(['openid', 'email', 'profile']),
    /** Dotted paths into the user-info answer. */
    claims: z
      .object({
        subject: z.string().default('sub'),
        email: z.string().default('email'),
        emailVerified: z.string().default('email_verified'),
        name: z.string().default('name'),
      })
      .prefault({}),
  }),
  z.union([endpoints, z.object({ issuer: secureUrl })]),
);

const valueAt = (value: unknown, path: string): unknown =>
  path
    .split('.')
    .reduce((inner, name) => (inner as Record<string, unknown> | undefined)?.[name], value);

const unreachable = () => new Refusal(502, 'platform_unreachable', 'platform-login:unreachable');

/** Any OAuth 2 or OpenID Connect provider. The identity comes from its user-info endpoint. */
export class OAuthProvider implements Provider {
  readonly id: string;
  private discovered: z.infer<typeof endpoints> | undefined;

  constructor(private readonly settings: z.infer<typeof providerSettings>) {
    this.id = settings.id;
  }

  async describe(): Promise<LoginProvider> {
    const { id, name, clientId, scopes } = this.settings;
    return {
      id,
      name,
      clientId,
      scopes,
      authorizationUrl: (await this.endpoints()).authorizationUrl,
    };
  }

  async identify(grant: Required<PlatformGrant>): Promise<Identity> {
    const { tokenUrl, userInfoUrl } = await this.endpoints();
    const token = valueAt(
      await fetchJson({ url: tokenUrl, ...this.tokenRequest(grant) }),
      'access_token',
    );
    if (typeof token !== 'string') throw loginRefused();

    const info = await fetchJson({
      url: userInfoUrl,
      headers: { authorization: `Bearer ${token}` },
    });
    const { claims } = this.settings;
    const subject = z.union([line(255), z.int()]).safeParse(valueAt(info, claims.subject)).data;
    if (subject === undefined) throw loginRefused();
    const isVerified = valueAt(info, claims.emailVerified);
    return {
      subject: String(subject),
      email: email.safeParse(valueAt(info, claims.email)).data ?? null,
      // Some providers send the flag as text.
      isEmailVerified: isVerified === true || isVerified === 'true',
      name: line(80).safeParse(valueAt(info, claims.name)).data,
    };
  }

  private tokenRequest({
    code,
    verifier,
    redirectUri,
  }: Required<PlatformGrant>): AxiosRequestConfig {
    const { clientId, clientSecret, clientAuth } = this.settings;
    const data = new URLSearchParams({
      grant_type: 'authorization_code',
      code,
      code_verifier: verifier,
      redirect_uri: redirectUri,
      client_id: clientId,
    });
    if (clientSecret && clientAuth === 'basic') {
      const auth = {
        username: encodeURIComponent(clientId),
        password: encodeURIComponent(clientSecret),
      };
      return { method: 'POST', data, auth };
    }
    if (clientSecret) data.set('client_secret', clientSecret);
    return { method: 'POST', data };
  }

  private async endpoints(): Promise<z.infer<typeof endpoints>> {
    if ('tokenUrl' in this.settings) return this.settings;
    if (this.discovered) return this.discovered;
    const issuer = this.settings.issuer.replace(/\/$/, '');
    const document = await fetchJson({ url: `${issuer}/.well-known/openid-configuration` });
    this.discovered = endpoints.safeParse({
      authorizationUrl: valueAt(document, 'authorization_endpoint'),
      tokenUrl: valueAt(document, 'token_endpoint'),
      userInfoUrl: valueAt(document, 'userinfo_endpoint'),
    }).data;
    if (!this.discovered) throw unreachable();
    return this.discovered;
  }
}

/** Axios errors carry the request, secret and all, so none is passed on. */
async function fetchJson(request: AxiosRequestConfig): Promise<unknown> {
  const response = await axios
    .request({
      ...request,
      headers: { accept: 'application/json', ...request.headers },
      signal: AbortSignal.timeout(TIME_LIMIT),
      maxContentLength: MOST_BYTES,
      maxRedirects: 0,
      proxy: false,
      validateStatus: null,
    })
    .catch(() => undefined);
  if (!response || response.status >= 500) throw unreachable();
  if (response.status !== 200) throw loginRefused();
  return response.data;
}
