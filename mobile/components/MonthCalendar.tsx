import { createContext, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar, type DateData, LocaleConfig } from 'react-native-calendars';

import { radius, space } from '@/constants/tokens';
import { capitalizeText, createDateFormatter } from '@/i18n/formatDates';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useLocale } from '@/i18n/useLocale';
import { getYear, isInRange, listWeekDates } from '@/lib/domain/dates';
import { shiftPeriod } from '@/lib/domain/periods';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

export interface CalendarBounds {
  today: string;
  minDate?: string;
  maxDate?: string;
  hasYearButtons?: boolean;
}

interface MonthCalendarProps extends CalendarBounds {
  startDate: string;
  endDate: string;
  onDayPress: (date: string) => void;
}

// The library memoizes its days and forwards no custom props to them.
const SelectionContext = createContext<MonthCalendarProps | null>(null);

const SAMPLE_WEEK = listWeekDates('2024-01-01');

function CalendarDay({ date }: { date?: DateData }) {
  const colors = useColors();
  const { formatDate } = useDateFormat();
  const selection = useContext(SelectionContext);
  if (!date || !selection) return null;
  const { dateString } = date;
  const { startDate, endDate, today, minDate = dateString, maxDate = dateString } = selection;
  const isDisabled = dateString < minDate || dateString > maxDate;
  const isSelected = isInRange(dateString, selection);
  const isEndpoint = dateString === startDate || dateString === endDate;
  const isToday = dateString === today;
  const restingColor = isToday || isSelected ? 'primary' : 'text';
  const restingBackground = isSelected ? colors.primaryTint : colors.surface;
  return (
    <Touchable
      aria-label={formatDate(dateString, 'longWithYear')}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => selection.onDayPress(dateString)}
      style={{
        minWidth: 0,
        alignSelf: 'stretch',
        borderRadius: isSelected && !isEndpoint ? 0 : radius.tile,
        backgroundColor: isEndpoint ? colors.button : restingBackground,
        opacity: isDisabled ? 0.35 : 1,
      }}
    >
      <Text
        align="center"
        maxScale={1.4}
        weight={isToday || isEndpoint ? 'bold' : 'medium'}
        color={isEndpoint ? 'onBrand' : restingColor}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

interface CalendarHeaderProps {
  month: { toString(pattern: string): string };
  addMonth: (monthCount: number) => void;
}

function CalendarHeader({ month, addMonth }: CalendarHeaderProps) {
  const { t } = useTranslation();
  const { formatMonth, formatWeekday } = useDateFormat();
  const period = month.toString('yyyy-MM');
  const { minDate, maxDate, hasYearButtons } = useContext(SelectionContext) ?? {};
  const isFirstMonth = !!minDate && period <= minDate.slice(0, 7);
  const isLastMonth = !!maxDate && period >= maxDate.slice(0, 7);
  const isLargeText = useIsLargeText();
  const monthName = formatMonth(period, hasYearButtons && !isLargeText ? 'short' : 'long');
  const title = (
    <Text variant="heading" align="center" maxScale={1.6}>
      {`${capitalizeText(monthName)} ${getYear(period)}`}
    </Text>
  );
  return (
    <Column gap="sm" paddingBottom="xs">
      {isLargeText && title}
      <Row gap="xs" paddingHorizontal="md">
        {hasYearButtons && (
          <IconButton
            tone="neutral"
            icon="chevrons-left"
            label={t('common.calendar.previousYear')}
            isDisabled={!!minDate && shiftPeriod(period, -12) < minDate.slice(0, 7)}
            onPress={() => addMonth(-12)}
          />
        )}
        <IconButton
          tone="neutral"
          icon="chevron-left"
          label={t('common.calendar.previousMonth')}
          isDisabled={isFirstMonth}
          onPress={() => addMonth(-1)}
        />
        <Column flex={1}>{!isLargeText && title}</Column>
        <IconButton
          tone="neutral"
          icon="chevron-right"
          label={t('common.calendar.nextMonth')}
          isDisabled={isLastMonth}
          onPress={() => addMonth(1)}
        />
        {hasYearButtons && (
          <IconButton
            tone="neutral"
            icon="chevrons-right"
            label={t('common.calendar.nextYear')}
            isDisabled={!!maxDate && shiftPeriod(period, 12) > maxDate.slice(0, 7)}
            onPress={() => addMonth(12)}
          />
        )}
      </Row>
      <Row aria-hidden>
        {SAMPLE_WEEK.map((date) => (
          <Text key={date} variant="caption" align="center" flex={1} maxScale={1.2}>
            {formatWeekday(date, 'short')}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

// The library announces each month change to screen readers with its own month names.
for (const locale of ['en', 'fr'] as const) {
  const { formatMonth } = createDateFormatter(locale);
  const monthNames = Array.from({ length: 12 }, (_, index) =>
    formatMonth(`2024-${String(index + 1).padStart(2, '0')}`),
  );
  LocaleConfig.locales[locale] = { ...LocaleConfig.locales[''], monthNames };
}

function setCalendarLocale(locale: string) {
  LocaleConfig.defaultLocale = locale;
}

/** One month, Monday first, with the days from `startDate` to `endDate` selected. */
export function MonthCalendar(props: MonthCalendarProps) {
  const locale = useLocale();
  useEffect(() => setCalendarLocale(locale), [locale]);
  return (
    <SelectionContext value={props}>
      <Calendar
        current={props.startDate}
        firstDay={1}
        hideExtraDays
        customHeader={CalendarHeader}
        dayComponent={CalendarDay}
        // The library reads its theme only once, so a colour would outlive a change of theme.
        theme={{ calendarBackground: 'transparent', weekVerticalMargin: 1 }}
        // Seven 48 px days need most of the sheet's padding on a small phone.
        style={{ marginHorizontal: -space.md, paddingLeft: 0, paddingRight: 0, minHeight: 378 }}
      />
    </SelectionContext>
  );
}
