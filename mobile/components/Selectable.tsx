import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { radius } from '@/constants/tokens';

import { playHaptic } from './haptics';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface SelectableProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style: ViewStyle;
  children: ReactNode;
}

/** The box that chips and radio cards share: muted, or tinted and outlined when selected. */
export function Selectable({
  role,
  isSelected,
  onPress,
  isDisabled = false,
  accessibilityLabel,
  style,
  children,
}: SelectableProps) {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={{
        borderRadius: radius.field,
        borderWidth: 2,
        borderColor: isSelected ? colors.primary : colors.mutedSurface,
        backgroundColor: isSelected ? colors.primaryTint : colors.mutedSurface,
        opacity: isDisabled ? 0.5 : 1,
        ...style,
      }}
    >
      {children}
    </Touchable>
  );
}
