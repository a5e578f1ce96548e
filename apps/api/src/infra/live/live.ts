import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

export type Signal = 'change' | 'notice' | 'end';

export interface FreshNotice {
  userId: string;
  sequence: number;
}

/**
 * Speaks to open event streams on every instance, once the transaction commits. An audience is the
 * id of a person, office, store or credential, or the name of a role.
 */
@Injectable()
export class Live {
  constructor(private readonly db: Database) {}

  changed(...audiences: string[]): void {
    this.send('change', audiences);
  }

  noticed(notices: readonly FreshNotice[]): void {
    this.send(
      'notice',
      notices.map(({ userId, sequence }) => `${userId}:${sequence}`),
    );
  }

  /** Closes the streams; a client that is still allowed connects again. */
  end(...audiences: string[]): void {
    this.send('end', audiences);
  }

  private send(signal: Signal, targets: string[]): void {
    this.db.signal(targets.map((target) => `${signal}:${target}`));
  }
}
