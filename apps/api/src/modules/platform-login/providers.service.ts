import type { LoginProvider, PlatformGrant } from '@latchway/shared/contracts/platform-login';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Config } from '../../infra/config/config.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { Log } from '../../infra/log.ts';
import { OAuthProvider, providerSettings } from './oauth-provider.ts';
import type { Identity, Provider } from './provider.ts';
import { SampleProvider } from './sample-provider.ts';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

const settings = z.object({
  LOGIN_PROVIDERS: z
    .string()
    .default('[]')
    .transform(parseJson)
    .pipe(z.array(providerSettings, 'Expected a JSON array')),
});

@Injectable()
export class ProvidersService {
  private readonly providers: Provider[];

  constructor(
    private readonly config: Config,
    private readonly log: Log,
    sample: SampleProvider,
  ) {
    this.providers = config.read(settings).LOGIN_PROVIDERS.map((entry) => new OAuthProvider(entry));
    if (config.isLoopbackOnly) this.providers.push(sample);
  }

  /** One that can't be discovered just now is left out, so that the others still work. */
  async list(): Promise<LoginProvider[]> {
    const described = this.providers.map((provider) =>
      provider.describe().catch(() => {
        this.log.lines.warn({ provider: provider.id }, 'A login provider could not be discovered');
        return [];
      }),
    );
    return (await Promise.all(described)).flat();
  }

  identify(grant: PlatformGrant): Promise<Identity> {
    const provider = this.providers.find(({ id }) => id === grant.provider);
    if (!provider) throw new Refusal(400, 'unknown_provider', 'platform-login:unknownProvider');
    return provider.identify({ redirectUri: `${this.config.publicUrl}/auth/callback`, ...grant });
  }
}
