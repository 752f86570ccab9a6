import type { ReactNode } from 'react';

import type { Tone } from '@/constants/themes';

import { Icon, type IconName, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';
import { useIsNarrowLayout } from './useIsNarrowLayout';

/** With large text, `trailing` wraps to its own line if it would leave the title less than this. */
const MIN_LARGE_TITLE_WIDTH = 190;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron when `onPress` is set. A pressable row must not contain a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Removes the vertical padding, for a row that heads a Card. */
  isCompact?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="mutedText" />,
  accessibilityLabel,
  isCompact = false,
}: ListRowProps) {
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeText();
  const content = (
    <Row
      flexWrap={isLargeText ? 'wrap' : 'nowrap'}
      columnGap="md"
      rowGap="xs"
      paddingVertical={isCompact ? 0 : 'md'}
    >
      {icon && !isNarrow ? <IconTile name={icon} tone={tone} /> : leading}
      <Column flexGrow={1} flexShrink={1} flexBasis={isLargeText ? MIN_LARGE_TITLE_WIDTH : 0}>
        <Text variant="label" numberOfLines={isLargeText ? 6 : 3}>
          {title}
        </Text>
        {!!subtitle && <Text variant="caption">{subtitle}</Text>}
      </Column>
      {!!trailing && (
        <Column
          alignItems={isLargeText ? 'flex-start' : 'flex-end'}
          gap="xs"
          maxWidth={isLargeText ? '100%' : '45%'}
        >
          {trailing}
        </Column>
      )}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      {content}
    </Touchable>
  );
}
