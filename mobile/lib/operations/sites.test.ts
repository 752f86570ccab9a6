import { addEntry, addSite, changeEntry, listAllEntries, listSplits } from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';

import { listDeclarations } from '../db/declarationRepository';
import { findRecord } from '../db/recordRepository';
import { listSites } from '../db/siteRepository';
import { saveDeclaration } from './declarations';
import { updateProfile } from './profile';
import { deleteSite, moveSitePin, saveSite } from './sites';

// 0.1° of latitude is 11.12 km, or 13.3 km with the road factor.
const HOME = { homeLat: 45.5, homeLng: -73.6 };
const SITE_POSITION = { lat: 45.6, lng: -73.6 };
let phone;

beforeEach(async () => {
  phone = await createOfflinePhone(HOME);
});

const findSite = (siteId) => phone.read(findRecord, 'site', siteId);
const changeSite = async (siteId, changes, employerChange) =>
  phone.edit(saveSite, { ...(await findSite(siteId)), ...changes }, employerChange);
const declareHours = (employer, hours, period = '2026-06') =>
  phone.edit(saveDeclaration, { period, employer, hours, source: 'manual' });

describe('distance', () => {
  test('a site without a position is saved, and gets its km when it has one', async () => {
    const siteId = await addSite(phone);
    expect(await findSite(siteId)).not.toHaveProperty('oneWayKm');

    await phone.edit(moveSitePin, siteId, SITE_POSITION);

    expect(await findSite(siteId)).toMatchObject({ oneWayKm: 13.3, positionPrecision: 'exact' });
  });

  test('moving home changes the estimate and leaves past entries alone', async () => {
    const siteId = await addSite(phone, SITE_POSITION);
    await addEntry(phone, siteId);

    await phone.edit(updateProfile, { homeLat: 45.4 });

    expect((await findSite(siteId)).oneWayKm).toBe(26.7);
    expect(await listAllEntries(phone)).toMatchObject([{ oneWayKm: 13.3, km: 26.6 }]);
  });

  test('an odometer value survives moves of home and of the site', async () => {
    const siteId = await addSite(phone, { ...SITE_POSITION, isOdometerKm: true, oneWayKm: 18 });

    await phone.edit(updateProfile, { homeLat: 45.4 });
    await phone.edit(moveSitePin, siteId, { lat: 46, lng: -73 });

    expect((await findSite(siteId)).oneWayKm).toBe(18);
  });

  test('an entry has 0 km at a site that the user does not drive to', async () => {
    const siteId = await addSite(phone, { ...SITE_POSITION, isDriven: false });

    expect((await addEntry(phone, siteId)).km).toBe(0);
  });
});

describe("an entry's copy of its site", () => {
  test('is not rewritten by an edit of the site and then of the entry', async () => {
    const siteId = await addSite(phone, { address: '1, rue du Quai' });
    const entry = await addEntry(phone, siteId);

    await changeSite(siteId, { name: 'Phase 2', address: '', sector: 'civil' });

    expect(await changeEntry(phone, entry, { end: '16:00' })).toMatchObject({
      siteName: 'Tour du Havre',
      siteAddress: '1, rue du Quai',
      sector: 'commercial',
    });
  });

  test('keeps the entry listed and editable after the site is deleted', async () => {
    const entry = await addEntry(phone, await addSite(phone));

    await phone.edit(deleteSite, entry.siteId);
    await changeEntry(phone, entry, { end: '16:00' });

    expect(await listAllEntries(phone)).toMatchObject([
      { siteName: 'Tour du Havre', end: '16:00' },
    ]);
  });
});

describe("editing a site's employer", () => {
  const FIXED = { employer: 'Coffrages Boréal', employerKey: 'coffragesboreal' };
  const MISSPELLED = { employer: 'Cofrages Boréal' };
  let siteId;

  beforeEach(async () => {
    siteId = await addSite(phone, MISSPELLED);
    await addEntry(phone, siteId, { date: '2025-11-03' });
    await addEntry(phone, siteId);
    await declareHours(MISSPELLED.employer, 152);
  });

  const fixName = () => changeSite(siteId, { employer: FIXED.employer }, 'nameFix');

  test('as a new employer applies from today', async () => {
    await changeSite(siteId, { employer: FIXED.employer }, 'newEmployer');

    expect(await listAllEntries(phone)).toMatchObject([MISSPELLED, FIXED]);
    expect(await phone.read(listDeclarations)).toMatchObject([MISSPELLED]);
  });

  test("as a name fix changes that employer's sites, entries and declarations", async () => {
    await addSite(phone, MISSPELLED);

    await fixName();

    expect(await phone.read(listSites)).toMatchObject([FIXED, FIXED]);
    expect(await listAllEntries(phone)).toMatchObject([FIXED, FIXED]);
    expect(await phone.read(listDeclarations)).toMatchObject([{ ...FIXED, hours: 152 }]);
  });

  test('as a name fix that joins two employers splits their common day again', async () => {
    await addEntry(phone, await addSite(phone), { start: '16:00', end: '18:00' });

    await fixName();

    expect(await listSplits(phone)).toEqual(['8 + 0', '8 + 0', '0 + 2']);
  });

  test('as a name fix changes nothing if two declarations would collide', async () => {
    await declareHours(MISSPELLED.employer, 140, '2026-05');
    await declareHours(FIXED.employer, 8);
    const declarations = await phone.read(listDeclarations);

    await expect(fixName()).rejects.toThrow('declaration_collision');
    expect(await phone.read(listDeclarations)).toEqual(declarations);
    expect(await listAllEntries(phone)).toMatchObject([MISSPELLED, MISSPELLED]);
  });
});

test('declaring hours again, in any spelling and for a past year, replaces the figure', async () => {
  await declareHours('Coffrages Boréal', 150, '2025-03');
  await declareHours('COFFRAGES BOREAL INC.', 152, '2025-03');

  expect(await phone.read(listDeclarations)).toMatchObject([{ period: '2025-03', hours: 152 }]);
});
