import type { ViewStyle } from 'react-native';

import { radius, size, space } from '@/constants/tokens';

import { useColors } from './useColors';

/** The box that text fields and value fields share. */
export function useFieldStyle(state: { isFocused?: boolean; hasError?: boolean }): ViewStyle {
  const colors = useColors();
  const activeBorderColor = state.isFocused ? colors.primary : colors.mutedSurface;
  return {
    minHeight: size.field,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: state.hasError ? colors.danger : activeBorderColor,
    backgroundColor: colors.mutedSurface,
  };
}
