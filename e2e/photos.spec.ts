import { expect, type Page } from '@playwright/test';

import type { DevControls } from '@/dev/controls';
import type { Entry } from '@/lib/api/generated';

import {
  addExpense,
  addPhotos,
  createPhoto,
  getEntryRow,
  openWeek,
  rejectRequests,
  saveEntry,
} from './support/entries';
import { test } from './support/fixtures';
import { getButton } from './support/locators';

declare const aplombDev: DevControls;

const NOW = '2026-06-10T18:00';
const TODAY = 'Wednesday, June 10';
/** An APP1 segment whose only EXIF tag is orientation 6: turn 90° clockwise to display. */
const EXIF_ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

function listRemoteKeys(page: Page) {
  return page.evaluate(async () => {
    const account = await aplombDev.runtime.session.getAccount();
    const rows = await account?.database.read((db) => db.values('select remote_key from photos'));
    return rows?.flat();
  });
}

function readImageWidth(page: Page, name: string) {
  const image = page.getByRole('dialog').getByRole('img', { name }).first();
  return image.evaluate((element: HTMLImageElement) => element.naturalWidth);
}

test.beforeEach(async ({ account, phone, page }) => {
  await account.seedSite();
  await phone.setClock(NOW);
  await phone.signIn(account);
  await openWeek(page);
  await getButton(page, 'Add hours').click();
});

test('acceptance check 3: an offline entry with a photo and an expense syncs later', async ({
  account,
  phone,
  page,
}) => {
  await phone.setOffline(true);
  await addPhotos(phone);
  await addExpense(phone, '18,50');
  await saveEntry(page);
  await expect(getEntryRow(page, TODAY)).toHaveAccessibleName(/On phone$/);
  expect(await listRemoteKeys(page)).toEqual([null, null]);
  expect(await account.listRecords('entry')).toEqual([]);

  await phone.setOffline(false);
  await expect(getEntryRow(page, TODAY)).toHaveAccessibleName(/Backed up$/);
  await expect.poll(() => listRemoteKeys(page)).toEqual([expect.any(String), expect.any(String)]);
  expect(await account.listRecords('entry')).toMatchObject([
    { photoIds: [expect.any(String)], expenses: [{ category: 'meal', amountCents: 1850 }] },
  ]);
});

test('a second phone gets the site, entry, expense and photos', async ({
  account,
  createPhone,
  phone,
  page,
}) => {
  await addPhotos(phone);
  await addExpense(phone, '19.99');
  await saveEntry(page);
  await expect.poll(() => listRemoteKeys(page)).toEqual([expect.any(String), expect.any(String)]);

  const secondPhone = await createPhone();
  await secondPhone.setClock(NOW);
  await secondPhone.signIn(account);
  await secondPhone.setOffline(true);
  await openWeek(secondPhone.page);
  await getEntryRow(secondPhone.page, TODAY).click();
  await getButton(secondPhone.page, 'Photo 1, not loaded').click();
  await expect(secondPhone.page.getByText('It will load once you’re connected.')).toBeVisible();
  await secondPhone.setOffline(false);
  await expect.poll(() => readImageWidth(secondPhone.page, 'Photo 1')).toBe(800);
  await getButton(secondPhone.page, 'Close').click();

  await getButton(secondPhone.page, /^Site, Tour Horizon/).click();
  await secondPhone.page.getByRole('radio', { name: 'Tour Horizon' }).click();
  await getButton(secondPhone.page, /Meal.*\$19\.99/).click();
  await secondPhone.page.getByRole('dialog').getByRole('button', { name: 'Photo 1' }).click();
  await expect.poll(() => readImageWidth(secondPhone.page, 'Photo 1')).toBe(800);
});

test('a 12-megapixel photo with an EXIF rotation is stored upright at 1,600 px', async ({
  account,
  phone,
  page,
  server,
}) => {
  const photo = await createPhoto(page, 4000, 3000);
  const parts = [photo.buffer.subarray(0, 2), EXIF_ROTATION_SEGMENT, photo.buffer.subarray(2)];
  const takePhoto = () => getButton(page, 'Take a photo').click();
  await phone.chooseFiles(takePhoto, { ...photo, buffer: Buffer.concat(parts) });
  await getButton(page, 'Photo 1').waitFor();
  await saveEntry(page);
  await expect.poll(() => listRemoteKeys(page)).toEqual([expect.any(String)]);

  const [entry] = (await account.listRecords('entry')) as Partial<Entry>[];
  const response = await page.request.get(`${server.url}/photos/${entry?.photoIds?.[0]}`, {
    headers: { Authorization: `Bearer ${account.token}` },
  });
  const content = await response.body();
  const image = await page.evaluate(async (base64) => {
    const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
    const bitmap = await createImageBitmap(blob);
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    const [red = 0, , blue = 0] = context.getImageData(bitmap.width - 10, 800, 1, 1).data;
    return { width: bitmap.width, height: bitmap.height, isRightSideRed: red > blue + 100 };
  }, content.toString('base64'));
  expect(image).toEqual({ width: 1200, height: 1600, isRightSideRed: true });
  expect(content.includes('Exif')).toBe(false);
});

test('with the camera denied, the gallery adds up to ten photos', async ({ phone, page }) => {
  await phone.setPermissions({ camera: 'denied' });
  await expect(page.getByText('The camera is off for Aplomb.')).toBeVisible();
  await expect(getButton(page, 'Take a photo')).toBeHidden();
  const files = Array(11).fill(await createPhoto(page, 80, 60));
  await phone.chooseFiles(() => getButton(page, 'Choose from the gallery').click(), files);

  await expect(page.getByText('10 of 10')).toBeVisible();
  await expect(getButton(page, 'Choose from the gallery')).toBeHidden();
});

test('the viewer pages through photos and removes one', async ({ phone, page }) => {
  await addPhotos(phone, 3);
  await getButton(page, 'Photo 2').click();
  await expect(page.getByRole('img', { name: 'Photo 2' })).toBeInViewport({ ratio: 0.9 });
  await getButton(page, 'Next photo').click();
  await expect(page.getByText('3 of 3')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 3' })).toBeInViewport({ ratio: 0.9 });
  await getButton(page, 'Remove this photo').click();
  await getButton(page, 'Remove').click();

  await expect(page.getByText('2 of 10')).toBeVisible();
});

test('a rejected photo is listed with its reason and can be sent again', async ({
  phone,
  page,
}) => {
  await rejectRequests(page, '**/photos', { code: 'photo_quota_exceeded' });
  await addPhotos(phone);
  await saveEntry(page);
  await getButton(page, 'Open menu').click();
  await getButton(page, /1 change needs you/).click();
  await getButton(page, /Photo · June 10.*photo space is full/).click();
  await expect(getButton(page, 'Photo 1, not sent')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.unrouteAll();
  await getButton(page, 'Send now').click();

  await expect.poll(() => listRemoteKeys(page)).toEqual([expect.any(String)]);
  await expect(getButton(page, 'Check for changes')).toBeVisible();
});
