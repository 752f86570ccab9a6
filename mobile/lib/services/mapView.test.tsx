import Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createMapView } from './mapView';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
  StyleURL: {},
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
}));

function renderMap(props) {
  const MapView = createMapView('pk.token');
  const center = { lat: 45, lng: -73 };
  render(
    <MapView center={center} zoomLevel={12} markers={[]} accessibilityLabel="Map" {...props} />,
  );
}

test('offers no map without a token', () => {
  expect(createMapView('')).toBeNull();
});

test('turns off telemetry', async () => {
  createMapView('pk.token');

  await waitFor(() => expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false));
});

test('gives Mapbox the longitude first', () => {
  renderMap({ markers: [{ id: 'home', kind: 'pin', lat: 46, lng: -71 }] });

  expect(screen.UNSAFE_getByType('Camera').props.centerCoordinate).toEqual([-73, 45]);
  expect(screen.UNSAFE_getByType('MarkerView').props.coordinate).toEqual([-71, 46]);
});

test('reports the position of a tap', () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  fireEvent.press(screen.getByLabelText('Map'), { geometry: { coordinates: [-72, 44] } });

  expect(onPress).toHaveBeenCalledWith({ lat: 44, lng: -72 });
});
