import { getRegionName, getTradeName } from '@/constants/catalog';
import { createDateFormatter } from '@/i18n/formatDates';
import { i18n } from '@/i18n/i18n';

import type { JobOffer, Locale } from '../api/generated';
import type { LocalNotification } from '../services/types';

export const OFFER_NOTIFICATION_KIND = 'offer';

export function getOfferNotificationId(offerId: string): string {
  return `offer-${offerId}`;
}

export function buildOfferNotification(offer: JobOffer, locale: Locale): LocalNotification {
  const t = i18n.getFixedT(locale);
  return {
    id: getOfferNotificationId(offer.id),
    channel: { id: 'job-offers', name: t('jobs.title') },
    title: t('jobs.notification.title', { trade: getTradeName(offer.trade, locale) }),
    body: t('jobs.notification.body', {
      employer: offer.employer,
      region: getRegionName(offer.region),
      date: createDateFormatter(locale).formatDate(offer.startDate),
    }),
    data: { kind: OFFER_NOTIFICATION_KIND, offerId: offer.id },
  };
}
