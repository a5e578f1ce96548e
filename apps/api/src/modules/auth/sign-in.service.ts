import type { Session } from '@latchway/shared/contracts/auth';
import { Injectable } from '@nestjs/common';
import { Database } from '../../infra/database/database.ts';
import { EmailedCodesService } from './emailed-codes.service.ts';
import { SessionsService } from './sessions.service.ts';
import { UsersService } from './users.service.ts';
import { deviceNameOf, type Visitor } from '../../infra/http/visitor.ts';

@Injectable()
export class SignInService {
  private readonly listeners: ((userId: string) => Promise<void>)[] = [];

  constructor(
    private readonly db: Database,
    private readonly codes: EmailedCodesService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  /** Runs as the system, before the session's user is read. */
  onSignIn(listener: (userId: string) => Promise<void>): void {
    this.listeners.push(listener);
  }

  async withCode(email: string, code: string, visitor: Visitor): Promise<Session> {
    await this.codes.spend({ email }, code);
    const userId = await this.db.asSystem(() => this.users.findOrCreate(email, visitor.language));
    return this.admit(userId, visitor);
  }

  /** Opens a session for someone who has proved who they are. */
  admit(userId: string, { userAgent }: Visitor): Promise<Session> {
    return this.db.asSystem(async () => {
      for (const listener of this.listeners) await listener(userId);
      const token = await this.sessions.open(userId, deviceNameOf(userAgent));
      return { token, user: await this.users.get(userId) };
    });
  }
}
