import type { Language } from '@latchway/shared/contracts/vocabulary';
import { createParamDecorator } from '@nestjs/common';
import Bowser from 'bowser';
import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { languageOf } from './language.ts';

/** What a request tells about whoever is signing in. */
export interface Visitor {
  language: Language;
  /** An IPv4 address, or the IPv6 block that one customer holds. */
  network: string;
  userAgent: string;
}

export const Visitor = createParamDecorator((_, context): Visitor => {
  const request = context.switchToHttp().getRequest<Request>();
  return {
    language: languageOf(request),
    network: ipKeyGenerator(request.ip ?? ''),
    userAgent: request.get('user-agent')?.slice(0, 300) ?? '',
  };
});

export function deviceNameOf(userAgent: string): string | null {
  // The phone app's requests name the platform's HTTP library.
  if (userAgent.includes('CFNetwork')) return 'Latchway, iOS';
  if (userAgent.startsWith('okhttp')) return 'Latchway, Android';
  if (!userAgent.startsWith('Mozilla')) return null;
  const { browser, os } = Bowser.parse(userAgent);
  return [browser.name, os.name].filter(Boolean).join(', ') || null;
}
