import { type Tone, tones } from '@/constants/themes';
import { space } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'warning', icon = 'alert-circle', action }: BannerProps) {
  const { foreground, background } = tones[tone];
  const isLargeText = useIsLargeText();
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      gap="md"
      paddingHorizontal={14}
      paddingVertical="md"
      borderRadius="button"
      backgroundColor={background}
    >
      {!isLargeText && <Icon name={icon} color={foreground} />}
      <Column flex={1}>
        <Text variant="note" color={foreground}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={{ marginTop: -space.sm, marginBottom: -space.md }}
          >
            <Row gap="xxs" paddingVertical="md">
              <Text variant="note" weight="bold" color={foreground}>
                {action.label}
              </Text>
              <Icon name="chevron-right" size={16} color={foreground} />
            </Row>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}
