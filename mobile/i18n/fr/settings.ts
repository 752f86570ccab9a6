import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  workSection: 'Heures et distance',
  displaySection: 'Affichage',
  dataSection: 'Vos données',
  accountSection: 'Compte',
  automaticHoursMode: {
    off: 'Désactivées',
    remind: 'Vous rappelle de poinçonner',
    punch: 'Poinçonne pour vous',
  },
  remindersHint: 'Fin de quart, vérification des heures',
  threshold: 'Heures suppl. après',
  thresholdHint: 'Par jour et par employeur. Les journées déjà inscrites ne changent pas.',
  distanceUnit: 'Distances',
  kilometres: 'Kilomètres',
  miles: 'Milles',
  language: 'Langue',
  french: 'Français',
  english: 'English',
  theme: 'Thème',
  themes: {
    system: 'Automatique',
    light: 'Clair',
    dark: 'Sombre',
  },
  download: 'Télécharger mes données',
  downloadHint: 'Toutes vos données et photos, en un fichier',
  downloading: 'Préparation du fichier…',
  signOut: 'Me déconnecter',
  signOutTitle: 'Vous déconnecter de ce téléphone?',
  signOutMessage:
    'Tout est sauvegardé. Les rappels et les heures automatiques s’arrêtent jusqu’à votre retour.',
  signOutUnsent_one:
    '{{count}} modification n’est pas encore sauvegardée. Elle restera seulement sur ce téléphone jusqu’à votre retour.',
  signOutUnsent_other:
    '{{count}} modifications ne sont pas encore sauvegardées. Elles resteront seulement sur ce téléphone jusqu’à votre retour.',
  signOutOthers: 'Déconnecter mes autres téléphones',
  signOutOthersHint: 'En cas de téléphone perdu ou vendu',
  signOutOthersTitle: 'Déconnecter vos autres téléphones?',
  signOutOthersMessage:
    'Ils n’auront plus accès à votre compte sans un nouveau code. Ce qu’ils contiennent déjà y reste.',
  signOutOthersConfirm: 'Les déconnecter',
  signOutOthersDone: 'Vos autres téléphones sont déconnectés',
  deletion: {
    title: 'Supprimer mon compte et mes données',
    screenTitle: 'Supprimer le compte',
    warning: 'C’est définitif',
    scope:
      'Vos heures, chantiers, photos, dépenses, rapports et messages sont effacés de ce téléphone tout de suite, puis de notre serveur et de ses sauvegardes en 30 jours au plus.',
    advice:
      'Votre carnet est votre preuve si on vous doit du salaire. Téléchargez-en d’abord une copie.',
    offline: 'Vous êtes hors ligne. Il faut une connexion pour supprimer votre compte.',
    confirmTitle: 'Tout supprimer pour de bon?',
    confirmMessage: 'Personne ne pourra récupérer votre carnet ensuite.',
    confirm: 'Tout supprimer',
    done: 'Votre compte est supprimé',
  },
  privacy: {
    title: 'Vie privée',
    subtitle: 'En mots simples',
    employer: {
      title: 'Votre employeur ne voit rien',
      text: 'Votre carnet vous appartient. Rien ne va à un employeur, à un syndicat ou à la CCQ, sauf si vous l’envoyez vous-même à leur adresse.',
    },
    stored: {
      title: 'Ce qui est gardé',
      text: 'Votre courriel, votre profil, vos chantiers, heures, dépenses, photos, rapports, choix d’alertes et messages au soutien. Ils sont sur votre téléphone et sauvegardés sur le serveur d’Aplomb par une connexion chiffrée.',
    },
    position: {
      title: 'Votre position',
      text: 'Elle est lue seulement quand l’appli est ouverte, et gardée seulement avec un poinçon ou un repère que vous placez. Si vous activez les heures automatiques, votre téléphone signale aussi à Aplomb vos arrivées à vos chantiers et vos départs. Vos trajets ne sont jamais enregistrés.',
    },
    others: {
      title: 'Qui d’autre intervient',
      text: 'Mapbox dessine les cartes et voit donc la zone affichée. Si l’appli plante, Firebase reçoit un rapport technique sans rien de votre carnet. Les courriels et textos passent par un service d’envoi. Aucune publicité, et rien n’est vendu.',
    },
    control: {
      title: 'C’est vous qui décidez',
      text: 'Dans les réglages, vous pouvez tout télécharger ou supprimer votre compte et toutes ses données, quand vous voulez.',
    },
  },
  about: {
    title: 'À propos d’Aplomb',
    version: 'Version {{version}}',
    credits: 'Sources des données',
    independence:
      'Aplomb est indépendante. Elle n’est pas affiliée à la Commission de la construction du Québec (CCQ).',
    towns: {
      title: 'Villes et positions',
      text: 'GeoNames (geonames.org), CC BY 4.0',
    },
    maps: {
      title: 'Cartes',
      text: '© Mapbox, © contributeurs d’OpenStreetMap',
    },
    trades: {
      title: 'Métiers, régions et périodes',
      text: 'Publications de la CCQ et règlements du Québec',
    },
    design: {
      title: 'Police et icônes',
      text: 'Inter (SIL OFL 1.1), Feather (MIT)',
    },
  },
};
