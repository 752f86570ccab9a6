import type { Permission, PermissionStatus } from './types';

interface SystemPermission {
  status: string;
  canAskAgain: boolean;
}

function toPermissionStatus({ status, canAskAgain }: SystemPermission): PermissionStatus {
  if (status === 'granted' || status === 'undetermined') return status;
  return canAskAgain ? 'denied' : 'blocked';
}

export function createPermission(
  getPermission: () => Promise<SystemPermission>,
  requestPermission: () => Promise<SystemPermission>,
): Permission {
  return {
    getStatus: async () => toPermissionStatus(await getPermission()),
    request: async () => toPermissionStatus(await requestPermission()),
  };
}
