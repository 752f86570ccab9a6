import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius, space, TRANSITION_DURATION_MS } from '@/constants/tokens';

import { playHaptic } from './haptics';
import { type IconName, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './useColors';
import { useIsLargeText } from './useIsLargeText';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 26;
const THUMB_INSET = 3;

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  const thumbOffset = isOn ? TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET : 0;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: TRANSITION_DURATION_MS }) }],
  }));
  return (
    <Column
      width={TRACK_WIDTH}
      padding={THUMB_INSET}
      borderRadius="pill"
      backgroundColor={isOn ? 'successButtonEnd' : 'control'}
    >
      <Animated.View
        style={[
          {
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            borderRadius: radius.pill,
            backgroundColor: colors.onBrand,
          },
          slideStyle,
        ]}
      />
    </Column>
  );
}

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  /** Removes the vertical padding, for a row in a Card that has its own. */
  isCompact?: boolean;
}

/** The whole row is the switch, since the platform's own is too small a target for gloves. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled = false,
  isCompact = false,
}: SwitchRowProps) {
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeText();
  const caption = !!description && <Text variant="caption">{description}</Text>;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      style={{ paddingVertical: isCompact ? 0 : space.md, opacity: isDisabled ? 0.5 : 1 }}
    >
      <Row gap="md">
        {icon && !isNarrow && <IconTile name={icon} tone="neutral" />}
        <Column flex={1}>
          <Text variant={description || icon ? 'label' : 'body'}>{label}</Text>
          {!isLargeText && caption}
        </Column>
        <SwitchTrack isOn={value} />
      </Row>
      {isLargeText && caption}
    </Touchable>
  );
}
