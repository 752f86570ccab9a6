import type { jobs as english } from '../en/jobs';

export const jobs: typeof english = {
  title: 'Offres d’emploi',
  unread_one: '{{count}} offre d’emploi non lue',
  unread_other: '{{count}} offres d’emploi non lues',
  offline:
    'Vous êtes hors ligne. Vous pouvez lire vos offres, mais pas changer votre disponibilité.',
  editProfile: 'Changer de métier ou de régions',
  noRegions: 'Choisissez les régions où vous voulez travailler pour recevoir des offres.',
  availability: {
    label: 'Disponible pour travailler',
    off: 'Pas confirmé pour aujourd’hui',
    on: 'Confirmé aujourd’hui · expire à minuit',
    sending: 'Envoi en cours…',
    confirm: 'Je suis disponible aujourd’hui',
    confirmed: 'Vous êtes disponible jusqu’à minuit',
    withdrawn: 'Vous ne recevrez plus d’offres aujourd’hui',
    needsConnection:
      'Il faut une connexion Internet pour changer votre disponibilité. Réessayez une fois en ligne.',
    alertsOff: 'Les alertes sont désactivées\u00A0: vous ne recevrez aucune offre aujourd’hui.',
    turnOn: 'Activer les alertes',
    askTitle: 'Activer les alertes d’emploi?',
    askMessage:
      'Vous recevez des offres seulement si les alertes sont activées. Vous pouvez les désactiver en tout temps.',
    askConfirm: 'Activer et confirmer',
  },
  alerts: {
    label: 'Alertes d’emploi',
    on: 'Désactivez pour ne plus rien recevoir',
    off: 'Activez pour recevoir les offres de votre métier',
    pending: 'En attente · enregistré sur ce téléphone',
    pendingStop: 'En attente · les alertes cesseront au retour du réseau',
    channels: 'Comment recevoir les offres',
    channel: { email: 'Courriel', sms: 'Texto', push: 'Appli' },
    noChannel: 'Si rien n’est coché, les offres s’affichent dans cette liste, sans alerte.',
    smsUnavailable: 'Les textos ne sont pas offerts pour le moment.',
    smsRefused:
      'Les textos sont désactivés\u00A0: votre profil n’a pas de numéro de cellulaire valide.',
    openProfile: 'Ouvrir mon profil',
    notificationsOff:
      'Les notifications sont désactivées\u00A0: ce téléphone ne peut pas vous avertir d’une offre.',
  },
  phone: {
    title: 'Recevoir les offres par texto',
    label: 'Numéro de cellulaire',
    hint: 'Un numéro canadien avec l’indicatif régional. Il est enregistré dans votre profil.',
    submit: 'Activer les textos',
    saved: 'Numéro enregistré',
  },
  list: {
    emptyTitle: 'Aucune offre pour l’instant',
    emptyAvailable:
      'Les offres de votre métier et de vos régions s’affichent ici dès leur publication.',
    emptyUnavailable:
      'Confirmez votre disponibilité chaque jour où vous cherchez du travail. Les offres s’affichent ici.',
    new: 'Nouvelle',
    readPending: 'Lue · en attente d’envoi',
    start: {
      past: 'a débuté le {{date}}',
      today: 'débute aujourd’hui',
      tomorrow: 'débute demain',
      weekday: 'débute {{weekday}}',
      later: 'débute le {{date}}',
    },
  },
  offer: {
    title: 'Offre d’emploi',
    published: 'Publiée le {{time}}',
    trade: 'Métier',
    region: 'Région',
    startDate: 'Date de début',
    description: 'Le travail',
    howToApply: 'Comment postuler',
    call: 'Appeler le {{number}}',
    email: 'Écrire à {{address}}',
    emailSubject: 'Offre d’emploi\u00A0: {{trade}}',
    openFailed: 'Aucune appli de ce téléphone ne le permet. Utilisez {{contact}}.',
    missingTitle: 'Cette offre n’est plus dans la liste',
    missingAction: 'Voir mes offres',
  },
  notification: {
    title: 'Offre d’emploi\u00A0: {{trade}}',
    body: '{{employer}} · {{region}} · débute le {{date}}',
  },
};
