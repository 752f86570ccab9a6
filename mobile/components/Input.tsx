import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { fontFamily, fontSize } from '@/constants/tokens';

import { useColors, useIsDarkTheme } from './useColors';

/** A single line cannot wrap. At this scale, a 16-character name fits a 320 px screen. */
export const SINGLE_LINE_MAX_SCALE = 1.7;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput with no box. The enclosing field shows the focus. */
export function Input({ style, ...props }: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.primary}
      keyboardAppearance={useIsDarkTheme() ? 'dark' : 'light'}
      maxFontSizeMultiplier={props.multiline ? 2 : SINGLE_LINE_MAX_SCALE}
      style={[
        { flex: 1, minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
        { fontFamily: fontFamily.regular, fontSize: fontSize.body, color: colors.text },
        style,
      ]}
      {...props}
    />
  );
}
