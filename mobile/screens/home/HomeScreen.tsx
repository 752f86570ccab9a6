import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { useEntries } from '@/hooks/useEntries';
import { useFormat } from '@/hooks/useFormat';
import { useUnreadOfferCount } from '@/hooks/useOffers';
import { usePunchState } from '@/hooks/usePunchState';
import { useBackupState, useRefresh } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { capitalizeText } from '@/i18n/formatDates';
import { getWeekRange } from '@/lib/domain/dates';
import { openTab } from '@/navigation/navigationRef';
import { AutomaticEntriesCard } from '@/screens/automaticHours/AutomaticEntriesCard';
import { PunchSection } from '@/screens/punch/PunchSection';
import { ReminderOfferCard } from '@/screens/reminders/ReminderOfferCard';
import { ConnectionBanner } from '@/screens/sync/ConnectionBanner';

import { AlertsCard } from './AlertsCard';
import { WeekSummaryCard } from './WeekSummaryCard';

export function HomeScreen() {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormat();
  const today = useToday();
  const refresh = useRefresh();
  const punchQuery = usePunchState();
  const weekQuery = useEntries(getWeekRange(today));
  const unreadOfferCount = useUnreadOfferCount();
  const backupState = useBackupState();
  const backupText =
    backupState && t(backupState.unsentCount > 0 ? 'home.savedOnPhone' : 'home.allSaved');

  return (
    <Screen
      hasOverlap
      leading="menu"
      title={capitalizeText(formatWeekday(today))}
      subtitle={[formatDate(today), backupText].filter(Boolean).join(' · ')}
      onRefresh={refresh}
      actions={[
        {
          icon: 'bell',
          label: t('home.offers', { count: unreadOfferCount }),
          badgeCount: unreadOfferCount,
          onPress: () => openTab({ screen: 'Jobs' }),
        },
      ]}
    >
      <QueryState query={punchQuery} skeletonRowCount={2}>
        {(state) => <PunchSection state={state} />}
      </QueryState>
      <ConnectionBanner />
      <AutomaticEntriesCard />
      <ReminderOfferCard />
      {punchQuery.data && (
        <QueryState query={weekQuery}>
          {(entries) => <WeekSummaryCard today={today} entries={entries} />}
        </QueryState>
      )}
      <AlertsCard
        today={today}
        hasOverlap={weekQuery.data?.some((entry) => entry.isOverlapping) ?? false}
      />
    </Screen>
  );
}
