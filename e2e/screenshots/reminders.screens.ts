import { openSetting } from '../support/automaticHours';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { punchIn } from '../support/punch';

test('reminders', async ({ account, phone, page }) => {
  await phone.setClock('2026-06-10T07:00');
  await account.seedSite();
  await phone.signIn(account);
  await punchIn(page);
  await page.getByRole('button', { name: 'Remind me' }).waitFor();
  await captureScreen(phone, 'reminders/offer', { variants: true, height: 1000 });

  await openSetting(page, 'Reminders');
  await page.getByRole('button', { name: 'Allow notifications' }).waitFor();
  await captureScreen(phone, 'reminders/not-allowed');

  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await page.getByRole('button', { name: 'Allow notifications' }).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'reminders/allowed', { variants: true });
});
