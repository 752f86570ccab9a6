import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

const MIN_REGULAR_WIDTH = 340;

/** True when a row's text needs the width of its decorative icon. */
export function useIsNarrowLayout(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width < MIN_REGULAR_WIDTH || isLargeText;
}
