import { useState } from 'react';

import { type Option, OptionSheet } from './OptionSheet';
import { ValueField, type ValueFieldProps } from './ValueField';

interface SelectFieldProps<Value> extends Omit<ValueFieldProps, 'value' | 'onPress' | 'icon'> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  isSearchable?: boolean;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  isSearchable,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueField
        {...fieldProps}
        icon="chevron-down"
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        selected={value}
        onSelect={onChange}
        isSearchable={isSearchable}
      />
    </>
  );
}
