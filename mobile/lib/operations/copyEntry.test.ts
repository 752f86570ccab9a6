import { addEntry, addSite, listAllEntries, punchShift } from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';

import { copyEntry } from './copyEntry';

test('a copy is a manual entry with the times and km, and no evidence', async () => {
  const phone = await createOfflinePhone();
  const siteId = await addSite(phone);
  await punchShift(phone, siteId, '07:00', '16:30');
  const [punched] = await listAllEntries(phone);
  const source = await addEntry(phone, siteId, {
    id: punched?.id,
    end: '16:30',
    breakMin: 30,
    km: 42,
    notes: 'Slab',
    photoIds: ['photo'],
    expenses: [{ id: 'expense', category: 'meal', amountCents: 1850, note: '' }],
  });
  await phone.edit(copyEntry, source, ['2026-06-18']);

  expect((await listAllEntries(phone))[1]).toMatchObject({
    ...{ date: '2026-06-18', start: '07:00', end: '16:30', breakMin: 30, km: 42, overtimeHours: 1 },
    ...{ entrySource: 'manual', punchIds: [], photoIds: [], expenses: [], notes: '' },
  });
});

test('dates that overlap or are read-only are skipped and returned', async () => {
  const phone = await createOfflinePhone();
  const siteId = await addSite(phone);
  const source = await addEntry(phone, siteId);
  await addEntry(phone, siteId, { date: '2026-06-15', start: '14:00', end: '18:00' });
  const skippedDates = await phone.edit(copyEntry, source, [
    '2026-06-12',
    '2026-06-15',
    '2026-06-16',
  ]);

  expect(skippedDates).toEqual(['2026-06-12', '2026-06-15']);
  expect(await listAllEntries(phone)).toHaveLength(3);
});

test('a failure on one date leaves no copy on another', async () => {
  const phone = await createOfflinePhone();
  const source = await addEntry(phone, await addSite(phone));
  let insertCount = 0;
  phone.services.databaseFiles.onStatement = (statement) => {
    if (statement.includes('insert into "entries"') && ++insertCount === 2) throw new Error('full');
  };

  await expect(phone.edit(copyEntry, source, ['2026-06-15', '2026-06-16'])).rejects.toThrow();
  expect(await listAllEntries(phone)).toHaveLength(1);
});
