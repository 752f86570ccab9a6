import { type ConnectivityStore, createConnectivityStore } from '@/stores/connectivityStore';

import { createNotificationRouter, type NotificationRouter } from './notificationRouter';
import { createPreferences, type PreferencesManager } from './preferences';
import type { Services } from './services/types';
import { SessionManager } from './session/sessionManager';

/** The app without its screens. It also runs when the system starts the app in the background. */
export interface Runtime {
  services: Services;
  connectivity: ConnectivityStore;
  preferences: PreferencesManager;
  session: SessionManager;
  notificationRouter: NotificationRouter;
}

export function createRuntime(services: Services): Runtime {
  const connectivity = createConnectivityStore(services.network);
  const preferences = createPreferences(services.settingsStorage);
  const session = new SessionManager(services, connectivity);
  const notificationRouter = createNotificationRouter(services);
  return { services, connectivity, preferences, session, notificationRouter };
}
