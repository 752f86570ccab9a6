import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Entry } from '@/lib/api/generated';

import type { Account } from './Account';
import { getButton } from './locators';
import type { Phone } from './Phone';

/** A row of the Week screen. `date` is as shown, such as "Tuesday, June 9". */
export function getEntryRow(page: Page, date: string) {
  return getButton(page, new RegExp(`^${date}, `));
}

export function openWeek(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Week' }).click();
}

export async function setEntryTime(phone: Phone, field: 'Start' | 'End', time: string) {
  await getButton(phone.page, new RegExp(`^${field}, `)).click();
  await phone.pickTime(time);
}

/** Returns when the editor has closed. */
export async function saveEntry(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Week' }).waitFor();
}

/** A JPEG with a vertical gradient from red to blue. */
export async function createPhoto(page: Page, width = 800, height = 600) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      const gradient = context.createLinearGradient(0, 0, 0, size.height);
      gradient.addColorStop(0.3, 'rgb(200, 90, 40)');
      gradient.addColorStop(0.7, 'rgb(40, 90, 200)');
      context.fillStyle = gradient;
      context.fillRect(0, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg', 1);
    },
    { width, height },
  );
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export async function addPhotos(phone: Phone, photoCount = 1): Promise<void> {
  const { page } = phone;
  const photo = await createPhoto(page);
  const files = Array.from({ length: photoCount }, () => photo);
  await phone.chooseFiles(() => getButton(page, 'Choose from the gallery').click(), files);
  await page.getByRole('button', { name: `Photo ${photoCount}` }).waitFor();
}

/** Adds a meal with a receipt. */
export async function addExpense(phone: Phone, amount: string): Promise<void> {
  const { page } = phone;
  await getButton(page, 'Add an expense').click();
  const sheet = page.getByRole('dialog', { name: 'Add an expense' });
  await sheet.getByRole('textbox', { name: 'Amount' }).fill(amount);
  const openGallery = () => sheet.getByRole('button', { name: 'Choose from the gallery' }).click();
  await phone.chooseFiles(openGallery, await createPhoto(page));
  await sheet.getByRole('button', { name: 'Photo 1' }).waitFor();
  await sheet.getByRole('button', { name: 'Done' }).click();
  await sheet.waitFor({ state: 'hidden' });
}

/** Changes an entry on the server, as another phone would. Null deletes it. */
export async function changeRemoteEntry(
  account: Account,
  id: string,
  fields: Partial<Entry> | null,
) {
  const stored = (await account.listRecords('entry')).find((entry) => entry.id === id);
  if (!stored) throw new Error(`the server has no entry ${id}`);
  const mutation = { baseRevision: stored.revision, mutationId: randomUUID() };
  if (!fields) {
    const query = `baseRevision=${mutation.baseRevision}&mutationId=${mutation.mutationId}`;
    return account.request('DELETE', `/entries/${id}?${query}`);
  }
  const body = { ...stored, ...fields, ...mutation, id: undefined, revision: undefined };
  return account.request('PUT', `/entries/${id}`, body);
}

/** Responds to the phone's requests to `urlPattern` with status 400 and `failure` as the body. */
export function rejectRequests(page: Page, urlPattern: string, failure: object) {
  return page.route(urlPattern, (route) =>
    route.fulfill({
      status: 400,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { message: 'rejected by the test', ...failure },
    }),
  );
}
