import type { CrashReporter } from './types';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

/** Returns a copy with the name and stack frames of `error`, and without its message. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown ${typeof error}`);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  const redacted = new Error(error.name);
  redacted.stack = [error.name, ...frames].join('\n');
  return redacted;
}

export function createCrashReporter(isFirebaseConfigured: boolean): CrashReporter {
  if (!isFirebaseConfigured) return { recordError: () => undefined };

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading the package throws when its native module is not linked
  const firebase: Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();

  // getCrashlytics installs a global handler that would upload the messages of uncaught errors.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return { recordError: (error) => firebase.recordError(crashlytics, redactError(error)) };
}
