import type { User } from '@latchway/shared/contracts/auth';
import { defineApp, version as platformVersion } from 'zapier-platform-core';
import { callApi } from './api.ts';
import { collectionCode, liveBooking } from './collection-code.ts';
import { keyEvent } from './key-event.ts';

export default defineApp({
  version: '0.1.0',
  platformVersion,
  authentication: {
    type: 'custom',
    fields: [
      {
        key: 'serverUrl',
        label: 'Server Address',
        required: true,
        helpText: 'Where you open Latchway, such as `https://keys.example.com`.',
      },
      {
        key: 'apiKey',
        label: 'API Key',
        type: 'password',
        required: true,
        helpText: 'Make one with full access under Account, Integrations.',
      },
    ],
    test: (z, bundle) => callApi<User>(z, bundle, '/me'),
    connectionLabel: '{{bundle.inputData.email}}',
  },
  triggers: { [keyEvent.key]: keyEvent, [liveBooking.key]: liveBooking },
  creates: { [collectionCode.key]: collectionCode },
});
