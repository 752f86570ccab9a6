import { themes } from '../mobile/constants/themes';

const { button, headerStart, headerMiddle, headerEnd, onBrand, onBrandFaint, overtimeHours, text } =
  themes.light;

const MARK_WIDTH = 40;
const MARK_HEIGHT = 80;

/** The plumb bob's outline: line and cap, collar, then cone. */
const MARK_PATH = [
  'M18 2a2 2 0 0 1 4 0v17h3a3 3 0 0 1 3 3v2a3 3 0 0 1-3 3H15a3 3 0 0 1-3-3v-2a3 3 0 0 1 3-3h3z',
  'M6 29h28a6 6 0 0 1 6 6v3H0v-3a6 6 0 0 1 6-6z',
  'M0 42h40L21.8 78.6a2 2 0 0 1-3.6 0z',
].join('');

const BRAND_BACKGROUND = `
  <linearGradient id="gradient" x2="1" y2="1">
    <stop stop-color="${headerStart}" />
    <stop offset="0.5" stop-color="${headerMiddle}" />
    <stop offset="1" stop-color="${headerEnd}" />
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#gradient)" />
  <circle cx="92%" cy="8%" r="36%" fill="${onBrandFaint}" />`;

/** `markRatio` is the mark's height over the image's. */
function renderIcon(size: number, markRatio: number, background = ''): string {
  const side = MARK_HEIGHT / markRatio;
  return `
    <svg width="${size}" height="${size}" viewBox="0 0 ${side} ${side}">
      ${background}
      <path d="${MARK_PATH}" fill="${onBrand}"
        transform="translate(${(side - MARK_WIDTH) / 2} ${(side - MARK_HEIGHT) / 2})" />
    </svg>`;
}

const MARK = `
  <svg width="160" height="320" viewBox="0 0 ${MARK_WIDTH} ${MARK_HEIGHT}">
    <path d="${MARK_PATH}" fill="${onBrand}" />
  </svg>`;

// Markers keep their colours in both themes, and a white outline separates them from the map.
const PIN = `
  <ellipse rx="7" ry="3" fill="${text}" opacity="0.25" />
  <path d="M0 0C-4-8-15-15-15-26a15 15 0 1 1 30 0C15-15 4-8 0 0z"
    fill="${button}" stroke="${onBrand}" stroke-width="2" />`;
const PIN_DOT = `<circle cy="-26" r="5.5" fill="${onBrand}" />`;
const BUILDING = `
  <path d="M-7-20h14M-5-20v-6M0-20v-6M5-20v-6M-7-28L0-33l7 5z"
    fill="${onBrand}" stroke="${onBrand}" stroke-width="2" stroke-linejoin="round" />`;
const USER_DOT = `
  <circle r="20" fill="${overtimeHours}" opacity="0.2" />
  <circle r="8" fill="${overtimeHours}" stroke="${onBrand}" stroke-width="3" />`;

function renderMarker(shapes: string): string {
  return `<svg width="264" height="264" viewBox="-44 -44 88 88">${shapes}</svg>`;
}

export const SVG_BY_ASSET_NAME = {
  icon: renderIcon(1024, 0.66, BRAND_BACKGROUND),
  // Android masks an adaptive icon down to a circle of 61% of its size.
  'adaptive-icon': renderIcon(1024, 0.46),
  'monochrome-icon': renderIcon(1024, 0.46),
  'notification-icon': renderIcon(96, 0.92),
  'splash-icon': renderIcon(1024, 0.62),
  mark: MARK,
  'marker-pin': renderMarker(PIN + PIN_DOT),
  'marker-office': renderMarker(PIN + BUILDING),
  'marker-user': renderMarker(USER_DOT),
};
