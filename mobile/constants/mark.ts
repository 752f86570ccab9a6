export const MARK_WIDTH = 40;
export const MARK_HEIGHT = 80;

/** The plumb bob's outline: line and cap, collar, then cone. */
export const MARK_PATH = [
  'M18 2a2 2 0 0 1 4 0v17h3a3 3 0 0 1 3 3v2a3 3 0 0 1-3 3H15a3 3 0 0 1-3-3v-2a3 3 0 0 1 3-3h3z',
  'M6 29h28a6 6 0 0 1 6 6v3H0v-3a6 6 0 0 1 6-6z',
  'M0 42h40L21.8 78.6a2 2 0 0 1-3.6 0z',
].join('');
