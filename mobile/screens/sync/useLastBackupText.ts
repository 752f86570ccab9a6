import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { useBackupState } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { toLocalDate } from '@/lib/domain/dates';

/** When the last complete sync ended, or undefined before the first one. */
export function useLastBackupText(): string | undefined {
  const { t } = useTranslation();
  const { formatInstant, formatInstantTime } = useFormat();
  const today = useToday();
  const lastSyncedAt = useBackupState()?.lastSyncedAt;
  if (!lastSyncedAt) return undefined;
  const instant = new Date(lastSyncedAt);
  if (toLocalDate(instant) !== today) return formatInstant(instant);
  return t('sync.status.todayAt', { time: formatInstantTime(instant) });
}
