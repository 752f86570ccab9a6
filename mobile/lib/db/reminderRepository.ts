import type { ReminderSettings } from '../domain/reminders';
import { defineLocalValue } from './localValueRepository';

export const reminderSettings = defineLocalValue<ReminderSettings>('reminderSettings', {
  punchedIn: true,
  longPunch: true,
  monthlyCheck: true,
});

export const isReminderOfferDismissed = defineLocalValue('isReminderOfferDismissed', false);
