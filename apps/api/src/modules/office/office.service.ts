import { orgs } from '@latchway/db/schema/orgs';
import type { InputOf, OutputOf } from '@latchway/shared/contracts/call';
import type { getOfficeChoices, Office, updateOffice } from '@latchway/shared/contracts/office';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { DIALLING_COUNTRIES } from '@latchway/shared/rules/phone';
import { isTimeZone } from '@latchway/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { FieldRefusal, found } from '../../infra/http/refusal.ts';
import { textIn } from '../../infra/text/text.ts';

@Injectable()
export class OfficeService {
  constructor(private readonly db: Database) {}

  async get({ orgId, language }: Caller): Promise<Office> {
    return toOffice(
      found(await this.db.orm.select().from(orgs).where(eq(orgs.id, orgId!))),
      language,
    );
  }

  async update(
    { orgId, language }: Caller,
    changes: InputOf<typeof updateOffice>,
  ): Promise<Office> {
    const { country, timezone } = changes;
    if (country && !DIALLING_COUNTRIES.includes(country))
      throw new FieldRefusal('country', 'office:errors.country');
    if (timezone && !isTimeZone(timezone))
      throw new FieldRefusal('timezone', 'office:errors.timezone');
    const rows = await this.db.orm
      .update(orgs)
      .set({ ...changes, id: orgId! })
      .where(eq(orgs.id, orgId!))
      .returning();
    return toOffice(found(rows), language);
  }

  /** Phones lack these lists, so the server names them. */
  choices(language: Language): OutputOf<typeof getOfficeChoices> {
    const names = new Intl.DisplayNames(language, { type: 'region' });
    const { compare } = new Intl.Collator(language);
    return {
      countries: DIALLING_COUNTRIES.map((code) => ({ code, name: names.of(code) ?? code })).sort(
        (a, b) => compare(a.name, b.name),
      ),
      timezones: Intl.supportedValuesOf('timeZone'),
    };
  }
}

const toOffice = (row: typeof orgs.$inferSelect, language: Language): Office => ({
  ...row,
  chaseTemplate: row.chaseTemplate ?? textIn(language)('office:defaultChaseTemplate'),
});
