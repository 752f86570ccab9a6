import { media, settings } from '@tamagui/config/v6-base';
import { createFont, createTamagui, createTokens } from '@tamagui/core';

import { themes } from './themes';
import { fontFamily, fontSize, lineHeight, radius, size, space } from './tokens';

function createInterFont(family: string) {
  return createFont({ family, size: fontSize, lineHeight });
}

export const tamaguiConfig = createTamagui({
  tokens: createTokens({ space, size, radius }),
  themes,
  // Android cannot select a weight within a family loaded at run time, so each weight is a font.
  fonts: {
    regular: createInterFont(fontFamily.regular),
    medium: createInterFont(fontFamily.medium),
    semibold: createInterFont(fontFamily.semibold),
    bold: createInterFont(fontFamily.bold),
  },
  media,
  settings: {
    ...settings,
    defaultFont: 'regular',
    onlyAllowShorthands: false,
    styleCompat: 'react-native',
    // The user's theme setting can differ from the system scheme, which these two options follow.
    fastSchemeChange: false,
    shouldAddPrefersColorThemes: false,
  },
});

type AppConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- module augmentation
  interface TamaguiCustomConfig extends AppConfig {}
}
