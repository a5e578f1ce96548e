import type { Booking } from '@latchway/shared/contracts/bookings';
import type { CollectionCode } from '@latchway/shared/contracts/codes';
import type { Page } from '@latchway/shared/contracts/fields';
import { callApi } from './api.ts';
import type { Bundle, Zapier } from './platform.ts';

/** Fills the action's drop-down. */
export const liveBooking = {
  key: 'live_booking',
  noun: 'Booking',
  display: { label: 'Live Booking', description: 'Lists keys booked at a store.', hidden: true },
  operation: {
    type: 'polling',
    perform: async (z: Zapier, bundle: Bundle) => {
      const params = { live: true, limit: 500 };
      const { items } = await callApi<Page<Booking>>(z, bundle, '/bookings', { params });
      return items.map(({ id, keyLabel, store }) => ({ id, name: `${keyLabel} at ${store.name}` }));
    },
  },
};

export const collectionCode = {
  key: 'collection_code',
  noun: 'Collection Code',
  display: {
    label: 'Create Collection Code',
    description: 'Makes a code for a booked key, and sends it to the phone or email given.',
  },
  operation: {
    inputFields: [
      { key: 'bookingId', label: 'Key', required: true, dynamic: 'live_booking.id.name' },
      { key: 'recipientName', label: 'Name', required: true },
      { key: 'recipientEmail', label: 'Email' },
      { key: 'recipientPhone', label: 'Phone' },
      { key: 'reusable', label: 'Reusable', type: 'boolean', default: 'no' },
      { key: 'validFrom', label: 'Valid From', type: 'datetime' },
      { key: 'validTo', label: 'Valid Until', type: 'datetime' },
    ],
    perform: async (z: Zapier, bundle: Bundle) => {
      const filled = Object.entries(bundle.inputData).filter(([, value]) => value !== '');
      const body = { reusable: false, ...Object.fromEntries(filled) };
      const { id, code, passUrl, shareText } = await callApi<CollectionCode>(
        z,
        bundle,
        '/collection-codes',
        { method: 'POST', body },
      );
      return { id, code, passUrl, shareText };
    },
    sample: {
      id: '0b9f1c1e-6d0a-4c57-9a43-52d1f0f1a005',
      code: '482913',
      passUrl: 'https://keys.example.com/p/sample',
      shareText: 'Your key code is 482913.',
    },
  },
};
