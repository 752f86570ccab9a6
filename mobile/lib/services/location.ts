import * as Location from 'expo-location';

import type { Position } from '@/lib/api/generated';

import { createPermission } from './permission';
import type { LocationService } from './types';

const POSITION_TIMEOUT_MS = 15_000;

async function readPosition(): Promise<Position | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationService = {
  permission: createPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  getPosition: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      readPosition()
        .then(resolve, () => resolve(null))
        .finally(() => clearTimeout(timer));
    }),
};
