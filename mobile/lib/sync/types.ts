import type { ApiConnection } from '../api/sendRequest';
import type { Database } from '../db/database';
import type { Edit } from '../operations/edit';
import type { Services } from '../services/types';

export interface SyncContext {
  userId: string;
  database: Database;
  api: ApiConnection;
  services: Pick<Services, 'clock' | 'createUuid' | 'photoFiles'>;
  /** Runs an operation in a transaction without requesting another sync. */
  runOperation<Result>(operation: (edit: Edit) => Promise<Result>): Promise<Result>;
}
