import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { useIsDarkTheme } from '@/components/useColors';
import { useLocale } from '@/i18n/useLocale';
import { toLocalTime } from '@/lib/domain/dates';

import { TimeDialog } from './TimeDialog';
import type { TimePickerProps } from './types';

// The wheel takes its hour cycle from the locale. These two use the app's 24-hour clock.
const WHEEL_LOCALES = { en: 'en-GB', fr: 'fr-CA' };

/** The date is one without a clock change, so that every time of day can be chosen. */
function toPickerDate(time: string): Date {
  return parseISO(`2020-01-15T${time}`);
}

function IosTimePicker({ title, value, onConfirm, onCancel }: TimePickerProps) {
  const [date, setDate] = useState(() => toPickerDate(value));
  const isDark = useIsDarkTheme();
  const locale = useLocale();
  return (
    <TimeDialog title={title} onConfirm={() => onConfirm(toLocalTime(date))} onCancel={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={date}
        locale={WHEEL_LOCALES[locale]}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </TimeDialog>
  );
}

/** Opens the dialog once: the library's component resets it whenever a callback prop changes. */
function AndroidTimePicker({ value, onConfirm, onCancel }: TimePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(toLocalTime(date)));
  const cancelSelection = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: toPickerDate(value),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [value]);
  return null;
}

export const TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
