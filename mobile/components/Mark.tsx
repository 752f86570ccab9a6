import Svg, { Path } from 'react-native-svg';

import { MARK_HEIGHT, MARK_PATH, MARK_WIDTH } from '@/constants/mark';
import type { ColorName } from '@/constants/themes';

import { useColors } from './useColors';

interface MarkProps {
  height: number;
  color?: ColorName;
}

export function Mark({ height, color = 'onBrand' }: MarkProps) {
  const colors = useColors();
  const width = (height * MARK_WIDTH) / MARK_HEIGHT;
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${MARK_WIDTH} ${MARK_HEIGHT}`} aria-hidden>
      <Path d={MARK_PATH} fill={colors[color]} />
    </Svg>
  );
}
