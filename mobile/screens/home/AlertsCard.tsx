import { useTranslation } from 'react-i18next';

import { AnimatedItem } from '@/components/AnimatedItem';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { useUnreadOfferCount } from '@/hooks/useOffers';
import { type OpenDifference, useOpenDifferences } from '@/hooks/useOpenDifferences';
import { openTab } from '@/navigation/navigationRef';
import { UnreadOffersRow } from '@/screens/jobs/UnreadOffersRow';

const SHOWN_DIFFERENCE_COUNT = 3;

function DifferenceRow({ difference, today }: { difference: OpenDifference; today: string }) {
  const { t } = useTranslation();
  const { formatHours, formatMonth, formatPeriod } = useFormat();
  const { period, employer, differenceHours } = difference;
  const isThisYear = period.slice(0, 4) === today.slice(0, 4);
  return (
    <ListRow
      icon="alert-triangle"
      tone="danger"
      title={t(differenceHours > 0 ? 'home.hoursMissing' : 'home.hoursInExcess', {
        hours: formatHours(Math.abs(differenceHours)),
        period: isThisYear ? formatMonth(period) : formatPeriod(period),
      })}
      subtitle={employer}
      onPress={() => openTab({ screen: 'Check', params: { period } })}
    />
  );
}

export function AlertsCard({ today, hasOverlap }: { today: string; hasOverlap: boolean }) {
  const { t } = useTranslation();
  const differences = useOpenDifferences();
  const unreadOfferCount = useUnreadOfferCount();
  const firstHidden = differences[SHOWN_DIFFERENCE_COUNT];
  if (!hasOverlap && differences.length === 0 && unreadOfferCount === 0) return null;
  return (
    <AnimatedItem>
      <ListCard isAnimated>
        {hasOverlap && (
          <ListRow
            icon="layers"
            tone="danger"
            title={t('home.overlap')}
            subtitle={t('home.overlapHint')}
            onPress={() => openTab({ screen: 'Week', params: { date: today } })}
          />
        )}
        {differences.slice(0, SHOWN_DIFFERENCE_COUNT).map((difference) => (
          <DifferenceRow
            key={`${difference.period} ${difference.employerKey}`}
            difference={difference}
            today={today}
          />
        ))}
        {firstHidden && (
          <ListRow
            icon="shield"
            tone="danger"
            title={t('home.moreDifferences', {
              count: differences.length - SHOWN_DIFFERENCE_COUNT,
            })}
            onPress={() => openTab({ screen: 'Check', params: { period: firstHidden.period } })}
          />
        )}
        {unreadOfferCount > 0 && <UnreadOffersRow />}
      </ListCard>
    </AnimatedItem>
  );
}
