import type { Position } from '@/lib/api/generated';

export interface Point {
  x: number;
  y: number;
}

// Mapbox draws the world as a square of 512 × 2^zoomLevel pixels.
function getWorldSize(zoomLevel: number): number {
  return 512 * 2 ** zoomLevel;
}

/** Returns the Web Mercator pixel of `position`. */
export function projectPosition({ lat, lng }: Position, zoomLevel: number): Point {
  const size = getWorldSize(zoomLevel);
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: size * (0.5 + lng / 360), y: size * (0.5 - mercatorY / (2 * Math.PI)) };
}

export function unprojectPoint({ x, y }: Point, zoomLevel: number): Position {
  const size = getWorldSize(zoomLevel);
  const mercatorY = (0.5 - y / size) * 2 * Math.PI;
  return { lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI, lng: (x / size - 0.5) * 360 };
}
