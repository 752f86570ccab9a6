/** The CCQ's regional offices, each at its town's centre (GeoNames, CC BY 4.0). */
export const OFFICES = [
  { id: 'montreal', name: 'Montréal', town: 'Montréal', lat: 45.50884, lng: -73.58781 },
  { id: 'quebec', name: 'Québec', town: 'Québec', lat: 46.81228, lng: -71.21454 },
  { id: 'outaouais', name: 'Outaouais', town: 'Gatineau', lat: 45.47723, lng: -75.70164 },
  { id: 'estrie', name: 'Estrie', town: 'Sherbrooke', lat: 45.40008, lng: -71.89908 },
  {
    id: 'mauricie',
    name: 'Mauricie–Bois-Francs',
    town: 'Trois-Rivières',
    lat: 46.34515,
    lng: -72.5477,
  },
  {
    id: 'saguenay',
    name: 'Saguenay–Lac-Saint-Jean',
    town: 'Saguenay',
    lat: 48.41675,
    lng: -71.06573,
  },
  {
    id: 'bas_saint_laurent',
    name: 'Bas-Saint-Laurent–Gaspésie',
    town: 'Rimouski',
    lat: 48.44879,
    lng: -68.52396,
  },
  { id: 'cote_nord', name: 'Côte-Nord', town: 'Sept-Îles', lat: 50.20011, lng: -66.38208 },
  { id: 'abitibi', name: 'Abitibi-Témiscamingue', town: 'Val-d’Or', lat: 48.0974, lng: -77.79737 },
];

/** One line serves every office. The hours are as published in 2020. */
export const OFFICE_PHONE = {
  displayNumber: '1\u00A0888\u00A0842-8282',
  url: 'tel:+18888428282',
  opensAt: '08:30',
  closesAt: '16:30',
};
