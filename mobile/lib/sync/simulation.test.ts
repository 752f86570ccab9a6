import { setUpDevServer, startDevServer } from '@/test/devServer';
import { listAllEntries } from '@/test/fixtures';
import { expectCopiesToMatch, fetchServerRecords, readLocalRecords } from '@/test/records';
import { Simulation } from '@/test/simulation/simulation';
import { listConflicts } from '@/test/simulation/userActions';

import { listOutboxItems } from '../db/outboxRepository';
import { splitOvertime } from '../domain/overtime';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const STEPS_PER_PHASE = 100;
const RESTORE_SEED_INTERVAL = 5;
const MAXIMUM_ROUND_COUNT = 6;

const sharedServer = setUpDevServer();

// Retry timers never fire, since the seed alone decides when a phone syncs.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const countWrites = (phones) =>
  phones
    .flatMap(({ services }) => services.network.requests)
    .filter(({ method }) => method !== 'GET').length;

/** Syncs the phones in turn until a whole round writes nothing. */
async function syncUntilStable(phones) {
  for (let roundIndex = 0; roundIndex < MAXIMUM_ROUND_COUNT; roundIndex += 1) {
    const writeCount = countWrites(phones);
    for (const phone of phones) await phone.sync();
    if (countWrites(phones) === writeCount) return;
  }
  throw new Error(`the phones are still writing after ${MAXIMUM_ROUND_COUNT} rounds`);
}

/** Each phone equals the server, apart from the conflicts that it shows. */
async function expectOnlyConflictsToDiffer({ phones, history }, hasRestore) {
  const copies = [];
  for (const [phoneIndex, phone] of phones.entries()) {
    const records = await phone.read(readLocalRecords);
    copies.push({ ...records });
    for (const { id, status, remoteVersion } of await phone.read(listOutboxItems)) {
      expect(status).toBe('conflict');
      const key = `entry ${id}`;
      const isJustified =
        history.isEditedOnBothSides(phoneIndex, key) ||
        history.hasConcurrentBreak(remoteVersion.content) ||
        history.hasConcurrentBreak(records[key]);
      // After a restore, an entry that differs is a conflict whoever edited it.
      expect(isJustified || hasRestore).toBe(true);
      records[key] = remoteVersion.content ?? undefined;
    }
    expect(records).toEqual(await fetchServerRecords(phone));
  }
  expect(history.listLostEntryEdits([...copies, await fetchServerRecords(phones[0])])).toEqual([]);
}

async function resolveAllConflicts(simulation) {
  for (const phone of simulation.phones) {
    await phone.sync();
    while ((await phone.read(listConflicts)).length > 0) {
      await simulation.resolveRandomConflict(phone);
      await phone.sync();
    }
  }
  await syncUntilStable(simulation.phones);
}

async function expectFinalState({ phones, history }) {
  await expectCopiesToMatch(...phones);
  for (const phone of phones) {
    expect(await phone.read(listOutboxItems)).toEqual([]);
    expect(phone.services.crashReporter.recordError).not.toHaveBeenCalled();
  }
  const records = await fetchServerRecords(phones[0]);
  expect(history.listLostEntryEdits([records])).toEqual([]);
  expect(history.listLostPunches(records)).toEqual([]);
  expect(history.listStaleRecords(records)).toEqual([]);
  const entries = await listAllEntries(phones[0]);
  expect(entries).toEqual(expect.arrayContaining(splitOvertime(entries)));
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

test.each(seeds)('seed %d converges and loses no edit', async (seed) => {
  const hasRestore = seed % RESTORE_SEED_INTERVAL === 0;
  const server = hasRestore ? await startDevServer() : sharedServer;
  const simulation = new Simulation(seed);
  await simulation.start(server);

  await simulation.runSteps(STEPS_PER_PHASE);
  const backupDirectory = hasRestore ? await server.createBackup() : null;
  await simulation.runSteps(STEPS_PER_PHASE);
  if (backupDirectory) await simulation.restoreServer(server, backupDirectory);
  await simulation.runSteps(STEPS_PER_PHASE);
  await simulation.stopFaults();
  await syncUntilStable(simulation.phones);

  await expectOnlyConflictsToDiffer(simulation, hasRestore);
  await resolveAllConflicts(simulation);
  await expectFinalState(simulation);
});
