import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useFormat } from '@/hooks/useFormat';
import type { WeekEntry } from '@/hooks/useWeekLog';
import { getEntryHours } from '@/lib/domain/totals';

const STATE_PILLS = {
  local: { tone: 'warning', icon: 'smartphone' },
  rejected: { tone: 'danger', icon: 'x-circle' },
  conflict: { tone: 'danger', icon: 'alert-circle' },
  overlap: { tone: 'danger', icon: 'layers' },
} as const;

export function SyncedMark() {
  return <Icon name="check-circle" size={14} color="success" />;
}

export function WeekEntryRow({ entry, onPress }: { entry: WeekEntry; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatHours, formatTimeRange } = useFormat();
  const isLargeText = useIsLargeText();
  const { syncState, isDeleted, isOverlapping } = entry;
  const states = [syncState, ...(isOverlapping ? (['overlap'] as const) : [])];
  const hoursText = isDeleted ? null : formatHours(getEntryHours(entry));
  const overtimeText =
    entry.overtimeHours > 0 && !isDeleted
      ? t('week.overtime', { hours: formatHours(entry.overtimeHours) })
      : null;
  const times = formatTimeRange(entry.start, entry.end);
  const details = isDeleted
    ? t('week.deletedHere')
    : [times, ...(entry.km > 0 ? [formatDistance(entry.km)] : [])].join(' · ');
  const label = [formatDate(entry.date, 'long'), entry.siteName, details, hoursText, overtimeText]
    .concat(states.map((state) => t(`week.state.${state}`)))
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Column paddingVertical="md" gap="xxs">
        <Row columnGap="sm" alignItems="flex-start" flexDirection={isLargeText ? 'column' : 'row'}>
          <Text
            variant="label"
            flex={isLargeText ? undefined : 1}
            numberOfLines={isLargeText ? 4 : 2}
          >
            {entry.siteName}
          </Text>
          <Row gap="xs">
            {syncState === 'synced' && <SyncedMark />}
            <Text variant="label" weight="bold">
              {hoursText}
            </Text>
          </Row>
        </Row>
        <Row columnGap="sm" rowGap="xs" flexWrap="wrap" justifyContent="space-between">
          <Text variant="caption">{details}</Text>
          <Row gap="xs" flexWrap="wrap" flexShrink={1}>
            {!!overtimeText && <Pill tone="overtime" label={overtimeText} />}
            {states.map(
              (state) =>
                state !== 'synced' && (
                  <Pill key={state} {...STATE_PILLS[state]} label={t(`week.state.${state}`)} />
                ),
            )}
          </Row>
        </Row>
      </Column>
    </Touchable>
  );
}
