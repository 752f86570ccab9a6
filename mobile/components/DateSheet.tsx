import { type CalendarBounds, MonthCalendar } from './MonthCalendar';
import { Sheet, type SheetProps } from './Sheet';

interface DateSheetProps extends CalendarBounds, Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  /** yyyy-MM-dd */
  value: string;
  onSelect: (date: string) => void;
}

export function DateSheet({ isOpen, onClose, title, value, onSelect, ...bounds }: DateSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <MonthCalendar
        {...bounds}
        startDate={value}
        endDate={value}
        onDayPress={(date) => {
          onClose();
          onSelect(date);
        }}
      />
    </Sheet>
  );
}
