import { type ConnectivityStore, selectIsOnline } from '@/stores/connectivityStore';

import type { ApiConnection } from '../api/sendRequest';
import { type Database, type Db, openDatabase } from '../db/database';
import type { Edit } from '../operations/edit';
import type { Services } from '../services/types';
import { createSyncScheduler, type SyncScheduler } from '../sync/syncScheduler';

type Operation<Result> = (edit: Edit) => Promise<Result>;

/** One signed-in user's database, API connection and sync. */
export interface Account {
  userId: string;
  email: string;
  services: Services;
  database: Database;
  api: ApiConnection;
  sync: SyncScheduler;
  /** Runs `operation` in one transaction, then requests a sync without waiting for it. */
  edit<Result>(operation: Operation<Result>): Promise<Result>;
  /** For calling, inside a read, a function that takes an Edit but writes nothing. */
  createEdit(db: Db): Edit;
  close(): Promise<void>;
}

export async function openAccount(
  { userId, email }: Pick<Account, 'userId' | 'email'>,
  services: Services,
  api: ApiConnection,
  connectivity: ConnectivityStore,
): Promise<Account> {
  const database = await openDatabase(await services.databaseFiles.open(userId));
  const createEdit = (db: Db): Edit => ({
    db,
    userId,
    now: services.clock.getTime(),
    isOnline: selectIsOnline(connectivity.getState()),
    createUuid: services.createUuid,
  });
  const runOperation = <Result>(operation: Operation<Result>) =>
    database.transaction((db) => operation(createEdit(db)));
  const sync = createSyncScheduler(
    { userId, database, api, services, runOperation },
    services.crashReporter,
  );
  const stopWatchingConnection = connectivity.subscribe((current, previous) => {
    const hasReconnected = current.isConnected && !previous.isConnected;
    const hasReachedServer = selectIsOnline(current) && !selectIsOnline(previous);
    // A sync's own replies request no other sync, since that would bypass its retry delay.
    if (hasReconnected || (hasReachedServer && !sync.status.getState().isSyncing)) sync.request();
  });

  return {
    userId,
    email,
    services,
    database,
    api,
    sync,
    async edit(operation) {
      const result = await runOperation(operation);
      sync.request();
      return result;
    },
    createEdit,
    async close() {
      stopWatchingConnection();
      sync.stop();
      await database.close();
    },
  };
}
