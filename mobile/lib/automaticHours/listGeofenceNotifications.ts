import type { Db } from '../db/database';
import {
  findPendingQuestion,
  findPrompt,
  listPromptSiteIds,
  type Prompt,
} from '../domain/geofence/prompts';
import { getQuestionDate } from '../domain/geofence/questions';
import type { Question } from '../domain/geofence/state';
import { MAX_BREAK_MS } from '../domain/geofence/visits';
import { readGeofenceSnapshot } from '../operations/geofenceEvents';
import type { NotificationText } from '../reminders/notificationText';
import type { LocalNotification } from '../services/types';

export const GEOFENCE_NOTIFICATION_KIND = 'geofence';

function getChannel({ t }: NotificationText) {
  return { id: 'automaticHours', name: t('automaticHours.title') };
}

async function buildPromptNotification(db: Db, prompt: Prompt, text: NotificationText) {
  const { t, format } = text;
  const { type, atMs, isAutomatic } = prompt;
  const siteIds = listPromptSiteIds(prompt);
  const time = format.formatInstantTime(new Date(atMs));
  const notification: LocalNotification = {
    id: type,
    channel: getChannel(text),
    title: await text.getSiteNames(db, siteIds),
    body: t(`automaticHours.prompt.${type}.${isAutomatic ? 'automatic' : 'manual'}`, { time }),
    data: { kind: GEOFENCE_NOTIFICATION_KIND, atMs: String(atMs), siteId: siteIds.join() },
    triggerAt: new Date(prompt.dueMs),
  };
  // An action cannot ask which site it is, so overlapping sites are offered on Home only.
  if (isAutomatic || siteIds.length > 1) return notification;
  const title = t(`automaticHours.prompt.${type}.accept`, { time });
  return { ...notification, action: { id: type, title } };
}

async function buildQuestionNotification(
  db: Db,
  question: Question,
  text: NotificationText,
): Promise<LocalNotification> {
  const { t, format } = text;
  const date = format.formatDate(getQuestionDate(question), 'long');
  return {
    id: 'question',
    channel: getChannel(text),
    title: t('automaticHours.question.title', { date }),
    body: t('automaticHours.question.notification', {
      site: await text.getSiteNames(db, question.siteIds),
    }),
    data: { kind: GEOFENCE_NOTIFICATION_KIND },
    triggerAt: new Date(question.endMs + MAX_BREAK_MS),
  };
}

/** Scheduled ahead, because the app does not run between two events. The next event withdraws them. */
export async function listGeofenceNotifications(db: Db, now: Date, text: NotificationText) {
  const { state, context } = await readGeofenceSnapshot(db, now);
  const notifications: LocalNotification[] = [];
  if (context.mode === 'off') return notifications;
  const prompt = findPrompt(state, context);
  if (prompt) notifications.push(await buildPromptNotification(db, prompt, text));
  const question = findPendingQuestion(state, context)?.question ?? state.questions.at(-1);
  if (question && question.reason !== 'tooShort') {
    notifications.push(await buildQuestionNotification(db, question, text));
  }
  return notifications;
}
