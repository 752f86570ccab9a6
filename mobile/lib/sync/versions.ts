import type { Entry, Punch, RecordType } from '../api/generated';
import type { Db } from '../db/database';
import { deleteOutboxItem, updateOutboxItem } from '../db/outboxRepository';
import { deletePunchCorrections } from '../db/punchRepository';
import {
  findContent,
  listRecordsById,
  type RecordKey,
  storeContents,
  storeRevisions,
} from '../db/recordRepository';
import type { RemoteVersion } from '../db/schema';
import { queueEntryDates } from '../db/splitQueueRepository';
import { mergeEntryVersions } from '../domain/entryMerge';
import { isSameJson } from '../domain/isSameJson';
import { mergePunchVersions } from '../domain/punchMerge';
import type { RecordContent, WithId } from '../domain/records';
import { overwrittenPunches } from './syncState';

/** The punches that need no correction any more, once another phone has written `version`. */
function listSettledPunchIds(type: RecordType, { id, content }: WithId<RemoteVersion>): string[] {
  if (type === 'entry') return (content as Entry | null)?.punchIds ?? [];
  return type === 'punch' && (content as Punch | null)?.status !== 'closed' ? [id] : [];
}

/** Keeps each local punch that has a position or break which its version in `versions` lacks. */
async function queueOverwrittenPunches(db: Db, versions: WithId<RemoteVersion>[]): Promise<void> {
  const remoteById = new Map(versions.map(({ id, content }) => [id, content as Punch | null]));
  const localRows = await listRecordsById(db, 'punch', [...remoteById.keys()]);
  const items = localRows.flatMap(({ id, content: local }) => {
    const remote = remoteById.get(id);
    const isIncomplete = remote && !isSameJson(mergePunchVersions(remote, local), remote);
    return isIncomplete ? { id, local, remote } : [];
  });
  if (items.length === 0) return;
  await overwrittenPunches.set(db, [...(await overwrittenPunches.get(db)), ...items]);
}

/** Overwrites local records with the server's versions. */
export async function storeRemoteVersions(
  db: Db,
  type: RecordType,
  versions: WithId<RemoteVersion>[],
): Promise<void> {
  if (versions.length === 0) return;
  const ids = versions.map(({ id }) => id);
  // An entry that moves changes the overtime of the date it leaves and of the date it joins.
  if (type === 'entry') await queueEntryDates(db, ids);
  if (type === 'punch') await queueOverwrittenPunches(db, versions);
  await storeContents(db, type, versions);
  await storeRevisions(db, type, versions);
  if (type === 'entry') await queueEntryDates(db, ids);
  const settledPunchIds = versions.flatMap((version) => listSettledPunchIds(type, version));
  if (settledPunchIds.length > 0) await deletePunchCorrections(db, settledPunchIds);
}

/** Drops the local edit in favour of `remote`. */
export async function acceptRemoteVersion(db: Db, key: RecordKey, remote: RemoteVersion) {
  await storeRemoteVersions(db, key.type, [{ ...remote, id: key.id }]);
  await deleteOutboxItem(db, key);
}

/** Queues the local edit again as a successor of `remote`. */
export async function rebaseLocalEdit(db: Db, key: RecordKey, remote: RemoteVersion) {
  await storeRevisions(db, key.type, [{ id: key.id, revision: remote.revision }]);
  await updateOutboxItem(db, key, {
    status: 'pending',
    hasUnsentEdit: true,
    sentMutation: null,
    baseContent: remote.content,
    remoteVersion: null,
  });
}

/** Handles an entry that has both a local edit and a server version that the edit has not seen. */
export async function reconcileEntry(
  db: Db,
  entryId: string,
  baseContent: RecordContent | null,
  remote: RemoteVersion,
): Promise<void> {
  const key = { type: 'entry', id: entryId } as const;
  const local = await findContent(db, 'entry', entryId);
  switch (mergeEntryVersions(baseContent as Entry | null, local, remote.content as Entry | null)) {
    case 'takeRemote':
      return acceptRemoteVersion(db, key, remote);
    case 'keepLocal':
      await queueEntryDates(db, [entryId]);
      return rebaseLocalEdit(db, key, remote);
    case 'conflict':
      return updateOutboxItem(db, key, {
        status: 'conflict',
        hasUnsentEdit: true,
        sentMutation: null,
        remoteVersion: remote,
      });
  }
}
