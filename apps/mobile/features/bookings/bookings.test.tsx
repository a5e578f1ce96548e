import { getBooking, listBookings } from '@latchway/shared/contracts/bookings';
import { listCollectionCodes } from '@latchway/shared/contracts/codes';
import { acceptKeys } from '@latchway/shared/contracts/counter';
import { createKey } from '@latchway/shared/contracts/keys';
import { getPlan, listPayments } from '@latchway/shared/contracts/plans';
import { createProperty } from '@latchway/shared/contracts/properties';
import { createStore } from '@latchway/shared/contracts/stores';
import { fireEvent, screen } from '@testing-library/react-native';
import { newEmail, signIn, signUp } from '@/test/accounts';
import { network } from '@/test/network';
import { renderApp } from '@/test/render-app';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByLabelText(name));

async function atPlanChoice() {
  const [host, admin, partnerEmail] = [
    await signUp('host'),
    await signIn('admin@example.com'),
    newEmail(),
  ];
  const place = { address: '2 Market Row, Tromsø', lat: 69.65, lng: 18.96 };
  const property = await host.call(createProperty, { name: 'Harbour flat', ...place });
  const key = await host.call(createKey, { label: 'Harbour door', propertyId: property.id });
  const shop = {
    name: 'Lantern Stores',
    kind: 'shop',
    country: 'NO',
    capacity: 5,
    open24h: true,
  } as const;
  const store = await admin.call(createStore, { ...shop, ...place, partnerEmail });
  await renderApp(`/bookings/new?keyId=${key.id}&storeId=${store.id}`, host);
  await screen.findByText('Weekly unlimited');
  await press('Continue');
  return { host, storeId: store.id, partnerEmail };
}

test('a host is declined, pays, sees the drop-off, makes a code and cancels the plan', async () => {
  const { host, storeId, partnerEmail } = await atPlanChoice();
  await press('Use a test card that declines');
  await press(/^Pay /);
  await screen.findByText(/Your card was declined/);
  expect((await host.call(listBookings, {})).items).toEqual([]);

  await press('Use a test card that declines');
  await press(/^Pay /);
  await screen.findByText('Drop-off code');
  const { id, dropCode } = (await host.call(listBookings, {})).items[0]!;
  await screen.findByText(dropCode);
  await (await signIn(partnerEmail)).call(acceptKeys, { storeId, code: dropCode });
  await screen.findByText(/ready to collect/);

  await press('Add a collection code');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ana Guest');
  await press('Create code');
  await screen.findByText('Single-use code');
  await screen.findByText((await host.call(listCollectionCodes, { bookingId: id })).items[0]!.code);

  screen.unmount();
  await renderApp('/account/plan', host);
  await press('Cancel plan');
  await press('Yes, cancel plan');
  await screen.findByText('Active until');
  expect((await host.call(getPlan, {})).subscription).toMatchObject({
    status: 'active',
    cancelAtPeriodEnd: true,
  });
  expect((await host.call(getBooking, { id })).retrievalOnly).toBe(false);
});

test('a payment whose answer is lost is neither taken nor booked twice', async () => {
  const { host } = await atPlanChoice();
  await screen.findByLabelText(/^Pay /);
  network.losesNextAnswer = true;
  await press(/^Pay /);
  await screen.findByText('No connection – try again');
  await press(/^(Pay |Reserve)/);

  await screen.findByText('Drop-off code');
  expect((await host.call(listBookings, {})).items).toHaveLength(1);
  expect((await host.call(listPayments, {})).items).toHaveLength(1);
});
