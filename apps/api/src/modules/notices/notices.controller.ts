import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import {
  countUnreadNotices,
  getNoticePreferences,
  listNotices,
  markNoticesRead,
  setNoticePreference,
} from '@latchway/shared/contracts/notices';
import { Controller } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { NoticesService } from './notices.service.ts';

@Controller()
export class NoticesController {
  constructor(private readonly notices: NoticesService) {}

  @Route(listNotices)
  list(@Caller() { userId }: Caller, @Input() input: InputOf<typeof listNotices>) {
    return this.notices.list(userId, input);
  }

  @Route(countUnreadNotices)
  async countUnread(@Caller() { userId }: Caller) {
    return { count: await this.notices.countUnread(userId) };
  }

  @Route(markNoticesRead)
  async markRead(@Caller() { userId }: Caller, @Input() { upTo }: InputOf<typeof markNoticesRead>) {
    await this.notices.markRead(userId, upTo);
    return DONE;
  }

  @Route(getNoticePreferences)
  preferences(@Caller() { userId }: Caller) {
    return this.notices.preferences(userId);
  }

  @Route(setNoticePreference)
  setPreference(@Caller() { userId }: Caller, @Input() input: InputOf<typeof setNoticePreference>) {
    return this.notices.setPreference(userId, input);
  }
}
