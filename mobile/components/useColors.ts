import { useThemeName } from '@tamagui/core';

import { themes } from '@/constants/themes';

export function useIsDarkTheme(): boolean {
  return useThemeName() === 'dark';
}

/** Returns colour values for components that do not accept Tamagui tokens. */
export function useColors() {
  return useIsDarkTheme() ? themes.dark : themes.light;
}
