import { createProperty } from '@latchway/shared/contracts/properties';
import { listStays, putReservation } from '@latchway/shared/contracts/stays';
import { fireEvent, screen } from '@testing-library/react-native';
import { signUp } from '@/test/accounts';
import { renderApp } from '@/test/render-app';

test('a stay says what it needs, and takes the guest’s details once they are valid', async () => {
  const host = await signUp('host');
  const { id: propertyId } = await host.call(createProperty, {
    name: 'Canal flat',
    address: 'Tokyo',
    lat: 35.68,
    lng: 139.69,
  });
  await host.call(putReservation, {
    externalId: 'R-1',
    propertyId,
    arrival: '2040-06-04',
    departure: '2040-06-08',
    guestName: 'Ana Silva',
  });
  await renderApp('/stays', host);

  fireEvent.press(await screen.findByText('Ana Silva'));
  await screen.findByLabelText('Add a key');
  fireEvent.press(screen.getByLabelText('Guest details'));
  fireEvent.changeText(await screen.findByLabelText('Phone'), '12345');
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findAllByText(/valid phone number/);

  fireEvent.changeText(screen.getByLabelText('Phone'), '+1 202 555 0147');
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByText('+12025550147');
  expect((await host.call(listStays, {})).items).toMatchObject([{ guestPhone: '+12025550147' }]);
});
