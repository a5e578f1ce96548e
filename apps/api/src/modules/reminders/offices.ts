import type { Language } from '@latchway/shared/contracts/vocabulary';
import { Injectable } from '@nestjs/common';
import { Database } from '../../infra/database/database.ts';

export interface Office {
  id: string;
  name: string;
  timezone: string;
  chaseTemplate: string | null;
  quietHours: { from: string; to: string } | null;
  /** Its longest-serving manager's. Contacts are written to in it. */
  language: Language;
}

const OFFICES = {
  text: `select id, name, timezone, chase_template as "chaseTemplate", quiet_hours as "quietHours",
      coalesce((select language from users where org_id = orgs.id and 'manager' = any (roles)
        order by created_at limit 1), 'en') as language
    from orgs where id = any ($1)`,
};

@Injectable()
export class Offices {
  constructor(private readonly db: Database) {}

  /** A tenant that is one person has no entry. */
  async among(tenantIds: Iterable<string>): Promise<Map<string, Office>> {
    const { rows } = await this.db.query<Office>(OFFICES, [[...new Set(tenantIds)]]);
    return new Map(rows.map((office) => [office.id, office]));
  }
}

// Making a formatter costs far more than using one, and a sweep formats thousands of times.
const formats = new Map<string, Intl.DateTimeFormat>();

/** "Wed 6 Jan, 17:00", on the office's clock. */
export function officeTime(at: Date, timeZone: string, language: Language): string {
  const name = `${language} ${timeZone}`;
  let format = formats.get(name);
  if (!format) {
    const locale = language === 'en' ? 'en-GB' : language;
    format = new Intl.DateTimeFormat(locale, { timeZone, weekday: 'short', day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
    formats.set(name, format);
  }
  // One narrow space would cut an SMS from 160 characters to 70.
  return format.format(at).replace(/\s/g, ' ');
}
