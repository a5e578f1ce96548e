import type { Page } from '@latchway/shared/contracts/fields';
import type { KeyEventType } from '@latchway/shared/contracts/vocabulary';
import type { KeyEventMessage } from '@latchway/shared/contracts/webhooks';
import { callApi } from './api.ts';
import type { Bundle, Zapier } from './platform.ts';

const CHOICES = {
  drop_off: 'Dropped off at a store',
  collect: 'Collected from a store',
  return: 'Returned to a store',
  refused: 'Collector turned away',
  out: 'Booked out',
  in: 'Booked in',
  flagged: 'Flagged as overdue',
} satisfies Partial<Record<KeyEventType, string>>;

const flatten = ({ data, timestamp }: KeyEventMessage) => ({ ...data, at: timestamp });

export const keyEvent = {
  key: 'key_event',
  noun: 'Key Event',
  display: {
    label: 'New Key Event',
    description: 'Triggers when a key is dropped off, collected, returned, or booked out or in.',
  },
  operation: {
    type: 'hook',
    inputFields: [
      { key: 'eventType', label: 'Event', choices: CHOICES, helpText: 'Leave empty for all.' },
    ],
    performSubscribe: async (z: Zapier, bundle: Bundle) => {
      const { eventType } = bundle.inputData;
      const body = { targetUrl: bundle.targetUrl, eventTypes: eventType ? [eventType] : [] };
      const { id } = await callApi<{ id: string }>(z, bundle, '/hooks', { method: 'POST', body });
      return { id };
    },
    performUnsubscribe: (z: Zapier, bundle: Bundle) =>
      callApi(z, bundle, `/hooks/${bundle.subscribeData?.id}`, { method: 'DELETE' }),
    perform: (_z: Zapier, bundle: Bundle) => {
      const message = bundle.cleanedRequest as KeyEventMessage;
      return message.type.startsWith('key.') ? [flatten(message)] : [];
    },
    performList: async (z: Zapier, bundle: Bundle) => {
      const { eventType } = bundle.inputData;
      const params = eventType ? { eventType } : {};
      const samples = await callApi<Page<KeyEventMessage>>(z, bundle, '/hooks/samples', { params });
      return samples.items.map(flatten);
    },
    sample: flatten({
      type: 'key.collect',
      timestamp: '2027-03-10T15:42:00.000Z',
      data: {
        id: '0b9f1c1e-6d0a-4c57-9a43-52d1f0f1a001',
        type: 'collect',
        keyId: '0b9f1c1e-6d0a-4c57-9a43-52d1f0f1a002',
        keyLabel: 'Front door',
        propertyId: '0b9f1c1e-6d0a-4c57-9a43-52d1f0f1a003',
        propertyName: 'Canal flat',
        bookingId: '0b9f1c1e-6d0a-4c57-9a43-52d1f0f1a004',
        actorType: 'collector',
        actorName: 'Ana Silva',
        partyName: 'Corner Market',
      },
    }),
  },
};
