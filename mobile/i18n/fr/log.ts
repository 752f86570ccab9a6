import type { log as english } from '../en/log';

export const log: typeof english = {
  start: 'Début',
  end: 'Fin',
  returnTrip: 'Aller-retour',
  breakLabel: 'Pause non payée, en minutes',
  otherBreak: 'Autre',
  breakMinutes: 'Durée de la pause',
  usualBreak: 'D’habitude, vous prenez {{duration}}. Rien n’est déduit sans votre choix.',
  clockForward: 'On avance l’heure cette nuit-là : ce quart compte une heure de moins.',
  clockBack: 'On recule l’heure cette nuit-là : ce quart compte une heure de plus.',
  newSite: 'Nouveau chantier',
  noSites: 'Vous n’avez pas encore de chantier. Ajoutez celui où vous travaillez.',
  fieldsToFix_one: 'Un champ est à corriger. Il est marqué en rouge.',
  fieldsToFix_other: '{{count}} champs sont à corriger. Ils sont marqués en rouge.',
  violation: {
    overlap: 'Ces heures chevauchent {{site}}, {{date}}, {{times}}.',
    offline: 'Vous êtes hors ligne. Les semaines passées se modifient une fois en ligne.',
    archived: 'Les années passées sont archivées et ne peuvent plus être modifiées.',
    declarationCollision:
      'Les deux noms ont des heures déclarées pour {{period}}. Retirez d’abord l’un des deux chiffres.',
  },
  banner: {
    offline: 'Vous êtes hors ligne. Tout reste sur ce téléphone et sera envoyé plus tard.',
    offlineEntries_one:
      'Vous êtes hors ligne. {{count}} journée est gardée sur ce téléphone et sera envoyée plus tard.',
    offlineEntries_other:
      'Vous êtes hors ligne. {{count}} journées sont gardées sur ce téléphone et seront envoyées plus tard.',
    signedOut: 'Vos heures sont en sûreté sur ce téléphone. Reconnectez-vous pour les sauvegarder.',
    signIn: 'Recevoir un nouveau code',
    blocked_one: '{{count}} modification attend votre décision pour être sauvegardée.',
    blocked_other: '{{count}} modifications attendent votre décision pour être sauvegardées.',
    review: 'Voir quoi corriger',
  },
};
