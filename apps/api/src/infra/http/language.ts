import { LANGUAGES, type Language } from '@latchway/shared/contracts/vocabulary';
import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';

export const languageOf = (request: Request): Language =>
  (request.acceptsLanguages(...LANGUAGES) as Language | false) || 'en';

/** The best of our languages for the request's `Accept-Language`. */
export const RequestLanguage = createParamDecorator((_, context) =>
  languageOf(context.switchToHttp().getRequest()),
);
