import {
  emitAt,
  enableAutomaticHours,
  listEntrySummaries,
  listStoredQuestions,
  relaunch,
  resumeAt,
} from '@/test/backgroundPhone';
import { addSite, setTime } from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';

import { listOpenPunches } from '../db/punchRepository';
import { suggestAnswer } from '../domain/geofence/questions';
import { updateProfile } from '../operations/profile';

const KM_PER_DEGREE = 111.2;
const getPositionAtKm = (distanceKm) => ({ lat: 45.5 + distanceKm / KM_PER_DEGREE, lng: -73.57 });
const HOME_KM = 1.5;

let phone;
let siteId;

beforeEach(async () => {
  const home = getPositionAtKm(HOME_KM);
  phone = await createOfflinePhone({
    homeLat: home.lat,
    homeLng: home.lng,
    homePrecision: 'exact',
  });
  setTime(phone, '05:00');
  siteId = await addSite(phone, { ...getPositionAtKm(0), positionPrecision: 'exact' });
  await relaunch(phone);
  await enableAutomaticHours(phone, 'punch');
  await emitAt(phone, '07:00', 'enter', siteId);
  await resumeAt(phone, '08:00');
});

/** A null `distanceKm` means that the phone has no position when it reports the exit. */
function reportExit(time, distanceKm) {
  const position = distanceKm === null ? null : getPositionAtKm(distanceKm);
  phone.services.location.getPosition.mockResolvedValue(position);
  return emitAt(phone, time, 'exit', siteId);
}

/** The entries, then each question's reason and suggested end, once the visit is final. */
async function getOutcome() {
  await resumeAt(phone, '23:00');
  const questions = await listStoredQuestions(phone);
  return [
    ...(await listEntrySummaries(phone)),
    ...questions.map((question) => `${question.reason} ${suggestAnswer(question).end}`),
  ];
}

test.each([
  ['a usual day, next to the site', '15:30', 0.3],
  ['a usual day, a short drive away', '15:30', 2],
  ['a usual day, with no position', '16:00', null],
  ['a long day, next to the site', '19:00', 0.9],
])('an exit after %s is logged', async (_name, time, distanceKm) => {
  await reportExit(time, distanceKm);

  expect(await getOutcome()).toEqual([`06-17 07:00-${time} break 0 geofence`]);
});

test.each([
  ['a long day, with no position', '16:01', null],
  ['a long day, a short drive away', '19:00', 2],
  ['a usual day, 4 km away', '15:30', 4],
])('an exit after %s is asked about with its time', async (_name, time, distanceKm) => {
  await reportExit(time, distanceKm);

  expect(await getOutcome()).toEqual([`unconfirmedDeparture ${time}`]);
});

test.each([
  ['home', HOME_KM],
  ['over 5 km away', 8],
])('an exit reported from %s is asked about without its time', async (_name, distanceKm) => {
  await reportExit('18:00', distanceKm);

  expect(await getOutcome()).toEqual(['unknownDeparture 15:00']);
});

test('a visit that is asked about leaves no open punch', async () => {
  await reportExit('19:00', null);
  await resumeAt(phone, '23:00');

  expect(await phone.read(listOpenPunches)).toEqual([]);
});

test('the length of a usual day follows the overtime threshold', async () => {
  await phone.edit(updateProfile, { overtimeThresholdHours: 10 });
  await reportExit('17:30', null);

  expect(await getOutcome()).toEqual(['06-17 07:00-17:30 break 0 geofence']);
});

test('the position at an earlier exit does not confirm the last one', async () => {
  await reportExit('10:00', 0.2);
  await emitAt(phone, '10:05', 'enter', siteId);
  await reportExit('19:00', null);

  expect(await getOutcome()).toEqual(['unconfirmedDeparture 19:00']);
});
