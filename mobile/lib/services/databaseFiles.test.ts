import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { databaseFiles } from './databaseFiles';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

async function openConnection() {
  const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return { statement, connection: await databaseFiles.open('user-1') };
}

test('returns raw rows and finalizes the statement', async () => {
  const { statement, connection } = await openConnection();
  statement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[7, null]] });

  expect(await connection.query('SELECT ?, NULL', [7])).toEqual([[7, null]]);
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([7]);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('keeps the constraint error when finalizing also fails', async () => {
  const { statement, connection } = await openConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));

  await expect(connection.query('INSERT', [])).rejects.toThrow('UNIQUE constraint failed');
});

test('removes the file that it opened for the user', async () => {
  await openConnection();
  await databaseFiles.remove('user-1');

  expect(deleteDatabaseAsync).toHaveBeenLastCalledWith(openDatabaseAsync.mock.lastCall[0]);
});
