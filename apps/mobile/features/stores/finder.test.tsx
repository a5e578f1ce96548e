import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { GoogleMap } from '@/features/places/google-map';
import { signUp } from '@/test/accounts';
import { renderApp } from '@/test/render-app';

test('with location allowed, the nearest stores are listed with hours, and a full one says so', async () => {
  await renderApp('/stores', await signUp('host'));
  await screen.findByText('Night Owl Grocery London');
  const [first, second] = screen.getAllByTestId('store').map((row) => within(row));
  first!.getByText('Night Owl Grocery London');
  first!.getByText('Shop · 0.1 mi · 4 min walk');
  first!.getByText('Open 24 hours');
  second!.getByText('Full');

  fireEvent.press(screen.getByLabelText('Reserve at Corner Kiosk London'));
  await screen.findByText(/Corner Kiosk London is full/);
  fireEvent.press(screen.getByLabelText('On the map, 1: Night Owl Grocery London'));
  await screen.findByText(/use the hatch/);
});

test('with location refused, an address finds the stores', async () => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  await renderApp('/stores');
  await screen.findByText(/Location is off/);
  fireEvent.changeText(screen.getByLabelText('Search by address'), '東京');
  fireEvent.press(await screen.findByText('Tokyo, Japan'));
  await screen.findByText('Night Owl Grocery Tokyo');
  await screen.findByText(/¥1,100 a week/);
});

test('Google’s map reports the marker or the point that was pressed', () => {
  const [onSelect, onPress] = [jest.fn(), jest.fn()];
  const markers = [{ id: 'a', name: 'Kiosk', number: 1, lat: 51.5, lng: -0.1 }];
  render(
    <GoogleMap
      centre={{ lat: 51.5, lng: -0.11 }}
      reachM={1000}
      height={200}
      markers={markers}
      onSelect={onSelect}
      onPress={onPress}
    />,
  );
  fireEvent.press(screen.getByLabelText('Kiosk'));
  fireEvent.press(screen.getByTestId('google-map'), {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });
  expect(onSelect).toHaveBeenCalledWith('a');
  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});
