import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/i18n/useDateFormat';
import type { DateRange } from '@/lib/domain/dates';

import { Button } from './Button';
import { type CalendarBounds, MonthCalendar } from './MonthCalendar';
import { Sheet, type SheetProps } from './Sheet';

interface DateRangeSheetProps
  extends CalendarBounds, Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  value: DateRange;
  onSelect: (range: DateRange) => void;
}

export function DateRangeSheet({
  isOpen,
  onClose,
  title,
  value,
  onSelect,
  ...bounds
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useDateFormat();
  const [draft, setDraft] = useState<(DateRange & { isComplete: boolean }) | null>(null);
  if (!isOpen && draft) setDraft(null);
  const { startDate, endDate } = draft ?? value;
  const isChoosingEnd = draft !== null && !draft.isComplete;

  function selectDay(date: string) {
    if (!isChoosingEnd) setDraft({ startDate: date, endDate: date, isComplete: false });
    else if (date < startDate) setDraft({ startDate: date, endDate, isComplete: true });
    else setDraft({ startDate, endDate: date, isComplete: true });
  }

  function confirmRange() {
    onClose();
    onSelect({ startDate, endDate });
  }

  const instruction = t(
    isChoosingEnd ? 'common.calendar.chooseEnd' : 'common.calendar.chooseStart',
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      subtitle={
        draft?.isComplete ? formatDateRange(startDate, endDate, 'mediumWithYear') : instruction
      }
      footer={<Button label={t('common.calendar.confirmRange')} onPress={confirmRange} />}
    >
      <MonthCalendar {...bounds} startDate={startDate} endDate={endDate} onDayPress={selectDay} />
    </Sheet>
  );
}
