import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  offline: 'Impossible de joindre Aplomb. Vérifiez votre connexion Internet et réessayez.',
  unknown: 'Un problème est survenu. Réessayez, et écrivez au soutien si ça continue.',
  invalid_request: 'Une information a été refusée. Vérifiez ce que vous avez entré et réessayez.',
  unauthorized: 'Reconnectez-vous pour continuer. Vos heures sont en sécurité sur ce téléphone.',
  account_deleted: 'Ce compte a été supprimé. Connectez-vous pour en créer un nouveau.',
  not_found: 'Cet élément n’existe plus. Revenez à la liste et actualisez-la.',
  conflict:
    'Cet élément a aussi été modifié sur un autre téléphone. Choisissez la version à garder.',
  payload_too_large:
    'C’est trop gros pour être envoyé. Essayez un fichier plus petit ou un texte plus court.',
  rate_limited: 'Trop d’essais en peu de temps. Attendez un peu et réessayez.',
  internal_error: 'Aplomb a eu un problème de son côté. Réessayez dans quelques minutes.',
  storage_unavailable: 'La sauvegarde est impossible pour le moment. Réessayez plus tard.',
  invalid_email: 'Cette adresse courriel ne semble pas valide. Vérifiez-la et réessayez.',
  invalid_code: 'Ce n’est pas le bon code. Vérifiez le dernier courriel et réessayez.',
  code_expired: 'Ce code est expiré. Demandez-en un nouveau.',
  email_locked: 'Trop de mauvais codes. Réessayez dans 15 minutes.',
  mail_unavailable: 'Le courriel n’a pas pu être envoyé. Réessayez dans quelques minutes.',
  invalid_image: 'Cette photo est illisible. Retirez-la et prenez-en une autre.',
  photo_quota_exceeded:
    'Votre espace photo en ligne est plein. Retirez des photos ou écrivez au soutien.',
  record_quota_exceeded:
    'Votre espace en ligne est plein. Ce changement est seulement sur votre téléphone. Écrivez au soutien.',
  ticket_quota_exceeded: 'Ce compte a atteint sa limite de demandes de soutien.',
  unsupported_file: 'Ce fichier est illisible. Choisissez un fichier CSV, TSV ou Excel (.xlsx).',
  missing_header:
    'Le fichier doit avoir les colonnes Période, Employeur et Heures. Ajoutez-les ou utilisez le modèle.',
  ambiguous_header:
    'Deux colonnes peuvent vouloir dire la même chose. Gardez-en une seule pour la période, l’employeur et les heures.',
  too_many_rows: 'Le fichier a plus de 10\u00A0000 lignes. Divisez-le et importez chaque partie.',
  empty_report: 'Il n’y a rien à inclure pour ces dates. Choisissez d’autres dates.',
  overlapping_entries:
    'Des quarts se chevauchent. Corrigez-les dans l’onglet Semaine, puis réessayez.',
  geocoder_unavailable:
    'La recherche d’adresse ne fonctionne pas pour le moment. Utilisez votre position ou réessayez plus tard.',
  invalid_phone: 'Entrez un numéro canadien avec l’indicatif régional, comme 514\u00A0555-0123.',
  phone_required: 'Ajoutez votre numéro pour recevoir les offres par texto.',
  sms_unavailable:
    'Les textos ne sont pas offerts pour le moment. Choisissez le courriel ou les alertes dans l’appli.',
  shift_too_long: 'Un quart ne peut pas dépasser 16 heures. Vérifiez le début et la fin.',
  break_too_long: 'La pause dépasse le quart. Raccourcissez-la ou vérifiez les heures.',
  overtime_too_long: 'Les heures supplémentaires ne peuvent pas dépasser les heures travaillées.',
  overlap: 'Ces heures chevauchent un autre quart. Modifiez l’un des deux.',
  read_only:
    'Ce quart ne peut pas être modifié. Les semaines passées demandent une connexion Internet, et les années passées sont en lecture seule.',
  entry_changed:
    'Ce quart a changé pendant que vous le modifiiez. Rouvrez-le pour voir la dernière version.',
  site_missing: 'Ce chantier a été supprimé. Choisissez-en un autre.',
  declaration_collision:
    'Les deux noms ont des heures déclarées pour le même mois. Retirez d’abord l’un des deux chiffres.',
};
