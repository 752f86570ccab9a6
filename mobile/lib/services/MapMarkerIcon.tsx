import { Image } from 'react-native';

import office from '@/assets/marker-office.png';
import pin from '@/assets/marker-pin.png';
import user from '@/assets/marker-user.png';

import type { MapMarker } from './types';

/** The marked position is the centre of this square, so every kind has the same anchor. */
export const MARKER_SIZE = 88;

const MARKER_IMAGES = { office, pin, user };

export function MapMarkerIcon({ kind }: Pick<MapMarker, 'kind'>) {
  const style = { width: MARKER_SIZE, height: MARKER_SIZE };
  return <Image aria-hidden source={MARKER_IMAGES[kind]} style={style} />;
}
