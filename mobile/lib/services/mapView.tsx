import Mapbox from '@rnmapbox/maps';
import { StyleSheet } from 'react-native';

import { MapMarkerIcon } from './MapMarkerIcon';
import type { MapViewProps, Services } from './types';

const CAMERA_ANIMATION_MS = 400;

function MapboxMapView(props: MapViewProps) {
  const { center, zoomLevel, markers, isDark, accessibilityLabel, onPress } = props;
  return (
    <Mapbox.MapView
      accessibilityLabel={accessibilityLabel}
      style={styles.map}
      styleURL={isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Street}
      // A SurfaceView ignores its parent's rounded corners on Android.
      surfaceView={false}
      // Otherwise an enclosing scroll view takes over a vertical pan on Android.
      requestDisallowInterceptTouchEvent
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onPress={({ geometry }) => {
        const [lng, lat] = geometry.coordinates;
        if (lat !== undefined && lng !== undefined) onPress?.({ lat, lng });
      }}
    >
      <Mapbox.Camera
        defaultSettings={{ centerCoordinate: [center.lng, center.lat], zoomLevel }}
        centerCoordinate={[center.lng, center.lat]}
        zoomLevel={zoomLevel}
        animationDuration={CAMERA_ANIMATION_MS}
      />
      {markers.map(({ id, kind, lat, lng }) => (
        <Mapbox.MarkerView key={id} coordinate={[lng, lat]} allowOverlap pointerEvents="none">
          <MapMarkerIcon kind={kind} />
        </Mapbox.MarkerView>
      ))}
    </Mapbox.MapView>
  );
}

export function createMapView(accessToken: string | undefined): Services['MapView'] {
  if (!accessToken) return null;
  // Telemetry would send the user's positions to Mapbox. Android accepts the setting only once
  // it has a token.
  void Mapbox.setAccessToken(accessToken).then(() => Mapbox.setTelemetryEnabled(false));
  return MapboxMapView;
}

const styles = StyleSheet.create({ map: { flex: 1 } });
