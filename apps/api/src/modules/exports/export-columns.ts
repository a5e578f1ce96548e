import type { KeyEvent } from '@latchway/shared/contracts/events';
import type { Key } from '@latchway/shared/contracts/keys';
import type { Translate } from '@latchway/shared/contracts/validation';
import { KEY_STATUSES } from '@latchway/shared/contracts/vocabulary';
import { joinTags } from '@latchway/shared/rules/import-rows';
import { toZonedIso } from '@latchway/shared/rules/zone';

/** Each column's header, as a text key, and how to read its cell. */
export type Columns<Item> = Record<string, (item: Item) => string | number | null>;

const timeIn = (timezone: string, moment: string | null) =>
  moment && toZonedIso(new Date(moment), timezone);

/** Import knows the `sheets:field` headers in every language, and passes over the rest. */
export function keyColumns(t: Translate, timezone: string): Columns<Key> {
  const statusNames = new Map(KEY_STATUSES.map((status) => [status, t(`kit:keyStatus.${status}`)]));
  return {
    'sheets:field.label': (key) => key.label,
    'sheets:field.property': (key) => key.propertyName,
    'sheets:field.address': (key) => key.propertyAddress,
    'sheets:field.fobUid': (key) => key.fobUid,
    'sheets:field.description': (key) => key.description,
    'sheets:field.tags': (key) => joinTags(key.tags),
    'sheets:field.hook': (key) => key.hook,
    'sheets:field.ownerReference': (key) => key.proFields.ownerReference,
    'sheets:field.keyCount': (key) => key.proFields.keyCount,
    'exports:column.status': (key) => statusNames.get(key.status)!,
    'exports:column.holder': (key) => key.holderName,
    'exports:column.due': (key) => timeIn(timezone, key.dueAt),
  };
}

export const eventColumns = (timezone: string): Columns<KeyEvent> => ({
  'exports:column.time': (event) => timeIn(timezone, event.at),
  'exports:column.key': (event) => event.keyLabel,
  'sheets:field.property': (event) => event.propertyName,
  'exports:column.event': (event) => event.type,
  'exports:column.actor': (event) => event.actorName,
  'exports:column.party': (event) => event.partyName,
  'exports:column.note': (event) => event.note,
  'exports:column.keyId': (event) => event.keyId,
});
