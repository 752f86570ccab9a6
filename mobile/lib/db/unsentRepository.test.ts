import { deleteEntry } from '@/lib/operations/entries';
import { addDraftPhoto } from '@/lib/operations/photos';
import { setUpDevServer } from '@/test/devServer';
import { addEntry, addSite, changeEntry, TODAY } from '@/test/fixtures';
import { createPhone } from '@/test/phone';

import { listUnsentItems } from './unsentRepository';

const server = setUpDevServer();

test('rejected records come first, and deletions and photos keep their entry’s date', async () => {
  const phone = await createPhone(server);
  const siteId = await addSite(phone);
  const deletedEntry = await addEntry(phone, siteId, { date: '2026-06-15' });
  const entry = await addEntry(phone, siteId);
  await addEntry(phone, siteId, { date: '2026-06-16', km: 1001 });
  await phone.sync();
  await phone.goOffline();
  await phone.edit(deleteEntry, deletedEntry.id);
  const photoId = await addDraftPhoto(phone.account, entry.id, 'file:///photo.jpg');
  await changeEntry(phone, entry, { photoIds: [photoId] });

  expect(await phone.read(listUnsentItems)).toMatchObject([
    { type: 'entry', status: 'rejected', failureCode: 'invalid_request', failureField: 'km' },
    { type: 'entry', status: 'pending', isDeleted: true, content: { date: '2026-06-15' } },
    { type: 'entry', status: 'pending', isDeleted: false, id: entry.id },
    { type: 'photo', status: 'pending', entryId: entry.id, content: { date: TODAY } },
  ]);
});
