import { type Tone, tones } from '@/constants/themes';
import { radius, size as sizes } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

const TONES = { ...tones, header: { foreground: 'onBrand', background: 'onBrandTint' } } as const;

interface CountBadgeProps {
  count: number;
  isOnHeader?: boolean;
}

/** Sits on its parent's top right corner. The parent's label must state the count. */
export function CountBadge({ count, isOnHeader = false }: CountBadgeProps) {
  if (count === 0) return null;
  return (
    <Column
      aria-hidden
      position="absolute"
      top={-4}
      right={-4}
      minWidth={20}
      paddingHorizontal="xs"
      paddingVertical="xxs"
      borderRadius="pill"
      backgroundColor={isOnHeader ? 'onBrand' : 'dangerButton'}
    >
      <Text
        variant="tab"
        weight="bold"
        align="center"
        color={isOnHeader ? 'dangerButton' : 'onBrand'}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </Column>
  );
}

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone | 'header';
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  size = sizes.touchTarget,
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        borderRadius: radius.field,
        backgroundColor: colors[background],
        opacity: isDisabled ? 0.4 : 1,
      }}
    >
      <Icon name={icon} size={22} color={foreground} />
      <CountBadge count={badgeCount} isOnHeader={tone === 'header'} />
    </Touchable>
  );
}
