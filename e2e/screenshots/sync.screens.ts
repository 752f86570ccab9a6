import { captureScreen } from '../support/captureScreen';
import {
  addPhotos,
  changeRemoteEntry,
  getEntryRow,
  openWeek,
  rejectRequests,
  saveEntry,
  setEntryTime,
} from '../support/entries';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';

const NOW = '2026-06-11T18:00';

test('conflicts and unsent changes', async ({ account, phone, page }) => {
  const site = await account.seedSite();
  const changedEntry = await account.seedEntry(site, { date: '2026-06-09' });
  const deletedEntry = await account.seedEntry(site, { date: '2026-06-08' });
  await phone.setClock(NOW);
  await phone.signIn(account);
  await openWeek(page);
  await getButton(page, 'Open menu').click();
  await captureScreen(phone, 'sync/drawer');
  await getButton(page, /Everything is backed up/).click();
  await getButton(page, 'Check for changes').waitFor();
  await captureScreen(phone, 'sync/empty');
  await getButton(page, 'Back').click();

  await phone.setOffline(true);
  await getEntryRow(page, 'Tuesday, June 9').click();
  await setEntryTime(phone, 'End', '15:30');
  await addPhotos(phone);
  await saveEntry(page);
  await getEntryRow(page, 'Monday, June 8').click();
  await getButton(page, 'Delete this entry').click();
  await getButton(page, 'Delete').click();
  await page.getByText('Entry deleted').waitFor();
  const updatedAt = '2026-06-10T19:10:00-04:00';
  await changeRemoteEntry(account, changedEntry.id, { end: '16:00', overtimeHours: 1, updatedAt });
  await changeRemoteEntry(account, deletedEntry.id, { notes: 'Rain, sent home', updatedAt });
  await rejectRequests(page, '**/photos', { code: 'invalid_image' });
  await phone.setOffline(false);
  await page.getByText('Entry deleted').waitFor({ state: 'hidden' });
  await getButton(page, /^Tuesday.*2 versions$/).click();
  await captureScreen(phone, 'sync/conflict', { variants: true });
  await getButton(page, 'Close').click();
  await getButton(page, /^Monday.*2 versions$/).click();
  await captureScreen(phone, 'sync/conflict-deleted');
  await getButton(page, 'Close').click();

  await rejectRequests(page, '**/entries/*', { code: 'invalid_request', field: 'km' });
  await getButton(page, 'Add hours on Wednesday, June 10').click();
  await saveEntry(page);
  await getButton(page, /Not accepted$/).waitFor();
  await page.getByText('saved for').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'week/needs-attention');
  await getButton(page, /Not accepted$/).click();
  await getButton(page, 'Copy to other days').waitFor();
  await captureScreen(phone, 'entry/rejected');
  await getButton(page, 'Back').click();
  await phone.setOffline(true);
  await getButton(page, 'Add hours on Thursday, June 11').click();
  await saveEntry(page);
  await getButton(page, 'Open menu').click();
  await getButton(page, /4 changes need you/).click();
  await page.getByText('saved for').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'sync/unsent', { variants: true, height: 1000 });
  await getButton(page, /^Photo · June 9/).click();
  await getButton(page, 'Photo 1, not sent').waitFor();
  await captureScreen(phone, 'entry/conflict-and-rejected-photo', { height: 1200 });
});
