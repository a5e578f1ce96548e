import type { InputOf } from '@latchway/shared/contracts/call';
import {
  checkImport,
  importKeys,
  listImports,
  undoImport,
} from '@latchway/shared/contracts/imports';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Controller } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { RequestLanguage } from '../../infra/http/language.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { textIn } from '../../infra/text/text.ts';
import { ImportChecksService } from './import-checks.service.ts';
import { ImportHistoryService } from './import-history.service.ts';
import { ImportsService } from './imports.service.ts';

@Controller()
export class ImportsController {
  constructor(
    private readonly imports: ImportsService,
    private readonly checks: ImportChecksService,
    private readonly history: ImportHistoryService,
  ) {}

  @Route(checkImport, { largeBody: true })
  check(
    @Caller() caller: Caller,
    @Input() input: InputOf<typeof checkImport>,
    @RequestLanguage() language: Language,
  ) {
    return this.checks.check(caller, input, textIn(language));
  }

  @Route(importKeys, { largeBody: true })
  run(
    @Caller() caller: Caller,
    @Input() input: InputOf<typeof importKeys>,
    @RequestLanguage() language: Language,
  ) {
    return this.imports.run(caller, input, textIn(language));
  }

  @Route(listImports)
  list(@Caller() caller: Caller) {
    return this.history.list(caller);
  }

  @Route(undoImport)
  undo(@Caller() caller: Caller, @Input() { id }: InputOf<typeof undoImport>) {
    return this.history.undo(caller, id);
  }
}
