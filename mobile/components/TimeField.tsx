import { useContext, useState } from 'react';

import { useDateFormat } from '@/i18n/useDateFormat';

import { TimePickerContext } from './TimePickerContext';
import { ValueField, type ValueFieldProps } from './ValueField';

interface TimeFieldProps extends Pick<ValueFieldProps, 'label' | 'error' | 'hint' | 'isReadOnly'> {
  /** HH:mm */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const { formatTime } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  const context = useContext(TimePickerContext);
  if (!context) throw new Error('TimeField requires a TimePickerContext ancestor');
  return (
    <>
      <ValueField
        {...fieldProps}
        isFigure
        value={formatTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <context.TimePicker
          title={fieldProps.label}
          value={value}
          onCancel={() => setIsOpen(false)}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time);
          }}
        />
      )}
    </>
  );
}
