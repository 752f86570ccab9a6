import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;
const LARGE_FONT_SCALE = 1.5;

/** True when a row's text needs the width of its decorative icon. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || fontScale >= LARGE_FONT_SCALE;
}
