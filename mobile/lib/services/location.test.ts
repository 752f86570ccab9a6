import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 45, longitude: -73 } });
});

test('returns the current position', async () => {
  expect(await location.getPosition()).toEqual({ lat: 45, lng: -73 });
});

test('returns null without permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getPosition()).toBeNull();
});

test('returns null when the request fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getPosition()).toBeNull();
});

test('returns null when the request never ends', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = location.getPosition();
  await jest.runAllTimersAsync();

  expect(await position).toBeNull();
});
