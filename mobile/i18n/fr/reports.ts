import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  subtitle: 'Votre carnet, par courriel',
  offline: 'Vous êtes hors ligne. L’envoi demande une connexion Internet.',
  format: {
    label: 'Document à envoyer',
    xlsx: 'Fichier Excel',
    pdf: 'PDF de plainte',
  },
  formatHint: {
    xlsx: 'Heures, dépenses et registre de déplacements',
    pdf: 'Votre carnet comparé aux heures déclarées',
  },
  send: {
    xlsx: 'Envoyer le fichier Excel',
    pdf: 'Envoyer le PDF',
  },
  range: {
    title: 'Dates',
    field: 'Dates couvertes',
    choose: 'Choisir les dates',
    wholePeriods: 'Un PDF couvre des périodes de déclaration entières.',
    widened: 'Votre choix\u00A0: {{dates}}. Un PDF couvre des périodes de déclaration entières.',
    logged: '{{hours}} au carnet',
    empty: 'Rien au carnet',
  },
  preset: {
    thisMonth: 'Ce mois-ci',
    lastMonth: 'Mois dernier',
    lastThreeMonths: '3 derniers mois',
    thisYear: 'Cette année',
    lastYear: 'L’an dernier',
    everything: 'Tout',
  },
  employer: {
    label: 'Employeur',
    all: 'Tous les employeurs',
    one: 'Un seul employeur',
    absent: 'L’employeur choisi n’a aucune heure à ces dates',
    loadFailed: 'Impossible de charger vos employeurs pour en choisir un.',
    allHint: 'Choisissez-en un pour exclure les autres du PDF.',
    oneHint: 'Le PDF ne nomme aucun autre employeur.',
  },
  delivery: {
    name: 'Votre nom complet',
    nameHint: 'Imprimé sur le PDF et enregistré dans votre profil.',
    namePrinted: 'Imprimé sur le PDF avec vos coordonnées',
    recipient: 'Envoyer à',
    ownHint: 'Envoyé à vous seulement. Lisez-le avant de le transmettre.',
    otherHint: 'Ce n’est pas votre adresse. Vérifiez-la avant l’envoi.',
  },
  complaint: {
    previewTitle: 'Ce que dira le PDF',
    missing: 'En moins aux rapports',
    evidence:
      'Le PDF détaille ensuite chaque quart (chantier, heures et poinçons) et se termine par une ligne pour votre signature.',
    noDifference: 'Aucun écart n’est signalé. Le PDF reste un relevé de vos heures.',
    emptyTitle: 'Rien à mettre dans le PDF',
    emptyMessage: 'Il n’y a aucune heure au carnet ni déclarée à ces dates.',
    formTitle: 'À joindre au formulaire de la CCQ',
    formMessage:
      'Le PDF est votre preuve. Pour porter plainte, vous devez aussi signer ce formulaire.',
    deadlineTitle: 'Confirmez votre délai sans tarder',
    deadlineMessage: 'Il peut être d’à peine 60 jours. Demandez le vôtre à la CCQ.',
  },
  blocker: {
    title_one: 'À corriger avant l’envoi',
    title_other: '{{count}} éléments à corriger avant l’envoi',
    overlap: 'Ce quart ({{times}}) en chevauche un autre.',
    punchTitle: 'Poinçon · {{time}}',
    punch: 'Ses heures ne sont pas encore au carnet. Corrigez-le à l’accueil.',
    more_one: 'Et {{count}} autre',
    more_other: 'Et {{count}} autres',
  },
  error: {
    notSent: 'Non envoyé. {{reason}}',
    unconfirmed: 'Impossible de joindre Aplomb. Réessayez\u00A0: rien ne sera envoyé en double.',
    blocked: 'Corrigez d’abord ce qui est indiqué en haut.',
    rateLimited:
      'Vous pouvez envoyer 20 rapports en 24 heures. Réessayez plus tard ou partagez un rapport déjà envoyé.',
    tooLarge: 'Il y a trop de quarts pour un seul fichier. Choisissez moins de dates.',
  },
  history: {
    title: 'Rapports précédents',
    emptyTitle: 'Aucun rapport pour l’instant',
    emptyMessage: 'Vos envois restent ici, prêts à être partagés de nouveau.',
    showOlder: 'Voir les rapports plus anciens',
  },
  status: {
    queued: 'En attente',
    sent: 'Envoyé',
    failed: 'Échec',
  },
  outcome: {
    queued: 'Envoi en cours',
    sent: 'Courriel envoyé',
    failed: 'Le courriel n’est pas parti',
    queuedHint: 'Vous pouvez fermer et suivre l’envoi dans Rapports et exportation.',
    sentHint: 'S’il n’est pas dans la boîte de réception, regardez dans les indésirables.',
    recipient: 'À {{recipient}}',
    requestedAt: 'Demandé le {{time}}',
    share: 'Partager le fichier',
  },
  failure: {
    recipient_rejected: 'L’adresse a été refusée. Vérifiez-la, puis réessayez.',
    mail_unavailable: 'Le service de courriel était en panne. Réessayez ou partagez le fichier.',
    attachment_too_large:
      'Le fichier est trop lourd pour un courriel. Partagez-le ou choisissez moins de dates.',
    build_failed:
      'Le fichier n’a pas pu être créé. Vérifiez votre carnet à ces dates, puis réessayez.',
  },
};
