import {
  chooseMode,
  getMe,
  requestSignInCode,
  signOut,
  verifySignInCode,
  type Session,
  type User,
} from '@latchway/shared/contracts/auth';
import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Controller, Ip } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { RequestLanguage } from '../../infra/http/language.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';
import { UsersService } from './users.service.ts';

@Controller()
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  @Route(requestSignInCode)
  async requestCode(
    @Input() { email }: InputOf<typeof requestSignInCode>,
    @RequestLanguage() language: Language,
    @Ip() clientAddress: string,
  ): Promise<typeof DONE> {
    await this.signIn.sendCode(email, language, clientAddress);
    return DONE;
  }

  @Route(verifySignInCode)
  verifyCode(
    @Input() { email, code }: InputOf<typeof verifySignInCode>,
    @RequestLanguage() language: Language,
  ): Promise<Session> {
    return this.signIn.verify(email, code, language);
  }

  @Route(signOut)
  async signOut(@Caller() caller: Caller): Promise<typeof DONE> {
    await this.sessions.end(caller.credential.id);
    return DONE;
  }

  @Route(getMe)
  me(@Caller() caller: Caller): Promise<User> {
    return this.users.get(caller.userId);
  }

  @Route(chooseMode)
  chooseMode(
    @Caller() caller: Caller,
    @Input() { mode }: InputOf<typeof chooseMode>,
  ): Promise<User> {
    return this.users.chooseMode(caller.userId, mode);
  }
}
