import { contacts } from '@latchway/db/schema/contacts';
import { keys } from '@latchway/db/schema/keys';
import { orgs } from '@latchway/db/schema/orgs';
import type { InputOf } from '@latchway/shared/contracts/call';
import type {
  Contact,
  createContact,
  listContacts,
  updateContact,
} from '@latchway/shared/contracts/contacts';
import { id as idField, optionalLine, type Page } from '@latchway/shared/contracts/fields';
import { toE164 } from '@latchway/shared/rules/phone';
import { Injectable } from '@nestjs/common';
import { and, eq, like, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { Database } from '../../infra/database/database.ts';
import { hasWords } from '../../infra/database/listing.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import { FieldRefusal, found, Refusal } from '../../infra/http/refusal.ts';

const CONTACT = {
  id: contacts.id,
  orgId: contacts.tenantId,
  name: contacts.name,
  kind: contacts.kind,
  phone: contacts.phone,
  email: contacts.email,
  keysHeld: sql<number>`(select count(*)::int from keys where keys.holder_id = contacts.id)`,
};
const CURSOR = z.tuple([optionalLine(100), idField]);

@Injectable()
export class ContactsService {
  constructor(private readonly db: Database) {}

  async list(
    orgId: string,
    { q, kind, cursor, limit }: InputOf<typeof listContacts>,
  ): Promise<Page<Contact>> {
    const after = readCursor(cursor, CURSOR);
    const query = this.db.orm
      .select(CONTACT)
      .from(contacts)
      .where(
        and(
          eq(contacts.tenantId, orgId),
          kind && eq(contacts.kind, kind),
          q ? matching(q) : undefined,
          after &&
            sql`(lower(${contacts.name}), ${contacts.id}) > (lower(${after[0]}), ${after[1]})`,
        ),
      )
      .orderBy(sql`lower(${contacts.name})`, contacts.id)
      .limit(limit + 1);
    const rows = await (q ? this.db.asSystem(() => query) : query);
    return toPage(
      rows,
      limit,
      (row) => row,
      ({ name, id }) => [name, id],
    );
  }

  async get(id: string): Promise<Contact> {
    return found(await this.db.orm.select(CONTACT).from(contacts).where(eq(contacts.id, id)));
  }

  /** The contact, who can't be deleted until the transaction ends: read this before giving them a key. */
  async holder(id: string): Promise<Contact> {
    return found(
      await this.db.orm.select(CONTACT).from(contacts).where(eq(contacts.id, id)).for('share'),
    );
  }

  async create(
    orgId: string,
    { name, kind, phone, email }: InputOf<typeof createContact>,
  ): Promise<Contact> {
    const values = {
      tenantId: orgId,
      name,
      kind,
      phone: await this.readPhone(orgId, phone),
      email: email || null,
    };
    return found(await this.db.orm.insert(contacts).values(values).returning(CONTACT));
  }

  async update(
    orgId: string,
    { id, name, kind, phone, email }: InputOf<typeof updateContact>,
  ): Promise<Contact> {
    const changes = {
      id,
      name,
      kind,
      phone: phone === undefined ? undefined : await this.readPhone(orgId, phone),
      email: email === undefined ? undefined : email || null,
    };
    const contact = found(
      await this.db.orm.update(contacts).set(changes).where(eq(contacts.id, id)).returning(CONTACT),
    );
    if (contact.keysHeld > 0)
      await this.db.orm.update(keys).set({ holderName: contact.name }).where(eq(keys.holderId, id));
    return contact;
  }

  async delete(id: string): Promise<void> {
    // Deleting first waits for any log-out in progress, so the count that follows includes it.
    found(
      await this.db.orm.delete(contacts).where(eq(contacts.id, id)).returning({ id: contacts.id }),
    );
    const count = await this.db.orm.$count(keys, eq(keys.holderId, id));
    if (count > 0)
      throw new Refusal(409, 'contact_holds_keys', 'contacts:errors.holdsKeys', { count });
  }

  private async readPhone(orgId: string, typed: string | null | undefined): Promise<string | null> {
    if (!typed) return null;
    const { country } = found(
      await this.db.orm.select({ country: orgs.country }).from(orgs).where(eq(orgs.id, orgId)),
    );
    const phone = toE164(typed, country);
    if (phone) return phone;
    throw new FieldRefusal(
      'phone',
      country || typed.startsWith('+')
        ? 'contacts:errors.phone'
        : 'contacts:errors.phoneNeedsCountry',
    );
  }
}

/** Every word is in the name or email, or the search is part of the number, however that is typed. */
function matching(search: string): SQL | undefined {
  const digits = /^[\d\s()+.-]+$/.test(search) && search.replace(/\D/g, '').replace(/^0+/, '');
  const words = and(...hasWords(contacts.searchText, search));
  return digits ? or(words, like(contacts.searchText, `%${digits}%`)) : words;
}
