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
import { answerJson } from '@/test/network';
import { createPhone, syncAndDisconnect, syncPhones } from '@/test/phone';

import { saveDeclaration } from '../operations/declarations';
import { deleteEntry } from '../operations/entries';
import { updateProfile } from '../operations/profile';
import { listReportBlockers } from './reportBlockerRepository';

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

async function listBlockerNames(scopeChanges = {}) {
  const now = phone.services.clock.getTime();
  const blockers = await phone.read(listReportBlockers, { ...SCOPE, ...scopeChanges }, now);
  return blockers.map(({ kind, item }) => (item ? `${item.status} ${item.type}` : kind));
}

function declareHours(period) {
  const declaration = { period, employer: 'Coffrages Boréal', hours: 6, source: 'manual' };
  return phone.edit(saveDeclaration, declaration);
}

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
