import { expect } from '@playwright/test';

import { listShownNotificationIds, openSetting } from './support/automaticHours';
import { test } from './support/fixtures';
import { punchIn } from './support/punch';

test.beforeEach(async ({ account, phone }) => {
  await phone.setClock('2026-06-10T07:00');
  await account.seedEntry(await account.seedSite(), { date: '2026-05-12' });
  await phone.signIn(account);
});

test('the permission is asked from a card, and the notification then punches out', async ({
  phone,
  page,
}) => {
  await punchIn(page);
  expect((await phone.getDevState()).permissionRequests).not.toContain('notifications');
  await page.getByRole('button', { name: 'Remind me' }).click();
  await expect.poll(() => listShownNotificationIds(phone)).toEqual(['punchedIn']);

  await phone.setClock('2026-06-10T15:30');
  await phone.tapNotification('punchedIn', 'action');
  await expect(page.getByRole('button', { name: /07:00 – 15:30/ })).toBeVisible();
  await expect.poll(() => listShownNotificationIds(phone)).toEqual([]);
});

test('a switch turns off its own reminder only', async ({ phone, page }) => {
  await phone.setPermissions({ notifications: 'granted' });
  await punchIn(page);
  await openSetting(page, 'Reminders');
  await page.getByRole('switch', { name: 'While punched in' }).click();
  await phone.setClock('2026-06-10T17:00');
  await expect.poll(() => listShownNotificationIds(phone)).toEqual(['longPunch']);
});

test('the monthly reminder opens the check of last period', async ({ phone, page }) => {
  await phone.setPermissions({ notifications: 'granted' });
  await phone.setClock('2026-06-16T18:00');
  await expect.poll(() => listShownNotificationIds(phone)).toEqual(['monthlyCheck-2026-05']);
  await phone.tapNotification('monthlyCheck-2026-05');
  await expect(page.getByRole('tab', { name: 'Check' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('May 2026').filter({ visible: true }).first()).toBeVisible();
});
