export const location = {
  placeholder: 'Street and town',
  map: 'Map. Tap to place the pin.',
  useMyPosition: 'Use my position',
  precision: {
    exact: 'Exact spot pinned',
    town: 'Pinned at the town centre',
  },
  noResults: 'No match yet. Add the town’s name, or use your position.',
  searchUnavailable:
    'Address search can’t be reached. What you type is kept, and your position still works.',
  denied: 'Location is off for Aplomb. Search for the address instead, or allow it.',
  unavailable: 'Your position wasn’t found. Try again outside, or search for the address.',
  allow: 'Allow location',
};
