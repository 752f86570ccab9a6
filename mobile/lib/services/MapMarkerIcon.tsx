import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { themes } from '@/constants/themes';

import type { MapMarker } from './types';

/** The marked position is the centre of this square, so every kind has the same anchor. */
export const MARKER_SIZE = 88;

const PIN_PATH = 'M0 0C-4-8-15-15-15-26a15 15 0 1 1 30 0C15-15 4-8 0 0z';
const BUILDING_PATH = 'M-7-20h14M-5-20v-6M0-20v-6M5-20v-6M-7-28L0-33l7 5z';

// Markers keep their colours in both themes, and a white outline separates them from the map.
const { button, onBrand, overtimeHours, text } = themes.light;

export function MapMarkerIcon({ kind }: Pick<MapMarker, 'kind'>) {
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox="-44 -44 88 88">
      {kind === 'user' ? (
        <G fill={overtimeHours}>
          <Circle r={20} opacity={0.2} />
          <Circle r={8} stroke={onBrand} strokeWidth={3} />
        </G>
      ) : (
        <G>
          <Ellipse rx={7} ry={3} fill={text} opacity={0.25} />
          <Path d={PIN_PATH} fill={button} stroke={onBrand} strokeWidth={2} />
          {kind === 'pin' ? (
            <Circle cy={-26} r={5.5} fill={onBrand} />
          ) : (
            <Path
              d={BUILDING_PATH}
              fill={onBrand}
              stroke={onBrand}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          )}
        </G>
      )}
    </Svg>
  );
}
