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
import { Controller } from '@nestjs/common';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { Visitor } from '../../infra/http/visitor.ts';
import { EmailedCodesService } from './emailed-codes.service.ts';
import { MembershipsService } from './memberships.service.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';
import { UsersService } from './users.service.ts';

@Controller()
export class AuthController {
  constructor(
    private readonly codes: EmailedCodesService,
    private readonly memberships: MembershipsService,
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  @Route(requestSignInCode)
  async requestCode(
    @Input() { email }: InputOf<typeof requestSignInCode>,
    @Visitor() visitor: Visitor,
  ) {
    await this.codes.send({ email }, visitor);
    return { ...DONE, localCode: this.codes.localCode };
  }

  @Route(verifySignInCode)
  verifyCode(
    @Input() { email, code }: InputOf<typeof verifySignInCode>,
    @Visitor() visitor: Visitor,
  ): Promise<Session> {
    return this.signIn.withCode(email, code, visitor);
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
  async chooseMode(
    @Caller() caller: Caller,
    @Input() input: InputOf<typeof chooseMode>,
  ): Promise<User> {
    if (input.name) await this.users.rename(caller.userId, input.name);
    await this.memberships.chooseMode(caller.userId, input);
    return this.users.get(caller.userId);
  }
}
