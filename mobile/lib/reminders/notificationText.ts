import { createFormatter } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import type { Db } from '../db/database';
import { findRecord } from '../db/recordRepository';
import type { PreferencesManager } from '../preferences';

/** Translates and formats in the user's language with no screen mounted. */
export function createNotificationText(preferences: PreferencesManager) {
  const { locale, distanceUnit } = preferences.store.getState();
  const t = i18n.getFixedT(locale);

  async function getSiteNames(db: Db, siteIds: string[]): Promise<string> {
    const sites = await Promise.all(siteIds.map((id) => findRecord(db, 'site', id)));
    return sites.map((site) => site?.name ?? t('punch.deletedSite')).join(' / ');
  }

  return { t, format: createFormatter(locale, distanceUnit), getSiteNames };
}

export type NotificationText = ReturnType<typeof createNotificationText>;
