import {
  captureTap,
  listEntrySummaries,
  relaunch,
  resumeAt,
  startInBackground,
  waitUntilIdle,
} from '@/test/backgroundPhone';
import { addEntry, addSite, punchInAt, punchOutAt, setTime } from '@/test/fixtures';
import { createOfflinePhone } from '@/test/phone';

import { listOpenPunches, listPunchCorrections } from '../db/punchRepository';
import { saveDeclaration } from '../operations/declarations';
import { endBreak, startBreak } from '../operations/punchIn';
import { updateReminders } from '../operations/reminders';

let phone, siteId, notifications;

beforeEach(async () => {
  phone = await createOfflinePhone();
  notifications = phone.services.notifications;
  siteId = await addSite(phone);
  await relaunch(phone);
});

async function listPostedIds() {
  await waitUntilIdle();
  return [...notifications.posted.keys()].sort();
}

async function findNotification(id) {
  await waitUntilIdle();
  return notifications.posted.get(id);
}

describe('during a punch', () => {
  let punchId;

  beforeEach(async () => {
    punchId = await punchInAt(phone, siteId, '07:00');
    await waitUntilIdle();
  });

  test('the ongoing notification has the site, the start time and Punch out', async () => {
    expect(await findNotification('punchedIn')).toMatchObject({
      title: 'Tour du Havre',
      body: 'Punched in since 07:00',
      action: { title: 'Punch out' },
      isOngoing: true,
    });
  });

  test('the long punch reminder is due two worked hours past the threshold', async () => {
    await phone.edit(startBreak, punchId, setTime(phone, '12:00'));
    await phone.edit(endBreak, punchId, setTime(phone, '12:30'));
    expect((await findNotification('longPunch')).triggerAt).toEqual(new Date('2026-06-17T17:30'));
  });

  test('a running break does not postpone the long punch reminder', async () => {
    await phone.edit(startBreak, punchId, setTime(phone, '12:00'));
    await resumeAt(phone, '16:00');
    expect((await findNotification('longPunch')).triggerAt).toEqual(new Date('2026-06-17T17:00'));
  });

  test('punching out in the app removes both', async () => {
    await punchOutAt(phone, punchId, '15:00');
    expect(await listPostedIds()).toEqual(['monthlyCheck-2026-06']);
  });

  test.each([
    ['punchedIn', 'longPunch'],
    ['longPunch', 'punchedIn'],
  ])('turning %s off leaves only %s', async (disabledType, remainingId) => {
    await phone.edit(updateReminders, { [disabledType]: false });
    expect(await listPostedIds()).toEqual([remainingId]);
  });

  test('the text follows the language', async () => {
    await phone.runtime.preferences.update({ locale: 'fr' });
    expect((await findNotification('punchedIn')).body).toMatch(/^Quart en cours depuis 7\sh$/);
  });

  test('a delivered reminder is not posted again after a language change', async () => {
    await resumeAt(phone, '17:30');
    notifications.posted.delete('longPunch');
    await phone.runtime.preferences.update({ locale: 'fr' });
    expect(await listPostedIds()).toEqual(['punchedIn']);
  });

  test('a launch restores the ongoing notification that a restart cleared', async () => {
    notifications.posted.delete('punchedIn');
    await relaunch(phone);
    expect(await listPostedIds()).toContain('punchedIn');
  });

  test('the reminders are cancelled at sign-out and posted at the next sign-in', async () => {
    const { userId, email } = phone.account;
    await phone.runtime.session.signOut();
    expect(await listPostedIds()).toEqual([]);
    await phone.runtime.session.start({ userId, email, token: 'offline-token' });
    expect(await listPostedIds()).toEqual(['longPunch', 'punchedIn']);
  });

  test('the Punch out action works when it launches the app', async () => {
    setTime(phone, '15:30');
    await startInBackground(phone);
    await captureTap(phone, 'punchedIn')();
    expect(await listEntrySummaries(phone)).toEqual(['06-17 07:00-15:30 break 0 punch']);
    expect(notifications.posted.has('punchedIn')).toBe(false);
  });

  test('a stale action leaves the next punch open', async () => {
    const tapStaleAction = captureTap(phone, 'punchedIn');
    await punchOutAt(phone, punchId, '11:00');
    await punchInAt(phone, siteId, '12:00');
    setTime(phone, '13:00');
    await tapStaleAction();
    expect(await phone.read(listOpenPunches)).toHaveLength(1);
    expect(await listEntrySummaries(phone)).toEqual(['06-17 07:00-11:00 break 0 punch']);
  });

  test('the action on a forgotten punch asks for a correction and logs no hours', async () => {
    setTime(phone, '2026-06-18T07:00');
    await captureTap(phone, 'longPunch')();
    expect(await phone.read(listPunchCorrections)).toMatchObject([{ reason: 'too_long' }]);
    expect(await listEntrySummaries(phone)).toEqual([]);
  });

  test('a tap on the notification itself opens Home and keeps the punch', async () => {
    await captureTap(phone, 'punchedIn', 'body')();
    const { target } = phone.runtime.notificationRouter.pendingTarget.getState();
    expect(target).toEqual({ screen: 'Home' });
    expect(await phone.read(listOpenPunches)).toHaveLength(1);
  });
});

test('reminders wait for the permission and never request it', async () => {
  notifications.permission.status = 'undetermined';
  await punchInAt(phone, siteId, '07:00');
  expect(await listPostedIds()).toEqual([]);
  notifications.permission.status = 'granted';
  await resumeAt(phone, '08:00');
  expect(await listPostedIds()).toEqual(['longPunch', 'punchedIn']);
});

describe('the monthly check', () => {
  test('is not scheduled for a period without hours', async () => {
    expect(await listPostedIds()).toEqual([]);
  });

  test('is due the evening after the employer’s report', async () => {
    await addEntry(phone, siteId);
    expect(await findNotification('monthlyCheck-2026-06')).toMatchObject({
      title: 'Check your hours for June 2026',
      triggerAt: new Date('2026-07-16T18:00'),
    });
  });

  test('is still scheduled once the period has ended', async () => {
    await addEntry(phone, siteId);
    await resumeAt(phone, '2026-07-10T12:00');
    expect(await listPostedIds()).toEqual(['monthlyCheck-2026-06']);
  });

  test('is not posted for a date long past', async () => {
    await addEntry(phone, siteId, { date: '2026-05-20' });
    expect(await listPostedIds()).toEqual([]);
  });

  test('is cancelled once every employer’s declared hours are entered', async () => {
    await addEntry(phone, siteId);
    await waitUntilIdle();
    const declaration = { period: '2026-06', employer: 'Coffrages Boréal', hours: 8 };
    await phone.edit(saveDeclaration, { ...declaration, source: 'manual' });
    expect(await listPostedIds()).toEqual([]);
  });

  test('has its own switch', async () => {
    await addEntry(phone, siteId);
    await phone.edit(updateReminders, { monthlyCheck: false });
    expect(await listPostedIds()).toEqual([]);
  });

  test('opens the check of its period', async () => {
    await addEntry(phone, siteId);
    await waitUntilIdle();
    await captureTap(phone, 'monthlyCheck-2026-06', 'body')();
    const { target } = phone.runtime.notificationRouter.pendingTarget.getState();
    expect(target).toEqual({ screen: 'Check', period: '2026-06' });
  });
});
