import { everyDay, WEEKDAYS, type OpeningHours } from '@latchway/shared/contracts/hours';
import type { Store } from '@latchway/shared/contracts/stores';
import type { StoreKind } from '@latchway/shared/contracts/vocabulary';

export interface StoreValues {
  name: string;
  kind: StoreKind;
  outdoors: boolean;
  address: string;
  country: string;
  timezone: string;
  capacity: number;
  accessNotes: string;
  open24h: boolean;
  hours: OpeningHours;
  partnerEmail: string;
}

export const NEW_PERIOD = { open: '09:00', close: '18:00' };

export const NEW_STORE: StoreValues = {
  name: '',
  kind: 'shop',
  outdoors: false,
  address: '',
  country: '',
  timezone: '',
  capacity: 20,
  accessNotes: '',
  open24h: true,
  hours: everyDay(NEW_PERIOD),
  partnerEmail: '',
};

/** A time picker has no 24:00, and a close at 00:00 means the same. */
function editableHours({ weekly, closures }: OpeningHours): OpeningHours {
  if (WEEKDAYS.every((day) => weekly[day].length === 0)) return { ...NEW_STORE.hours, closures };
  const days = WEEKDAYS.map((day) => [
    day,
    weekly[day].map(({ open, close }) => ({ open, close: close.replace('24:', '00:') })),
  ]);
  return { weekly: Object.fromEntries(days), closures };
}

export function valuesOf(store: Store): StoreValues {
  const { name, kind, outdoors, address, country, timezone, capacity, accessNotes, open24h } =
    store;
  return {
    name,
    kind,
    outdoors,
    address,
    country,
    timezone,
    capacity,
    accessNotes,
    open24h,
    hours: editableHours(store.hours),
    partnerEmail: '',
  };
}
