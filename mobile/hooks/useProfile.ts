import type { Profile } from '@/lib/api/generated';
import { findProfile } from '@/lib/db/profileRepository';
import { updateProfile } from '@/lib/operations/profile';

import { useEdit } from './useEdit';
import { useLocalQuery, useLocalSnapshot } from './useLocalQuery';

/** Null only while the first read is in progress. */
export function useProfile(): Profile | null {
  return useLocalQuery(['profile'], findProfile).data ?? null;
}

export function useUpdateProfile() {
  return useEdit(updateProfile);
}

export function useProfileSnapshot() {
  return useLocalSnapshot(['profile'], findProfile);
}
