import { z } from 'zod';
import { defineCall } from './call.ts';
import { byId, done, email, id, line, optionalLine, pageOf, paging } from './fields.ts';
import { CONTACT_KINDS } from './vocabulary.ts';

export const contact = z.object({
  id,
  orgId: id,
  name: z.string(),
  kind: z.enum(CONTACT_KINDS),
  /** E.164. */
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** How many keys are logged out to them now. */
  keysHeld: z.number(),
});
export type Contact = z.infer<typeof contact>;

/** An empty phone or email means none. */
export const contactFields = z.object({
  name: line(100),
  kind: z.enum(CONTACT_KINDS),
  /** International, or national for the office's country. */
  phone: optionalLine(40).nullish(),
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .refine((text) => text === '' || email.safeParse(text).success, 'validation:email')
    .nullish(),
});

const access = ['manager', 'staff'] as const;

export const listContacts = defineCall({
  method: 'GET',
  path: '/contacts',
  summary: 'The office’s contacts by name; `q` searches name, phone and email',
  access,
  apiKeys: true,
  input: z.object({
    q: optionalLine(100).optional(),
    kind: z.enum(CONTACT_KINDS).optional(),
    ...paging,
  }),
  output: pageOf(contact),
});

export const getContact = defineCall({
  method: 'GET',
  path: '/contacts/:id',
  summary: 'One contact',
  access,
  apiKeys: true,
  input: byId,
  output: contact,
});

export const createContact = defineCall({
  method: 'POST',
  path: '/contacts',
  summary: 'Save a contact',
  access,
  apiKeys: true,
  input: contactFields,
  output: contact,
});

export const updateContact = defineCall({
  method: 'PATCH',
  path: '/contacts/:id',
  summary: 'Change a contact',
  access,
  apiKeys: true,
  input: contactFields.partial().extend({ id }),
  output: contact,
});

export const deleteContact = defineCall({
  method: 'DELETE',
  path: '/contacts/:id',
  summary: 'Delete a contact who holds no keys',
  access,
  apiKeys: true,
  input: byId,
  output: done,
});
