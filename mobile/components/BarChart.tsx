import { View } from 'react-native';

import { LegendLabel } from './Figure';
import { Column, Row } from './Layout';
import { type BarSegment, sumSegments } from './ProgressBar';
import { Text } from './Text';

const EMPTY_BAR_HEIGHT = 5;
const MIN_SEGMENT_HEIGHT = 3;
const DENSE_COLUMN_COUNT = 8;

interface ChartColumn {
  key: string;
  label: string;
  /** One value for each of the chart's series, in the same order. */
  values: readonly number[];
  isHighlighted?: boolean;
}

interface BarChartProps {
  layout: 'stacked' | 'grouped';
  /** The chart's content in words, which is all that a screen reader gets. */
  summary: string;
  series: readonly { label: string; color: BarSegment['color'] }[];
  columns: readonly ChartColumn[];
  height?: number;
  /** The least value of a full-height bar, so that small values look small. */
  minScaleValue?: number;
  hasLegend?: boolean;
}

/** Returns the bars of one column, each a stack of segments from the bottom up. */
function listBars({ layout, series }: BarChartProps, { values }: ChartColumn): BarSegment[][] {
  const segments = series.map(({ color }, index) => ({ color, value: values[index] ?? 0 }));
  return layout === 'stacked' ? [segments] : segments.map((segment) => [segment]);
}

function Bar({
  segments,
  pixelsPerUnit,
  isDense,
}: {
  segments: BarSegment[];
  pixelsPerUnit: number;
  isDense: boolean;
}) {
  const filledSegments = segments.filter(({ value }) => value > 0);
  return (
    <Column
      flex={1}
      flexDirection="column-reverse"
      overflow="hidden"
      borderRadius={isDense ? 3 : 'bar'}
    >
      {filledSegments.length === 0 && <Column height={EMPTY_BAR_HEIGHT} backgroundColor="border" />}
      {filledSegments.map(({ value, color }) => (
        <Column
          key={color}
          backgroundColor={color}
          style={{ height: Math.max(value * pixelsPerUnit, MIN_SEGMENT_HEIGHT) }}
        />
      ))}
    </Column>
  );
}

export function BarChart(props: BarChartProps) {
  const { summary, series, columns, height = 60, minScaleValue = 1, hasLegend = false } = props;
  const barValues = columns.flatMap((column) => listBars(props, column).map(sumSegments));
  const pixelsPerUnit = height / Math.max(minScaleValue, ...barValues);
  const isDense = columns.length >= DENSE_COLUMN_COUNT;
  return (
    <View accessible role="img" aria-label={summary}>
      <Row gap={isDense ? 5 : 10} alignItems="flex-end">
        {columns.map((column) => (
          <Column key={column.key} flex={1} gap={6}>
            <Row minHeight={height} gap={1} alignItems="flex-end">
              {listBars(props, column).map((segments) => (
                <Bar
                  key={segments[0]?.color}
                  segments={segments}
                  pixelsPerUnit={pixelsPerUnit}
                  isDense={isDense}
                />
              ))}
            </Row>
            <Column marginHorizontal={isDense ? -2 : -5}>
              <Text
                variant="caption"
                align="center"
                numberOfLines={1}
                maxScale={1.15}
                weight={column.isHighlighted ? 'bold' : 'medium'}
                color={column.isHighlighted ? 'primary' : 'mutedText'}
              >
                {column.label}
              </Text>
            </Column>
          </Column>
        ))}
      </Row>
      {hasLegend && (
        <Row columnGap="lg" flexWrap="wrap" marginTop="sm">
          {series.map((item) => (
            <LegendLabel key={item.color} {...item} />
          ))}
        </Row>
      )}
    </View>
  );
}
