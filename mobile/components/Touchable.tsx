import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { size } from '@/constants/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

const BASE_STYLE: ViewStyle = {
  minWidth: size.touchTarget,
  minHeight: size.touchTarget,
  justifyContent: 'center',
};

/** The base of every control: a role, the minimum touch target and press feedback. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [BASE_STYLE, style, pressed && { opacity: 0.65 }]}
      {...props}
    />
  );
}
