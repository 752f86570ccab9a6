import { useState } from 'react';
import { type TextInputProps, View } from 'react-native';

import { lineHeight, size, space } from '@/constants/tokens';

import { FieldMessage } from './FieldMessage';
import { Input, type InputProps, SINGLE_LINE_MAX_SCALE } from './Input';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useFieldStyle } from './useFieldStyle';

const KEYPADS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends Omit<InputProps, 'style' | 'editable'> {
  label: string;
  keypad?: keyof typeof KEYPADS;
  suffix?: string;
  hint?: string;
  error?: string;
  isReadOnly?: boolean;
}

// The input extends under the label and the padding, so that a tap anywhere in the box focuses it.
const LABEL_OVERLAP = lineHeight.caption + space.sm;

export function TextField({
  label,
  keypad = 'text',
  suffix,
  hint,
  error,
  isReadOnly = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const fieldStyle = useFieldStyle({ isFocused, hasError: !!error });
  return (
    <Column gap="xs">
      <View style={[fieldStyle, { paddingBottom: 0 }]}>
        <Column aria-hidden pointerEvents="none">
          <Text variant="caption">{label}</Text>
        </Column>
        <Row gap="xs" alignItems="flex-end">
          <Input
            aria-label={suffix ? `${label} (${suffix})` : label}
            aria-invalid={!!error}
            accessibilityHint={error ?? hint}
            readOnly={isReadOnly}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={{
              minHeight: inputProps.multiline ? 104 : size.field - space.xs,
              maxHeight: 220,
              marginTop: -LABEL_OVERLAP,
              paddingTop: LABEL_OVERLAP + space.xxs,
              paddingBottom: space.sm,
            }}
            {...KEYPADS[keypad]}
            {...inputProps}
          />
          {!!suffix && (
            <Column aria-hidden paddingBottom="sm">
              <Text color="mutedText" maxScale={SINGLE_LINE_MAX_SCALE}>
                {suffix}
              </Text>
            </Column>
          )}
        </Row>
      </View>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}
