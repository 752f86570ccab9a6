import { randomUUID } from 'node:crypto';

import { setUpDevServer } from '@/test/devServer';
import { addEntry, addSite, changeEntry, listAllEntries } from '@/test/fixtures';
import { answerJson, createDelay, loseReply, loseRequest } from '@/test/network';
import { createPhone } from '@/test/phone';
import { expectCopiesToMatch } from '@/test/records';

import { listQueuedPhotos } from '../db/photoRepository';
import { photos } from '../db/schema';
import { addDraftPhoto, loadPhotoUri } from '../operations/photos';
import { retryUnsent } from '../operations/retryUnsent';

const UPLOADED = { status: 'uploaded', remoteKey: expect.any(String), failureCode: null };
const server = setUpDevServer();
let phone;
let network;
let siteId;
let entryId;
let photoId;

beforeEach(async () => {
  phone = await createPhone(server);
  network = phone.services.network;
  siteId = await addSite(phone);
  await phone.sync();
  entryId = randomUUID();
  photoId = await addDraftPhoto(phone.account, entryId, 'camera://1');
});

const listPhotos = () => phone.read((db) => db.select().from(photos));
const getContent = ({ services, account }, id) =>
  services.photoFiles.findContent(account.userId, id);

async function saveEntryAndWait(fields = {}) {
  const entry = await addEntry(phone, siteId, { id: entryId, photoIds: [photoId], ...fields });
  await phone.account.sync.waitUntilIdle();
  return entry;
}

test("a draft's photo is not uploaded", async () => {
  await phone.sync();

  expect(network.listRequests('POST /photos')).toEqual([]);
});

test('a photo saved offline gets its remoteKey on reconnection', async () => {
  await phone.goOffline();
  await saveEntryAndWait();

  await phone.goOnline();

  expect(await listPhotos()).toMatchObject([UPLOADED]);
});

test('a lost reply to a stored upload still gives one uploaded photo', async () => {
  network.injectFault('POST /photos', loseReply);

  await saveEntryAndWait();

  expect(await listPhotos()).toMatchObject([UPLOADED]);
});

test('after three retries a photo stays queued with its cause', async () => {
  network.injectFault('POST /photos', loseRequest, 4);

  await saveEntryAndWait();

  expect(network.listRequests('POST /photos')).toHaveLength(4);
  expect(await listPhotos()).toMatchObject([{ status: 'queued', failureCode: 'offline' }]);
});

test('a failed upload resumes after a relaunch', async () => {
  network.injectFault('POST /photos', loseRequest, 4);
  await saveEntryAndWait();

  await phone.launch();
  await phone.account.sync.waitUntilIdle();

  expect(await listPhotos()).toMatchObject([UPLOADED]);
});

test('a photo that always fails blocks no other', async () => {
  const secondPhotoId = await addDraftPhoto(phone.account, entryId, 'camera://2');
  const loseFirstPhoto = (request, forward) =>
    request.body.get('id') === photoId ? loseRequest() : forward();
  network.injectFault('POST /photos', loseFirstPhoto, Infinity);

  await saveEntryAndWait({ photoIds: [photoId, secondPhotoId] });
  await phone.sync();

  expect(await listPhotos()).toMatchObject([{ status: 'queued' }, UPLOADED]);
});

test('hours sync while an upload is stalled', async () => {
  const delay = createDelay();
  network.injectFault('POST /photos', delay.fault);
  await addEntry(phone, siteId, { id: entryId, photoIds: [photoId] });
  await delay.started;

  await addEntry(phone, siteId, { date: '2026-06-16' });
  await phone.account.sync.run();

  expect(await listAllEntries(phone)).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'synced' },
  ]);
  delay.release();
});

describe('a file that the server refuses', () => {
  let entry;

  beforeEach(async () => {
    await phone.services.photoFiles.write(
      phone.account.userId,
      photoId,
      Buffer.from('not an image'),
    );
    entry = await saveEntryAndWait();
  });

  test("stays queued with its cause until the user's retry", async () => {
    await phone.sync();
    expect(await listPhotos()).toMatchObject([{ status: 'queued', failureCode: 'invalid_image' }]);
    expect(network.listRequests('POST /photos')).toHaveLength(1);

    await phone.edit(retryUnsent);
    await phone.sync();

    expect(network.listRequests('POST /photos')).toHaveLength(2);
  });

  test('no longer counts as unsent once it is removed from its entry', async () => {
    expect(await phone.read(listQueuedPhotos)).toHaveLength(1);

    await changeEntry(phone, entry, { photoIds: [] });

    expect(await phone.read(listQueuedPhotos)).toHaveLength(0);
  });
});

describe('a second phone', () => {
  let expense;
  let secondPhone;

  beforeEach(async () => {
    expense = {
      id: randomUUID(),
      category: 'meal',
      amountCents: 1250,
      note: 'Dîner "<&>" 🥪',
      photoId: await addDraftPhoto(phone.account, entryId, 'camera://receipt'),
    };
    await saveEntryAndWait({ expenses: [expense] });
    secondPhone = await createPhone(server, phone.account.email);
  });

  test('receives every site, entry and expense', async () => {
    await expectCopiesToMatch(phone, secondPhone);
    expect(await listAllEntries(secondPhone)).toMatchObject([{ expenses: [expense] }]);
  });

  test('downloads each photo and receipt on demand', async () => {
    for (const id of [photoId, expense.photoId]) {
      expect(getContent(secondPhone, id)).toBeNull();
      await loadPhotoUri(secondPhone.account, entryId, id);
      expect(getContent(secondPhone, id)).toEqual(getContent(phone, id));
    }
  });
});

test("a captive portal's answer is not stored as a photo", async () => {
  await saveEntryAndWait();
  const secondPhone = await createPhone(server, phone.account.email);
  secondPhone.services.network.injectFault('GET /photos', answerJson(200, { status: 'login' }));

  await expect(loadPhotoUri(secondPhone.account, entryId, photoId)).rejects.toMatchObject({
    code: 'offline',
  });
  expect(getContent(secondPhone, photoId)).toBeNull();
});
