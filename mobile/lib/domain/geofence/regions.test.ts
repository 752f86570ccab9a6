import { getMonitoringStatus, selectRegions } from './regions';

function createSite(id, fields = {}) {
  const position = { lat: 45.5, lng: -73.6, positionPrecision: 'exact' };
  const usage = { lastEntryDate: null, updatedAt: '2026-01-01T07:00:00-05:00' };
  return { id, archived: false, ...position, ...usage, ...fields };
}

function listSiteIds(sites) {
  return selectRegions(sites, null).map(({ siteId }) => siteId);
}

/** Site "10" was last worked on May 10, and so on up to "30". */
const USED_SITES = Array.from({ length: 21 }, (_, index) =>
  createSite(String(10 + index), { lastEntryDate: `2026-05-${10 + index}` }),
);

test('archived sites and sites without an exact position are not monitored', () => {
  const sites = [
    createSite('archived', { archived: true }),
    createSite('town', { positionPrecision: 'town' }),
    createSite('unknown', { lat: undefined, lng: undefined, positionPrecision: undefined }),
    createSite('exact'),
  ];
  expect(listSiteIds(sites)).toEqual(['exact']);
});

test('the 20 most recently used sites are monitored', () => {
  expect(listSiteIds(USED_SITES)).toEqual(USED_SITES.slice(1).map(({ id }) => id));
});

test('a new site is monitored before its first entry', () => {
  const newSite = createSite('new', { updatedAt: '2026-06-01T07:00:00-04:00' });
  expect(listSiteIds([...USED_SITES, newSite])).toContain('new');
});

test('a site 300 m from home is next to it, and one 600 m away is not', () => {
  const sites = [createSite('a', { lat: 45.5027 }), createSite('b', { lat: 45.5054 })];
  const regions = selectRegions(sites, { lat: 45.5, lng: -73.6 });
  expect(sites.map((site) => getMonitoringStatus(site, regions))).toEqual([
    'nearHome',
    'monitored',
  ]);
});

test('an unmonitored site has the reason as its status', () => {
  const regions = selectRegions(USED_SITES, null);
  const sites = [USED_SITES[0], createSite('town', { positionPrecision: 'town' })];
  expect(sites.map((site) => getMonitoringStatus(site, regions))).toEqual([
    'overLimit',
    'noPosition',
  ]);
});
