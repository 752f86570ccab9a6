import { type ConnectivityStore, createConnectivityStore } from '@/stores/connectivityStore';

import { createPreferences, type PreferencesManager } from './preferences';
import type { Services } from './services/types';
import { SessionManager } from './session/sessionManager';

/** The app without its screens. It also runs when the system starts the app in the background. */
export interface Runtime {
  services: Services;
  connectivity: ConnectivityStore;
  preferences: PreferencesManager;
  session: SessionManager;
}

export function createRuntime(services: Services): Runtime {
  const connectivity = createConnectivityStore(services.network);
  const preferences = createPreferences(services.settingsStorage);
  const session = new SessionManager(services, connectivity);
  return { services, connectivity, preferences, session };
}
