import type { archive as english } from '../en/archive';

export const archive: typeof english = {
  subtitle: 'Les années passées, conservées sans limite',
  entryCount_one: '{{count}} quart',
  entryCount_other: '{{count}} quarts',
  emptyTitle: 'Aucune année passée',
  emptyMessage:
    'Chaque janvier, les heures de l’année passée arrivent ici. Elles y restent tant que vous gardez votre compte.',
  openWeek: 'Voir cette semaine',
};
