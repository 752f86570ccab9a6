import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

const lightColors = {
  land: '#F3F1EC',
  block: '#E6E3DB',
  park: '#CFE6C3',
  water: '#B4D6F0',
  road: '#FFFFFF',
  highway: '#FCDFA4',
  casing: '#D9D4C7',
};
const darkColors: typeof lightColors = {
  land: '#2A3650',
  block: '#1B2538',
  park: '#1B3A30',
  water: '#10294A',
  road: '#3A4865',
  highway: '#6B5A3C',
  casing: '#151D2E',
};

const BLOCK_WIDTH = 58;
const BLOCK_HEIGHT = 36;
const GRID_INDEXES = Array.from({ length: 25 }, (_, index) => index - 12);
const AVENUES = 'M-700-74H700M-700 106H700M-176-500V500M114-500V500';
const HIGHWAY = 'M-520-10C-260-20-150-120-60-150S160-170 260-420';
const RIVER = 'M-620 330C-330 250-150 190-10 140S190 10 260-40 480-150 680-170';

function buildBlocksPath(isPark: boolean): string {
  return GRID_INDEXES.flatMap((row) =>
    GRID_INDEXES.filter((column) => (Math.abs(row * 7 + column * 3 + 4) % 17 === 0) === isPark).map(
      (column) => `M${column * BLOCK_WIDTH} ${row * BLOCK_HEIGHT}h54v32h-54z`,
    ),
  ).join('');
}
const BLOCKS = buildBlocksPath(false);
const PARKS = buildBlocksPath(true);

function renderTown(colors: typeof lightColors, width: number, height: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" fill="none" width="${width}" height="${height}"
      viewBox="${-width / 2} ${-height / 2} ${width} ${height}">
    <rect x="-2000" y="-2000" width="4000" height="4000" fill="${colors.land}" />
    <g transform="rotate(-24)">
      <path d="${BLOCKS}" fill="${colors.block}" />
      <path d="${PARKS}" fill="${colors.park}" />
    </g>
    <path d="${RIVER}" stroke="${colors.park}" stroke-width="72" />
    <path d="${RIVER}" stroke="${colors.water}" stroke-width="54" />
    <g transform="rotate(-24)">
      <path d="${AVENUES}" stroke="${colors.casing}" stroke-width="9" />
      <path d="${AVENUES}" stroke="${colors.road}" stroke-width="7" />
    </g>
    <path d="${HIGHWAY}" stroke="${colors.casing}" stroke-width="11" />
    <path d="${HIGHWAY}" stroke="${colors.highway}" stroke-width="8" />
  </svg>`;
}

interface MapBackgroundProps {
  isDark: boolean;
  width: number;
  height: number;
}

/** An imaginary town that fills its parent. */
export function MapBackground({ isDark, width, height }: MapBackgroundProps) {
  const svg = renderTown(isDark ? darkColors : lightColors, width, height);
  const uri = `data:image/svg+xml;base64,${btoa(svg)}`;
  return <Image accessibilityLabel="" source={{ uri }} style={StyleSheet.absoluteFill} />;
}
