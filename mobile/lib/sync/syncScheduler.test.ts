import { setUpDevServer } from '@/test/devServer';
import { addSite } from '@/test/fixtures';
import { answerJson, createDelay, loseRequest } from '@/test/network';
import { createPhone } from '@/test/phone';

import { ApiError } from '../api/ApiError';
import { listChanges } from '../api/generated';
import { listOutboxItems } from '../db/outboxRepository';
import { getRetryDelayMs } from './syncScheduler';

const server = setUpDevServer();
let phone;
let network;
let sync;

beforeEach(async () => {
  phone = await createPhone(server);
  network = phone.services.network;
  sync = phone.account.sync;
  network.requests.length = 0;
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('a failed sync is retried by a timer until it succeeds', async () => {
  network.injectFault('PUT /sites', loseRequest, 2);
  await addSite(phone);
  await sync.waitUntilIdle();

  for (let retryIndex = 0; retryIndex < 2; retryIndex += 1) {
    expect(sync.status.getState().failureCode).toBe('offline');
    jest.runOnlyPendingTimers();
    await sync.waitUntilIdle();
  }

  expect(await phone.read(listOutboxItems)).toEqual([]);
  expect(sync.status.getState()).toEqual({
    isSyncing: false,
    pullProgress: null,
    failureCode: null,
  });
  expect(jest.getTimerCount()).toBe(0);
});

test('a sync that reaches the server only in part waits for its retry delay', async () => {
  network.injectFault('PUT /sites', answerJson(500, { code: 'internal_error', message: '' }), 10);
  network.injectFault('GET /changes', loseRequest, 10);
  phone.runtime.connectivity.setState({ isServerReachable: false });

  await addSite(phone);
  await sync.waitUntilIdle();

  expect(network.listRequests('PUT /sites')).toHaveLength(1);
});

test('a sync starts when another request finds the server reachable again', async () => {
  network.injectFault('PUT /sites', loseRequest);
  await addSite(phone);
  await sync.waitUntilIdle();

  await listChanges({}, phone.account.api);
  await sync.waitUntilIdle();

  expect(await phone.read(listOutboxItems)).toEqual([]);
});

test('requests made during a sync share one following sync', async () => {
  const delay = createDelay();
  network.injectFault('GET /changes', delay.fault);
  sync.request();
  await delay.started;

  const runs = [sync.run(), sync.run(), sync.run()];
  delay.release();
  await Promise.all(runs);

  expect(network.listRequests('GET /changes')).toHaveLength(2);
});

test('a request from a status listener starts no parallel sync', async () => {
  const unsubscribe = sync.status.subscribe(() => {
    unsubscribe();
    sync.request();
  });

  await addSite(phone);
  await sync.waitUntilIdle();

  expect(network.listRequests('PUT /sites')).toHaveLength(1);
});

test('a request that never gets a reply times out as offline', async () => {
  const fetchSpy = jest.spyOn(network, 'fetch').mockImplementationOnce(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('aborted')));
        jest.runOnlyPendingTimers();
      }),
  );

  await expect(phone.sync()).rejects.toMatchObject({ code: 'offline' });
  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test('a refused token is not retried', async () => {
  network.injectFault('', answerJson(401, { code: 'unauthorized', message: '' }));

  await expect(phone.sync()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(jest.getTimerCount()).toBe(0);
});

test('an unexpected error is reported and retried', async () => {
  phone.services.databaseFiles.onStatement = () => {
    throw new Error('disk full');
  };

  await expect(phone.sync()).rejects.toThrow();

  expect(phone.services.crashReporter.recordError).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(1);
});

test.each([
  [1, 1000, 2000],
  [3, 4000, 8000],
  [5000, 60_000, 120_000],
])('the delay after failure %d is between %d and %d ms', (failureCount, minimumMs, maximumMs) => {
  const delayMs = getRetryDelayMs(failureCount, new Error());

  expect(delayMs).toBeGreaterThanOrEqual(minimumMs);
  expect(delayMs).toBeLessThanOrEqual(maximumMs);
});

test("the delay respects the server's retryAfterSeconds", () => {
  expect(getRetryDelayMs(1, new ApiError('rate_limited', '', { retryAfterSeconds: 30 }))).toBe(
    30_000,
  );
});
