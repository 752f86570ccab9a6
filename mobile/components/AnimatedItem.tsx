import type { ReactNode } from 'react';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/constants/tokens';

const ENTERING_ANIMATION = FadeIn.duration(TRANSITION_DURATION_MS);
const LAYOUT_ANIMATION = LinearTransition.duration(TRANSITION_DURATION_MS);

/**
 * Fades in when added, and slides when a sibling is added or removed. Reanimated skips both under
 * reduced motion. An exit animation would keep the unmounted ancestors on screen until it ends.
 */
export function AnimatedItem({ children }: { children: ReactNode }) {
  return (
    <Animated.View entering={ENTERING_ANIMATION} layout={LAYOUT_ANIMATION}>
      {children}
    </Animated.View>
  );
}
