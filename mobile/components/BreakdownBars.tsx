import type { ColorName } from '@/constants/themes';

import { Column, Row } from './Layout';
import { BarTrack } from './ProgressBar';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface BreakdownBarsProps {
  items: readonly { key: string; label: string; value: number; valueText: string }[];
  color?: ColorName;
}

/** Horizontal bars, each relative to the largest value. */
export function BreakdownBars({ items, color = 'regularHours' }: BreakdownBarsProps) {
  const isLargeText = useIsLargeText();
  const Line = isLargeText ? Column : Row;
  const maxValue = Math.max(...items.map(({ value }) => value));
  return (
    <Column gap="md">
      {items.map(({ key, label, value, valueText }) => (
        <Column key={key} gap={6}>
          <Line
            columnGap="md"
            alignItems={isLargeText ? 'flex-start' : 'flex-end'}
            justifyContent="space-between"
          >
            <Text variant="note" numberOfLines={isLargeText ? 4 : 2}>
              {label}
            </Text>
            <Column flexShrink={0}>
              <Text variant="note" weight="bold">
                {valueText}
              </Text>
            </Column>
          </Line>
          <BarTrack segments={[{ value, color }]} total={maxValue} />
        </Column>
      ))}
    </Column>
  );
}
