import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  RefreshControl,
  type RefreshControlProps,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/tokens';

import { BrandGradient, HEADER_OVERLAP } from './BrandGradient';
import { Header, type HeaderProps } from './Header';
import { Column } from './Layout';
import { useColors } from './useColors';

export interface ScreenFrameProps extends HeaderProps {
  /** Extends the gradient behind the first child, which must then be opaque, such as a Card. */
  hasOverlap?: boolean;
  /** Pinned below the content and kept above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

interface ScrollProps {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollEventThrottle: number;
  keyboardShouldPersistTaps: 'handled';
  refreshControl?: ReactElement<RefreshControlProps>;
  contentContainerStyle: { paddingTop: number; paddingBottom: number; paddingHorizontal: number };
}

function useRefreshControl(onRefresh: ScreenFrameProps['onRefresh']) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const stopRefreshing = () => setIsRefreshing(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.mutedText}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        onRefresh().then(stopRefreshing, stopRefreshing);
      }}
    />
  );
}

/** The header, footer and scroll behaviour that Screen and ListScreen share. */
export function ScreenFrame({
  hasOverlap = false,
  footer,
  onRefresh,
  children,
  ...headerProps
}: ScreenFrameProps & { children: (scrollProps: ScrollProps, footerHeight: number) => ReactNode }) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  const overlap = hasOverlap ? HEADER_OVERLAP : 0;
  const scrollOffset = useSharedValue(0);
  // The overlap scrolls away with the first card, so that later text never lies on the gradient.
  const gradientStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(Math.max(scrollOffset.get(), 0), overlap) }],
  }));

  const scrollProps: ScrollProps = {
    onScroll: (event) => scrollOffset.set(event.nativeEvent.contentOffset.y),
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    refreshControl,
    contentContainerStyle: {
      paddingTop: hasOverlap ? 0 : space.lg,
      paddingBottom: space.lg + (footer ? 0 : bottomInset),
      paddingHorizontal: space.lg,
    },
  };

  return (
    <Column flex={1} backgroundColor="background">
      <View>
        <Animated.View style={[StyleSheet.absoluteFill, { bottom: -overlap }, gradientStyle]}>
          <BrandGradient />
        </Animated.View>
        <Header {...headerProps} />
      </View>
      {children(scrollProps, footer ? footerHeight : 0)}
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Column
            gap="sm"
            paddingTop="md"
            paddingBottom={space.md + bottomInset}
            paddingHorizontal="lg"
            backgroundColor="surface"
            borderTopWidth={1}
            borderColor="border"
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      )}
    </Column>
  );
}
