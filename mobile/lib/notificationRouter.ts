import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationResponse, Services } from './services/types';

type ResponseHandler = (response: NotificationResponse) => Promise<void>;

export type NotificationTarget =
  { screen: 'Home' } | { screen: 'Check'; period: string } | { screen: 'Offer'; offerId: string };

export interface NotificationRouter {
  /** Handles the responses to notifications whose `data.kind` is `kind`. */
  register(kind: string, handler: ResponseHandler): void;
  /** The screen that a response asked for. It waits here until the navigator is ready. */
  pendingTarget: StoreApi<{ target: NotificationTarget | null }>;
  openScreen(target: NotificationTarget): void;
}

export function createNotificationRouter(services: Services): NotificationRouter {
  const handlers = new Map<string | undefined, ResponseHandler>();
  const pendingTarget: NotificationRouter['pendingTarget'] = createStore(() => ({ target: null }));

  services.notifications.setResponseHandler(async (response) => {
    // The response that launched the app can arrive before the entry module registers handlers.
    await Promise.resolve();
    await handlers.get(response.data.kind)?.(response).catch(services.crashReporter.recordError);
  });

  return {
    register: (kind, handler) => void handlers.set(kind, handler),
    pendingTarget,
    openScreen: (target) => pendingTarget.setState({ target }),
  };
}
