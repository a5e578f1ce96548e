import { randomUUID } from 'node:crypto';
import { createBooking } from '@latchway/shared/contracts/bookings';
import { acceptKeys } from '@latchway/shared/contracts/counter';
import { createKey } from '@latchway/shared/contracts/keys';
import { createProperty } from '@latchway/shared/contracts/properties';
import { createStore } from '@latchway/shared/contracts/stores';
import { waitFor } from '@testing-library/react-native';
import { newEmail, signIn, signUp } from '@/test/accounts';
import { LivePushService } from './service';

test('each notice arrives once: live, or replayed when the app is next opened', async () => {
  const [host, admin, partnerEmail] = [
    await signUp('host'),
    await signIn('admin@example.com'),
    newEmail(),
  ];
  const place = { name: 'Harbour', address: 'Hobart', lat: -42.88, lng: 147.33 };
  const shop = {
    ...place,
    kind: 'shop',
    country: 'AU',
    capacity: 5,
    open24h: true,
    partnerEmail,
  } as const;
  const { id: storeId } = await admin.call(createStore, shop);
  const { id: propertyId } = await host.call(createProperty, place);
  const partner = await signIn(partnerEmail);
  async function dropOff(): Promise<string> {
    const { id: keyId } = await host.call(createKey, { label: 'Door', propertyId });
    const booking = await host.call(createBooking, {
      keyId,
      storeId,
      plan: 'single',
      paymentRef: `local:single:${randomUUID()}`,
    });
    await partner.call(acceptKeys, { storeId, code: booking.dropCode });
    return `/bookings/${booking.id}`;
  }

  const heard: (string | null)[] = [];
  async function openApp(): Promise<LivePushService> {
    const onChange = jest.fn();
    const push = new LivePushService({ token: host.token, userId: host.user.id }, onChange);
    push.onNotice(({ link }) => heard.push(link));
    await push.register();
    await waitFor(() => expect(onChange).toHaveBeenCalled());
    return push;
  }

  const first = await openApp();
  const live = await dropOff();
  await waitFor(() => expect(heard).toEqual([live]));
  first.close();
  const missed = await dropOff();
  const second = await openApp();
  await waitFor(() => expect(heard).toEqual([live, missed]));
  second.close();
});
