import { type Tone, tones } from '@/constants/themes';

import { Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName };
  /** A smaller version for use inside a Card or a Sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  isCompact = false,
}: EmptyStateProps) {
  return (
    <Column
      flexGrow={isCompact ? 0 : 1}
      justifyContent="center"
      gap="md"
      paddingHorizontal={isCompact ? 0 : 'lg'}
      paddingVertical={isCompact ? 'sm' : 'xxl'}
    >
      <Column position="relative" alignSelf="center" padding={isCompact ? 0 : 14}>
        {!isCompact && (
          <Column
            position="absolute"
            inset={0}
            borderRadius={44}
            opacity={0.45}
            backgroundColor={tones[tone].background}
          />
        )}
        <Column position="relative">
          <IconTile name={icon} tone={tone} size={isCompact ? 56 : 104} />
        </Column>
      </Column>
      <Text variant={isCompact ? 'heading' : 'title'} role="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="mutedText" align="center">
          {message}
        </Text>
      )}
      {action && (
        <Column marginTop="sm">
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}
