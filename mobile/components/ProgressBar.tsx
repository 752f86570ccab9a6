import { View } from 'react-native';

import type { ColorName } from '@/constants/themes';

import { Column, Row } from './Layout';

export interface BarSegment {
  value: number;
  color: ColorName;
}

interface BarTrackProps {
  segments: readonly BarSegment[];
  /** The value of a full bar. Segments that exceed it are scaled to fit. */
  total: number;
}

export function sumSegments(segments: readonly BarSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.value, 0);
}

export function BarTrack({ segments, total }: BarTrackProps) {
  const fullValue = Math.max(total, sumSegments(segments));
  return (
    <Row height={10} gap="xxs" overflow="hidden" borderRadius="pill" backgroundColor="mutedSurface">
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <Column
            key={color}
            height="100%"
            flexShrink={1}
            minWidth={4}
            backgroundColor={color}
            style={{ width: `${(100 * value) / fullValue}%` }}
          />
        ))}
    </Row>
  );
}

export function ProgressBar({ label, segments, total }: BarTrackProps & { label: string }) {
  const ratio = total > 0 ? Math.min(sumSegments(segments) / total, 1) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(ratio * 100)}
    >
      <BarTrack segments={segments} total={total} />
    </View>
  );
}
