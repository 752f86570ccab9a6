import { isReminderOfferDismissed, reminderSettings } from '../db/reminderRepository';
import type { ReminderSettings } from '../domain/reminders';
import type { Edit } from './edit';

export async function updateReminders({ db }: Edit, changes: Partial<ReminderSettings>) {
  await reminderSettings.set(db, { ...(await reminderSettings.get(db)), ...changes });
}

export function dismissReminderOffer({ db }: Edit): Promise<void> {
  return isReminderOfferDismissed.set(db, true);
}
