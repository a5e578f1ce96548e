import { keys } from '@latchway/db/schema/keys';
import { orgs } from '@latchway/db/schema/orgs';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';

// Asking the catalogue means that a table added later can't be forgotten.
const TENANT_TABLES = {
  text: `select quote_ident(table_name) as name from information_schema.columns
    join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and column_name = 'tenant_id'`,
};

@Injectable()
export class TenantsService {
  constructor(private readonly db: Database) {}

  /** Deletes all that an office or a person owns. The caller has made sure that no booking is live. */
  erase(tenantId: string): Promise<void> {
    return this.db.asSystem(async () => {
      // Keys go first, since their triggers write to other tables.
      await this.db.orm.delete(keys).where(eq(keys.tenantId, tenantId));
      const { rows } = await this.db.query<{ name: string }>(TENANT_TABLES);
      // In one statement, foreign keys are checked only at its end, so the order doesn't matter.
      const deletes = rows.map(
        ({ name }, index) => `d${index} as (delete from ${name} where tenant_id = $1)`,
      );
      await this.db.query({ text: `with ${deletes.join(', ')} select` }, [tenantId]);
      await this.db.orm.delete(orgs).where(eq(orgs.id, tenantId));
    });
  }
}
