import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE_TEXT = 'worker@example.com';
const firebaseHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  global.ErrorUtils = { getGlobalHandler: () => firebaseHandler, setGlobalHandler: jest.fn() };
});

test('does not start Firebase when it is not configured', () => {
  createCrashReporter(false).recordError(new Error('Failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test.each([
  new TypeError(PRIVATE_TEXT),
  new Error(`Notes:\n    at ${PRIVATE_TEXT}`),
  PRIVATE_TEXT,
  { email: PRIVATE_TEXT },
])('sends no personal text from %p', (error) => {
  createCrashReporter(true).recordError(error);
  const { message, stack } = recordError.mock.lastCall[1];

  expect(message + stack).not.toContain(PRIVATE_TEXT);
});

test('keeps the name and the stack frames', () => {
  const error = new TypeError('x');
  error.stack = 'TypeError: x\n    at punchOut (index.bundle:1:20)';
  createCrashReporter(true).recordError(error);

  expect(recordError.mock.lastCall[1].stack).toBe('TypeError\n    at punchOut (index.bundle:1:20)');
});

test('removes the message of an uncaught error before Firebase sees it', () => {
  createCrashReporter(true);
  ErrorUtils.setGlobalHandler.mock.lastCall[0](new RangeError(PRIVATE_TEXT), true);

  expect(firebaseHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});
