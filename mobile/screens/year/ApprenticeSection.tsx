import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { Column, Divider } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryErrorBanner } from '@/components/QueryErrorBanner';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TileRow } from '@/components/TileRow';
import { TRADES } from '@/constants/catalog';
import { useFormat } from '@/hooks/useFormat';
import { useApprenticeship } from '@/hooks/useYear';
import { APPRENTICE_PERIOD_HOURS, type ApprenticeProgress } from '@/lib/domain/apprenticeship';

import { ApprenticeSheet } from './ApprenticeSheet';

function ProgressCard({ progress, onEdit }: { progress: ApprenticeProgress; onEdit: () => void }) {
  const { t } = useTranslation();
  const { formatHours } = useFormat();
  const { periodNumber, periodCount, periodHours, remainingHours } = progress;
  const progressText = t('year.apprentice.progress', {
    hours: formatHours(periodHours),
    total: formatHours(APPRENTICE_PERIOD_HOURS),
  });

  function describeRemainingHours(): string {
    const hours = formatHours(remainingHours);
    if (remainingHours === 0) return t('year.apprentice.complete');
    if (periodNumber === periodCount) return t('year.apprentice.toEnd', { hours });
    return t('year.apprentice.toNextPeriod', { hours, number: periodNumber + 1 });
  }

  return (
    <Card>
      <SectionHeader
        isInCard
        title={t('year.apprentice.title')}
        action={{
          label: t('common.edit'),
          accessibilityLabel: t('year.apprentice.edit'),
          onPress: onEdit,
        }}
      />
      <ListRow
        isCompact
        icon="award"
        tone="success"
        title={t('year.apprentice.period', { number: periodNumber, total: periodCount })}
        subtitle={describeRemainingHours()}
      />
      <Column gap="xs">
        <ProgressBar
          label={progressText}
          total={APPRENTICE_PERIOD_HOURS}
          segments={[{ value: periodHours, color: 'success' }]}
        />
        <Text variant="caption" align="right">
          {progressText}
        </Text>
      </Column>
      <Divider />
      <TileRow minTileWidth={140}>
        <Figure
          label={t('year.apprentice.balance')}
          value={formatHours(progress.openingBalanceHours)}
        />
        <Figure label={t('year.apprentice.declared')} value={formatHours(progress.declaredHours)} />
      </TileRow>
      <Text variant="caption">{t('year.apprentice.note')}</Text>
    </Card>
  );
}

/** Today's progress, whatever year is shown. An occupation with no apprenticeship has no section. */
export function ApprenticeSection() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useApprenticeship();
  const { profile, progress } = query.data ?? {};
  const tradePeriodCount =
    TRADES.find(({ id }) => id === profile?.trade)?.apprenticePeriodCount ?? 0;
  const openSheet = () => setIsSheetOpen(true);
  if (!profile) return <QueryErrorBanner query={query} message={t('year.apprentice.loadFailed')} />;
  return (
    <>
      {progress && <ProgressCard progress={progress} onEdit={openSheet} />}
      {!progress && tradePeriodCount > 0 && (
        <ListCard>
          <ListRow
            icon="award"
            title={t('year.apprentice.invitation')}
            subtitle={t('year.apprentice.invitationHint')}
            onPress={openSheet}
          />
        </ListCard>
      )}
      <ApprenticeSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        profile={profile}
        tradePeriodCount={tradePeriodCount}
      />
    </>
  );
}
