import { G, Path, Rect } from 'react-native-svg';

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

/** An imaginary town, centred on the origin. */
export function MapBackground({ isDark }: { isDark: boolean }) {
  const colors = isDark ? darkColors : lightColors;
  return (
    <G fill="none">
      <Rect x={-2000} y={-2000} width={4000} height={4000} fill={colors.land} />
      <G transform="rotate(-24)">
        <Path d={BLOCKS} fill={colors.block} />
        <Path d={PARKS} fill={colors.park} />
      </G>
      <Path d={RIVER} stroke={colors.park} strokeWidth={72} />
      <Path d={RIVER} stroke={colors.water} strokeWidth={54} />
      <G transform="rotate(-24)">
        <Path d={AVENUES} stroke={colors.casing} strokeWidth={9} />
        <Path d={AVENUES} stroke={colors.road} strokeWidth={7} />
      </G>
      <Path d={HIGHWAY} stroke={colors.casing} strokeWidth={11} />
      <Path d={HIGHWAY} stroke={colors.highway} strokeWidth={8} />
    </G>
  );
}
