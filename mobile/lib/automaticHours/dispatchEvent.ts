import type { PresenceEvent } from '../domain/geofence/presence';
import { applyGeofenceEvent } from '../operations/geofenceEvents';
import type { Account } from '../session/account';

/** As account.edit, except that most events change no record and so request no sync. */
export async function dispatchEvent(account: Account, event: PresenceEvent): Promise<void> {
  const hasChangedPunch = await account.database.transaction((db) =>
    applyGeofenceEvent(account.createEdit(db), event),
  );
  if (hasChangedPunch) account.sync.request();
}
