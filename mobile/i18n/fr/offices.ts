import type { offices as english } from '../en/offices';

export const offices: typeof english = {
  subtitle: 'Commission de la construction du Québec',
  map: 'Carte de votre position et du bureau le plus proche',
  officeName: 'Bureau – {{name}}',
  nearestToYou: '{{town}} · le plus près de vous',
  nearestToHome: '{{town}} · le plus près de chez vous',
  callFirst: 'Appelez avant de vous déplacer',
  phoneHours: 'Par téléphone du lundi au vendredi, {{hours}}',
  call: 'Appeler le {{number}}',
  usingHome:
    'Les distances partent de votre domicile. Autorisez la localisation pour partir d’où vous êtes.',
  otherOffices: 'Autres bureaux',
  disclaimer:
    'Distances estimées jusqu’au centre de chaque ville. Demandez l’adresse et les heures d’ouverture en appelant.',
};
