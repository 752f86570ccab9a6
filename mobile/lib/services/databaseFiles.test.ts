import { copyFileSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import SqliteDatabase from 'better-sqlite3';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createTemporaryDirectory } from '@/test/cleanup';

import { databaseFiles } from './databaseFiles';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

async function openConnection() {
  const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
  statement.executeForRawResultAsync.mockResolvedValue({ getAllAsync: async () => [[7, null]] });
  const database = { prepareAsync: jest.fn(async () => statement), closeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue(database);
  return { database, statement, connection: await databaseFiles.open('user-1') };
}

test('returns raw rows', async () => {
  const { statement, connection } = await openConnection();

  expect(await connection.query('SELECT ?, NULL', [7])).toEqual([[7, null]]);
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([7]);
});

test('prepares a repeated statement once', async () => {
  const { database, connection } = await openConnection();

  await connection.query('SELECT ?', [1]);
  await connection.query('SELECT ?', [2]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

test('concurrent executions of one statement each get their own rows', async () => {
  const { statement, connection } = await openConnection();
  let boundParameters;
  statement.executeForRawResultAsync.mockImplementation(async (parameters) => {
    boundParameters = parameters;
    return { getAllAsync: async () => [boundParameters] };
  });

  const results = await Promise.all([1, 2].map((value) => connection.query('SELECT ?', [value])));

  expect(results).toEqual([[[1]], [[2]]]);
});

test('prepares a failed statement again', async () => {
  const { database, statement, connection } = await openConnection();
  statement.executeForRawResultAsync.mockRejectedValueOnce(new Error('database or disk is full'));

  await connection.query('INSERT', []).catch(() => undefined);
  await connection.query('INSERT', []);

  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});

test('finalizes its statements when it closes', async () => {
  const { statement, connection } = await openConnection();
  await connection.query('SELECT 1', []);

  await connection.close();

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('keeps the constraint error when finalizing also fails', async () => {
  const { statement, connection } = await openConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));

  await expect(connection.query('INSERT', [])).rejects.toThrow('UNIQUE constraint failed');
});

describe('remove', () => {
  let directory;

  // As in the native modules, deletion removes one file and rejects if that file is absent.
  beforeEach(() => {
    directory = createTemporaryDirectory();
    deleteDatabaseAsync.mockImplementation(async (name) => rmSync(path.join(directory, name)));
    openDatabaseAsync.mockImplementation(async (name) => {
      const database = new SqliteDatabase(path.join(directory, name));
      return {
        prepareAsync: async (sql) => ({
          executeForRawResultAsync: async () => ({
            getAllAsync: async () => database.prepare(sql).all(),
          }),
          finalizeAsync: jest.fn(),
        }),
        closeAsync: async () => database.close(),
      };
    });
  });

  test('deletes the database with the WAL and SHM files of a killed app', async () => {
    const source = new SqliteDatabase(path.join(createTemporaryDirectory(), 'source.db'));
    source.exec('pragma journal_mode = wal; create table entries (id)');
    for (const suffix of ['', '-wal', '-shm']) {
      copyFileSync(source.name + suffix, path.join(directory, `user-1.db${suffix}`));
    }
    source.close();

    await databaseFiles.remove('user-1');

    expect(readdirSync(directory)).toEqual([]);
  });

  test('succeeds when the database is absent', async () => {
    await databaseFiles.remove('user-1');

    expect(readdirSync(directory)).toEqual([]);
  });
});
