import type { Permission } from '@/lib/services/types';

import {
  appendHistory,
  isBrowser,
  setPermission,
  useDevState,
  type PermissionName,
} from '../state';

/** A simulated prompt is accepted when the status is `undetermined`, and refused otherwise. */
export function overridePermission(name: PermissionName, devicePermission: Permission): Permission {
  function getOverride() {
    return useDevState.getState().permissions[name] ?? (isBrowser ? 'undetermined' : undefined);
  }

  return {
    getStatus: async () => getOverride() ?? devicePermission.getStatus(),

    async request() {
      appendHistory('permissionRequests', name);
      if (getOverride() === 'undetermined') {
        setPermission(name, 'granted');
        if (name === 'backgroundLocation') setPermission('location', 'granted');
      }
      return getOverride() ?? devicePermission.request();
    },
  };
}
