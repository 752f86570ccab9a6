import {
  captureTap,
  createPhoneWithSites,
  emitAt,
  enableAutomaticHours,
  listEntrySummaries,
  listStoredQuestions,
  resumeAt,
  startInBackground,
  visitSite,
} from '@/test/backgroundPhone';
import { punchInAt, setTime } from '@/test/fixtures';

import { listOpenPunches } from '../db/punchRepository';
import { getQuestionId, suggestAnswer } from '../domain/geofence/questions';
import { answerQuestion } from '../operations/automaticHours';

let phone, tower;

beforeEach(async () => {
  ({ phone, tower } = await createPhoneWithSites());
  await enableAutomaticHours(phone, 'remind');
});

test('an arrival schedules a notification that names the site and the time', async () => {
  await emitAt(phone, '07:00', 'enter', tower);
  expect(phone.services.notifications.posted.get('arrival')).toMatchObject({
    title: 'Tour du Havre',
    action: { title: 'Punch in at 07:00' },
    triggerAt: new Date('2026-06-17T07:05'),
  });
});

test('driving past cancels the notification before it is due', async () => {
  await visitSite(phone, tower, '07:00', '07:02');
  expect(phone.services.notifications.posted.size).toBe(0);
});

test('the actions punch at the times of arrival and departure, not of the taps', async () => {
  await emitAt(phone, '07:00', 'enter', tower);
  setTime(phone, '09:20');
  await startInBackground(phone);
  await captureTap(phone, 'arrival')();
  await emitAt(phone, '15:30', 'exit', tower);
  setTime(phone, '19:00');
  await captureTap(phone, 'departure')();
  expect(await listEntrySummaries(phone)).toEqual(['06-17 07:00-15:30 break 0 geofence']);
});

test('a departure action from before lunch does not end the afternoon', async () => {
  await punchInAt(phone, tower, '06:58');
  await visitSite(phone, tower, '07:00', '12:00');
  const tapStaleAction = captureTap(phone, 'departure');
  await visitSite(phone, tower, '12:30', '15:30');
  await tapStaleAction();
  expect(await phone.read(listOpenPunches)).toHaveLength(1);
});

test('a repeated arrival action opens no second punch after the day is logged', async () => {
  await emitAt(phone, '07:00', 'enter', tower);
  const tapArrival = captureTap(phone, 'arrival');
  await tapArrival();
  await emitAt(phone, '15:30', 'exit', tower);
  await captureTap(phone, 'departure')();
  await tapArrival();
  expect(await phone.read(listOpenPunches)).toEqual([]);
});

test('an unpunched day schedules a question for after the break limit', async () => {
  await visitSite(phone, tower, '07:00', '15:30');
  const { triggerAt } = phone.services.notifications.posted.get('question');
  expect(triggerAt).toEqual(new Date('2026-06-17T17:00'));
});

describe('answering a question', () => {
  let answer;

  beforeEach(async () => {
    await visitSite(phone, tower, '07:00', '12:00');
    await visitSite(phone, tower, '12:30', '15:30');
    await resumeAt(phone, '2026-06-23T12:00');
    const [question] = await listStoredQuestions(phone);
    answer = { ...suggestAnswer(question), siteId: tower, questionId: getQuestionId(question) };
  });

  test('saves the detected hours, even offline in a later week', async () => {
    await phone.edit(answerQuestion, answer);
    expect(await listEntrySummaries(phone)).toEqual(['06-17 07:00-15:30 break 30 geofence']);
  });

  test('marks changed times as edited', async () => {
    await phone.edit(answerQuestion, { ...answer, end: '15:00' });
    expect(await listEntrySummaries(phone)).toEqual(['06-17 07:00-15:00 break 30 edited_punch']);
  });

  test('is refused the second time', async () => {
    await phone.edit(answerQuestion, answer);
    await expect(phone.edit(answerQuestion, answer)).rejects.toThrow('entry_changed');
  });

  test('keeps the question if the hours are refused', async () => {
    const invalidAnswer = { ...answer, end: '06:00' };
    await expect(phone.edit(answerQuestion, invalidAnswer)).rejects.toThrow('shift_too_long');
    expect(await listStoredQuestions(phone)).toHaveLength(1);
  });
});
