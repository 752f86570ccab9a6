import { setUpDevServer } from '@/test/devServer';
import { addSite, createSiteInput } from '@/test/fixtures';
import { runBeforeReply } from '@/test/network';
import { createPhone, syncAndDisconnect } from '@/test/phone';
import { expectFullySynced } from '@/test/records';

import { listDeclarations } from '../db/declarationRepository';
import { findProfile } from '../db/profileRepository';
import { listSites } from '../db/siteRepository';
import { saveDeclaration } from '../operations/declarations';
import { updateProfile } from '../operations/profile';
import { deleteSite, saveSite } from '../operations/sites';

const server = setUpDevServer();
let stalePhone;
let currentPhone;
let siteId;

beforeEach(async () => {
  stalePhone = await createPhone(server);
  siteId = await addSite(stalePhone);
  await stalePhone.sync();
  currentPhone = await createPhone(server, stalePhone.account.email);
});

const renameSite = (name) => (edit) => saveSite(edit, createSiteInput({ id: siteId, name }));
const declareHours = (hours) => (edit) =>
  saveDeclaration(edit, { period: '2026-05', employer: 'Béton Laval', hours, source: 'manual' });
const setThreshold = (overtimeThresholdHours) => (edit) =>
  updateProfile(edit, { overtimeThresholdHours });

/** The server loses both edits, and only `currentPhone` holds the second. */
async function loseEdits(olderEdit, newerEdit) {
  const backup = await server.createBackup();
  await stalePhone.edit(olderEdit);
  await syncAndDisconnect(stalePhone, currentPhone);
  // The phones' clocks must not decide the order.
  currentPhone.services.clock.set('2025-01-01T07:00');
  await currentPhone.edit(newerEdit);
  await syncAndDisconnect(currentPhone);
  await server.restoreBackup(backup);
}

describe('when the phone with the older lost version recovers first', () => {
  test.each([
    ['site', renameSite('Older'), renameSite('Newer'), listSites, [{ name: 'Newer' }]],
    ['deletion', renameSite('Older'), (edit) => deleteSite(edit, siteId), listSites, []],
    ['declaration', declareHours(140), declareHours(152), listDeclarations, [{ hours: 152 }]],
    ['profile', setThreshold(9), setThreshold(10), findProfile, { overtimeThresholdHours: 10 }],
  ])('the newer %s wins', async (_name, olderEdit, newerEdit, query, expected) => {
    await loseEdits(olderEdit, newerEdit);

    await expectFullySynced(stalePhone, currentPhone);

    expect(await stalePhone.read(query)).toMatchObject(expected);
  });
});

test.each([
  ['site', renameSite('Older'), renameSite('Newer'), listSites, [{ name: 'Newer' }]],
  ['profile', setThreshold(9), setThreshold(10), findProfile, { overtimeThresholdHours: 10 }],
])(
  'an older %s that is uploaded last does not replace the newer one',
  async (_name, olderEdit, newerEdit, query, expected) => {
    await loseEdits(olderEdit, newerEdit);
    const { network } = stalePhone.services;
    // The first pull detects the restore, and the second compares the records.
    network.injectFault('GET /changes', (_request, forward) => forward());
    network.injectFault(
      'GET /changes',
      runBeforeReply(() => currentPhone.goOnline()),
    );

    await expectFullySynced(stalePhone, currentPhone);

    expect(await stalePhone.read(query)).toMatchObject(expected);
  },
);

test('an edit made after the restore wins over every lost version', async () => {
  await loseEdits(renameSite('Older'), renameSite('Newer'));
  await stalePhone.goOnline();
  await stalePhone.edit(renameSite('Latest'));

  await expectFullySynced(stalePhone, currentPhone);

  expect(await currentPhone.read(listSites)).toMatchObject([{ name: 'Latest' }]);
});
