import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { space } from '@/constants/tokens';

/**
 * Returns the props of a ScrollView that shrinks for the keyboard. They bring the focused input
 * back into view, since iOS scrolls to an input only at focus time, before the view has shrunk.
 */
export function useKeyboardScroll() {
  const ref = useRef<ScrollView>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = ref.current?.getNativeScrollRef();
      if (!scrollView) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollView,
        (_left, top, _width, height) => {
          const minOffset = top + height + space.lg - viewport.current.height;
          if (minOffset > viewport.current.offset) ref.current?.scrollTo({ y: minOffset });
        },
        // An input outside this scroll view cannot be measured against it, and needs no scrolling.
        () => undefined,
      );
    });
    return () => subscription.remove();
  }, []);

  const viewportHandlers: Pick<ScrollViewProps, 'onLayout' | 'onScroll'> = {
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
  };
  return { ref, scrollEventThrottle: 16, ...viewportHandlers };
}
