import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { createPollingPushChannel } from './pushChannel';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const offer = { id: 'offer-1' };
const handler = jest.fn();
const removeListener = jest.fn();
let channel;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: removeListener });
  channel = createPollingPushChannel();
  channel.onMessage(handler);
  channel.setMessageSource((handleMessage) => handleMessage(offer));
});

afterEach(() => jest.useRealTimers());

test('registering returns a token', async () => {
  expect(await channel.register()).toBe('poll:uuid');
});

test('registers the defined background task', async () => {
  await channel.register();

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('does not poll before it is registered', async () => {
  await jest.advanceTimersByTimeAsync(60_000);

  expect(handler).not.toHaveBeenCalled();
});

test('polls at once and every 30 s while the app is active, even if registered twice', async () => {
  await channel.register();
  await channel.register();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(handler.mock.calls).toEqual([[offer], [offer], [offer]]);
});

test('pauses in the background and polls on return to the foreground', async () => {
  AppState.currentState = 'background';
  await channel.register();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(handler).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  AppState.addEventListener.mock.lastCall[1]('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('the background task polls in a process that has not registered', async () => {
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(handler).toHaveBeenCalledWith(offer);
});

test('unregistering stops the timer, the listener and the background task', async () => {
  await channel.register();
  await channel.unregister();
  await jest.advanceTimersByTimeAsync(60_000);

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(handler).toHaveBeenCalledTimes(1);
  expect(removeListener).toHaveBeenCalled();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
