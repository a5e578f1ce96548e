import { randomUUID } from 'node:crypto';
import type { Call } from '@latchway/shared/contracts/call';
import { z } from 'zod';

// The private address is refused before any connection is made.
const TEXTS = [
  'Sample',
  '123456',
  'sample@example.org',
  '14:00',
  'GB',
  'GBP',
  'Europe/London',
  '04A224B2C35E80',
  '+12025550123',
  '2030-01-02',
  '2030-01-02T14:00',
  'https://127.0.0.1:1/',
  'A'.repeat(43),
];

export const schemaOf = (call: Call) =>
  z.toJSONSchema(call.input, { io: 'input', unrepresentable: 'any' });

function sample(schema, name, idFor) {
  if (schema.anyOf ?? schema.oneOf) return sample((schema.anyOf ?? schema.oneOf)[0], name, idFor);
  if (schema.enum || 'const' in schema) return schema.enum?.[0] ?? schema.const;
  if (schema.format === 'uuid') return idFor(name);
  if (schema.format === 'date-time') return new Date(Date.now() + 86_400_000).toISOString();
  if (schema.type === 'boolean') return false;
  if (schema.type === 'array') return [sample(schema.items, name, idFor)];
  if (schema.type === 'object') return fieldsOf(schema, schema.required ?? [], idFor);
  return schema.type === 'string' ? TEXTS[0] : Math.max(schema.minimum ?? 1, 1);
}

const fieldsOf = (schema, names, idFor) =>
  Object.fromEntries(names.map((name) => [name, sample(schema.properties[name], name, idFor)]));

/** An input that passes the call's checks where one can be guessed: its required fields, and `also`. */
export function sampleInput(
  call: Call,
  idFor: (field: string) => string = () => randomUUID(),
  also: string[] = [],
) {
  const schema = schemaOf(call);
  const input = fieldsOf(schema, [...(schema.required ?? []), ...also], idFor);
  const isFaulty = (name) =>
    call.input.safeParse(input).error?.issues.some(({ path }) => path[0] === name);
  for (const name of Object.keys(input)) {
    for (const text of TEXTS)
      if (typeof input[name] === 'string' && isFaulty(name)) input[name] = text;
  }
  return input;
}

export const idFieldsOf = (call: Call) =>
  Object.entries(schemaOf(call).properties ?? {})
    .filter(([name, schema]) => /Ids?$/.test(name) || JSON.stringify(schema).includes('"uuid"'))
    .map(([name]) => name);
