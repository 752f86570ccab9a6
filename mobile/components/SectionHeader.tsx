import type { ReactNode } from 'react';

import { space } from '@/constants/tokens';

import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
  trailing?: ReactNode;
  isInCard?: boolean;
}

export function SectionHeader({ title, action, trailing, isInCard = false }: SectionHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row
      gap="md"
      flexWrap={action || isLargeText ? 'wrap' : 'nowrap'}
      justifyContent="space-between"
      paddingHorizontal={isInCard ? 0 : 'xs'}
      paddingTop={isInCard ? 0 : 'xs'}
    >
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {trailing}
      {action && (
        // The negative margin keeps the touch target from making the header taller.
        <Column marginVertical={-space.md} maxWidth="100%">
          <Button variant="text" {...action} />
        </Column>
      )}
    </Row>
  );
}
