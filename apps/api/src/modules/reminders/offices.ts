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
