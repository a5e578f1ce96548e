import { randomUUID } from 'node:crypto';
import { createBooking, getBooking } from '@latchway/shared/contracts/bookings';
import { createCollectionCode } from '@latchway/shared/contracts/codes';
import { acceptKeys } from '@latchway/shared/contracts/counter';
import { createKey } from '@latchway/shared/contracts/keys';
import { createProperty } from '@latchway/shared/contracts/properties';
import { createStore } from '@latchway/shared/contracts/stores';
import { localPaymentRef } from '@latchway/shared/rules/plans';
import { fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { newEmail, signIn, signUp } from '@/test/accounts';
import { network } from '@/test/network';
import { renderApp } from '@/test/render-app';

const press = async (name: string) => fireEvent.press(await screen.findByLabelText(name));

async function keyIn(code: string) {
  for (const digit of code) await press(digit);
}

async function openCounterWithReservation() {
  const [host, admin] = await Promise.all([signUp('host'), signIn('admin@example.com')]);
  const partnerEmail = newEmail();
  const place = { name: 'Lantern Stores', address: '2 Market Row, Leeds', lat: 53.8, lng: -1.55 };
  const { id: storeId } = await admin.call(createStore, {
    ...place,
    kind: 'shop',
    country: 'GB',
    capacity: 5,
    open24h: true,
    partnerEmail,
  });
  const property = await host.call(createProperty, { ...place, name: 'Flat 2' });
  const key = await host.call(createKey, { label: 'Front door', propertyId: property.id });
  const booking = await host.call(createBooking, {
    keyId: key.id,
    storeId,
    plan: 'weekly',
    paymentRef: localPaymentRef('weekly', randomUUID()),
  });
  const partner = await signIn(partnerEmail);
  await renderApp('/counter', partner);
  return { host, partner, booking, storeId };
}

test('a scanned drop-off code stores the keys', async () => {
  const { host, booking } = await openCounterWithReservation();
  await press('Scan a QR code');
  await press('Turn the torch on');
  expect(screen.getByTestId('camera').props.enableTorch).toBe(true);
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: booking.dropToken });
  await screen.findByText('Accept drop-off');
  await press('Confirm');
  await screen.findByText('Put the keys in slot 1.');
  expect((await host.call(getBooking, { id: booking.id })).status).toBe('stored');
});

test('a release whose answer is lost survives typing the code again, and the spent code leads to a return', async () => {
  const { host, partner, booking, storeId } = await openCounterWithReservation();
  await partner.call(acceptKeys, { storeId, code: booking.dropCode });
  const { code } = await host.call(createCollectionCode, {
    bookingId: booking.id,
    recipientName: 'Ana',
    reusable: false,
  });
  await keyIn(code);
  await screen.findByText('Release keys');
  network.losesNextAnswer = true;
  await press('Confirm');
  await screen.findByText('No connection – try again');
  await press('Cancel');
  await keyIn(code);
  await screen.findByText('Release keys');
  await press('Confirm');
  await screen.findByText('Keys released');

  await press('Next customer');
  await keyIn(code);
  await screen.findByText('This code has already been used');
  await press('They’re bringing the keys back');
  await screen.findByText(/keys in your hand and 1 on their tag/);
  await press('Confirm');
  await screen.findByText('Return accepted');
  expect((await host.call(getBooking, { id: booking.id })).status).toBe('stored');
});

test('with the camera refused, the keypad is one tap away', async () => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as never);
  const { booking } = await openCounterWithReservation();
  await press('Scan a QR code');
  await screen.findByLabelText('Open settings');
  await press('Type it instead');
  await keyIn(booking.dropCode);
  await screen.findByText('Accept drop-off');
});
