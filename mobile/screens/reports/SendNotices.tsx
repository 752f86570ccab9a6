import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card, DividedList } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { truncateText } from '@/i18n/truncateText';
import type { ReportBlocker } from '@/lib/db/reportBlockerRepository';
import { openTab } from '@/navigation/navigationRef';
import { ConnectionBanner } from '@/screens/sync/ConnectionBanner';
import { UnsentRow } from '@/screens/sync/UnsentRow';

import { needsCorrection } from './useReportForm';

const MAXIMUM_ROW_COUNT = 5;

function BlockerRow({ blocker }: { blocker: ReportBlocker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatInstant, formatTimeRange } = useFormat();
  switch (blocker.kind) {
    case 'unsent':
      return <UnsentRow item={blocker.item} onPress={() => navigation.navigate('Unsent')} />;
    case 'overlap': {
      const { id, date, start, end, siteName } = blocker.entry;
      return (
        <ListRow
          icon="layers"
          tone="danger"
          title={formatDate(date, 'mediumWithYear')}
          subtitle={`${truncateText(siteName)}\n${t('reports.blocker.overlap', { times: formatTimeRange(start, end) })}`}
          onPress={() => navigation.navigate('EntryEditor', { entryId: id })}
        />
      );
    }
    case 'uncorrectedPunch':
      return (
        <ListRow
          icon="clock"
          tone="danger"
          title={t('reports.blocker.punchTitle', { time: formatInstant(blocker.punch.inAt) })}
          subtitle={t('reports.blocker.punch')}
          onPress={() => openTab({ screen: 'Home' })}
        />
      );
  }
}

function BlockerCard({ blockers }: { blockers: ReportBlocker[] }) {
  const { t } = useTranslation();
  const isOnlyPending = !blockers.some(needsCorrection);
  const hiddenCount = blockers.length - MAXIMUM_ROW_COUNT;
  return (
    <Card gap={0} paddingBottom={hiddenCount > 0 ? 'lg' : 'xs'}>
      <Text variant="heading" role="heading" color={isOnlyPending ? 'text' : 'danger'}>
        {isOnlyPending
          ? t('sync.unsent.waiting')
          : t('reports.blocker.title', { count: blockers.length })}
      </Text>
      <DividedList>
        {blockers.slice(0, MAXIMUM_ROW_COUNT).map((blocker, index) => (
          <BlockerRow key={index} blocker={blocker} />
        ))}
      </DividedList>
      {hiddenCount > 0 && (
        <Text variant="caption">{t('reports.blocker.more', { count: hiddenCount })}</Text>
      )}
    </Card>
  );
}

/** Shows each cause that prevents sending a report. */
export function SendNotices({ blockers }: { blockers: ReportBlocker[] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { needsReauthentication } = useSession();
  return (
    <>
      {!isOnline && <Banner icon="wifi-off" message={t('reports.offline')} />}
      {isOnline && needsReauthentication && <ConnectionBanner />}
      {blockers.length > 0 && <BlockerCard blockers={blockers} />}
    </>
  );
}
