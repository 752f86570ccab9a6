import type { declaredImport as english } from '../en/declaredImport';

export const declaredImport: typeof english = {
  title: 'Importer un relevé',
  subtitle: 'Vos heures déclarées',
  introTitle: 'Plusieurs mois d’un coup',
  intro:
    'Choisissez un fichier Excel (.xlsx), CSV ou TSV avec ces trois colonnes. Vous verrez tout avant l’enregistrement.',
  limits:
    'En-têtes en français ou en anglais, dans n’importe quel ordre. Les lignes d’un même mois et d’un même employeur s’additionnent. Maximum de 2\u00A0Mo et de 10\u00A0000 lignes.',
  columns: { period: 'Période', employer: 'Employeur', hours: 'Heures' },
  exampleEmployer: 'Construction ABC',
  template: {
    share: 'Obtenir le modèle',
    fileName: 'heures-declarees.csv',
    periodHeader: 'Période (aaaa-mm)',
  },
  chooseFile: 'Choisir un fichier',
  reading: 'Lecture du fichier…',
  chooseAnother: 'Choisir un autre fichier',
  offline:
    'Il faut une connexion Internet pour lire un fichier. Vous pouvez quand même saisir les heures dans l’onglet Vérifier.',
  failure: 'Le fichier {{fileName}} n’a pas été importé. {{cause}}',
  tooLarge: 'Il dépasse 2\u00A0Mo. Divisez-le et importez chaque partie.',
  noRows: 'Il a un en-tête, mais aucune ligne. Ajoutez une ligne par mois et par employeur.',
  count: { new: 'À ajouter', replaces: 'À remplacer', unchanged: 'Déjà à jour' },
  status: { new: 'Nouveau', replaces: 'Remplace {{hours}}', unchanged: 'Déjà à jour' },
  problemsHeading: 'Lignes mises de côté',
  declarationsHeading: 'Heures déclarées',
  problemWarning_one:
    '{{count}} ligne est mise de côté\u00A0: un total peut être trop bas. Vous pouvez corriger le fichier et le choisir de nouveau.',
  problemWarning_other:
    '{{count}} lignes sont mises de côté\u00A0: un total peut être trop bas. Vous pouvez corriger le fichier et le choisir de nouveau.',
  lines_one: 'Ligne {{lines}}',
  lines_other: 'Lignes {{lines}}',
  moreLines: '{{lines}} et {{count}} de plus',
  lineValue: '{{line}}\u00A0: «\u00A0{{value}}\u00A0»',
  summedLines: '{{count}} lignes additionnées',
  unknownEmployer: 'Absent de votre carnet. Même employeur que…',
  confirm_one: 'Importer {{count}} déclaration',
  confirm_other: 'Importer {{count}} déclarations',
  nothingToImport: 'Tout ceci est déjà enregistré.',
  imported_one: '{{count}} déclaration importée',
  imported_other: '{{count}} déclarations importées',
  problem: {
    missing_period: 'Il manque la période.',
    invalid_period: 'Ce n’est pas un mois. Écrivez par exemple 2026-05.',
    ambiguous_period: 'Cette date peut désigner deux mois différents. Écrivez par exemple 2026-05.',
    missing_employer: 'Il manque l’employeur.',
    employer_too_long: 'Le nom de l’employeur dépasse 200 caractères.',
    missing_hours: 'Il manque les heures. Écrivez 0 si rien n’a été déclaré.',
    invalid_hours: 'Ce n’est pas un nombre d’heures. Écrivez par exemple 152,5.',
    ambiguous_hours:
      'Ce nombre peut se lire de deux façons. Écrivez par exemple 152.5, avec un point.',
    hours_out_of_range: 'Les heures doivent être entre 0 et 744.',
    malformed_line: 'Cette ligne a un guillemet non fermé ou trop de colonnes.',
    sum_out_of_range:
      '{{employer}} totalise {{hours}} en {{period}}. Un mois compte au plus 744\u00A0h.',
  },
};
