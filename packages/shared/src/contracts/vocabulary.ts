export const ROLES = ['host', 'manager', 'staff', 'partner', 'support', 'admin', 'locker'] as const;
/** `locker` belongs to a device credential, never to a person. */
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'fr', 'es', 'de', 'it', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export const KEY_STATUSES = ['in_office', 'out', 'in_store', 'reserved', 'lost'] as const;
export type KeyStatus = (typeof KEY_STATUSES)[number];

export const HOLDER_TYPES = ['user', 'contact', 'store'] as const;
export type HolderType = (typeof HOLDER_TYPES)[number];

export const CONTACT_KINDS = ['tenant', 'contractor', 'cleaner', 'landlord', 'other'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

export const PLANS = ['weekly', 'single'] as const;
export type Plan = (typeof PLANS)[number];

export const BOOKING_STATUSES = [
  'reserved',
  'stored',
  'collected',
  'returned',
  'cancelled',
  'expired',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const STORE_KINDS = ['shop', 'locker'] as const;
export type StoreKind = (typeof STORE_KINDS)[number];

/** A paused store takes no new reservations; a closed one only hands back what it holds. */
export const STORE_STATUSES = ['open', 'paused', 'closed'] as const;
export type StoreStatus = (typeof STORE_STATUSES)[number];

/** How closely a point is known, best first. `exact` was pinned or given as coordinates. */
export const PRECISIONS = ['exact', 'address', 'postcode', 'district', 'town'] as const;
export type Precision = (typeof PRECISIONS)[number];

export const ACTOR_TYPES = [
  'user',
  'contact',
  'collector',
  'store',
  'support',
  'integration',
  'system',
] as const;
export type ActorType = (typeof ACTOR_TYPES)[number];

export const KEY_EVENT_TYPES = [
  'out',
  'in',
  'drop_off',
  'collect',
  'return',
  'remind',
  'chase_sms',
  'reserve',
  'retrieve',
  'booking_cancelled',
  'booking_expired',
  'code_created',
  'code_revoked',
  'refused',
  'let_in',
  'due_changed',
  'flagged',
  'contact_replied',
  'lost',
  'found',
  'fob_enrolled',
  'fob_removed',
  'alarm_note_revealed',
  'support_action',
] as const;
export type KeyEventType = (typeof KEY_EVENT_TYPES)[number];
