import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { space } from '@/constants/tokens';

import { useKeyboardScroll } from './useKeyboardScroll';

const VIEWPORT_HEIGHT = 200;
const INPUT_HEIGHT = 60;

/** Returns the scroll view's `scrollTo` mock. */
function showKeyboard({ inputTop, scrollOffset }) {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, INPUT_HEIGHT),
  });
  const scrollTo = jest.fn();
  const props = renderHook(useKeyboardScroll).result.current;
  props.ref.current = { scrollTo, getNativeScrollRef: () => ({}) };
  props.onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  props.onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  const [, handleKeyboardShown] = addListener.mock.lastCall;
  handleKeyboardShown();
  return scrollTo;
}

afterEach(() => jest.restoreAllMocks());

test('scrolls to a focused input below the viewport', () => {
  expect(showKeyboard({ inputTop: 400, scrollOffset: 0 })).toHaveBeenCalledWith({
    y: 400 + INPUT_HEIGHT + space.lg - VIEWPORT_HEIGHT,
  });
});

test('does not scroll when the focused input is visible', () => {
  expect(showKeyboard({ inputTop: 400, scrollOffset: 380 })).not.toHaveBeenCalled();
});
