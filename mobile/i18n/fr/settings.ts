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
  thresholdHint: 'Par jour et par employeur. Les quarts déjà inscrits ne changent pas.',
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
  downloadHint: 'Données et photos, en un seul fichier',
  downloading: 'Préparation du fichier…',
  signOut: 'Me déconnecter',
  signOutTitle: 'Vous déconnecter de ce téléphone?',
  signOutMessage:
    'Tout est sauvegardé. Les rappels et les heures automatiques s’arrêtent jusqu’à ce que vous vous reconnectiez.',
  signOutBackupUnknown:
    'Ce qui n’est pas encore sauvegardé restera seulement sur ce téléphone jusqu’à ce que vous vous y reconnectiez.',
  signOutUnsent_one:
    '{{count}} modification n’est pas encore sauvegardée. Elle restera seulement sur ce téléphone jusqu’à ce que vous vous y reconnectiez.',
  signOutUnsent_other:
    '{{count}} modifications ne sont pas encore sauvegardées. Elles resteront seulement sur ce téléphone jusqu’à ce que vous vous y reconnectiez.',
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
      'Vos heures, chantiers, photos, dépenses, rapports et messages sont effacés de ce téléphone tout de suite, puis de notre serveur. Les copies de sauvegarde sont détruites après 30 jours.',
    advice:
      'Votre carnet est votre preuve si on vous doit du salaire. Téléchargez-en d’abord une copie.',
    offline: 'Vous êtes hors ligne. Il faut une connexion Internet pour supprimer votre compte.',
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
      text: 'Votre carnet vous appartient. Rien n’est transmis à un employeur, à un syndicat ou à la CCQ, sauf ce que vous leur envoyez vous-même.',
    },
    stored: {
      title: 'Ce qui est conservé',
      text: 'Votre courriel, votre profil, vos chantiers, heures, poinçons, heures déclarées, dépenses, photos, rapports, choix d’alertes et messages au soutien. Ils sont enregistrés sur votre téléphone et sauvegardés sur le serveur d’Aplomb par une connexion chiffrée.',
    },
    position: {
      title: 'Votre position',
      text: 'Elle est lue quand l’appli est ouverte, et conservée seulement avec un poinçon ou un repère que vous placez.\n\nSi vous activez les heures automatiques, votre téléphone signale vos arrivées aux chantiers et vos départs, même quand l’appli est fermée. À chaque départ, Aplomb lit alors votre position une fois pour vérifier que vous venez de partir, sans la conserver ni l’envoyer. Votre trajet n’est jamais enregistré.',
    },
    others: {
      title: 'Qui d’autre intervient',
      text: 'Mapbox dessine les cartes et voit donc la zone affichée. Si l’appli plante ou rencontre une erreur, Firebase reçoit un rapport technique sans rien de votre carnet. Les courriels et textos passent par un service d’envoi. Aucune publicité, et rien n’est vendu.',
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
      'Aplomb est une appli indépendante. Elle n’est pas affiliée à la Commission de la construction du Québec (CCQ).',
    towns: {
      title: 'Villes et positions',
      text: 'GeoNames (geonames.org), CC BY 4.0',
    },
    maps: {
      title: 'Cartes',
      text: '©\u00A0Mapbox, ©\u00A0contributeurs d’OpenStreetMap',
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
