import { openShop, reserve } from '@latchway/api/test/bookings';
import { startServer, type TestServer } from '@latchway/api/test/harness';
import { getBooking } from '@latchway/shared/contracts/bookings';
import { listAllStores } from '@latchway/shared/contracts/network';
import { getCountryPrice } from '@latchway/shared/contracts/prices';
import { getStore } from '@latchway/shared/contracts/stores';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { expectAccessible, fill, openWindow, screenshot, see, tap } from './support/window.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const signInAdmin = () => server.signIn('admin@example.com');

it('goes from a host’s request, through the admin and the invited partner, to the first drop-off', async () => {
  const [host, admin] = [await server.signUp(), await signInAdmin()];
  const phone = await openWindow(server, '/stores', {
    as: host,
    geolocation: { latitude: 40.2089, longitude: -8.4292 },
  });
  await see(phone, 'No store near here yet');
  await screenshot(phone, 'finder-nothing-near');
  await phone.getByRole('link', { name: 'Request a store' }).first().click();
  await fill(phone, 'Address', 'Rua da Sofia 10, Coimbra');
  await fill(phone, 'Collections a month', '12');
  await tap(phone, 'Send request');
  await see(phone, /^Received$/);
  await screenshot(phone, 'request-store');

  const desk = await openWindow(server, '/admin/requests', { as: admin, size: 'desk' });
  await see(desk, 'Coimbra · Portugal');
  await screenshot(desk, 'admin-requests-desk');
  await tap(desk, 'Mark as planned');
  await tap(desk, 'Send answer');
  await see(phone, /^Planned$/);
  await tap(desk, 'Open a store');
  await tap(desk, 'Add a new store');
  await fill(desk, 'Name', 'Mercearia Sofia');
  await fill(desk, 'Address', 'Rua da Sofia 40, 3000-389 Coimbra');
  await tap(desk, 'Open the store');
  await see(desk, 'Pin the store exactly');
  await tap(desk, 'Paste a link');
  await fill(desk, 'Map link, coordinates or Plus Code', '40.2120, -8.4300');
  await tap(desk, /^40.21200/);
  await fill(desk, 'Partner’s email', 'sofia@example.org');
  await tap(desk, 'Open the store');
  await see(desk, 'Europe/Lisbon');
  await screenshot(desk, 'admin-store-desk');
  await see(phone, /^Opened$/);

  await tap(phone, /^Rua da Sofia 10/);
  await see(phone.getByTestId('store').first(), 'Mercearia Sofia');
  const [store] = (await admin.call(listAllStores, { q: 'Mercearia' })).items;
  const booking = await reserve(host, { storeId: store!.id });

  const counter = await openWindow(server, '/sign-in');
  await fill(counter, 'Email', 'sofia@example.org');
  await tap(counter, 'Send code');
  await fill(counter, 'Six-digit code', '123456');
  await see(counter, 'Mercearia Sofia');
  await fill(counter, 'Six-digit code', booking.dropCode);
  await see(counter, 'Accept drop-off');
  await tap(counter, 'Confirm');
  await expect
    .poll(async () => (await host.call(getBooking, { id: booking.id })).status, { timeout: 30_000 })
    .toBe('stored');
});

it('edits hours and capacity, and closes a store', async () => {
  const shop = await openShop(server, { name: 'Harbour Stores' });
  await reserve(await server.signUp(), shop);
  const page = await openWindow(server, '/admin', { as: shop.admin });
  await fill(page, 'Search stores', 'harbour');
  await tap(page, /^Harbour Stores/);
  await tap(page, 'Edit');
  await fill(page, 'Capacity', '0');
  await tap(page, 'Open 24 hours');
  await tap(page, 'Add hours on Monday');
  const monday = page.getByRole('group', { name: 'Monday' });
  await fill(monday, 'Opens', '20:00');
  await fill(monday, 'Closes', '02:00');
  await tap(page, 'Copy Monday to every day');
  await screenshot(page, 'admin-hours-phone');
  await tap(page, 'Add a closure');
  await fill(page, 'First day closed', '2999-12-25');
  await fill(page, 'Last day closed', '2999-12-26');
  await tap(page, 'Save');
  await see(page, 'Capacity can’t be lower');
  await fill(page, 'Capacity', '4');
  await tap(page, 'Save');
  await see(page, '09:00–18:00, 20:00–02:00');
  await screenshot(page, 'admin-store-phone');
  expect(await shop.admin.call(getStore, { id: shop.storeId })).toMatchObject({
    capacity: 4,
    lat: shop.store.lat,
    hours: {
      weekly: { sun: [{ open: '09:00' }, { close: '02:00' }] },
      closures: [{ from: '2999-12-25' }],
    },
  });

  await tap(page, 'Close store');
  await see(page, 'Reservations are cancelled with credit');
  await tap(page, 'Close store');
  await see(page, 'Closed down');
  await see(page, '0 of 4 in use');
});

it.each(['phone', 'desk'] as const)('imports stores and sets a price (%s)', async (size) => {
  const page = await openWindow(server, '/admin', { as: await signInAdmin(), size });
  await see(page, 'Corner Kiosk London');
  await screenshot(page, `admin-stores-${size}`);
  await expectAccessible(page);
  await tap(page, 'Import stores');
  const csv = `Store;Address;Country;Latitude;Longitude;Spots;Hours\nKiosk ${size};Storgata 1, Oslo;Norway;59,91;10,75;9;24h\nNo position;Bergen;NO;;;9;24h\n`;
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Choose a file'),
  ]);
  await chooser.setFiles({ name: 'stores.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await tap(page, 'Check rows');
  await see(page, 'Latitude: Fill this in');
  await screenshot(page, `admin-import-${size}`);
  await tap(page, 'Import 1 store');
  await see(page, `Kiosk ${size}`);

  await tap(page, 'Occupancy');
  await see(page, 'Norway');
  await screenshot(page, `admin-occupancy-${size}`);
  await tap(page, 'Prices');
  await tap(page, /^CHF/);
  await fill(page, 'A week', size === 'phone' ? '8,15' : '8.25');
  await tap(page, 'Save');
  await see(page, 'Prices saved');
  expect(await server.anonymous.call(getCountryPrice, { country: 'CH' })).toEqual({
    currency: 'CHF',
    weekly: size === 'phone' ? 815 : 825,
    single: 590,
  });
  await screenshot(page, `admin-prices-${size}`);
  await tap(page, 'Team');
  await see(page, 'support@example.com');
  await screenshot(page, `admin-team-${size}`);
  await expectAccessible(page);
});
