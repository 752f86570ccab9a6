import type { ColorName } from '@/constants/themes';

import { Text } from './Text';
import { useIsNarrowLayout } from './useIsNarrowLayout';

/** The most characters that fit a narrow card at the display size, as in "1,796 h". */
const MAX_NARROW_DISPLAY_LENGTH = 7;

interface HeadlineFigureProps {
  value: string;
  label: string;
  color?: ColorName;
}

/** A card's main figure, centred above its label. */
export function HeadlineFigure({ value, label, color }: HeadlineFigureProps) {
  const isTooWide = useIsNarrowLayout() && value.length > MAX_NARROW_DISPLAY_LENGTH;
  return (
    <>
      <Text variant={isTooWide ? 'brand' : 'display'} maxScale={1.1} color={color} align="center">
        {value}
      </Text>
      <Text variant="label" align="center">
        {label}
      </Text>
    </>
  );
}
