export const offices = {
  subtitle: 'Commission de la construction du Québec',
  map: 'Map of your position and the nearest office',
  officeName: '{{name}} office',
  nearestToYou: '{{town}} · closest to you',
  nearestToHome: '{{town}} · closest to your home',
  callFirst: 'Call before you go',
  phoneHours: 'By phone Monday to Friday, {{hours}}',
  call: 'Call {{number}}',
  usingHome: 'Distances are from your home address. Allow location to use where you are now.',
  locationOff: 'Allow location to find the office closest to you.',
  noOriginTitle: 'Where are you?',
  noOriginMessage: 'Aplomb needs your position or your home address to find the nearest office.',
  addHome: 'Add my home address',
  otherOffices: 'Other offices',
  disclaimer:
    'Distances are estimates to each town’s centre. Ask for the address and hours when you call.',
};
