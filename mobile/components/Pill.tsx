import { type Tone, tones } from '@/constants/themes';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { foreground, background } = tones[tone];
  return (
    <Row
      gap="xs"
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical={3}
      borderRadius="tile"
      backgroundColor={background}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground} maxScale={1.5}>
        {label}
      </Text>
    </Row>
  );
}
