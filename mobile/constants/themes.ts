const sharedColors = {
  button: '#C2410C',
  dangerButton: '#B91C1C',
  successButtonStart: '#166534',
  successButtonEnd: '#15803D',
  onBrand: '#FFFFFF',
  onBrandTint: 'rgba(255, 255, 255, 0.16)',
  onBrandFaint: 'rgba(255, 255, 255, 0.08)',
  mediaBackground: '#000000',
};

const light = {
  ...sharedColors,
  background: '#F4F6FB',
  surface: '#FFFFFF',
  mutedSurface: '#F1F5F9',
  border: '#E2E8F0',
  control: '#8391A7',
  scrim: 'rgba(15, 23, 42, 0.58)',
  text: '#0F172A',
  mutedText: '#566579',
  primary: '#C2410C',
  primaryTint: '#FFEDD5',
  regularHours: '#EA580C',
  overtimeHours: '#6D28D9',
  overtimeTint: '#EDE9FE',
  success: '#166534',
  successTint: '#DCFCE7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  headerStart: '#9A3412',
  headerMiddle: '#C2410C',
  headerEnd: '#EA580C',
};

const dark: typeof light = {
  ...sharedColors,
  background: '#0B1120',
  surface: '#172033',
  mutedSurface: '#222D43',
  border: '#2C3850',
  control: '#64748B',
  scrim: 'rgba(0, 0, 0, 0.66)',
  text: '#F1F5F9',
  mutedText: '#A3B0C2',
  primary: '#FB923C',
  primaryTint: '#43230F',
  regularHours: '#FB923C',
  overtimeHours: '#C4B5FD',
  overtimeTint: '#2E2359',
  success: '#86EFAC',
  successTint: '#12351F',
  danger: '#FCA5A5',
  dangerTint: '#451717',
  warning: '#FCD34D',
  warningTint: '#3D2C0B',
  headerStart: '#431407',
  headerMiddle: '#7C2D12',
  headerEnd: '#9A3412',
};

export const themes = { light, dark };

export type ColorName = keyof typeof light;

/** Foreground and background pairs that meet WCAG AA in both themes. */
export const tones = {
  neutral: { foreground: 'mutedText', background: 'mutedSurface' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  overtime: { foreground: 'overtimeHours', background: 'overtimeTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
