import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { MapMarkerIcon, MARKER_SIZE } from '@/lib/services/MapMarkerIcon';
import type { MapViewProps } from '@/lib/services/types';

import { MapBackground } from './MapBackground';
import { projectPosition, unprojectPoint } from './projection';

/** Stands in for Mapbox: the streets are imaginary, but markers and taps are to scale. */
export function DrawnMapView(props: MapViewProps) {
  const { center, zoomLevel, markers, isDark, accessibilityLabel, onPress } = props;
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const centerPoint = projectPosition(center, zoomLevel);
  const origin = { x: centerPoint.x - width / 2, y: centerPoint.y - height / 2 };

  function handleRelease({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    onPress?.(unprojectPoint({ x: origin.x + locationX, y: origin.y + locationY }, zoomLevel));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.map}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => onPress !== undefined}
      onResponderRelease={handleRelease}
    >
      <View style={styles.content}>
        <MapBackground isDark={isDark} width={width} height={height} />
        {markers.map((marker) => {
          const { x, y } = projectPosition(marker, zoomLevel);
          const left = x - origin.x - MARKER_SIZE / 2;
          const top = y - origin.y - MARKER_SIZE / 2;
          return (
            <View key={marker.id} style={{ position: 'absolute', left, top }}>
              <MapMarkerIcon kind={marker.kind} />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
