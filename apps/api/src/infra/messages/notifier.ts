import { notices } from '@latchway/db/schema/messages';
import type { Translate } from '@latchway/shared/contracts/validation';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Config } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { insertRows } from '../database/insert-rows.ts';
import { Live, type FreshNotice } from '../live/live.ts';
import { textIn } from '../text/text.ts';
import { Outbox } from './outbox.ts';

export interface NewNotice {
  /** Ids of people, and of offices, which stand for their managers. Nobody is told twice. */
  to: string[];
  kind: string;
  /** Called with each recipient's language. */
  text: (t: Translate, language: Language) => { title: string; body: string };
  /** The app route to open. */
  link?: string;
  /** Also send it by email, which reaches a closed app. */
  email?: boolean;
}

interface Recipient {
  audience: string;
  id: string;
  email: string;
  language: Language;
  muted: string[];
}

interface Addressed {
  item: NewNotice;
  person: Recipient;
  title: string;
  body: string;
}

const RECIPIENTS = {
  name: 'notice_recipients',
  text: `select id as audience, id, email, language, muted_notices as muted from users where id = any ($1)
    union all
    select org_id, id, email, language, muted_notices from users where org_id = any ($1) and 'manager' = any (roles)`,
};

/** Push notices and their emails, queued in the surrounding transaction. */
@Injectable()
export class Notifier {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly live: Live,
    private readonly outbox: Outbox,
  ) {}

  /** Any number of notices costs three statements. */
  send(items: NewNotice[]): Promise<void> {
    return this.db.asSystem(() =>
      this.db.transaction(async () => {
        const addressed = await this.address(items);
        await Promise.all([
          this.push(
            addressed.filter(({ item, person }) => !person.muted.includes(`push:${item.kind}`)),
          ),
          this.email(
            addressed.filter(
              ({ item, person }) => item.email && !person.muted.includes(`email:${item.kind}`),
            ),
          ),
        ]);
      }),
    );
  }

  private async address(items: NewNotice[]): Promise<Addressed[]> {
    if (items.length === 0) return [];
    const audiences = new Map(items.flatMap(({ to }) => to.map((id) => [id, [] as Recipient[]])));
    const { rows } = await this.db.query<Recipient>(RECIPIENTS, [[...audiences.keys()]]);
    for (const person of rows) audiences.get(person.audience)?.push(person);
    return items.flatMap((item) => {
      const people = new Map(
        item.to.flatMap((id) => audiences.get(id)!).map((person) => [person.id, person]),
      );
      return Array.from(people.values(), (person) => ({
        item,
        person,
        ...item.text(textIn(person.language), person.language),
      }));
    });
  }

  private async push(addressed: Addressed[]): Promise<void> {
    if (addressed.length === 0) return;
    const createdAt = this.clock.now();
    const rows = addressed.map(({ item, person, title, body }) => ({
      userId: person.id,
      kind: item.kind,
      title,
      body,
      link: item.link ?? null,
      createdAt,
    }));
    const inserted = await this.db.query<FreshNotice>(
      ...insertRows(notices, rows, 'returning user_id as "userId", sequence::float8'),
    );
    this.live.noticed(inserted.rows);
  }

  private async email(addressed: Addressed[]): Promise<void> {
    await this.outbox.email(
      addressed.map(({ item, person: { email, language }, title, body }) => ({
        to: email,
        language,
        subject: title,
        paragraphs: [body],
        action: {
          label: textIn(language)('delivery:openApp'),
          url: this.config.publicUrl + (item.link ?? ''),
        },
      })),
    );
  }
}
