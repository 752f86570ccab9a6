import { sql } from 'drizzle-orm';

import { TestDatabaseFiles } from '@/test/databaseFiles';

import { openDatabase } from './database';
import { defineLocalValue } from './localValueRepository';
import migrations from './migrations/statements.json';

const counter = defineLocalValue('counter', 0);
let files;

beforeEach(() => {
  files = new TestDatabaseFiles();
});

const openTestDatabase = async () => openDatabase(await files.open('user'));
const readPragma = (database, name) => database.read((db) => db.values(sql.raw(`pragma ${name}`)));

test('a fresh file gets every migration', async () => {
  const database = await openTestDatabase();

  expect(await readPragma(database, 'user_version')).toEqual([[migrations.length]]);
});

test('commits are durable', async () => {
  const database = await openTestDatabase();

  expect(await readPragma(database, 'synchronous')).toEqual([[2]]);
});

test('a reopened file keeps its rows', async () => {
  const database = await openTestDatabase();
  await database.transaction((db) => counter.set(db, 7));
  await database.close();

  expect(await (await openTestDatabase()).read(counter.get)).toBe(7);
});

test('a file from a newer version is refused and left unchanged', async () => {
  const connection = await files.open('user');
  await connection.query('pragma user_version = 999', []);

  await expect(openTestDatabase()).rejects.toThrow('user_version 999 is newer');
  expect(await connection.query('pragma user_version', [])).toEqual([[999]]);
});

test('an interrupted migration runs again from its start', async () => {
  files.onStatement = (statement) => {
    if (statement.includes('CREATE TABLE `outbox`')) throw new Error('disk full');
  };
  await expect(openTestDatabase()).rejects.toThrow('disk full');
  files.onStatement = () => undefined;

  expect(await (await openTestDatabase()).read(counter.get)).toBe(0);
});

test('a rollback loses no concurrent write', async () => {
  const database = await openTestDatabase();
  const incrementCounter = async (db) => counter.set(db, (await counter.get(db)) + 1);
  const incrementAndFail = (db) =>
    incrementCounter(db).then(() => Promise.reject(new Error('refused')));

  await Promise.allSettled(
    [incrementCounter, incrementAndFail, incrementCounter].map(database.transaction),
  );

  expect(await database.read(counter.get)).toBe(2);
});

test('listeners are called only for a transaction that changed a row', async () => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.onChange(listener);

  await database.transaction((db) => counter.set(db, 1));
  await database.transaction(counter.get);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a select repeated in one callback reaches SQLite once', async () => {
  const database = await openTestDatabase();
  files.onStatement = jest.fn();

  await database.read(async (db) => [await counter.get(db), await counter.get(db)]);

  expect(files.onStatement).toHaveBeenCalledTimes(1);
});

test('a select repeated after a write sees that write', async () => {
  const database = await openTestDatabase();

  const values = await database.transaction(async (db) => {
    const before = await counter.get(db);
    await counter.set(db, 1);
    return [before, await counter.get(db)];
  });

  expect(values).toEqual([0, 1]);
});

test('a value selected in a failed transaction is not returned afterwards', async () => {
  const database = await openTestDatabase();
  const failure = database.transaction(async (db) => {
    await counter.set(db, 1);
    throw new Error(`refused ${await counter.get(db)}`);
  });
  await expect(failure).rejects.toThrow('refused 1');

  expect(await database.read(counter.get)).toBe(0);
});
