import { styled, Text as TamaguiText } from '@tamagui/core';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/themes';
import type { fontFamily, fontSize } from '@/constants/tokens';

interface VariantStyle {
  size: keyof typeof fontSize;
  weight: keyof typeof fontFamily;
  color?: ColorName;
  isTabular?: boolean;
  /** Limits the system font scale for text that is already large or has a fixed box. */
  maxScale?: number;
}

const VARIANTS = {
  display: { size: 'display', weight: 'bold', isTabular: true, maxScale: 1.1 },
  brand: { size: 'brand', weight: 'bold', maxScale: 1.3 },
  title: { size: 'title', weight: 'bold', maxScale: 1.5 },
  figure: { size: 'title', weight: 'bold', isTabular: true, maxScale: 1.5 },
  value: { size: 'value', weight: 'bold', isTabular: true, maxScale: 1.4 },
  heading: { size: 'heading', weight: 'bold' },
  label: { size: 'body', weight: 'semibold' },
  body: { size: 'body', weight: 'regular' },
  note: { size: 'note', weight: 'medium' },
  caption: { size: 'caption', weight: 'medium', color: 'mutedText' },
  tab: { size: 'tab', weight: 'semibold', maxScale: 1 },
} satisfies Record<string, VariantStyle>;

const BaseText = styled(TamaguiText, { flexShrink: 1, minWidth: 0, maxWidth: '100%' });

interface TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  weight?: keyof typeof fontFamily;
  align?: 'left' | 'center' | 'right';
  flex?: number;
  numberOfLines?: number;
  maxScale?: number;
  role?: 'heading' | 'alert' | 'timer';
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color,
  weight,
  align = 'left',
  maxScale,
  ...props
}: TextProps) {
  const style: VariantStyle = VARIANTS[variant];
  return (
    <BaseText
      fontFamily={weight ?? style.weight}
      fontSize={style.size}
      lineHeight={style.size}
      color={color ?? style.color ?? 'text'}
      textAlign={align}
      maxFontSizeMultiplier={maxScale ?? style.maxScale ?? 2}
      aria-level={props.role === 'heading' ? 2 : undefined}
      fontVariant={style.isTabular ? ['tabular-nums'] : undefined}
      {...props}
    />
  );
}
