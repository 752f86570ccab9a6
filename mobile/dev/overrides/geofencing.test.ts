import { setPermission, useDevState } from '../state';
import { overrideGeofencing } from './geofencing';

jest.mock('expo-sqlite/kv-store', () => ({ getItemSync: () => null, setItemSync: jest.fn() }));

const firstSite = { siteId: 'first', lat: 45.5, lng: -73.6, radiusMeters: 150 };
const secondSite = { siteId: 'second', lat: 45.6, lng: -73.6, radiusMeters: 150 };

async function startMonitoringAtSecondSite() {
  jest.useFakeTimers();
  setPermission('backgroundLocation', 'granted');
  useDevState.setState({ position: secondSite });
  const handler = jest.fn();
  const geofencing = overrideGeofencing({ setEventHandler: jest.fn() });
  geofencing.setEventHandler(handler);
  await geofencing.setRegions([firstSite, secondSite]);
  await jest.runAllTimersAsync();
  const consumeEvents = () =>
    handler.mock.calls.splice(0).map(([{ type, siteId }]) => `${type} ${siteId}`);
  return { geofencing, initialEvents: consumeEvents(), consumeEvents };
}

test("reports each region's state at registration", async () => {
  const { initialEvents } = await startMonitoringAtSecondSite();

  expect(initialEvents).toEqual(['exit first', 'enter second']);
});

test('reports the exit before the entry when moving between regions', async () => {
  const { geofencing, consumeEvents } = await startMonitoringAtSecondSite();
  await geofencing.setPosition(firstSite);

  expect(consumeEvents()).toEqual(['exit second', 'enter first']);
});

test('reports nothing for a move within a region', async () => {
  const { geofencing, consumeEvents } = await startMonitoringAtSecondSite();
  await geofencing.setPosition({ lat: 45.601, lng: -73.6 });

  expect(consumeEvents()).toEqual([]);
});

test('reports nothing without the permission', async () => {
  const { geofencing, consumeEvents } = await startMonitoringAtSecondSite();
  setPermission('backgroundLocation', 'denied');
  await geofencing.setPosition(firstSite);

  expect(consumeEvents()).toEqual([]);
});
