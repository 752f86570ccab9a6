import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseImportFile, openCheck } from '../support/hoursCheck';
import { getButton } from '../support/locators';

const VALID_LINES = [
  'Period,Employer,Hours',
  '2026-03,Construction Boréal,150',
  '2026-04,Construction Boréal,100',
  '2026-04,Construction Boréal,52.5',
  '2026-05,Construction Boréal,160',
  '2026-05,9123-4567 Québec inc.,16',
];
const INVALID_LINES = [
  '01/02/2026,Pavage Été,8',
  '2026-01,Pavage Été,700',
  '2026-01,Pavage Été,90',
];

test('import of declared hours', async ({ account, phone, page }) => {
  const { employer } = await account.seedSite();
  await account.seedDeclaredHours({ period: '2026-03', employer, hours: 150 });
  await account.seedDeclaredHours({ period: '2026-04', employer, hours: 140 });
  await openCheck(phone, account, '2026-06-20T18:00');
  await getButton(page, 'Import declared hours').click();
  await getButton(page, 'Get the template').waitFor();
  await captureScreen(phone, 'import/start', { variants: true });

  await chooseImportFile(phone, VALID_LINES.join('\n'), 'statement.csv');
  await page.getByText('Replaces 140 h').waitFor();
  await captureScreen(phone, 'import/preview', { variants: true });

  await chooseImportFile(phone, [...VALID_LINES, ...INVALID_LINES].join('\n'), 'statement.csv');
  await page.getByText('Line 7').waitFor();
  await captureScreen(phone, 'import/problems', { variants: true });

  await chooseImportFile(phone, VALID_LINES.slice(0, 2).join('\n'), 'statement.csv');
  await page.getByText('Everything here is already saved.').waitFor();
  await captureScreen(phone, 'import/unchanged');

  await chooseImportFile(phone, 'a,b,c', 'notes.csv');
  await page.getByText('notes.csv wasn’t imported').waitFor();
  await phone.setOffline(true);
  await captureScreen(phone, 'import/rejected-offline');

  await phone.setOffline(false);
  await page.route('**/declared-hours/preview', () => undefined);
  await chooseImportFile(phone, VALID_LINES.join('\n'), 'statement.csv');
  await page.getByText('notes.csv wasn’t imported').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'import/uploading');
});
