import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { size } from '@/constants/tokens';

import { Icon } from './Icon';
import { Input } from './Input';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ label, value, onChangeText, onSubmit }: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      gap="sm"
      paddingLeft={14}
      borderRadius="field"
      borderWidth={2}
      borderColor={isFocused ? 'primary' : 'border'}
      backgroundColor="surface"
    >
      <Icon name="search" color="mutedText" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        enterKeyHint="search"
        autoCorrect={false}
        style={{ minHeight: size.touchTarget }}
      />
      {value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={{ alignItems: 'center' }}
        >
          <Icon name="x-circle" color="mutedText" />
        </Touchable>
      )}
    </Row>
  );
}
