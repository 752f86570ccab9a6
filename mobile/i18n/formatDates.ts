import { format } from 'date-fns/format';
import { enCA } from 'date-fns/locale/en-CA';
import { frCA } from 'date-fns/locale/fr-CA';
import { parseISO } from 'date-fns/parseISO';

import type { Locale } from '@/lib/api/generated';

const PATTERNS = {
  en: {
    short: 'MMM d',
    shortWithYear: 'MMM d, yyyy',
    medium: 'MMMM d',
    mediumWithYear: 'MMMM d, yyyy',
    long: 'EEEE, MMMM d',
    longWithYear: 'EEEE, MMMM d, yyyy',
  },
  fr: {
    short: 'd MMM',
    shortWithYear: 'd MMM yyyy',
    medium: 'd MMMM',
    mediumWithYear: 'd MMMM yyyy',
    long: 'EEEE d MMMM',
    longWithYear: 'EEEE d MMMM yyyy',
  },
};

type DateStyle = keyof typeof PATTERNS.en;
type RangeStyle = Exclude<DateStyle, 'long' | 'longWithYear'>;
type NameWidth = 'long' | 'short' | 'narrow';

const SPACE_BETWEEN_DAY_AND_MONTH = /(M(?= d)|d(?= M)) /;
const WEEKDAY_PATTERNS = { long: 'EEEE', short: 'EEE', narrow: 'EEEEE' };
const MONTH_PATTERNS = { long: 'MMMM', short: 'MMM', narrow: 'MMMMM' };
const STYLES_WITH_YEAR = { short: 'shortWithYear', medium: 'mediumWithYear' } as const;

/** French weekday and month names are lower case except at the start of a title or sentence. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Dates are yyyy-MM-dd, periods yyyy-MM, times HH:mm; instants are shown in local time. */
export function createDateFormatter(locale: Locale) {
  const isFrench = locale === 'fr';

  function applyPattern(isoDate: string, pattern: string): string {
    const date = parseISO(isoDate);
    const isOrdinalDay = isFrench && date.getDate() === 1;
    const unbroken = pattern.replace(SPACE_BETWEEN_DAY_AND_MONTH, '$1\u00A0');
    return format(date, isOrdinalDay ? unbroken.replace('d', "d'er'") : unbroken, {
      locale: isFrench ? frCA : enCA,
    });
  }

  function formatDate(date: string, style: DateStyle = 'medium'): string {
    return applyPattern(date, PATTERNS[locale][style]);
  }

  /** A range that spans two years always shows both. */
  function formatDateRange(startDate: string, endDate: string, style: RangeStyle = 'short') {
    if (startDate === endDate) return formatDate(startDate, style);
    const baseStyle = style.startsWith('short') ? 'short' : 'medium';
    if (startDate.slice(0, 4) !== endDate.slice(0, 4)) {
      const fullStyle = STYLES_WITH_YEAR[baseStyle];
      return `${formatDate(startDate, fullStyle)} – ${formatDate(endDate, fullStyle)}`;
    }
    if (startDate.slice(0, 7) !== endDate.slice(0, 7)) {
      return `${formatDate(startDate, baseStyle)} – ${formatDate(endDate, style)}`;
    }
    if (isFrench) return `${applyPattern(startDate, 'd')} – ${formatDate(endDate, style)}`;
    const endPattern = style === baseStyle ? 'd' : 'd, yyyy';
    return `${formatDate(startDate, baseStyle)} – ${applyPattern(endDate, endPattern)}`;
  }

  function formatWeekday(date: string, width: NameWidth = 'long'): string {
    return applyPattern(date, WEEKDAY_PATTERNS[width]).replace('.', '');
  }

  function formatMonth(period: string, width: NameWidth = 'long'): string {
    return applyPattern(period, MONTH_PATTERNS[width]);
  }

  function formatPeriod(period: string): string {
    return applyPattern(period, 'MMMM yyyy');
  }

  function formatTime(time: string): string {
    if (!isFrench) return time;
    const hourText = `${Number(time.slice(0, 2))}\u00A0h`;
    return time.endsWith(':00') ? hourText : `${hourText}\u00A0${time.slice(3)}`;
  }

  function formatTimeRange(startTime: string, endTime: string): string {
    return `${formatTime(startTime)} – ${formatTime(endTime)}`;
  }

  function formatInstantTime(instant: string | Date): string {
    return formatTime(format(instant, 'HH:mm'));
  }

  function formatInstant(instant: string | Date, style: DateStyle = 'medium'): string {
    const dateText = formatDate(format(instant, 'yyyy-MM-dd'), style);
    return `${dateText} ${isFrench ? 'à' : 'at'} ${formatInstantTime(instant)}`;
  }

  return {
    formatDate,
    formatDateRange,
    formatWeekday,
    formatMonth,
    formatPeriod,
    formatTime,
    formatTimeRange,
    formatInstantTime,
    formatInstant,
  };
}
