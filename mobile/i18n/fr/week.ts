import type { week as english } from '../en/week';

export const week: typeof english = {
  previous: 'Semaine précédente',
  next: 'Semaine suivante',
  thisWeek: 'Cette semaine',
  lastWeek: 'Semaine dernière',
  chooseDate: 'Aller à une date',
  backToThisWeek: 'Revenir à cette semaine',
  addHours: 'Ajouter des heures',
  addHoursOn: 'Ajouter des heures le {{date}}',
  noHours: 'Aucune heure',
  overtime: '{{hours}} suppl.',
  deletedHere: 'Supprimée sur ce téléphone',
  overlapNotice:
    'Des journées couvrent les mêmes heures. Modifiez ou supprimez l’une d’elles avant d’envoyer un rapport.',
  draft: 'Vos modifications du {{date}} ne sont pas encore enregistrées.',
  continueDraft: 'Terminer cette journée',
  state: {
    synced: 'Sauvegardée',
    local: 'Sur l’appareil',
    rejected: 'Refusée',
    conflict: '2 versions',
    overlap: 'En double',
  },
};
