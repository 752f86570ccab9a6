import { setUpDevServer } from '@/test/devServer';
import { addEntry, addSite, changeEntry } from '@/test/fixtures';
import { loseReply, runBeforeReply } from '@/test/network';
import { createPhone, syncAndDisconnect } from '@/test/phone';
import { fetchServerRecords } from '@/test/records';
import { waitUntil } from '@/test/waitUntil';

import { cachedReports } from '../db/reportRepository';
import { saveDeclaration } from '../operations/declarations';
import { fetchHoursCheck, refreshReports, sendReport, shareReport } from './reports';

const SCOPE = {
  format: 'pdf',
  periodBasis: 'calendar',
  startDate: '2026-06-01',
  endDate: '2026-06-30',
};
const server = setUpDevServer();
let phone, siteId, entry;

beforeEach(async () => {
  phone = await createPhone(server);
  siteId = await addSite(phone);
  entry = await addEntry(phone, siteId, { date: '2026-06-15' });
  await phone.sync();
});

function sendJuneReport(changes = {}) {
  const input = { scope: SCOPE, recipient: phone.account.email, locale: 'en', ...changes };
  return sendReport(phone.account, input);
}

function listRequestBodies() {
  return phone.services.network.listRequests('POST /reports').map(({ body }) => JSON.parse(body));
}

async function listServerReports() {
  await refreshReports(phone.account);
  return phone.read(cachedReports.get);
}

function declareHours(period) {
  const declaration = { period, employer: 'Coffrages Boréal', hours: 6, source: 'manual' };
  return phone.edit(saveDeclaration, declaration);
}

async function loseFirstReply() {
  phone.services.network.injectFault('POST /reports', loseReply);
  await expect(sendJuneReport()).rejects.toMatchObject({ code: 'offline' });
}

describe('sendReport', () => {
  test('sends the scope, the locale and the time zone', async () => {
    await sendJuneReport({ locale: 'fr' });

    expect(listRequestBodies()).toMatchObject([
      { ...SCOPE, locale: 'fr', timeZone: 'America/Toronto' },
    ]);
  });

  test('syncs the name before the request', async () => {
    let profile;
    phone.services.network.injectFault('POST /reports', async (_request, forward) => {
      profile = (await fetchServerRecords(phone))[`profile ${phone.account.userId}`];
      return forward();
    });

    await sendJuneReport({ name: 'Test Worker' });

    expect(profile.name).toBe('Test Worker');
  });

  test('sends nothing when the sync fails', async () => {
    phone.services.network.injectFault('GET /changes', loseReply);

    await expect(sendJuneReport()).rejects.toMatchObject({ code: 'offline' });
    expect(listRequestBodies()).toEqual([]);
  });

  test('sends nothing when the sync brings a blocker', async () => {
    const otherPhone = await createPhone(server, phone.account.email);
    await syncAndDisconnect(phone, otherPhone);
    await addEntry(phone, siteId);
    await addEntry(otherPhone, siteId);
    await otherPhone.goOnline();
    phone.services.network.setConnected(true);

    expect(await sendJuneReport()).toBeNull();
    expect(listRequestBodies()).toEqual([]);
  });

  test('a retry after a lost reply and a relaunch makes one report', async () => {
    await loseFirstReply();
    await phone.launch();
    await sendJuneReport();

    expect(await listServerReports()).toHaveLength(1);
  });

  test('another recipient after a lost reply makes a new report', async () => {
    await loseFirstReply();

    const report = await sendJuneReport({ recipient: 'other@example.com' });

    expect(report.recipient).toBe('other@example.com');
  });

  test('a changed entry after a lost reply makes a new report', async () => {
    await loseFirstReply();
    await changeEntry(phone, entry, { end: '16:00' });
    await sendJuneReport();

    expect(await listServerReports()).toHaveLength(2);
  });

  test('the same request after a success makes a new report', async () => {
    await sendJuneReport();
    await sendJuneReport();

    expect(await listServerReports()).toHaveLength(2);
  });
});

test('a list that predates a new report does not remove it', async () => {
  phone.services.network.injectFault('GET /reports', runBeforeReply(sendJuneReport));

  expect(await listServerReports()).toHaveLength(1);
});

test('the hours check includes a declaration that was just saved', async () => {
  await declareHours('2026-06');

  const { employers } = await fetchHoursCheck(phone.account, '2026-06', 'calendar');

  expect(employers).toMatchObject([{ loggedHours: 8, declaredHours: 6, differenceHours: 2 }]);
});

test('sharing downloads the report’s file with the session token', async () => {
  const report = await sendJuneReport();
  await waitUntil(async () => (await listServerReports())[0].hasFile);

  await shareReport(phone.account, report);

  const [file, url, token] = phone.services.documents.shareDownload.mock.calls[0];
  const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
  expect(response.headers.get('Content-Type')).toBe(file.mimeType);
});

test('sharing offline fails as offline', async () => {
  const report = await sendJuneReport();
  await phone.goOffline();

  await expect(shareReport(phone.account, report)).rejects.toMatchObject({ code: 'offline' });
});
