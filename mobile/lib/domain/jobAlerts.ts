import { z } from 'zod';

import type { JobOffer, Subscription, SubscriptionWrite } from '@/lib/api/generated';

import { shiftDate, toLocalDate } from './dates';
import { profileFormSchema } from './profileForm';

export type SubscriptionChanges = Partial<SubscriptionWrite>;

export interface ReceivedOffer extends JobOffer {
  /** The offer was read on this phone and the server does not know yet. */
  isReadPending: boolean;
}

export type OfferListItem =
  | { type: 'day'; date: string }
  | { type: 'offer'; offer: ReceivedOffer; isFirst: boolean; isLast: boolean };

export const phoneFormSchema = z.object({
  phone: profileFormSchema.in.shape.phone.min(1, 'validation.required'),
});

export function isAvailableOn(subscription: Subscription, date: string): boolean {
  return subscription.availableDate === date;
}

export function isPushEnabled({ subscribed, channels }: SubscriptionWrite): boolean {
  return subscribed && channels.includes('push');
}

/** Puts a day item before each run of offers that were published on the same local date. */
export function groupOffersByDay(offers: ReceivedOffer[]): OfferListItem[] {
  const dates = offers.map(({ publishedAt }) => toLocalDate(new Date(publishedAt)));
  return offers.flatMap((offer, index): OfferListItem[] => {
    const date = dates[index] as string;
    const isFirst = date !== dates[index - 1];
    const item = { type: 'offer', offer, isFirst, isLast: date !== dates[index + 1] } as const;
    return isFirst ? [{ type: 'day', date }, item] : [item];
  });
}

/** A weekday name is unambiguous only within the next six days. */
export function classifyStartDate(startDate: string, today: string) {
  if (startDate < today) return 'past';
  if (startDate === today) return 'today';
  if (startDate === shiftDate(today, 1)) return 'tomorrow';
  return startDate <= shiftDate(today, 6) ? 'weekday' : 'later';
}
