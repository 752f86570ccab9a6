export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { bar: 6, tile: 12, field: 14, button: 16, card: 20, header: 28, pill: 999 };

export const size = { tile: 40, touchTarget: 48, button: 54, field: 62, punchButton: 76 };

export const fontSize = {
  display: 48,
  brand: 38,
  title: 22,
  value: 20,
  heading: 17,
  body: 16,
  note: 14,
  caption: 13,
  tab: 12,
};

export const lineHeight: typeof fontSize = {
  display: 56,
  brand: 46,
  title: 28,
  value: 24,
  heading: 22,
  body: 22,
  note: 20,
  caption: 18,
  tab: 16,
};

export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const shadow = {
  card: '0 2px 8px rgba(15, 23, 42, 0.06)',
  raised: '0 8px 24px rgba(15, 23, 42, 0.24)',
  successButton: '0 6px 14px rgba(21, 128, 61, 0.3)',
};

export const TRANSITION_DURATION_MS = 200;
