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
      description:
        'Une notification vous propose de poinçonner à l’heure de votre arrivée ou de votre départ.',
      saved: 'Aplomb vous le rappellera',
    },
    punch: {
      title: 'Poinçonner pour moi',
      description:
        'Vos heures s’inscrivent toutes seules. Vous les vérifiez sur l’écran d’accueil.',
      saved: 'Aplomb poinçonnera pour vous',
    },
  },
  privacy: {
    heading: 'Votre position reste à vous',
    employer: {
      title: 'Votre employeur ne voit rien',
      description:
        'Rien n’est transmis à un employeur ni à la CCQ, sauf ce que vous envoyez vous-même.',
    },
    stored: {
      title: 'Seules les heures sont conservées',
      description:
        'Le chantier, votre arrivée et votre départ. Jamais votre trajet ni d’autres lieux.',
    },
    control: {
      title: 'Vous avez le dernier mot',
      description:
        'Ce que vous poinçonnez a toujours priorité. Dans le doute, Aplomb vous pose la question.',
    },
  },
  consent: {
    title: 'Avant d’activer',
    instructions:
      'Aplomb utilise votre position même quand l’appli est fermée, pour détecter vos arrivées aux chantiers et vos départs. À chaque départ, elle est lue une fois, sans être conservée.\n\nQuand votre téléphone le demande, choisissez «\u00A0Toujours\u00A0» ou «\u00A0Toujours autoriser\u00A0».',
    accept: 'Continuer',
  },
  locationOff:
    'Réglez la localisation à «\u00A0Toujours\u00A0» pour les heures automatiques. D’ici là, rien n’est détecté.',
  allowLocation: 'Autoriser la localisation',
  homeUnknown:
    'Placez votre domicile sur la carte pour que le temps passé chez vous, près d’un chantier, ne compte jamais comme du travail.',
  editHome: 'Placer mon domicile',
  sites: {
    heading: 'Vos chantiers',
    emptyTitle: 'Aucun chantier',
    emptyMessage: 'Ajoutez un chantier et placez son repère sur la carte.',
    add: 'Ajouter un chantier',
    status: {
      monitored: 'Détecté dans un rayon d’environ {{meters}}\u00A0m',
      nearHome: 'Près de chez vous\u00A0: Aplomb vous consulte avant de poinçonner',
      noPosition: 'Non détecté\u00A0: touchez pour placer son repère',
      overLimit: 'Non détecté\u00A0: seuls vos {{count}} chantiers les plus récents le sont',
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
      automatic:
        'Départ à {{time}}. Votre quart finit à cette heure, sauf si vous revenez bientôt.',
      accept: 'Terminer à {{time}}',
      decline: 'Je travaille encore',
    },
    punched: 'Poinçonné à {{time}}',
  },
  question: {
    title: 'Avez-vous travaillé le {{date}}?',
    notification:
      'Votre téléphone était au chantier {{site}}, et ces heures ne sont pas dans votre carnet.',
    from: 'dès {{time}}',
    until: 'jusqu’à {{time}}',
    accept: 'Inscrire',
    decline: 'Pas travaillé',
    sheetTitle: 'Inscrire vos heures',
    guessedTimes: 'Vérifiez le début et la fin\u00A0: Aplomb n’a pas pu détecter les deux.',
    dismissTitle: 'Ignorer ces heures?',
    dismissMessage: 'Aucune heure ne sera inscrite.',
    dismissConfirm: 'Ignorer',
    more_one: '{{count}} autre quart à confirmer ensuite',
    more_other: '{{count}} autres quarts à confirmer ensuite',
    reason: {
      unknownDeparture: 'Votre téléphone n’a pas détecté votre départ.',
      unconfirmedDeparture:
        'Votre téléphone a peut-être détecté votre départ en retard. Vérifiez l’heure de fin.',
      unknownArrival: 'Votre téléphone n’a pas détecté votre arrivée.',
      overlappingSites: 'Ces chantiers sont trop proches pour qu’Aplomb les distingue.',
      partlyLogged: 'Vous étiez sur place plus longtemps que ce qui est inscrit.',
      notPunched: 'Vous étiez sur place sans avoir poinçonné.',
      tooShort: 'Vous y avez passé moins d’une heure.',
      tooLong: 'C’est un très long quart. Vérifiez l’heure de votre départ.',
      runningBreak: 'Votre pause était encore en cours à votre départ.',
      overnight: 'Vous y avez passé la nuit, et Aplomb ne sait pas où vous habitez.',
      nearHome:
        'Ce chantier est près de chez vous\u00A0: Aplomb ne sait pas si vous y travailliez.',
      noEvents: 'Votre téléphone a cessé de détecter vos arrivées et vos départs.',
    },
  },
  review: {
    heading: 'Inscrit pour vous',
    noBreak: 'Aucune pause déduite',
    breakTotal: 'Pause de {{duration}}',
    breakTimes: 'Pause de {{duration}} ({{times}})',
    confirm_one: 'C’est exact',
    confirm_other: 'Ces {{count}} quarts sont exacts',
    confirmed: 'Heures confirmées',
    hint: 'Déjà dans votre carnet. Touchez un quart pour le modifier.',
  },
};
