import type { LocationService } from '@/lib/services/types';

import { useDevState } from '../state';
import { overridePermission } from './permission';

export function overrideLocation(location: LocationService): LocationService {
  const permission = overridePermission('location', location.permission);
  return {
    permission,
    async getPosition() {
      const { position } = useDevState.getState();
      if (position === 'unavailable' || (await permission.getStatus()) !== 'granted') return null;
      return position ?? location.getPosition();
    },
  };
}
