import { addEntry, addSite, punchInAt } from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';

import { listEmployers } from './employerRepository';
import { listLatestEntries, sumHoursByEmployer } from './entryRepository';
import { listOpenPunches, markPunchAsOwn } from './punchRepository';
import { findContent, storeContents } from './recordRepository';
import { listSites } from './siteRepository';

let phone;

beforeEach(async () => {
  phone = await createOfflinePhone();
});

describe('with an open punch', () => {
  let content;

  beforeEach(async () => {
    content = await phone.read(
      findContent,
      'punch',
      await punchInAt(phone, await addSite(phone), '07:00'),
    );
  });

  test('the database refuses a second open punch from this phone', async () => {
    const insertion = phone.account.database.transaction(async (db) => {
      await storeContents(db, 'punch', [{ id: 'second', content }]);
      await markPunchAsOwn(db, 'second');
    });

    await expect(insertion).rejects.toMatchObject({ cause: { code: 'SQLITE_CONSTRAINT_UNIQUE' } });
    expect(await phone.read(listOpenPunches)).toHaveLength(1);
  });

  test("the database accepts another phone's open punch", async () => {
    await phone.account.database.transaction((db) =>
      storeContents(db, 'punch', [{ id: 'second', content }]),
    );

    expect(await phone.read(listOpenPunches)).toHaveLength(2);
  });
});

test('sites are listed by last entry, then by creation', async () => {
  await addEntry(phone, await addSite(phone, { name: 'Today' }));
  await addEntry(phone, await addSite(phone, { name: 'Monday' }), { date: '2026-06-15' });
  await addSite(phone, { name: 'Older unused' });
  await addSite(phone, { name: 'Newer unused' });

  const names = (await phone.read(listSites)).map(({ name }) => name);

  expect(names).toEqual(['Today', 'Monday', 'Newer unused', 'Older unused']);
});

describe('with two spellings of one employer', () => {
  beforeEach(async () => {
    await addEntry(phone, await addSite(phone, { employer: 'BOREAL' }), { date: '2026-06-16' });
    await addEntry(phone, await addSite(phone, { employer: 'Boréal inc.' }));
  });

  test('hours are summed under the latest spelling', async () => {
    const range = { startDate: '2026-06-16', endDate: '2026-06-17' };

    expect(await phone.read(sumHoursByEmployer, range)).toEqual([
      { employer: 'Boréal inc.', employerKey: 'boreal', hours: 16 },
    ]);
  });

  test('the employer is suggested once', async () => {
    expect(await phone.read(listEmployers)).toEqual([
      { employer: 'Boréal inc.', employerKey: 'boreal' },
    ]);
  });
});

test('the latest entries are listed newest first, without those after the end date', async () => {
  const siteId = await addSite(phone);
  for (const day of [15, 16, 17, 18]) await addEntry(phone, siteId, { date: `2026-06-${day}` });

  expect(await phone.read(listLatestEntries, '2026-06-17', 2)).toMatchObject([
    { date: '2026-06-17' },
    { date: '2026-06-16' },
  ]);
});
