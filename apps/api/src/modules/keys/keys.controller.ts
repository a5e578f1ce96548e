import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import {
  createKey,
  deleteKey,
  getKey,
  listKeys,
  revealAlarmNote,
  tagKeys,
  updateKey,
} from '@latchway/shared/contracts/keys';
import { Controller } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { KeyEditsService } from './key-edits.service.ts';
import { KeysService } from './keys.service.ts';

@Controller()
export class KeysController {
  constructor(
    private readonly keys: KeysService,
    private readonly edits: KeyEditsService,
  ) {}

  @Route(listKeys)
  list(@Caller() caller: Caller, @Input() input: InputOf<typeof listKeys>) {
    return this.keys.list(caller, input);
  }

  @Route(getKey)
  get(@Input() { id }: InputOf<typeof getKey>) {
    return this.keys.get(id);
  }

  @Route(createKey)
  create(@Caller() caller: Caller, @Input() input: InputOf<typeof createKey>) {
    return this.edits.create(caller, input);
  }

  @Route(updateKey)
  update(@Caller() caller: Caller, @Input() input: InputOf<typeof updateKey>) {
    return this.edits.update(caller, input);
  }

  @Route(deleteKey)
  async remove(@Caller() caller: Caller, @Input() { id }: InputOf<typeof deleteKey>) {
    await this.edits.remove(caller, id);
    return DONE;
  }

  @Route(revealAlarmNote)
  async reveal(@Caller() caller: Caller, @Input() { id }: InputOf<typeof revealAlarmNote>) {
    return { alarmNote: await this.edits.revealAlarmNote(caller, id) };
  }

  @Route(tagKeys)
  async tag(@Input() input: InputOf<typeof tagKeys>) {
    return { changed: await this.edits.tag(input) };
  }
}
