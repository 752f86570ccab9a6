import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Permission, Services } from '@/lib/services/types';

import { useServices } from './useRuntime';

const PERMISSION_SELECTORS = {
  location: (services) => services.location.permission,
  backgroundLocation: (services) => services.geofencing.permission,
  camera: (services) => services.photoPicker.cameraPermission,
  notifications: (services) => services.notifications.permission,
} satisfies Record<string, (services: Services) => Permission>;

/** The status is read again on mount and when the app returns to the foreground. */
export function usePermission(name: keyof typeof PERMISSION_SELECTORS) {
  const services = useServices();
  const queryClient = useQueryClient();
  const permission: Permission = PERMISSION_SELECTORS[name](services);
  const { data: status } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permission.getStatus(),
  });

  /** Shows the system's prompt if it can still be shown, and resolves to true if granted. */
  async function request(): Promise<boolean> {
    const newStatus = await permission.request();
    await queryClient.invalidateQueries({ queryKey: ['permission'] });
    return newStatus === 'granted';
  }

  /** For a banner's action: the prompt, or the system settings once the prompt is blocked. */
  async function requestOrOpenSettings(): Promise<void> {
    if ((await permission.getStatus()) === 'blocked') await services.systemLinks.openAppSettings();
    else await request();
  }

  const isDenied = status === 'denied' || status === 'blocked';
  return { status, isDenied, request, requestOrOpenSettings };
}
