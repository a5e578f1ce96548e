import type { InputOf } from '@latchway/shared/contracts/call';
import {
  checkCodeWindow,
  createCollectionCode,
  getCollectionCode,
  listCollectionCodes,
  revokeCollectionCode,
  sendCollectionCode,
  updateCollectionCode,
} from '@latchway/shared/contracts/codes';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Controller } from '@nestjs/common';
import { actorOf, Caller } from '../../infra/http/caller.ts';
import { RequestLanguage } from '../../infra/http/language.ts';
import { found } from '../../infra/http/refusal.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { CodeViews } from './code-views.ts';
import { CodesService } from './codes.service.ts';

@Controller()
export class CodesController {
  constructor(
    private readonly codes: CodesService,
    private readonly views: CodeViews,
  ) {}

  @Route(createCollectionCode)
  create(
    @Caller() caller: Caller,
    @Input() input: InputOf<typeof createCollectionCode>,
    @RequestLanguage() language: Language,
  ) {
    return this.codes.create(actorOf(caller), { language: caller.language, ...input }, language);
  }

  @Route(listCollectionCodes)
  list(@Input() input: InputOf<typeof listCollectionCodes>, @RequestLanguage() language: Language) {
    return this.views.list(input, language);
  }

  @Route(getCollectionCode)
  async get(
    @Input() { id }: InputOf<typeof getCollectionCode>,
    @RequestLanguage() language: Language,
  ) {
    return found(await this.views.byIds([id], language));
  }

  @Route(updateCollectionCode)
  update(
    @Input() { id, ...changes }: InputOf<typeof updateCollectionCode>,
    @RequestLanguage() language: Language,
  ) {
    return this.codes.update(id, changes, language);
  }

  @Route(revokeCollectionCode)
  revoke(
    @Caller() caller: Caller,
    @Input() { id }: InputOf<typeof revokeCollectionCode>,
    @RequestLanguage() language: Language,
  ) {
    return this.codes.revoke(actorOf(caller), id, language);
  }

  @Route(sendCollectionCode)
  send(
    @Input() { id, channel }: InputOf<typeof sendCollectionCode>,
    @RequestLanguage() language: Language,
  ) {
    return this.codes.send(id, channel, language);
  }

  @Route(checkCodeWindow)
  async check(@Input() input: InputOf<typeof checkCodeWindow>) {
    return { warnings: await this.views.warnings(input) };
  }
}
