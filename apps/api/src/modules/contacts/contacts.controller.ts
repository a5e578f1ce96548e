import type { InputOf } from '@latchway/shared/contracts/call';
import {
  createContact,
  deleteContact,
  getContact,
  listContacts,
  updateContact,
} from '@latchway/shared/contracts/contacts';
import { DONE } from '@latchway/shared/contracts/fields';
import { Controller } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { ContactsService } from './contacts.service.ts';

@Controller()
export class ContactsController {
  constructor(private readonly contacts: ContactsService) {}

  @Route(listContacts)
  list(@Caller() caller: Caller, @Input() input: InputOf<typeof listContacts>) {
    return this.contacts.list(caller.orgId!, input);
  }

  @Route(getContact)
  get(@Input() { id }: InputOf<typeof getContact>) {
    return this.contacts.get(id);
  }

  @Route(createContact)
  create(@Caller() caller: Caller, @Input() input: InputOf<typeof createContact>) {
    return this.contacts.create(caller.orgId!, input);
  }

  @Route(updateContact)
  update(@Caller() caller: Caller, @Input() input: InputOf<typeof updateContact>) {
    return this.contacts.update(caller.orgId!, input);
  }

  @Route(deleteContact)
  async delete(@Input() { id }: InputOf<typeof deleteContact>) {
    await this.contacts.delete(id);
    return DONE;
  }
}
