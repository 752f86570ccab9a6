import { findOutboxItem } from '../db/outboxRepository';
import { findContent } from '../db/recordRepository';
import { acceptRemoteVersion, rebaseLocalEdit } from '../sync/versions';
import type { Edit } from './edit';
import { splitDays } from './splitDays';

/** Ends an entry's conflict with the version that the user chose. */
export async function resolveConflict(edit: Edit, entryId: string, choice: 'local' | 'remote') {
  const key = { type: 'entry', id: entryId } as const;
  const item = await findOutboxItem(edit.db, key);
  if (item?.status !== 'conflict' || !item.remoteVersion) return;
  const previous = await findContent(edit.db, 'entry', entryId);
  if (choice === 'local') await rebaseLocalEdit(edit.db, key, item.remoteVersion);
  else await acceptRemoteVersion(edit.db, key, item.remoteVersion);
  const kept = await findContent(edit.db, 'entry', entryId);
  await splitDays(
    edit,
    [previous, kept].flatMap((entry) => entry?.date ?? []),
  );
}
