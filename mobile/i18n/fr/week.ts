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
  deletedHere: 'Supprimé sur ce téléphone',
  overlapNotice:
    'Des quarts se chevauchent. Modifiez ou supprimez l’un d’eux avant d’envoyer un rapport.',
  draft: 'Vos modifications du {{date}} ne sont pas encore enregistrées.',
  continueDraft: 'Reprendre la modification',
  state: {
    synced: 'Sauvegardé',
    local: 'Sur ce téléphone',
    rejected: 'Refusé',
    conflict: '2 versions',
    overlap: 'Chevauchement',
  },
};
