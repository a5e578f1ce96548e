import type { InputOf } from '@latchway/shared/contracts/call';
import {
  decideContactReply,
  listContactReplies,
  replyForm,
} from '@latchway/shared/contracts/contact-replies';
import { DONE } from '@latchway/shared/contracts/fields';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Controller, Res } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { onePage } from '../../infra/database/paging.ts';
import { Caller } from '../../infra/http/caller.ts';
import { RequestLanguage } from '../../infra/http/language.ts';
import { Input, Page, Route } from '../../infra/http/route.ts';
import { pageAnswer, seeOther } from '../../infra/pages/page.ts';
import { RepliesService } from './replies.service.ts';
import { endedPage, replyPage } from './reply-page.ts';

// The form's fields are checked in the handler, so that a fault is answered with a page.
const link = z.looseObject({ token: z.string() });
type Link = z.infer<typeof link>;

@Controller()
export class RepliesController {
  constructor(private readonly replies: RepliesService) {}

  @Page('GET', '/r/:token', link)
  async show(
    @Input() { token }: Link,
    @RequestLanguage() language: Language,
    @Res({ passthrough: true }) response: Response,
  ) {
    const loan = await this.replies.loanFor(token);
    return loan
      ? pageAnswer(response, replyPage(loan, language))
      : pageAnswer(response, endedPage(language), 404);
  }

  @Page('POST', '/r/:token', link)
  async receive(
    @Input() { token, ...fields }: Link,
    @RequestLanguage() language: Language,
    @Res({ passthrough: true }) response: Response,
  ) {
    const loan = await this.replies.loanFor(token);
    if (!loan) return pageAnswer(response, endedPage(language), 404);
    const form = replyForm.safeParse(fields).data;
    if (!form) return pageAnswer(response, replyPage(loan, language, 'invalid'), 400);
    if (await this.replies.receive(loan, form)) return seeOther(response, `/r/${token}`);
    return pageAnswer(response, replyPage(loan, language, 'tooMany'), 429);
  }

  @Route(listContactReplies)
  async list(@Input() { keyId }: InputOf<typeof listContactReplies>) {
    return onePage(await this.replies.waiting(keyId));
  }

  @Route(decideContactReply)
  async decide(
    @Caller() caller: Caller,
    @Input() { id, confirm }: InputOf<typeof decideContactReply>,
  ) {
    await this.replies.decide(caller, id, confirm);
    return DONE;
  }
}
