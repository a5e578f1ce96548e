import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import {
  createProperty,
  deleteProperty,
  getProperty,
  listProperties,
  updateProperty,
} from '@latchway/shared/contracts/properties';
import { Controller } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { PropertiesService } from './properties.service.ts';

@Controller()
export class PropertiesController {
  constructor(private readonly properties: PropertiesService) {}

  @Route(listProperties)
  list(@Caller() caller: Caller, @Input() input: InputOf<typeof listProperties>) {
    return this.properties.list(caller, input);
  }

  @Route(getProperty)
  get(@Input() { id }: InputOf<typeof getProperty>) {
    return this.properties.get(id);
  }

  @Route(createProperty)
  create(@Caller() caller: Caller, @Input() input: InputOf<typeof createProperty>) {
    return this.properties.create(caller, input);
  }

  @Route(updateProperty)
  update(@Input() input: InputOf<typeof updateProperty>) {
    return this.properties.update(input);
  }

  @Route(deleteProperty)
  async remove(@Caller() caller: Caller, @Input() { id }: InputOf<typeof deleteProperty>) {
    await this.properties.remove(caller, id);
    return DONE;
  }
}
