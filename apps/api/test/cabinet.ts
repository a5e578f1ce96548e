import { randomBytes, randomUUID } from 'node:crypto';
import type { RequestOf } from '@latchway/shared/contracts/call';
import { createContact } from '@latchway/shared/contracts/contacts';
import { listEvents } from '@latchway/shared/contracts/events';
import { createKey, getKey } from '@latchway/shared/contracts/keys';
import { createProperty } from '@latchway/shared/contracts/properties';
import type { TestServer } from './harness.ts';

export const newFobUid = () => `04${randomBytes(6).toString('hex').toUpperCase()}`;

// Tests read the outbox by number, so no two contacts may share one.
let lastLine = 2000;
const newPhone = () => `+1202555${++lastLine}`;

/** An office with one property, its manager Maya, and ways to add people and keys. */
export async function openCabinet(server: TestServer) {
  const { id, email, orgId } = (await server.signUp('office')).user;
  await server.sql(`update users set name = 'Maya' where id = $1`, [id]);
  const manager = await server.signIn(email);
  const property = await manager.call(createProperty, {
    name: 'Mill House',
    address: '1 Mill Lane, London',
    lat: 51.5,
    lng: -0.12,
  });

  return {
    manager,
    orgId: orgId!,
    propertyId: property.id,

    async addStaff(name: string) {
      const address = `${randomUUID()}@example.org`;
      await server.sql(
        `insert into users (email, name, roles, org_id) values ($1, $2, '{staff}', $3)`,
        [address, name, orgId],
      );
      return server.signIn(address);
    },

    addKey: (label: string, fields: Partial<RequestOf<typeof createKey>> = {}) =>
      manager.call(createKey, { label, propertyId: property.id, fobUid: newFobUid(), ...fields }),

    addContact: (name: string, phone: string | null = newPhone()) =>
      manager.call(createContact, { name, kind: 'contractor', phone }),

    read: (key: { id: string }) => manager.call(getKey, { id: key.id }),

    /** Oldest first. */
    log: async (key: { id: string }) =>
      (await manager.call(listEvents, { keyId: key.id, limit: 500 })).items.reverse(),
  };
}

export type Cabinet = Awaited<ReturnType<typeof openCabinet>>;
