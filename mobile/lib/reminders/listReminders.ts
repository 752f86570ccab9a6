import type { Db } from '../db/database';
import { listDeclarations } from '../db/declarationRepository';
import { sumHoursByEmployer } from '../db/entryRepository';
import { getThresholdHours } from '../db/profileRepository';
import { listOpenPunches } from '../db/punchRepository';
import { reminderSettings } from '../db/reminderRepository';
import { toLocalDate } from '../domain/dates';
import { findPrompt } from '../domain/geofence/prompts';
import { getPeriodRange } from '../domain/periods';
import type { PunchRecord } from '../domain/records';
import {
  getLongPunchHours,
  getLongPunchTime,
  getMonthlyCheckTime,
  listReminderPeriods,
  type ReminderType,
} from '../domain/reminders';
import { readGeofenceSnapshot } from '../operations/geofenceEvents';
import type { LocalNotification } from '../services/types';
import type { NotificationText } from './notificationText';

export const PUNCH_REMINDER_KIND = 'punchReminder';
export const MONTHLY_CHECK_KIND = 'monthlyCheck';

/** Android lists each channel in its settings, so each reminder type has its own. */
function getChannel(type: ReminderType, { t }: NotificationText) {
  return { id: type, name: t(`reminders.type.${type}.title`) };
}

async function buildPunchReminders(db: Db, punch: PunchRecord, text: NotificationText) {
  const { t, format } = text;
  const thresholdHours = await getThresholdHours(db);
  const site = await text.getSiteNames(db, [punch.siteId]);
  const time = format.formatInstantTime(punch.inAt);
  const sharedFields = {
    data: { kind: PUNCH_REMINDER_KIND, punchId: punch.id },
    action: { id: 'punchOut', title: t('punch.punchOut') },
  };
  const punchedIn: LocalNotification = {
    ...sharedFields,
    id: 'punchedIn',
    channel: getChannel('punchedIn', text),
    title: site,
    body: t('reminders.notification.punchedIn', { time }),
    isOngoing: true,
  };
  const longPunch: LocalNotification = {
    ...sharedFields,
    id: 'longPunch',
    channel: getChannel('longPunch', text),
    title: t('reminders.notification.longPunchTitle'),
    body: t('reminders.notification.longPunch', {
      site,
      time,
      hours: format.formatHours(getLongPunchHours(thresholdHours)),
    }),
    triggerAt: getLongPunchTime(punch, thresholdHours),
  };
  return { punchedIn, longPunch };
}

/** The open punch, unless the user has left its site and it will close by itself. */
async function findRunningPunch(db: Db, now: Date): Promise<PunchRecord | null> {
  const punches = await listOpenPunches(db);
  const punch = punches.find(({ isFromThisPhone }) => isFromThisPhone) ?? punches[0];
  if (!punch) return null;
  const { state, context } = await readGeofenceSnapshot(db, now);
  return findPrompt(state, context)?.isAutomatic ? null : punch;
}

async function hasUncheckedHours(db: Db, period: string): Promise<boolean> {
  const employers = await sumHoursByEmployer(db, getPeriodRange(period, 'regulator'));
  const declarations = await listDeclarations(db, period, period);
  const declaredKeys = declarations.map(({ employerKey }) => employerKey);
  return employers.some(({ employerKey }) => !declaredKeys.includes(employerKey));
}

function buildMonthlyCheck(period: string, text: NotificationText): LocalNotification {
  const { t, format } = text;
  return {
    id: `monthlyCheck-${period}`,
    channel: getChannel('monthlyCheck', text),
    title: t('reminders.notification.monthlyCheckTitle', { period: format.formatPeriod(period) }),
    body: t('reminders.notification.monthlyCheck'),
    data: { kind: MONTHLY_CHECK_KIND, period },
    triggerAt: getMonthlyCheckTime(period),
  };
}

/** Every reminder that should be shown or scheduled, given the database alone. */
export async function listReminders(db: Db, now: Date, text: NotificationText) {
  const settings = await reminderSettings.get(db);
  const reminders: LocalNotification[] = [];
  const punch = await findRunningPunch(db, now);
  if (punch) {
    const { punchedIn, longPunch } = await buildPunchReminders(db, punch, text);
    if (settings.punchedIn) reminders.push(punchedIn);
    if (settings.longPunch) reminders.push(longPunch);
  }
  for (const period of settings.monthlyCheck ? listReminderPeriods(toLocalDate(now)) : []) {
    if (await hasUncheckedHours(db, period)) reminders.push(buildMonthlyCheck(period, text));
  }
  return reminders;
}
