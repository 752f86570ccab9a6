import { sendRequest } from './sendRequest';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a response body that never completes fails as offline at the timeout', async () => {
  const response = {
    headers: new Headers({ 'Content-Type': 'application/json' }),
    json: () => new Promise(() => undefined),
  };
  const connection = {
    baseUrl: 'https://api.invalid',
    network: { fetch: async () => response },
    getToken: () => null,
    onOutcome: jest.fn(),
  };

  const failure = sendRequest({ url: '/changes', method: 'GET' }, connection).catch(
    (error) => error,
  );
  await jest.advanceTimersByTimeAsync(0);
  await jest.runOnlyPendingTimersAsync();

  expect(await failure).toMatchObject({ code: 'offline' });
});
