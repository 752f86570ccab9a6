import type { automaticHours as english } from '../en/automaticHours';

export const automaticHours: typeof english = {
  title: 'Heures automatiques',
  subtitle: 'À votre arrivée et à votre départ',
  modeLabel: 'Quand j’arrive à un chantier',
  mode: {
    off: {
      title: 'Ne rien faire',
      description: 'Vous poinçonnez vous-même.',
      saved: 'Heures automatiques désactivées',
    },
    remind: {
      title: 'Me le rappeler',
      description: 'Touchez la notification pour poinçonner à l’heure d’arrivée ou de départ.',
      saved: 'Aplomb vous le rappellera',
    },
    punch: {
      title: 'Poinçonner pour moi',
      description: 'Vos heures s’inscrivent toutes seules. Vous les vérifiez à l’accueil.',
      saved: 'Aplomb poinçonnera pour vous',
    },
  },
  privacy: {
    heading: 'Votre position reste à vous',
    employer: {
      title: 'Votre employeur ne voit rien',
      description: 'Rien ne va à un employeur ni à la CCQ, sauf si vous l’envoyez vous-même.',
    },
    stored: {
      title: 'Seules les heures sont gardées',
      description:
        'Le chantier, votre arrivée et votre départ. Jamais vos trajets ni d’autres lieux.',
    },
    control: {
      title: 'Vous avez le dernier mot',
      description:
        'Votre poinçon passe toujours en premier. Dans le doute, Aplomb vous le demande.',
    },
  },
  consent: {
    title: 'Avant d’activer',
    instructions:
      'Aplomb utilise votre position même quand l’appli est fermée, pour détecter vos arrivées et vos départs. Quand votre téléphone le demande, choisissez «\u00A0Toujours\u00A0» ou «\u00A0Toujours autoriser\u00A0».',
    accept: 'Continuer',
  },
  locationOff:
    'Les heures automatiques exigent la localisation à «\u00A0Toujours\u00A0». D’ici là, rien n’est détecté.',
  allowLocation: 'Autoriser la localisation',
  homeUnknown:
    'Placez votre domicile exact, pour que le temps chez vous près d’un chantier ne compte jamais.',
  editHome: 'Placer mon domicile',
  sites: {
    heading: 'Vos chantiers',
    emptyTitle: 'Aucun chantier',
    emptyMessage: 'Ajoutez un chantier et placez son repère sur la carte.',
    add: 'Ajouter un chantier',
    status: {
      monitored: 'Détecté à environ {{meters}} m',
      nearHome: 'Près de chez vous : Aplomb demande au lieu de poinçonner',
      noPosition: 'Non détecté : touchez pour placer son repère',
      overLimit: 'Non détecté : seuls vos {{count}} chantiers les plus récents le sont',
    },
  },
  prompt: {
    arrival: {
      manual: 'Arrivée à {{time}}. Commencer à cette heure?',
      automatic: 'Arrivée à {{time}}. Si vous restez, vos heures comptent dès ce moment.',
      accept: 'Commencer à {{time}}',
      decline: 'Je ne travaille pas',
    },
    departure: {
      manual: 'Départ à {{time}}. Terminer à cette heure?',
      automatic: 'Départ à {{time}}. Votre journée finit là, sauf si vous revenez bientôt.',
      accept: 'Terminer à {{time}}',
      decline: 'Je travaille encore',
    },
    punched: 'Poinçonné à {{time}}',
  },
  question: {
    title: 'Avez-vous travaillé le {{date}}?',
    notification:
      'Votre téléphone était au chantier {{site}}, et ces heures ne sont pas inscrites.',
    from: 'dès {{time}}',
    until: 'jusqu’à {{time}}',
    accept: 'Inscrire',
    decline: 'Pas travaillé',
    sheetTitle: 'Inscrire vos heures',
    guessedTimes: 'Vérifiez le début et la fin : Aplomb n’a pas pu détecter les deux.',
    dismissTitle: 'Ignorer ce moment?',
    dismissMessage: 'Aucune heure ne sera inscrite.',
    dismissConfirm: 'Ignorer',
    more_one: '{{count}} autre journée à confirmer ensuite',
    more_other: '{{count}} autres journées à confirmer ensuite',
    reason: {
      unknownDeparture: 'Votre téléphone n’a pas détecté votre départ.',
      unknownArrival: 'Votre téléphone n’a pas détecté votre arrivée.',
      overlappingSites: 'Ces chantiers sont trop proches pour savoir lequel c’était.',
      partlyLogged: 'Vous étiez sur place plus longtemps que ce qui est inscrit.',
      notPunched: 'Vous étiez sur place sans avoir poinçonné.',
      tooShort: 'Vous y avez passé moins d’une heure.',
      tooLong: 'C’est une très longue journée. Vérifiez l’heure de votre départ.',
      runningBreak: 'Votre pause était encore en cours à votre départ.',
      overnight: 'Vous y avez passé la nuit, et Aplomb ne sait pas où vous habitez.',
      nearHome: 'Ce chantier est près de chez vous : Aplomb ne sait pas si vous y travailliez.',
      noEvents: 'Votre téléphone a cessé de détecter vos arrivées et vos départs.',
    },
  },
  review: {
    heading: 'Inscrit pour vous',
    noBreak: 'Aucune pause déduite',
    breakTotal: 'Pause de {{duration}}',
    breakTimes: 'Pause de {{duration}} ({{times}})',
    confirm_one: 'C’est exact',
    confirm_other: 'Les {{count}} sont exactes',
    confirmed: 'Heures confirmées',
    hint: 'Déjà dans vos heures. Touchez une journée pour la modifier.',
  },
};
