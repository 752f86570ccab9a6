import type { home as english } from '../en/home';

export const home: typeof english = {
  allSaved: 'Tout est enregistré',
  savedOnPhone: 'Gardé sur ce téléphone',
  offers_one: 'Offres d’emploi, {{count}} non lue',
  offers_other: 'Offres d’emploi, {{count}} non lues',
  thisWeek: 'Cette semaine',
  travel: 'Trajets',
  hoursMissing: 'Il manque {{hours}} en {{period}}',
  hoursInExcess: '{{hours}} de plus que votre carnet en {{period}}',
  moreDifferences_one: '{{count}} écart plus ancien',
  moreDifferences_other: '{{count}} écarts plus anciens',
  overlap: 'Des heures sont inscrites deux fois',
  overlapHint: 'Deux journées se chevauchent cette semaine. Corrigez-en une.',
};
