import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { AnimatedItem } from '@/components/AnimatedItem';
import { ListCard } from '@/components/Card';
import { DateSheet } from '@/components/DateSheet';
import { Row } from '@/components/Layout';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDateRestriction } from '@/hooks/useEntryEditing';
import { useFormat } from '@/hooks/useFormat';
import { useRefresh } from '@/hooks/useSyncStatus';
import { useToday } from '@/hooks/useToday';
import { useWeekLog, type WeekEntry } from '@/hooks/useWeekLog';
import {
  getWeekRange,
  getYear,
  getYearRange,
  isInRange,
  listWeekDates,
  shiftDate,
} from '@/lib/domain/dates';
import type { Totals } from '@/lib/domain/totals';
import type { TabScreenProps } from '@/navigation/routes';
import { ConflictSheet } from '@/screens/sync/ConflictSheet';

import { DayRow } from './DayRow';
import { SyncedMark } from './WeekEntryRow';
import { WeekNotices } from './WeekNotices';

function useTotalsText(totals: Totals | undefined): string | undefined {
  const { formatDistance, formatHours, formatMoney } = useFormat();
  if (!totals) return undefined;
  const expenseTexts = totals.expenseCents > 0 ? [formatMoney(totals.expenseCents)] : [];
  return [formatHours(totals.hours), formatDistance(totals.km), ...expenseTexts].join(' · ');
}

export function WeekScreen({ navigation, route }: TabScreenProps<'Week'>) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const today = useToday();
  const refresh = useRefresh();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [conflictId, setConflictId] = useState<string | null>(null);
  const selectedDate = route.params?.date ?? today;
  const range = getWeekRange(selectedDate);
  const query = useWeekLog(range);
  const totalsText = useTotalsText(query.data?.totals);
  // Sunday decides, since only the end of the week that spans New Year may be editable.
  const restriction = useDateRestriction(range.endDate);

  const isThisWeek = isInRange(today, range);
  const isThisYear = getYear(range.startDate) === getYear(today);
  const lastEntryDate = query.data?.lastEntryDate ?? today;
  const lastDate = getWeekRange(lastEntryDate > today ? lastEntryDate : today).endDate;
  const pastCaption = isInRange(shiftDate(today, -7), range) ? 'week.lastWeek' : 'week.chooseDate';

  /** This week is stored as no date, so that it follows midnight. */
  function showDate(date: string) {
    navigation.setParams({ date: isInRange(date, getWeekRange(today)) ? undefined : date });
  }

  function addEntry() {
    const yearStartDate = getYearRange(getYear(today)).startDate;
    const pastDate = selectedDate < yearStartDate ? yearStartDate : selectedDate;
    navigation.navigate('EntryEditor', { date: isThisWeek ? today : pastDate });
  }

  function openEntry({ id, syncState }: WeekEntry) {
    if (syncState === 'conflict') setConflictId(id);
    else navigation.navigate('EntryEditor', { entryId: id });
  }

  const thisWeekAction = {
    icon: 'chevrons-right',
    label: t('week.backToThisWeek'),
    onPress: () => showDate(today),
  } as const;

  return (
    <Screen
      leading="menu"
      title={t('navigation.week')}
      subtitle={totalsText}
      onRefresh={refresh}
      actions={[
        ...(isThisWeek ? [] : [thisWeekAction]),
        { icon: 'plus', label: t('week.addHours'), isDisabled: !!restriction, onPress: addEntry },
      ]}
      stepper={{
        label: formatDateRange(
          range.startDate,
          range.endDate,
          isThisYear ? 'medium' : 'shortWithYear',
        ),
        caption: t(isThisWeek ? 'week.thisWeek' : pastCaption),
        onLabelPress: () => setIsPickingDate(true),
        previousLabel: t('week.previous'),
        nextLabel: t('week.next'),
        onPrevious: () => showDate(shiftDate(range.startDate, -7)),
        onNext: () => showDate(shiftDate(range.startDate, 7)),
        isNextDisabled: range.endDate >= lastDate,
      }}
    >
      <WeekNotices
        restriction={restriction}
        hasOverlap={query.data?.entries.some((entry) => entry.isOverlapping) ?? false}
      />
      <QueryState query={query} skeletonRowCount={7}>
        {({ range: loadedRange, entries }) => (
          <LayoutAnimationConfig key={loadedRange.startDate} skipEntering>
            <AnimatedItem>
              <ListCard isAnimated>
                {listWeekDates(loadedRange.startDate).map((date) => (
                  <DayRow
                    key={date}
                    date={date}
                    isToday={date === today}
                    entries={entries.filter((entry) => entry.date === date)}
                    onAdd={() => navigation.navigate('EntryEditor', { date })}
                    onOpen={openEntry}
                  />
                ))}
              </ListCard>
            </AnimatedItem>
          </LayoutAnimationConfig>
        )}
      </QueryState>
      {query.data?.entries.some(({ syncState }) => syncState === 'synced') && (
        <Row gap="xs" justifyContent="center">
          <SyncedMark />
          <Text variant="caption">{t('week.state.synced')}</Text>
        </Row>
      )}
      <DateSheet
        isOpen={isPickingDate}
        onClose={() => setIsPickingDate(false)}
        title={t('week.chooseDate')}
        value={selectedDate}
        today={today}
        maxDate={lastDate}
        onSelect={showDate}
      />
      <ConflictSheet entryId={conflictId} onClose={() => setConflictId(null)} />
    </Screen>
  );
}
