import { setUpDevServer } from '@/test/devServer';
import { addEntry, addSite } from '@/test/fixtures';
import { answerJson } from '@/test/network';
import { createPhone } from '@/test/phone';

import { updateProfile } from '../operations/profile';
import { buildDiagnosticLog } from './diagnosticLog';

const server = setUpDevServer();
let phone;
let log;

beforeEach(async () => {
  phone = await createPhone(server);
  const refusal = { code: 'invalid_request', message: 'notes "secret" is invalid', field: 'notes' };
  phone.services.network.injectFault('PUT /entries', answerJson(400, refusal));
  const siteId = await addSite(phone, { name: 'secret', notes: 'secret', lat: 46.81, lng: -71.21 });
  await addEntry(phone, siteId, { notes: 'secret' });
  await phone.sync();
  await phone.goOffline();
  await phone.edit(updateProfile, { homeAddress: 'secret', homeLat: 45.57, homeLng: -73.69 });
  await phone.account.sync.waitUntilIdle();
  log = await buildDiagnosticLog(phone.runtime, phone.account, 'ios 18.0');
});

test('holds the versions, the sync state, the counts and the failure codes', () => {
  expect(log.split('\n')).toEqual(
    expect.arrayContaining([
      'app version: 1.0.0',
      'platform: ios 18.0',
      'sync failure: offline',
      'unsent records (entry, rejected, invalid_request, notes): 1',
      'unsent records (profile, pending): 1',
    ]),
  );
});

test('holds no token, identity, position or notes', () => {
  const { api, email, userId } = phone.account;
  const secrets = [...api.getToken().split('.'), email, userId, 'secret', 'Coffrages'];

  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  expect(log).not.toMatch(/\d\d\.\d\d/);
});
