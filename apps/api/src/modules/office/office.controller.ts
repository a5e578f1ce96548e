import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import {
  getOffice,
  getOfficeChoices,
  listStaff,
  removeStaff,
  setStaffRole,
  updateOffice,
} from '@latchway/shared/contracts/office';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Controller } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { RequestLanguage } from '../../infra/http/language.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { OfficeService } from './office.service.ts';
import { StaffService } from './staff.service.ts';

@Controller()
export class OfficeController {
  constructor(
    private readonly office: OfficeService,
    private readonly staff: StaffService,
  ) {}

  @Route(getOffice)
  get(@Caller() caller: Caller) {
    return this.office.get(caller);
  }

  @Route(updateOffice)
  update(@Caller() caller: Caller, @Input() input: InputOf<typeof updateOffice>) {
    return this.office.update(caller, input);
  }

  @Route(getOfficeChoices)
  choices(@RequestLanguage() language: Language) {
    return this.office.choices(language);
  }

  @Route(listStaff)
  listStaff(@Caller() caller: Caller) {
    return this.staff.list(caller.orgId!);
  }

  @Route(setStaffRole)
  async setRole(@Caller() caller: Caller, @Input() input: InputOf<typeof setStaffRole>) {
    await this.staff.setRole(caller, input);
    return DONE;
  }

  @Route(removeStaff)
  async remove(@Caller() caller: Caller, @Input() input: InputOf<typeof removeStaff>) {
    await this.staff.remove(caller, input);
    return DONE;
  }
}
