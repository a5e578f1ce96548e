import type { User } from '@latchway/shared/contracts/auth';
import { callApi } from './api.ts';
import { collectionCode, liveBooking } from './collection-code.ts';
import { keyEvent } from './key-event.ts';
import { PLATFORM_VERSION, type Bundle, type Zapier } from './platform.ts';

export default {
  version: '0.1.0',
  platformVersion: PLATFORM_VERSION,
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
    test: (z: Zapier, bundle: Bundle) => callApi<User>(z, bundle, '/me'),
    connectionLabel: '{{bundle.inputData.email}}',
  },
  triggers: { [keyEvent.key]: keyEvent, [liveBooking.key]: liveBooking },
  creates: { [collectionCode.key]: collectionCode },
};
