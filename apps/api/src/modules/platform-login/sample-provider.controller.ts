import { email } from '@latchway/shared/contracts/fields';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Controller, Res } from '@nestjs/common';
import type { Response } from 'express';
import { html } from 'hono/html';
import { z } from 'zod';
import { isLoopbackUrl } from '../../infra/http/access.ts';
import { RequestLanguage } from '../../infra/http/language.ts';
import { Input, Page } from '../../infra/http/route.ts';
import { pageAnswer, seeOther } from '../../infra/pages/page.ts';
import { textIn } from '../../infra/text/text.ts';
import { SAMPLE_LOGIN_PATH, SAMPLE_NAME, SampleProvider } from './sample-provider.ts';

const authorization = z.object({
  redirect_uri: z
    .url()
    .max(300)
    .refine(
      (url) => url.startsWith('latchway://') || (url.startsWith('http') && isLoopbackUrl(url)),
    ),
  state: z.string().max(200),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
});

const answer = authorization.extend({
  /** Absent when the person cancels. */
  verified: z.stringbool().optional(),
  email: email.optional().catch(undefined),
});

/** The sample platform's login page. */
@Controller()
export class SampleProviderController {
  constructor(private readonly provider: SampleProvider) {}

  @Page('GET', SAMPLE_LOGIN_PATH, authorization, { localOnly: true })
  ask(
    @Input() request: z.infer<typeof authorization>,
    @RequestLanguage() language: Language,
    @Res({ passthrough: true }) response: Response,
  ): string {
    const t = textIn(language);
    const body = html`<h1>${SAMPLE_NAME}</h1>
      <p class="note info">${t('platform-login:sample.note')}</p>
      <form method="post" action="${SAMPLE_LOGIN_PATH}">
        ${Object.entries(request).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
        <label for="email">${t('sign-in:email.label')}</label>
        <input id="email" name="email" type="email" value="host@example.com" required />
        <button class="button" name="verified" value="true">
          ${t('platform-login:sample.allow')}
        </button>
        <button class="button secondary" name="verified" value="false">
          ${t('platform-login:sample.allowUnverified')}
        </button>
        <button class="button secondary" formnovalidate>${t('kit:cancel')}</button>
      </form>`;
    const page = pageAnswer(response, { language, title: SAMPLE_NAME, body });
    // Browsers hold the redirect after a form to `form-action`, and this one leads to the app.
    response.removeHeader('Content-Security-Policy');
    return page;
  }

  @Page('POST', SAMPLE_LOGIN_PATH, answer, { localOnly: true })
  answer(
    @Input() input: z.infer<typeof answer>,
    @Res({ passthrough: true }) response: Response,
  ): string {
    const { email, verified, state, redirect_uri: redirectUri, code_challenge: challenge } = input;
    const back = new URL(redirectUri);
    back.searchParams.set('state', state);
    if (email && verified !== undefined) {
      back.searchParams.set(
        'code',
        this.provider.issueCode({ email, isEmailVerified: verified, challenge, redirectUri }),
      );
    } else {
      back.searchParams.set('error', 'access_denied');
    }
    return seeOther(response, back.href);
  }
}
