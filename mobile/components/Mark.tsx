import { Image } from 'react-native';

import markImage from '@/assets/mark.png';
import type { ColorName } from '@/constants/themes';

import { useColors } from './useColors';

interface MarkProps {
  height: number;
  color?: ColorName;
}

export function Mark({ height, color = 'onBrand' }: MarkProps) {
  const colors = useColors();
  const style = { width: height / 2, height };
  return <Image aria-hidden source={markImage} tintColor={colors[color]} style={style} />;
}
