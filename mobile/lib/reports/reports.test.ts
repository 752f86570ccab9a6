import { setUpDevServer } from '@/test/devServer';
import {
  addEntry,
  addSite,
  changeEntry,
  punchInAt,
  punchShift,
  setTime,
  TODAY,
} from '@/test/fixtures';
import { answerJson, loseReply, runBeforeReply } from '@/test/network';
import { createPhone, syncAndDisconnect, syncPhones } from '@/test/phone';
import { fetchServerRecords } from '@/test/records';
import { waitUntil } from '@/test/waitUntil';

import { listReportBlockers } from '../db/reportBlockerRepository';
import { cachedReports } from '../db/reportRepository';
import { saveDeclaration } from '../operations/declarations';
import { deleteEntry } from '../operations/entries';
import { updateProfile } from '../operations/profile';
import { fetchHoursCheck, refreshReports, sendReport, shareReport } from './reports';

const SCOPE = {
  format: 'pdf',
  periodBasis: 'calendar',
  startDate: '2026-06-01',
  endDate: '2026-06-30',
};
const REJECTION = answerJson(400, { code: 'invalid_request', message: 'rejected by the test' });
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

async function listBlockerNames(scopeChanges = {}) {
  const now = phone.services.clock.getTime();
  const blockers = await phone.read(listReportBlockers, { ...SCOPE, ...scopeChanges }, now);
  return blockers.map(({ kind, item }) => (item ? `${item.status} ${item.type}` : kind));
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

describe('blockers', () => {
  test('an entry deleted on this phone blocks', async () => {
    await phone.goOffline();
    await phone.edit(deleteEntry, entry.id);

    expect(await listBlockerNames()).toEqual(['pending entry']);
  });

  test('an entry moved out of the range blocks', async () => {
    await phone.goOffline();
    await changeEntry(phone, entry, { date: TODAY });

    expect(await listBlockerNames({ format: 'xlsx', endDate: '2026-06-15' })).toEqual([
      'pending entry',
    ]);
  });

  test('records of other dates do not block', async () => {
    await phone.goOffline();
    await addEntry(phone, siteId, { date: '2026-05-31' });
    await declareHours('2026-05');

    expect(await listBlockerNames()).toEqual([]);
  });

  test('another employer’s records do not block a limited PDF', async () => {
    await phone.goOffline();
    await punchShift(phone, siteId, '07:00', '15:00');
    await declareHours('2026-06');

    expect(await listBlockerNames({ employerKey: 'another' })).toEqual([]);
  });

  test.each([
    ['punch', 'PUT /punches', () => punchShift(phone, siteId, '07:00', '15:00')],
    ['declaredHours', 'PUT /declared-hours', () => declareHours('2026-06')],
    ['profile', 'PATCH /profile', () => phone.edit(updateProfile, { name: 'Test Worker' })],
  ])('a rejected %s blocks', async (type, route, editRecord) => {
    phone.services.network.injectFault(route, REJECTION, Infinity);
    await editRecord();
    await phone.sync();

    expect(await listBlockerNames()).toEqual([`rejected ${type}`]);
  });

  test('a conflict blocks', async () => {
    const otherPhone = await createPhone(server, phone.account.email);
    await syncAndDisconnect(phone, otherPhone);
    await changeEntry(phone, entry, { end: '16:00' });
    await changeEntry(otherPhone, entry, { end: '17:00' });
    await syncPhones(otherPhone, phone);

    expect(await listBlockerNames()).toEqual(['conflict entry']);
  });

  test('an overlap with the night before the range blocks', async () => {
    const otherPhone = await createPhone(server, phone.account.email);
    await syncAndDisconnect(phone, otherPhone);
    await addEntry(phone, siteId, { date: '2026-06-01' });
    await addEntry(otherPhone, siteId, { date: '2026-05-31', start: '23:00', end: '08:00' });
    await syncPhones(otherPhone, phone);

    expect(await listBlockerNames()).toEqual(['overlap']);
  });

  test('a punch that closed without an entry blocks', async () => {
    await punchShift(phone, siteId, '05:00', '23:00');
    await phone.sync();

    expect(await listBlockerNames()).toEqual(['uncorrectedPunch']);
  });

  test.each([
    ['20:00', []],
    ['23:30', ['uncorrectedPunch']],
  ])('at %s, a punch open since 07:00 gives %j', async (time, expected) => {
    await punchInAt(phone, siteId, '07:00');
    setTime(phone, time);

    expect(await listBlockerNames()).toEqual(expected);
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
