import type { AutomaticHoursMode } from '../domain/automaticHoursMode';
import type { Interval } from '../domain/geofence/intervals';
import { INITIAL_GEOFENCE_STATE } from '../domain/geofence/state';
import type { GeofenceRegion } from '../services/types';
import { defineLocalValue } from './localValueRepository';

/** An entry that was recorded automatically and that the user has not confirmed yet. */
export interface EntryReview {
  entryId: string;
  breaks: Interval[];
}

/** Not synced, because consent to background location is given on each phone. */
export const automaticHoursMode = defineLocalValue<AutomaticHoursMode>('geofenceMode', 'off');
export const geofenceState = defineLocalValue('geofenceState', INITIAL_GEOFENCE_STATE);
/** The regions that the system last accepted. */
export const registeredRegions = defineLocalValue<GeofenceRegion[]>('registeredRegions', []);
export const entryReviews = defineLocalValue<EntryReview[]>('entryReviews', []);
