import { View } from 'react-native';

import { type ColorName, type Tone, tones } from '@/constants/themes';
import { radius, size, space } from '@/constants/tokens';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { useColors } from './useColors';

interface LegendLabelProps {
  label: string;
  color?: ColorName;
  isCentered?: boolean;
}

export function LegendLabel({ label, color, isCentered = false }: LegendLabelProps) {
  return (
    <Row gap={5} maxWidth="100%">
      {color && <Column width={10} height={10} borderRadius="pill" backgroundColor={color} />}
      <Text variant="caption" align={isCentered ? 'center' : 'left'} maxScale={1.6}>
        {label}
      </Text>
    </Row>
  );
}

interface FigureProps {
  value: string;
  label: string;
  color?: ColorName;
  /** Ties the figure to a chart series. */
  dotColor?: ColorName;
  isCentered?: boolean;
}

export function Figure({ value, label, color, dotColor, isCentered = false }: FigureProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={{ alignItems: isCentered ? 'center' : 'flex-start' }}
    >
      <Text variant="figure" color={color}>
        {value}
      </Text>
      <LegendLabel label={label} color={dotColor} isCentered={isCentered} />
    </View>
  );
}

// With its no-break space, a value wider than the tile would break inside the unit.
const SPACE_BEFORE_UNIT = /\s(?=\D+$)/;

interface StatTileProps {
  value: string;
  label: string;
  tone?: Tone;
  /** Uses smaller type, for a long value in a narrow column. */
  isCompact?: boolean;
}

export function StatTile({ value, label, tone = 'neutral', isCompact = false }: StatTileProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      style={{
        flexGrow: 1,
        minHeight: size.field,
        paddingLeft: 14,
        paddingRight: space.xs,
        paddingVertical: space.sm,
        borderRadius: radius.field,
        backgroundColor: colors[background],
      }}
    >
      <Text
        variant={isCompact ? 'heading' : 'figure'}
        maxScale={1.5}
        color={tone === 'neutral' ? 'text' : foreground}
      >
        {value.replace(SPACE_BEFORE_UNIT, ' ')}
      </Text>
      <Text variant="caption" color={foreground} maxScale={1.6}>
        {label}
      </Text>
    </View>
  );
}
