import type { BreakInterval, Punch } from '@/lib/api/generated';

import { LIMITS } from './limits';
import { endBreaks } from './punch';

const getStartMs = ({ startAt }: BreakInterval) => Date.parse(startAt);
const getEndMs = ({ endAt }: BreakInterval) => (endAt ? Date.parse(endAt) : Infinity);

/** A break with two ends keeps the earlier, since a punch out ends one that seems to be running. */
function mergeBreaks(current: Punch, overwritten: Punch): BreakInterval[] {
  const outMs = current.outAt ? Date.parse(current.outAt) : Infinity;
  const breaks = [...current.breaks];
  for (const interval of overwritten.breaks) {
    const index = breaks.findIndex((other) => getStartMs(other) === getStartMs(interval));
    const known = breaks[index];
    if (known && getEndMs(interval) < getEndMs(known)) breaks[index] = interval;
    else if (!known && getStartMs(interval) < outMs) breaks.push(interval);
  }
  const ended = current.outAt ? endBreaks(breaks, new Date(current.outAt)) : breaks;
  return ended.slice(0, LIMITS.breaksPerPunch);
}

/** `current` with the position and breaks that only `overwritten`, another version of it, has. */
export function mergePunchVersions<Version extends Punch>(
  current: Version,
  overwritten: Punch,
): Version {
  const { inLat, inLng, siteDistanceMeters } = current.inLat === undefined ? overwritten : current;
  return {
    ...current,
    inLat,
    inLng,
    siteDistanceMeters,
    breaks: mergeBreaks(current, overwritten),
  };
}
