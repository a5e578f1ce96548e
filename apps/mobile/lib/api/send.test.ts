import { createProperty, listProperties } from '@latchway/shared/contracts/properties';
import { startSession } from '@/lib/session';
import { signUp } from '@/test/accounts';
import { network } from '@/test/network';
import { send } from './send';

const flat = { name: 'Garden flat', address: 'London', lat: 51.5, lng: -0.12 };
const countProperties = async () => (await send(listProperties, {})).items.length;

beforeEach(async () => startSession(await signUp('host')));

test('a retry after a lost answer creates nothing twice', async () => {
  network.losesNextAnswer = true;
  await expect(send(createProperty, flat)).rejects.toMatchObject({
    reason: 'No connection – try again',
  });
  await send(createProperty, flat);
  expect(await countProperties()).toBe(1);
});

test('a double tap is one action, and the same input later is another', async () => {
  await Promise.all([send(createProperty, flat), send(createProperty, flat)]);
  expect(await countProperties()).toBe(1);
  await send(createProperty, flat);
  expect(await countProperties()).toBe(2);
});

test('a refusal carries its code and the message for each field', async () => {
  const error = await send(createProperty, { ...flat, name: '' }).catch((refusal) => refusal);
  expect([error.status, error.code, error.fields]).toEqual([
    400,
    'invalid_input',
    { name: 'Fill this in' },
  ]);
});
