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
  otherOffices: 'Other offices',
  disclaimer:
    'Distances are estimates to each town’s centre. Ask for the address and hours when you call.',
};
