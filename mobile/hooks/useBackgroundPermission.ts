import { usePermission } from './usePermission';
import { useRuntime } from './useRuntime';

/** As usePermission, except that regions and reminders follow the user's answer at once. */
export function useBackgroundPermission(name: 'backgroundLocation' | 'notifications') {
  const { session } = useRuntime();
  const { status, request, requestOrOpenSettings } = usePermission(name);
  const resumeSession = () => session.resume();
  return {
    status,
    isMissing: status !== undefined && status !== 'granted',
    request: () => request().finally(resumeSession),
    requestOrOpenSettings: () => requestOrOpenSettings().finally(resumeSession),
  };
}
