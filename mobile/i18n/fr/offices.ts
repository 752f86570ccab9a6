import type { offices as english } from '../en/offices';

export const offices: typeof english = {
  subtitle: 'Commission de la construction du Québec',
  map: 'Carte de votre position et du bureau le plus proche',
  officeName: 'Bureau – {{name}}',
  nearestToYou: '{{town}} · le plus près de vous',
  nearestToHome: '{{town}} · le plus près de chez vous',
  callFirst: 'Appelez avant de vous déplacer',
  phoneHours: 'Par téléphone du lundi au vendredi\n{{hours}}',
  call: 'Appeler le {{number}}',
  usingHome:
    'Les distances sont calculées à partir de chez vous. Autorisez la localisation pour utiliser votre position.',
  locationOff: 'Autorisez la localisation pour trouver le bureau le plus près de vous.',
  noOriginTitle: 'Où êtes-vous?',
  noOriginMessage:
    'Il faut votre position ou l’adresse de votre domicile pour trouver le bureau le plus proche.',
  addHome: 'Ajouter mon domicile',
  otherOffices: 'Autres bureaux',
  disclaimer:
    'Distances estimées jusqu’au centre de chaque ville. Demandez l’adresse et les heures d’ouverture en appelant.',
};
