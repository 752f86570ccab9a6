import { listChanges, RecordType } from '@/lib/api/generated';
import type { Db } from '@/lib/db/database';
import { listOutboxItems } from '@/lib/db/outboxRepository';
import { RECORD_TABLES } from '@/lib/db/recordRepository';
import type { RecordContent } from '@/lib/domain/records';

import { type Phone, syncPhones } from './phone';

/** Records that are not deleted, by "<type> <id>". */
export type Records = Record<string, RecordContent>;

export async function readLocalRecords(db: Db): Promise<Records> {
  const records: Records = {};
  for (const type of Object.values(RecordType)) {
    const table = RECORD_TABLES[type];
    const rows = await db.select({ id: table.id, content: table.content }).from(table);
    for (const { id, content } of rows) records[`${type} ${id}`] = content;
  }
  return records;
}

/** The server's copy of the phone's account, which must fit in one page. */
export async function fetchServerRecords(phone: Phone): Promise<Records> {
  const { changes, hasMore } = await listChanges({}, phone.account.api);
  if (hasMore) throw new Error('the account has more than one page of changes');
  return Object.fromEntries(
    changes.flatMap(({ type, id, record }) => (record ? [[`${type} ${id}`, record]] : [])),
  );
}

export async function expectCopiesToMatch(...phones: Phone[]): Promise<void> {
  for (const phone of phones) {
    expect(await phone.read(readLocalRecords)).toEqual(await fetchServerRecords(phone));
  }
}

/** Connects and syncs the phones, then expects empty outboxes and identical copies. */
export async function expectFullySynced(...phones: Phone[]): Promise<void> {
  await syncPhones(...phones);
  for (const phone of phones) expect(await phone.read(listOutboxItems)).toEqual([]);
  await expectCopiesToMatch(...phones);
}
