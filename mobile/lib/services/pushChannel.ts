import * as BackgroundTask from 'expo-background-task';
import { randomUUID } from 'expo-crypto';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { serializeRuns } from '../sync/serializeRuns';
import type { PushChannel, PushMessageHandler, PushMessageSource, Unsubscribe } from './types';

const TASK_NAME = 'job-offer-poll';
const FOREGROUND_INTERVAL_MS = 30_000;
// The shortest interval that Android accepts. Both systems treat it as a lower bound.
const BACKGROUND_INTERVAL_MINUTES = 15;

function startForegroundPolling(poll: () => Promise<void>): Unsubscribe {
  function pollIfActive() {
    if (AppState.currentState === 'active') void poll();
  }
  const timer = setInterval(pollIfActive, FOREGROUND_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', pollIfActive);
  pollIfActive();
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** With no push vendor, the phone asks the app's own server for its messages. */
export function createPollingPushChannel(): PushChannel {
  const token = `poll:${randomUUID()}`;
  let handler: PushMessageHandler | undefined;
  let source: PushMessageSource | undefined;
  let stopForegroundPolling: Unsubscribe | undefined;

  const poll = serializeRuns(async () => {
    if (source && handler) await source(handler);
  });

  return {
    async register() {
      stopForegroundPolling ??= startForegroundPolling(poll);
      await BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: BACKGROUND_INTERVAL_MINUTES,
      });
      return token;
    },

    async unregister() {
      stopForegroundPolling?.();
      stopForegroundPolling = undefined;
      await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    },

    onMessage(newHandler) {
      handler = newHandler;
    },

    setMessageSource(newSource) {
      source = newSource;
      TaskManager.defineTask(TASK_NAME, async () => {
        await poll();
        return BackgroundTask.BackgroundTaskResult.Success;
      });
    },
  };
}
