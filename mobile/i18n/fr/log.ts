import type { log as english } from '../en/log';

export const log: typeof english = {
  start: 'Début',
  end: 'Fin',
  returnTrip: 'Aller-retour',
  breakLabel: 'Pause non payée, en minutes',
  otherBreak: 'Autre',
  breakMinutes: 'Durée de la pause',
  usualBreak:
    'D’habitude, vous prenez {{duration}}. Rien n’est déduit tant que vous ne choisissez pas.',
  clockForward: 'On avance l’heure cette nuit-là\u00A0: ce quart compte une heure de moins.',
  clockBack: 'On recule l’heure cette nuit-là\u00A0: ce quart compte une heure de plus.',
  newSite: 'Nouveau chantier',
  noSites: 'Vous n’avez pas encore de chantier. Ajoutez celui où vous travaillez.',
  fieldsToFix_one: 'Un champ est à corriger. Il est marqué en rouge.',
  fieldsToFix_other: '{{count}} champs sont à corriger. Ils sont marqués en rouge.',
  violation: {
    overlap: 'Ces heures chevauchent votre quart du {{date}} ({{site}}, {{times}}).',
    offline:
      'Vous êtes hors ligne. Vous pourrez modifier les semaines passées au retour du réseau.',
    archived: 'Les années passées sont archivées et ne peuvent plus être modifiées.',
    declarationCollision:
      'Les deux noms ont des heures déclarées pour {{period}}. Retirez d’abord l’une des deux déclarations.',
  },
  banner: {
    offline: 'Vous êtes hors ligne. Tout est enregistré sur ce téléphone et sera envoyé plus tard.',
    offlineEntries_one:
      'Vous êtes hors ligne. {{count}} quart est enregistré sur ce téléphone et sera envoyé plus tard.',
    offlineEntries_other:
      'Vous êtes hors ligne. {{count}} quarts sont enregistrés sur ce téléphone et seront envoyés plus tard.',
    signedOut:
      'Vos heures sont en sécurité sur ce téléphone. Reconnectez-vous pour les sauvegarder.',
    signIn: 'Recevoir un nouveau code',
    blocked_one: '{{count}} modification est à corriger avant d’être sauvegardée.',
    blocked_other: '{{count}} modifications sont à corriger avant d’être sauvegardées.',
    review: 'Voir quoi corriger',
  },
};
