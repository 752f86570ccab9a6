import type { Db } from '../db/database';
import { countPhotosByFailure, countUnsentRecordsByFailure } from '../db/diagnosticRepository';
import { findSubscription } from '../db/subscriptionRepository';
import { toTimestamp } from '../domain/dates';
import type { Runtime } from '../runtime';
import type { Services } from '../services/types';
import type { Account } from '../session/account';
import { lastSyncedAt, syncCursor } from '../sync/syncState';

function formatCounts(label: string, groups: { rowCount: number }[]): string[] {
  if (groups.length === 0) return [`${label}: 0`];
  return groups.map(({ rowCount, ...codes }) => {
    return `${label} (${Object.values(codes).filter(Boolean).join(', ')}): ${rowCount}`;
  });
}

async function readDatabaseLines(db: Db): Promise<string[]> {
  const syncedAtMs = await lastSyncedAt.get(db);
  const subscription = await findSubscription(db);
  const alertState = subscription?.subscribed ? `on (${subscription.channels.join(', ')})` : 'off';
  return [
    `last sync: ${syncedAtMs === null ? 'never' : toTimestamp(new Date(syncedAtMs))}`,
    `sync cursor: ${await syncCursor.get(db)}`,
    ...formatCounts('unsent records', await countUnsentRecordsByFailure(db)),
    ...formatCounts('photos', await countPhotosByFailure(db)),
    `job alerts: ${alertState}${subscription?.isPending ? ', pending' : ''}`,
  ];
}

async function readPermissionLines(services: Services): Promise<string[]> {
  return [
    `location permission: ${await services.location.permission.getStatus()}`,
    `background location permission: ${await services.geofencing.permission.getStatus()}`,
    `camera permission: ${await services.photoPicker.cameraPermission.getStatus()}`,
    `notification permission: ${await services.notifications.permission.getStatus()}`,
  ];
}

/** Holds only versions, states, codes and counts. No record content or credential is read. */
export async function buildDiagnosticLog(runtime: Runtime, account: Account, platform: string) {
  const { services, connectivity, preferences, session } = runtime;
  const { isConnected, isServerReachable } = connectivity.getState();
  return [
    `app version: ${services.appVersion}`,
    `platform: ${platform}`,
    `language: ${preferences.store.getState().locale}`,
    `phone time: ${toTimestamp(services.clock.getTime())}`,
    `network connected: ${isConnected}`,
    `server reachable: ${isServerReachable}`,
    `sign-in required: ${session.store.getState().needsReauthentication}`,
    `sync failure: ${account.sync.status.getState().failureCode ?? 'none'}`,
    ...(await account.database.read(readDatabaseLines)),
    ...(await readPermissionLines(services)),
  ].join('\n');
}
