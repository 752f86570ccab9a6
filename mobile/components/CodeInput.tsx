import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from './FieldMessage';
import { Input } from './Input';
import { Column, Row } from './Layout';
import { Text } from './Text';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  /** Called when an edit leaves a full code. */
  onComplete?: (code: string) => void;
  error?: string;
}

/** Six boxes drawn under one invisible input, so that paste and autofill fill them all. */
export function CodeInput({ label, value, onChangeText, onComplete, error }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  function changeText(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete?.(code);
  }

  return (
    <Column gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => {
            const isActive = index === activeIndex;
            const borderColor = isActive ? 'primary' : 'mutedSurface';
            return (
              <Column
                key={index}
                flex={1}
                height={58}
                justifyContent="center"
                borderRadius="field"
                borderWidth={2}
                borderColor={error ? 'danger' : borderColor}
                backgroundColor={isActive ? 'primaryTint' : 'mutedSurface'}
              >
                <Text variant="figure" align="center">
                  {value[index]}
                </Text>
              </Column>
            );
          })}
        </Row>
        <Input
          aria-label={label}
          aria-invalid={!!error}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          // iOS sends no touches to a view whose opacity is 0.01 or less.
          style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }]}
        />
      </View>
      <FieldMessage error={error} />
    </Column>
  );
}
