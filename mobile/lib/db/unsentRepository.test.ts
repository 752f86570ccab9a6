import { deleteEntry } from '@/lib/operations/entries';
import { addDraftPhoto } from '@/lib/operations/photos';
import { setUpDevServer } from '@/test/devServer';
import { addEntry, addSite, changeEntry, TODAY } from '@/test/fixtures';
import { answerJson } from '@/test/network';
import { createPhone } from '@/test/phone';

import { listUnsentItems } from './unsentRepository';

const server = setUpDevServer();
let phone;
let siteId;
let entry;

beforeEach(async () => {
  phone = await createPhone(server);
  siteId = await addSite(phone);
  entry = await addEntry(phone, siteId);
  await phone.sync();
  await phone.goOffline();
});

test('a rejected record comes before an older pending one', async () => {
  const failure = answerJson(500, { code: 'internal_error', message: '' });
  phone.services.network.injectFault(`PUT /entries/${entry.id}`, failure, Infinity);
  await changeEntry(phone, entry, { notes: 'Dalle' });
  await addEntry(phone, siteId, { date: '2026-06-16', km: 1001 });
  await expect(phone.goOnline()).rejects.toMatchObject({ code: 'internal_error' });

  expect(await phone.read(listUnsentItems)).toMatchObject([
    { status: 'rejected', failureCode: 'invalid_request', failureField: 'km' },
    { status: 'pending', id: entry.id },
  ]);
});

test('a deletion keeps the content of its entry', async () => {
  await phone.edit(deleteEntry, entry.id);

  expect(await phone.read(listUnsentItems)).toMatchObject([
    { type: 'entry', isDeleted: true, content: { date: TODAY } },
  ]);
});

test('a photo has the content of its entry', async () => {
  const photoId = await addDraftPhoto(phone.account, entry.id, 'file:///photo.jpg');
  await changeEntry(phone, entry, { photoIds: [photoId] });

  expect(await phone.read(listUnsentItems)).toMatchObject([
    { type: 'entry', isDeleted: false },
    { type: 'photo', status: 'pending', entryId: entry.id, content: { date: TODAY } },
  ]);
});
