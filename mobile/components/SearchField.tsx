import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { size } from '@/constants/tokens';

import { Icon } from './Icon';
import { Input } from './Input';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface SearchFieldProps {
  /** Also the placeholder, except with large text, at which it would be clipped. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ label, value, onChangeText, onSubmit }: SearchFieldProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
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
        placeholder={isLargeText ? t('common.search') : label}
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
