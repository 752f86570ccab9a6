import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewStyle } from 'react-native';

import { radius } from '@/constants/tokens';

import { Column } from './Layout';
import { useColors } from './useColors';

/** How far the gradient extends behind the first card of a screen. */
export const HEADER_OVERLAP = 46;

const GRADIENT_STYLE: ViewStyle = {
  borderBottomLeftRadius: radius.header,
  borderBottomRightRadius: radius.header,
  overflow: 'hidden',
  pointerEvents: 'none',
};

/** Fills its parent with the header gradient and its two circles. */
export function BrandGradient({ style }: { style?: ViewStyle }) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerMiddle, colors.headerEnd]}
      locations={[0, 0.6, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, GRADIENT_STYLE, style]}
    >
      <Column
        position="absolute"
        top={-50}
        right={-40}
        width={170}
        height={170}
        borderRadius="pill"
        backgroundColor="onBrandFaint"
      />
      <Column
        position="absolute"
        top={-86}
        right={-80}
        width={254}
        height={254}
        borderRadius="pill"
        borderWidth={1.5}
        borderColor="onBrandTint"
      />
    </LinearGradient>
  );
}
