import { useTranslation } from 'react-i18next';

import { DividedList } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useDateRestriction } from '@/hooks/useEntryEditing';
import { useFormat } from '@/hooks/useFormat';
import type { WeekEntry } from '@/hooks/useWeekLog';

import { WeekEntryRow } from './WeekEntryRow';

interface DayRowProps {
  date: string;
  isToday: boolean;
  entries: WeekEntry[];
  onAdd: () => void;
  onOpen: (entry: WeekEntry) => void;
}

export function DayRow({ date, isToday, entries, onAdd, onOpen }: DayRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormat();
  const isEditable = useDateRestriction(date) === null;
  const isLargeText = useIsLargeText();
  const color = isToday ? 'primary' : undefined;
  return (
    <Row columnGap="md" alignItems="flex-start" flexWrap={isLargeText ? 'wrap' : 'nowrap'}>
      <Column
        flexDirection={isLargeText ? 'row' : 'column'}
        columnGap="sm"
        minWidth={isLargeText ? '100%' : 40}
        paddingTop={11}
        alignItems="center"
      >
        <Text variant="caption" color={color}>
          {formatWeekday(date, 'short')}
        </Text>
        <Text variant="value" color={color}>
          {Number(date.slice(8))}
        </Text>
      </Column>
      <Column flex={1} minWidth={isLargeText ? '100%' : 0}>
        {entries.length === 0 && (
          <Row gap="md" minHeight={64}>
            <Text variant="caption" flex={1}>
              {t('week.noHours')}
            </Text>
            {isEditable && (
              <IconButton
                icon="plus"
                label={t('week.addHoursOn', { date: formatDate(date, 'long') })}
                onPress={onAdd}
              />
            )}
          </Row>
        )}
        <DividedList isAnimated>
          {entries.map((entry) => (
            <WeekEntryRow key={entry.id} entry={entry} onPress={() => onOpen(entry)} />
          ))}
        </DividedList>
      </Column>
    </Row>
  );
}
