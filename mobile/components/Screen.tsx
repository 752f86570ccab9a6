import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { space } from '@/constants/tokens';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

export function Screen({ children, ...frameProps }: ScreenFrameProps & { children?: ReactNode }) {
  return (
    <ScreenFrame {...frameProps}>
      {({ contentContainerStyle, ...scrollProps }, footerHeight) => (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={footerHeight + space.xxl}
          contentContainerStyle={{ ...contentContainerStyle, flexGrow: 1, gap: space.md }}
        >
          <LayoutAnimationConfig skipEntering>{children}</LayoutAnimationConfig>
        </KeyboardAwareScrollView>
      )}
    </ScreenFrame>
  );
}
