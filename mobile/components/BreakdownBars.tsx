import type { ColorName } from '@/constants/themes';

import { Column, Row } from './Layout';
import { BarTrack } from './ProgressBar';
import { Text } from './Text';

interface BreakdownBarsProps {
  items: readonly { key: string; label: string; value: number; valueText: string }[];
  color?: ColorName;
}

/** Horizontal bars, each relative to the largest value. */
export function BreakdownBars({ items, color = 'regularHours' }: BreakdownBarsProps) {
  const maxValue = Math.max(...items.map(({ value }) => value));
  return (
    <Column gap="md">
      {items.map(({ key, label, value, valueText }) => (
        <Column key={key} gap={6}>
          <Row gap="md" alignItems="flex-end">
            <Text variant="note" flex={1} numberOfLines={2}>
              {label}
            </Text>
            <Text variant="note" weight="bold">
              {valueText}
            </Text>
          </Row>
          <BarTrack segments={[{ value, color }]} total={maxValue} />
        </Column>
      ))}
    </Column>
  );
}
