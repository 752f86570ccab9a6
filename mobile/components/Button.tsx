import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/themes';
import { radius, shadow, size as sizes, space } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';

const VARIANTS = {
  primary: { foreground: 'onBrand', background: 'button' },
  success: { foreground: 'onBrand', background: 'successButtonStart' },
  danger: { foreground: 'onBrand', background: 'dangerButton' },
  muted: { foreground: 'text', background: 'mutedSurface' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  text: { foreground: 'primary', background: null },
  dangerText: { foreground: 'danger', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'punch';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when the visible text needs its context. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ButtonProps) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = VARIANTS[variant];
  const isPunch = size === 'punch';
  const hasLargeLabel = isPunch && foreground === 'onBrand';
  const borderRadius = isPunch ? radius.card : radius.button;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        { borderRadius, flexShrink: 1, opacity: isDisabled ? 0.45 : 1 },
        background && {
          backgroundColor: colors[background],
          minHeight: isPunch ? sizes.punchButton : sizes.button,
          paddingHorizontal: space.md,
          paddingVertical: space.sm,
        },
        variant === 'success' && { boxShadow: shadow.successButton },
      ]}
    >
      {variant === 'success' && (
        <LinearGradient
          colors={[colors.successButtonStart, colors.successButtonEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
      )}
      <Row position="relative" gap="sm" justifyContent="center">
        {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
        {icon && !isLoading && !isLargeText && (
          <Icon name={icon} size={hasLargeLabel ? 24 : 20} color={foreground} />
        )}
        <Text
          variant={hasLargeLabel ? 'title' : 'label'}
          weight={background ? 'bold' : 'semibold'}
          color={foreground}
          align="center"
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
