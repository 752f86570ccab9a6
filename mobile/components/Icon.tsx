import Feather from '@expo/vector-icons/Feather';

import { type ColorName, type Tone, tones } from '@/constants/themes';
import { size as sizes } from '@/constants/tokens';

import { Column } from './Layout';
import { useColors } from './useColors';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const colors = useColors();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'primary', size = sizes.tile }: IconTileProps) {
  return (
    <Column
      width={size}
      height={size}
      borderRadius={size * 0.3}
      alignItems="center"
      justifyContent="center"
      backgroundColor={tones[tone].background}
    >
      <Icon name={name} size={size / 2} color={tones[tone].foreground} />
    </Column>
  );
}
