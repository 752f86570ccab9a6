import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { AnimatedCard, DividedList } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { type ReviewedEntry, useAutomaticHoursActions } from '@/hooks/useAutomaticHours';
import { useFormat } from '@/hooks/useFormat';
import { capitalizeText } from '@/i18n/formatDates';
import { MINUTE_MS, toLocalTime } from '@/lib/domain/dates';
import { getDurationMs } from '@/lib/domain/geofence/intervals';
import { getEntryHours, sumBy } from '@/lib/domain/totals';

const MAX_ROW_COUNT = 7;

function ReviewRow({ entry, breaks }: ReviewedEntry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatHours, formatMinutes, formatTimeRange } = useFormat();

  function describeBreak(): string {
    if (entry.breakMin === 0) return t('automaticHours.review.noBreak');
    const duration = formatMinutes(entry.breakMin);
    // The intervals no longer explain a break that was edited or extended.
    if (Math.round(sumBy(breaks, getDurationMs) / MINUTE_MS) !== entry.breakMin) {
      return t('automaticHours.review.breakTotal', { duration });
    }
    const ranges = breaks.map(({ startMs, endMs }) =>
      formatTimeRange(toLocalTime(new Date(startMs)), toLocalTime(new Date(endMs))),
    );
    return t('automaticHours.review.breakTimes', { duration, times: ranges.join(', ') });
  }

  return (
    <ListRow
      title={capitalizeText(formatDate(entry.date, 'long'))}
      subtitle={`${entry.siteName} · ${formatTimeRange(entry.start, entry.end)}\n${describeBreak()}`}
      trailing={<Text variant="value">{formatHours(getEntryHours(entry))}</Text>}
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
    />
  );
}

export function ReviewCard({ reviewedEntries }: { reviewedEntries: ReviewedEntry[] }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { confirmEntries } = useAutomaticHoursActions();
  const shownEntries = reviewedEntries.slice(0, MAX_ROW_COUNT);

  function confirmShownEntries() {
    confirmEntries(shownEntries.map(({ entry }) => entry.id)).then(
      () => toast.showSuccess(t('automaticHours.review.confirmed')),
      toast.showError,
    );
  }

  return (
    <AnimatedCard>
      <Column gap="xs">
        <ListRow
          isCompact
          icon="zap"
          tone="success"
          title={t('automaticHours.review.heading')}
          subtitle={t('automaticHours.review.hint')}
        />
        <DividedList>
          {shownEntries.map((reviewedEntry) => (
            <ReviewRow key={reviewedEntry.entry.id} {...reviewedEntry} />
          ))}
        </DividedList>
      </Column>
      <Button
        variant="tinted"
        icon="check"
        label={t('automaticHours.review.confirm', { count: shownEntries.length })}
        onPress={confirmShownEntries}
      />
    </AnimatedCard>
  );
}
