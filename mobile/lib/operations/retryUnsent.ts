import { requeueRejectedItems } from '../db/outboxRepository';
import { clearPhotoFailures } from '../db/photoRepository';
import type { Edit } from './edit';

/** Queues again the records and photos that the server refused. */
export async function retryUnsent({ db }: Edit): Promise<void> {
  await requeueRejectedItems(db);
  await clearPhotoFailures(db);
}
