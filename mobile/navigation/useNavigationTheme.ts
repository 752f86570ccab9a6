import type { Theme } from '@react-navigation/native';

import { useColors, useIsDarkTheme } from '@/components/useColors';
import { fontFamily } from '@/constants/tokens';

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: fontFamily.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamily.medium, fontWeight: 'normal' },
  bold: { fontFamily: fontFamily.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamily.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const { primary, background, surface, text, border, danger } = useColors();
  return {
    dark: useIsDarkTheme(),
    colors: { primary, background, card: surface, text, border, notification: danger },
    fonts: FONTS,
  };
}
