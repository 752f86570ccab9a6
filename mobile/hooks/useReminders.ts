import { getThresholdHours } from '@/lib/db/profileRepository';
import { listOpenPunches } from '@/lib/db/punchRepository';
import { isReminderOfferDismissed, reminderSettings } from '@/lib/db/reminderRepository';
import { dismissReminderOffer, updateReminders } from '@/lib/operations/reminders';

import { useBackgroundPermission } from './useBackgroundPermission';
import { useEdit } from './useEdit';
import { useLocalQuery } from './useLocalQuery';

export function useReminderSettings() {
  return useLocalQuery(['reminderSettings'], async (db) => ({
    settings: await reminderSettings.get(db),
    thresholdHours: await getThresholdHours(db),
  }));
}

export function useUpdateReminders() {
  return useEdit(updateReminders).mutateAsync;
}

/** The offer to allow notifications, made during a punch until the user answers it. */
export function useReminderOffer() {
  const permission = useBackgroundPermission('notifications');
  const dismiss = useEdit(dismissReminderOffer).mutateAsync;
  const { data: isRelevant } = useLocalQuery(['reminderOffer'], async (db) => {
    const { punchedIn, longPunch } = await reminderSettings.get(db);
    if (!(punchedIn || longPunch) || (await isReminderOfferDismissed.get(db))) return false;
    return (await listOpenPunches(db)).length > 0;
  });
  // Android reports `denied` before its first prompt.
  const canPrompt = permission.status === 'undetermined' || permission.status === 'denied';
  if (!isRelevant || !canPrompt) return null;
  return { accept: () => permission.request().then(() => dismiss()), decline: () => dismiss() };
}
