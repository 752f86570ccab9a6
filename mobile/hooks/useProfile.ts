import { useEffect } from 'react';

import type { Profile } from '@/lib/api/generated';
import { findProfile } from '@/lib/db/profileRepository';
import { updateProfile } from '@/lib/operations/profile';

import { useEdit } from './useEdit';
import { useLocalQuery, useLocalSnapshot } from './useLocalQuery';
import { useRuntime } from './useRuntime';

export function useProfileQuery() {
  return useLocalQuery(['profile'], findProfile);
}

/** Null until a read succeeds. A screen that requires the profile uses `useProfileQuery`. */
export function useProfile(): Profile | null {
  return useProfileQuery().data ?? null;
}

export function useUpdateProfile() {
  return useEdit(updateProfile);
}

export function useProfileSnapshot() {
  return useLocalSnapshot(['profile'], findProfile);
}

/** Copies the account's distance unit to the preferences, where the formatters read it. */
export function useAccountDistanceUnit(): void {
  const { preferences, services } = useRuntime();
  const profile = useProfile();
  const distanceUnit = profile && (profile.distanceUnit ?? 'km');
  useEffect(() => {
    if (distanceUnit)
      preferences.update({ distanceUnit }).catch(services.crashReporter.recordError);
  }, [distanceUnit, preferences, services]);
}
