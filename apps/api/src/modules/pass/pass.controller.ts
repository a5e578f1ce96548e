import { email } from '@latchway/shared/contracts/fields';
import { messageBody } from '@latchway/shared/contracts/support';
import { describeIssue } from '@latchway/shared/contracts/validation';
import { LANGUAGES } from '@latchway/shared/contracts/vocabulary';
import { Controller, Res } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { Clock } from '../../infra/clock.ts';
import { Config } from '../../infra/config/config.ts';
import { languageOf } from '../../infra/http/language.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { Input, Page } from '../../infra/http/route.ts';
import { pageAnswer, seeOther } from '../../infra/pages/page.ts';
import { textIn } from '../../infra/text/text.ts';
import { ThreadsService } from '../support/threads.service.ts';
import { helpPage, type Draft } from './help-page.ts';
import { missingPage, passPage } from './pass-page.ts';
import { PassService } from './pass.service.ts';
import { viewOf, type PassView } from './view.ts';

const MESSAGES_SHOWN = 30;

// Taken loosely, so that a guest's mistake is answered with a page rather than with JSON.
const address = z.object({ token: z.string() });
const posted = address.extend({ body: z.string().catch(''), email: z.string().trim().catch('') });
const message = z.object({ body: messageBody, email: email.optional() });

@Controller()
export class PassController {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly passes: PassService,
    private readonly threads: ThreadsService,
  ) {}

  @Page('GET', '/p/:token', address, { ownTransactions: true })
  pass(
    @Input() { token }: z.infer<typeof address>,
    @Res({ passthrough: true }) response: Response,
  ) {
    return this.withPass(token, response, (view) => pageAnswer(response, passPage(view)));
  }

  @Page('GET', '/p/:token/help', address)
  help(
    @Input() { token }: z.infer<typeof address>,
    @Res({ passthrough: true }) response: Response,
  ) {
    return this.withPass(token, response, (view) => this.conversation(view, response));
  }

  @Page('POST', '/p/:token/help', posted)
  write(
    @Input() { token, ...typed }: z.infer<typeof posted>,
    @Res({ passthrough: true }) response: Response,
  ) {
    return this.withPass(token, response, async (view) => {
      const { code, language } = view;
      const t = textIn(language);
      // A browser counts a line break as one character but posts two.
      const body = typed.body.replaceAll('\r\n', '\n');
      const { data, error } = message.safeParse(
        { body, email: typed.email || undefined },
        { reportInput: true },
      );
      if (error)
        return this.conversation(
          view,
          response,
          { ...typed, problem: describeIssue(error.issues[0]!, t) },
          400,
        );

      const collector = {
        codeId: code.id,
        bookingId: code.bookingId,
        name: code.recipientName,
        language,
      };
      try {
        await this.threads.writeFromPass(
          { ...collector, email: data.email ?? code.recipientEmail },
          data.body,
        );
      } catch (refusal) {
        if (!(refusal instanceof Refusal)) throw refusal;
        return this.conversation(
          view,
          response,
          { ...typed, problem: t(refusal.textKey) },
          refusal.status,
        );
      }
      return seeOther(response, view.link('/help'));
    });
  }

  private async conversation(
    view: PassView,
    response: Response,
    draft?: Draft,
    status?: number,
  ): Promise<string> {
    const { items } = await this.threads.messagesOfPass(view.code.id, { limit: MESSAGES_SHOWN });
    return pageAnswer(response, helpPage(view, items, draft), status);
  }

  private async withPass(
    token: string,
    response: Response,
    show: (view: PassView) => string | Promise<string>,
  ): Promise<string> {
    const { supportPhone } = this.config;
    const browsers = languageOf(response.req);
    const pass = await this.passes.find(token);
    if (!pass) return pageAnswer(response, missingPage(browsers, supportPhone), 404);
    const chosen = LANGUAGES.find((language) => language === response.req.query['lang']);
    // English is also what a code has when nobody knew the guest's language.
    const language = chosen ?? (pass.code.language === 'en' ? browsers : pass.code.language);
    return show(viewOf(pass, language, this.clock.now(), supportPhone));
  }
}
