import type { home as english } from '../en/home';

export const home: typeof english = {
  allSaved: 'Tout est sauvegardé',
  savedOnPhone: 'Sur ce téléphone',
  offers_one: 'Offres d’emploi, {{count}} non lue',
  offers_other: 'Offres d’emploi, {{count}} non lues',
  thisWeek: 'Cette semaine',
  travel: 'Distance',
  hoursMissing: 'Il manque {{hours}} en {{period}}',
  hoursInExcess: '{{hours}} de plus qu’à votre carnet en {{period}}',
  moreDifferences_one: '{{count}} écart plus ancien',
  moreDifferences_other: '{{count}} écarts plus anciens',
  overlap: 'Des heures sont inscrites deux fois',
  overlapHint: 'Deux quarts se chevauchent cette semaine. Corrigez-en un.',
};
