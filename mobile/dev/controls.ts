import type { Runtime } from '@/lib/runtime';
import { navigationRef } from '@/navigation/navigationRef';

import { setFontScale } from './browser/fontScale';
import { DevServerClient } from './devServerClient';
import type { DevServices } from './devServices';
import { isBrowser, useDevState, type DevState } from './state';

/** On a phone, permissions and the clock are changed outside the app, which then resumes. */
function emulateReturnToForeground() {
  if (isBrowser) document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
}

/** The controls of the dev panel. End-to-end tests reach them as `globalThis.aplombDev`. */
export function createDevControls(runtime: Runtime, services: DevServices) {
  const server = new DevServerClient(services.apiUrl);

  async function synchronize() {
    const account = await runtime.session.getAccount();
    if (!account) throw new Error('No account is signed in');
    await account.sync.run();
  }

  return {
    runtime,
    server,
    navigationRef,
    getState: useDevState.getState,
    setPosition: services.geofencing.setPosition,
    tapNotification: services.notifications.tapNotification,
    emitPushMessages: () => services.pushChannel.emitMessages(),
    setFontScale,
    synchronize,

    setOffline(isOffline: boolean) {
      useDevState.setState({ isOffline });
    },

    setPermissions(changes: DevState['permissions']) {
      useDevState.setState(({ permissions }) => ({ permissions: { ...permissions, ...changes } }));
      emulateReturnToForeground();
    },

    async setClock(timeMs: number, isFrozen: boolean) {
      const frozenTimeMs = isFrozen ? timeMs : null;
      useDevState.setState({ clockOffsetMs: timeMs - Date.now(), frozenTimeMs });
      await services.notifications.deliverDueNotifications();
      emulateReturnToForeground();
    },

    async signIn(email: string) {
      await runtime.session.start({ ...(await server.createSession(email)), email });
      await synchronize();
    },
  };
}

export type DevControls = ReturnType<typeof createDevControls>;
