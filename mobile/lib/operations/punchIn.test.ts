import { addSite, punchInAt, punchOutAt, setTime } from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';

import { listOpenPunches } from '../db/punchRepository';
import { findRecord } from '../db/recordRepository';
import { addPunchPosition, punchIn, startBreak } from './punchIn';

const SITE_POSITION = { lat: 45.5, lng: -73.6 };
const NEARBY_POSITION = { lat: 45.501, lng: -73.6 };
let phone;
let siteId;

beforeEach(async () => {
  phone = await createOfflinePhone();
  siteId = await addSite(phone, { ...SITE_POSITION, positionPrecision: 'exact' });
});

test('the punch has the time of the first tap', async () => {
  const at = setTime(phone, '07:00:05');
  setTime(phone, '07:01:30');

  await phone.edit(punchIn, { siteId, at, source: 'punch' });

  expect(await phone.read(listOpenPunches)).toMatchObject([{ inAt: '2026-06-17T07:00:05-04:00' }]);
});

test('an open punch survives a relaunch', async () => {
  const id = await punchInAt(phone, siteId, '07:00');

  await phone.launch();

  expect(await phone.read(listOpenPunches)).toMatchObject([{ id, isFromThisPhone: true }]);
});

test('a double tap opens one punch', async () => {
  const input = { siteId, at: setTime(phone, '07:00'), source: 'punch' };

  await Promise.all([phone.edit(punchIn, input), phone.edit(punchIn, input)]);

  expect(await phone.read(listOpenPunches)).toHaveLength(1);
});

test('a double tap on Break starts one break', async () => {
  const punchId = await punchInAt(phone, siteId, '07:00');

  await Promise.all([phone.edit(startBreak, punchId), phone.edit(startBreak, punchId)]);

  expect((await phone.read(findRecord, 'punch', punchId)).breaks).toHaveLength(1);
});

test('a position that arrives after punch out is added without reopening the punch', async () => {
  const punchId = await punchInAt(phone, siteId, '07:00');
  await punchOutAt(phone, punchId, '07:01');

  await phone.edit(addPunchPosition, punchId, NEARBY_POSITION);

  expect(await phone.read(findRecord, 'punch', punchId)).toMatchObject({
    status: 'closed',
    inLat: 45.501,
    siteDistanceMeters: 111,
  });
});

test('no distance is recorded to a site that is known only to town level', async () => {
  const townSiteId = await addSite(phone, { ...SITE_POSITION, positionPrecision: 'town' });
  const punchId = await punchInAt(phone, townSiteId, '07:00');

  await phone.edit(addPunchPosition, punchId, NEARBY_POSITION);

  expect(await phone.read(findRecord, 'punch', punchId)).not.toHaveProperty('siteDistanceMeters');
});

test('a geofence punch gives a geofence entry', async () => {
  const punchId = await phone.edit(punchIn, {
    siteId,
    at: setTime(phone, '07:00'),
    source: 'geofence',
  });

  expect((await punchOutAt(phone, punchId, '15:00')).entry.entrySource).toBe('geofence');
});
