import isEqual from 'fast-deep-equal';

import type { Entry } from '@/lib/api/generated';

import { getEntryHours } from './totals';

/** A version of an entry. Null means deleted. */
type Version = Entry | null;

export type MergeDecision = 'keepLocal' | 'takeRemote' | 'conflict';

/** Omits what the user did not enter: updatedAt and an automatic overtime split. */
function getEnteredContent(entry: Version) {
  if (!entry) return null;
  const split = entry.isManualOvertime
    ? {}
    : { regularHours: getEntryHours(entry), overtimeHours: 0 };
  return { ...entry, ...split, updatedAt: '' };
}

export function hasSameEnteredContent(first: Version, second: Version): boolean {
  return isEqual(getEnteredContent(first), getEnteredContent(second));
}

/**
 * Decides between two versions that both descend from `base`, which is null when no common
 * version is known. The user is asked only when both sides hold a change that a person made.
 */
export function mergeEntryVersions(base: Version, local: Version, remote: Version): MergeDecision {
  if (hasSameEnteredContent(local, remote)) return 'takeRemote';
  if (!base) return 'conflict';
  if (hasSameEnteredContent(local, base)) return 'takeRemote';
  return hasSameEnteredContent(remote, base) ? 'keepLocal' : 'conflict';
}
