import { radio } from '@/test/nfc-radio';
import { randomBytes } from 'node:crypto';
import { request } from 'node:http';
import { createContact } from '@latchway/shared/contracts/contacts';
import { listEvents } from '@latchway/shared/contracts/events';
import { changeDueTime } from '@latchway/shared/contracts/fobs';
import { createKey, getKey } from '@latchway/shared/contracts/keys';
import { listOutbox, runJobs } from '@latchway/shared/contracts/service';
import { createProperty } from '@latchway/shared/contracts/properties';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { serverUrl } from '@/lib/api';
import { endSession } from '@/lib/session';
import { signUp } from '@/test/accounts';
import { network } from '@/test/network';
import { renderApp } from '@/test/render-app';
import { syncTaps } from './tap-queue';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

beforeEach(() => Object.assign(radio, { isSupported: true, isEnabled: true }));

const newUid = (prefix = '04') => prefix + randomBytes(6).toString('hex').toUpperCase();

async function openOffice() {
  const person = await signUp('office');
  const property = await person.call(createProperty, { name: 'Mill House', address: 'London' });
  const read = ({ id }: { id: string }) => person.call(getKey, { id });
  return {
    person,
    read,
    addKey: (label: string, fobUid: string | null = newUid()) =>
      person.call(createKey, { label, propertyId: property.id, fobUid }),
    log: async ({ id }: { id: string }) =>
      (await person.call(listEvents, { keyId: id })).items.map(({ type }) => type),
    becomes: (key: { id: string }, expected: object) =>
      waitFor(async () => expect(await read(key)).toMatchObject(expected)),
  };
}

async function tapFob(uid: string | null, technology?: 'NfcV') {
  if (Platform.OS === 'ios' && !radio.waiting)
    fireEvent.press(await screen.findByLabelText('Scan a fob'));
  await waitFor(() => expect(radio.waiting).not.toBeNull());
  await act(async () => radio.present(uid!, technology));
}

const setConnected = (isConnected: boolean) => act(async () => network.setConnected(isConnected));

test('a tapped fob books its key out in the tapper’s name, once for a double read', async () => {
  const { person, addKey, becomes, log } = await openOffice();
  const key = await addKey('Front door');
  await renderApp('/scan', person);
  await screen.findByText('Front door');
  fireEvent.press(screen.getByLabelText('Out'));

  // Both reads carry one time, however slow the machine is.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await tapFob(key.fobUid);
  await tapFob(key.fobUid);
  clock.mockRestore();
  await screen.findByText('Out with you');
  expect(notificationAsync).toHaveBeenCalledWith('success');
  await act(syncTaps);
  await becomes(key, { status: 'out', holderId: person.user.id });
  expect(await log(key)).toEqual(['out']);

  screen.unmount();
  await waitFor(() => expect(radio.isOpen).toBe(false));
});

test('an unknown ISO 15693 fob is enrolled under one UID on both platforms', async () => {
  const { person, addKey, becomes } = await openOffice();
  const key = await addKey('Shed', null);
  // A maker that the UID rule doesn't know, so only the reader can put the bytes right.
  const fobUid = newUid('E07E');
  await renderApp('/scan', person);
  await tapFob(fobUid, 'NfcV');
  fireEvent.press(await screen.findByLabelText('Enrol to key…'));
  fireEvent.press(await screen.findByLabelText('Enrol fob: Shed'));
  await becomes(key, { fobUid });
});

test('offline taps are queued and sync on reconnect; a refused one blocks nothing', async () => {
  const { person, addKey, becomes, log } = await openOffice();
  const [deleted, key] = [await addKey('Attic'), await addKey('Basement')];
  await renderApp('/scan', person);
  await screen.findByText('Basement');
  await setConnected(false);
  await tapFob(deleted.fobUid);
  await tapFob(key.fobUid);
  await screen.findByText('2 taps waiting to sync');

  // Someone else deletes the first key while the app's client is offline.
  await new Promise((resolve) => {
    const options = { method: 'DELETE', headers: { authorization: `Bearer ${person.token}` } };
    request(`${serverUrl}/v1/keys/${deleted.id}`, options, (answer) =>
      answer.resume().on('end', resolve),
    ).end();
  });
  await setConnected(true);
  await becomes(key, { status: 'out' });
  expect(await log(key)).toEqual(['out']);
  await screen.findByText(/^Attic · .*: your tap of .* didn’t move the key/);
});

test('the queue outlives a lost answer and a sign-out, and belongs to one person', async () => {
  const [{ person, addKey, becomes, log }, other] = [await openOffice(), await openOffice()];
  const key = await addKey('Loft');
  await other.addKey('Porch');
  await renderApp('/scan', person);
  await screen.findByText('Loft');
  network.losesNextAnswer = true;
  fireEvent.press(screen.getByLabelText('Book out to me: Loft'));
  await waitFor(() => expect(network.losesNextAnswer).toBe(false));
  await setConnected(false);
  fireEvent.press(await screen.findByLabelText('Book in: Loft'));
  await act(syncTaps);
  screen.unmount();
  endSession();
  network.setConnected(true);

  await renderApp('/scan', other.person);
  await screen.findByText('Porch');
  expect(screen.queryByText(/Loft/)).toBeNull();
  expect(await log(key)).toEqual(['out']);
  screen.unmount();

  await renderApp('/scan', person);
  await becomes(key, { status: 'in_office' });
  expect(await log(key)).toEqual(['in', 'out']);
});

test('without NFC it says why, and search has Out and In', async () => {
  const { person, addKey, becomes } = await openOffice();
  const [key] = [await addKey('Café Straße'), await addKey('Garage')];
  // iOS has no switch for NFC.
  Object.assign(radio, Platform.OS === 'ios' ? { isSupported: false } : { isEnabled: false });
  await renderApp('/scan', person);
  await screen.findByText(Platform.OS === 'ios' ? 'This device has no NFC' : 'NFC is switched off');

  fireEvent.changeText(await screen.findByLabelText('Search keys'), 'cafe strasse');
  await waitFor(() => expect(screen.queryByText('Garage')).not.toBeOnTheScreen());
  fireEvent.press(screen.getByLabelText('Book out to me: Café Straße'));
  await becomes(key, { status: 'out' });
  fireEvent.press(await screen.findByLabelText('Book in: Café Straße'));
  await becomes(key, { status: 'in_office' });
});

test('a key logged out to a contractor is chased by SMS once it is overdue', async () => {
  const { person, addKey, becomes } = await openOffice();
  const key = await addKey('Boiler room');
  // Both platforms' runs share one outbox.
  const phone = Platform.OS === 'ios' ? '+12025557101' : '+12025557102';
  await person.call(createContact, { name: 'Dev Patel', kind: 'contractor', phone });
  await renderApp(`/keys/${key.id}/log-out`, person);
  fireEvent.press(await screen.findByLabelText(/^Contact/));
  fireEvent.press(await screen.findByText('Dev Patel'));
  fireEvent.press(screen.getByLabelText('Log out key'));
  await becomes(key, { holderName: 'Dev Patel' });

  await person.call(changeDueTime, {
    id: key.id,
    dueAt: new Date(Date.now() - 60_000).toISOString(),
  });
  await person.call(runJobs, {});
  const { items } = await person.call(listOutbox, { to: phone });
  expect(items).toMatchObject([
    { channel: 'sms', body: expect.stringMatching(/Dev Patel.*Boiler room/) },
  ]);
});
