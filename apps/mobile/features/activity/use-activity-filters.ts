import type { EventFilters } from '@latchway/shared/contracts/events';
import { KEY_EVENT_TYPES } from '@latchway/shared/contracts/vocabulary';
import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';

/** `from` and `to` are days in the viewer's zone, both included. */
type Params = Partial<Record<'keyId' | 'personId' | 'personName' | 'type' | 'from' | 'to', string>>;

const NONE: Params = {
  keyId: undefined,
  personId: undefined,
  personName: undefined,
  type: undefined,
  from: undefined,
  to: undefined,
};

function startOf(day: string | undefined, daysLater = 0): string | undefined {
  const start = dayjs(day ?? '').add(daysLater, 'day');
  // A year that is still being typed is not a filter yet.
  return start.year() > 1970 && start.year() < 3000 ? start.toISOString() : undefined;
}

/** Kept in the address, so that a filtered log can be linked to and survives going back. */
export function useActivityFilters() {
  const params = useLocalSearchParams<Params>();
  const filters: EventFilters = {
    keyId: params.keyId,
    personId: params.personId,
    type: KEY_EVENT_TYPES.find((type) => type === params.type),
    from: startOf(params.from),
    to: startOf(params.to, 1),
  };
  return {
    params,
    filters,
    isFiltered: Object.values(filters).some(Boolean),
    set: (changes: Params) => router.setParams(changes),
    clear: () => router.setParams(NONE),
  };
}

export type ActivityFilters = ReturnType<typeof useActivityFilters>;
