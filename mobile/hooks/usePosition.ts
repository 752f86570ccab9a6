import { useQuery } from '@tanstack/react-query';

import { usePermission } from './usePermission';
import { useServices } from './useRuntime';

/** The phone's position, read on mount and on foreground if permitted. It is never stored. */
export function usePosition() {
  const { location } = useServices();
  const { status } = usePermission('location');
  return useQuery({
    queryKey: ['position', status],
    queryFn: () => (status === 'granted' ? location.getPosition() : null),
    enabled: status !== undefined,
  });
}
