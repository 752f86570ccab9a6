import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { geofencing } from './geofencing';

jest.mock('expo-location', () => ({
  GeofencingEventType: jest.requireActual('expo-location').GeofencingEventType,
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const handler = jest.fn();
geofencing.setEventHandler(handler);
const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;

beforeEach(() => jest.clearAllMocks());

test('registers the regions with the defined task', async () => {
  await geofencing.setRegions([{ siteId: 'site-1', lat: 45, lng: -73, radiusMeters: 150 }]);

  expect(Location.startGeofencingAsync).toHaveBeenCalledWith(taskName, [
    { identifier: 'site-1', latitude: 45, longitude: -73, radius: 150 },
  ]);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with no regions and a registration of %p, unregisters %i times',
  async (isRegistered, count) => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);
    await geofencing.setRegions([]);

    expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledTimes(count);
  },
);

test.each([
  ['enter', Location.GeofencingEventType.Enter],
  ['exit', Location.GeofencingEventType.Exit],
])('delivers an %s event', async (type, eventType) => {
  await runTask({ data: { eventType, region: { identifier: 'site-1' } }, error: null });

  expect(handler).toHaveBeenCalledWith({ type, siteId: 'site-1' });
});

test('delivers nothing for a task error', async () => {
  await runTask({ data: null, error: { message: 'Geofence not available' } });

  expect(handler).not.toHaveBeenCalled();
});

test('does not ask for background location when foreground location is refused', async () => {
  const refusal = { granted: false, status: 'denied', canAskAgain: true };
  Location.requestForegroundPermissionsAsync.mockResolvedValue(refusal);

  expect(await geofencing.permission.request()).toBe('denied');
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});
