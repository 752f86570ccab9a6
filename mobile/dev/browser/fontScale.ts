import { Dimensions } from 'react-native';

let currentFontScale = 1;

/** Makes `useWindowDimensions` report the value of `setFontScale`. A browser always reports 1. */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = currentFontScale;
  });
}

/** Changes the layouts that depend on the font scale, but not the size of the text. */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  visualViewport?.dispatchEvent(new Event('resize'));
}
