import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearch } from '@/lib/domain/text';

import { DividedList } from './Card';
import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'toolbar'> {
  options: readonly Option<Value>[];
  /** An array makes the options checkboxes and keeps the sheet open after `onSelect`. */
  selected?: NoInfer<Value> | readonly NoInfer<Value>[] | null;
  onSelect: (value: NoInfer<Value>) => void;
  isSearchable?: boolean;
}

export function OptionSheet<Value extends string | number>({
  options,
  selected,
  onSelect,
  isSearchable = false,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  if (!sheetProps.isOpen && query !== '') setQuery('');
  const isMultiple = Array.isArray(selected);
  const visibleOptions = options.filter(({ label, description = '' }) =>
    matchesSearch(`${label} ${description}`, query),
  );

  function selectOption(value: Value) {
    if (!isMultiple) sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet
      {...sheetProps}
      toolbar={
        isSearchable && (
          <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
        )
      }
    >
      {children}
      <DividedList>
        {visibleOptions.map(({ value, ...option }) => (
          <OptionRow
            key={value}
            {...option}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isMultiple ? selected.includes(value) : selected === value}
            onPress={() => selectOption(value)}
          />
        ))}
      </DividedList>
      {query !== '' && visibleOptions.length === 0 && (
        <Text color="mutedText" align="center">
          {t('common.noMatches')}
        </Text>
      )}
    </Sheet>
  );
}
