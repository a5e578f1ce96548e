import type { InputOf } from '@latchway/shared/contracts/call';
import { exportEvents, exportKeys } from '@latchway/shared/contracts/exports';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Controller } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { RequestLanguage } from '../../infra/http/language.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { textIn } from '../../infra/text/text.ts';
import { ExportsService } from './exports.service.ts';

// Each page of a long export is read by itself, so that other requests go on in between.
@Controller()
export class ExportsController {
  constructor(private readonly exports: ExportsService) {}

  @Route(exportKeys, { ownTransactions: true })
  keys(
    @Caller() caller: Caller,
    @Input() input: InputOf<typeof exportKeys>,
    @RequestLanguage() language: Language,
  ) {
    return this.exports.ofKeys(caller, input, textIn(language));
  }

  @Route(exportEvents, { ownTransactions: true })
  events(
    @Caller() caller: Caller,
    @Input() input: InputOf<typeof exportEvents>,
    @RequestLanguage() language: Language,
  ) {
    return this.exports.ofEvents(caller, input, textIn(language));
  }
}
