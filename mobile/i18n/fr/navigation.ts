import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  home: 'Accueil',
  week: 'Semaine',
  check: 'Vérifier',
  jobs: 'Emplois',
  sites: 'Chantiers',
  reports: 'Rapports et exportation',
  year: 'Mon année',
  archive: 'Archives',
  offices: 'Bureau le plus proche',
  support: 'Soutien',
  settings: 'Réglages',
  openMenu: 'Ouvrir le menu',
  closeMenu: 'Fermer le menu',
  back: 'Retour',
  jobsUnread_one: 'Emplois, {{count}} offre non lue',
  jobsUnread_other: 'Emplois, {{count}} offres non lues',
};
