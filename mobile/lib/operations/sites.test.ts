import { addEntry, addSite, changeEntry, listAllEntries } from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';

import { findRecord } from '../db/recordRepository';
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
const changeSite = async (siteId, changes) =>
  phone.edit(saveSite, { ...(await findSite(siteId)), ...changes });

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
