import { startAutomaticHours } from '@/lib/automaticHours/startAutomaticHours';
import { geofenceState } from '@/lib/db/automaticHoursRepository';
import type { AutomaticHoursMode } from '@/lib/domain/automaticHoursMode';
import { setAutomaticHoursMode } from '@/lib/operations/automaticHours';
import { startReminders } from '@/lib/reminders/startReminders';
import { createRuntime } from '@/lib/runtime';
import type { GeofenceEvent } from '@/lib/services/types';

import { addSite, listAllEntries, setTime } from './fixtures';
import { createOfflinePhone, type Phone } from './phone';

export const PINNED_SITE = {
  lat: 45.5,
  lng: -73.57,
  positionPrecision: 'exact',
  isOdometerKm: true,
  oneWayKm: 15,
} as const;

/** Test services answer in microtasks, so background work has ended by the next macrotask. */
export function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts both features as the entry module does. Returns before the stored session is open. */
export async function startInBackground(phone: Phone): Promise<void> {
  await waitUntilIdle();
  phone.kill();
  phone.runtime = createRuntime(phone.services);
  startAutomaticHours(phone.runtime);
  startReminders(phone.runtime);
}

export async function relaunch(phone: Phone): Promise<void> {
  await startInBackground(phone);
  await waitUntilIdle();
}

export async function resumeAt(phone: Phone, time: string): Promise<void> {
  setTime(phone, time);
  phone.runtime.session.resume();
  await waitUntilIdle();
}

export async function emitAt(
  phone: Phone,
  time: string,
  type: GeofenceEvent['type'],
  siteId: string,
) {
  setTime(phone, time);
  await phone.services.geofencing.emitEvent({ type, siteId });
}

export async function visitSite(phone: Phone, siteId: string, enterTime: string, exitTime: string) {
  await emitAt(phone, enterTime, 'enter', siteId);
  await emitAt(phone, exitTime, 'exit', siteId);
}

/** A phone with a known home and two pinned sites, each 15 km away, on the Sunday before TODAY. */
export async function createPhoneWithSites() {
  const phone = await createOfflinePhone({
    homeLat: 45.57,
    homeLng: -73.69,
    homePrecision: 'exact',
  });
  setTime(phone, '2026-06-14T18:00');
  const tower = await addSite(phone, PINNED_SITE);
  const bridge = await addSite(phone, { ...PINNED_SITE, name: 'Pont des Îles', lat: 45.6 });
  await relaunch(phone);
  return { phone, tower, bridge };
}

export async function listStoredQuestions(phone: Phone) {
  return (await phone.read(geofenceState.get)).questions;
}

/** Also reports each region's initial state as outside, as the system does at registration. */
export async function enableAutomaticHours(phone: Phone, mode: AutomaticHoursMode): Promise<void> {
  await phone.edit(setAutomaticHoursMode, mode);
  await waitUntilIdle();
  const { geofencing } = phone.services;
  for (const { siteId } of geofencing.regions) await geofencing.emitEvent({ type: 'exit', siteId });
}

/** Returns a function that delivers the response to the posted notification `id`, as it is now. */
export function captureTap(phone: Phone, id: string, target: 'body' | 'action' = 'action') {
  const { notifications } = phone.services;
  const notification = notifications.posted.get(id);
  const actionId = target === 'action' ? notification?.action?.id : null;
  if (!notification || actionId === undefined) throw new Error(`no ${target} to tap for id ${id}`);
  return () => notifications.emitResponse({ actionId, data: notification.data });
}

/** Each entry as "06-17 07:00-15:30 break 30 geofence". */
export async function listEntrySummaries(phone: Phone): Promise<string[]> {
  return (await listAllEntries(phone)).map(
    ({ date, start, end, breakMin, entrySource }) =>
      `${date.slice(5)} ${start}-${end} break ${breakMin} ${entrySource}`,
  );
}
