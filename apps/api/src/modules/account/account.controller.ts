import {
  checkDeletion,
  confirmEmailChange,
  deleteAccount,
  dismissChecklist,
  exportMyData,
  getChecklist,
  listDevices,
  requestEmailChange,
  signOutDevice,
  signOutOtherDevices,
  updateProfile,
} from '@latchway/shared/contracts/account';
import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Caller } from '../../infra/http/caller.ts';
import { RequestLanguage } from '../../infra/http/language.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { Visitor } from '../../infra/http/visitor.ts';
import { textIn } from '../../infra/text/text.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { UsersService } from '../auth/users.service.ts';
import { ChecklistService } from './checklist.service.ts';
import { DataExportService } from './data-export.service.ts';
import { DeletionService } from './deletion.service.ts';
import { ProfileService } from './profile.service.ts';

@Controller()
export class AccountController {
  constructor(
    private readonly checklist: ChecklistService,
    private readonly dataExport: DataExportService,
    private readonly deletion: DeletionService,
    private readonly profile: ProfileService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  @Route(updateProfile)
  async update(@Caller() caller: Caller, @Input() changes: InputOf<typeof updateProfile>) {
    await this.profile.update(caller.userId, changes);
    return this.users.get(caller.userId);
  }

  @Route(requestEmailChange)
  async requestEmailChange(
    @Caller() caller: Caller,
    @Input() { email }: InputOf<typeof requestEmailChange>,
    @Visitor() visitor: Visitor,
  ) {
    await this.profile.requestEmailChange(caller, email, visitor);
    return DONE;
  }

  @Route(confirmEmailChange)
  async confirmEmailChange(
    @Caller() caller: Caller,
    @Input() { email, code }: InputOf<typeof confirmEmailChange>,
  ) {
    await this.profile.confirmEmailChange(caller, email, code);
    return this.users.get(caller.userId);
  }

  @Route(listDevices)
  async devices(@Caller() caller: Caller) {
    return onePage(await this.sessions.devicesOf(caller));
  }

  @Route(signOutDevice)
  async signOutDevice(@Input() { id }: InputOf<typeof signOutDevice>) {
    await this.sessions.end(id);
    return DONE;
  }

  @Route(signOutOtherDevices)
  async signOutOtherDevices(@Caller() { userId, credential }: Caller) {
    await this.sessions.endAll(userId, credential.id);
    return DONE;
  }

  @Route(getChecklist)
  readChecklist(@Caller() caller: Caller) {
    return this.checklist.read(caller);
  }

  @Route(dismissChecklist)
  async dismissChecklist(@Caller() { userId }: Caller) {
    await this.checklist.dismiss(userId);
    return DONE;
  }

  @Route(exportMyData)
  export(@Caller() { userId }: Caller) {
    return this.dataExport.export(userId);
  }

  @Route(checkDeletion)
  async checkDeletion(@Caller() caller: Caller, @RequestLanguage() language: Language) {
    const { blocks, closesOffice } = await this.deletion.standing(caller);
    const t = textIn(language);
    return {
      blocks: blocks.map((code) => ({ code, reason: t(`auth:blocked.${code}`) })),
      closesOffice,
    };
  }

  @Route(deleteAccount)
  async delete(@Caller() { userId }: Caller) {
    await this.deletion.delete(userId);
    return DONE;
  }
}
