import type { ReactNode } from 'react';

import { space } from '@/constants/tokens';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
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
      columnGap="md"
      rowGap={isLargeText ? 0 : 'md'}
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
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          // The negative margin keeps the touch target from making the header taller.
          style={{ marginVertical: isLargeText ? 0 : -space.md, maxWidth: '100%' }}
        >
          <Text variant="label" color="primary" align={isLargeText ? 'left' : 'right'}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}
