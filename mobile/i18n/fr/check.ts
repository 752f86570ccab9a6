import type { check as english } from '../en/check';

export const check: typeof english = {
  title: 'Vérification',
  subtitle: 'Votre carnet et leur rapport',
  byEmployer: 'Par employeur',
  logged: 'À votre carnet',
  declared: 'Déclarées',
  enterHours: 'Saisir les heures déclarées',
  changeHours: 'Modifier les heures déclarées',
  prepareComplaint: 'Préparer le PDF de plainte',
  emptyTitle: 'Aucune heure dans cette période',
  emptyMessage:
    'Les heures poinçonnées s’affichent ici. Vous pouvez quand même saisir ce qu’un employeur a déclaré.',
  difference: {
    missing: '{{hours}} en moins au rapport de l’employeur',
    excess: '{{hours}} de plus qu’à votre carnet',
  },
  row: {
    logged: 'Carnet {{logged}}',
    loggedAndDeclared: 'Carnet {{logged}} · Déclaré {{declared}}',
    noFigure: 'À saisir',
    matches: 'Concorde',
    notDeclared: 'Non déclaré',
    settled: 'Réglé',
    reportDue:
      'Saisissez les heures de votre relevé. Le rapport de l’employeur est attendu d’ici le {{date}}.',
    reportWasDue:
      'Saisissez les heures de votre relevé. Le rapport de l’employeur était attendu le {{date}}.',
  },
  headline: {
    missing_one: 'en moins au rapport de l’employeur',
    missing_other: 'en moins aux rapports de vos employeurs',
    excess: 'de plus qu’à votre carnet',
    alsoExcess:
      'Un autre employeur a déclaré {{hours}} de plus qu’à votre carnet. L’un ne compense pas l’autre.',
    matches: 'Les heures concordent',
    matchesSoFar: 'Les heures concordent jusqu’ici',
    noFigure: 'à votre carnet, encore rien à comparer',
    noFigureHint: 'Votre relevé de la CCQ indique les heures déclarées par chaque employeur.',
    uncompared: '{{hours}} à comparer\u00A0: aucune déclaration saisie',
    estimate: 'Estimation\u00A0: environ {{amount}} à votre taux horaire',
    addRate: 'Ajoutez votre taux horaire pour en voir la valeur',
    settled: 'Marqué comme réglé',
    partlySettled: 'Réglé en partie',
    bar: 'Heures du carnet comparées aux heures déclarées',
  },
  notice: {
    running:
      'Cette période se termine le {{endDate}}. Les employeurs la déclarent d’ici le {{dueDate}}.',
    awaitingReport:
      'Les employeurs ont jusqu’au {{dueDate}} pour déclarer cette période. Elle n’est peut-être pas encore sur votre relevé.',
    unresolvedEntries_one:
      '{{count}} quart en chevauche un autre ou a deux versions\u00A0: votre total peut être faux.',
    unresolvedEntries_other:
      '{{count}} quarts se chevauchent ou ont deux versions\u00A0: votre total peut être faux.',
    fixEntries: 'Corriger le {{date}}',
    basis: 'Le résultat dépend des dates que couvrent les heures déclarées.',
    chooseBasis: 'Choisir les dates',
    unknownEmployer: '{{employer}} n’est pas à votre carnet. Y est-il sous un autre nom?',
    actEarly:
      'Agissez tôt\u00A0: le délai pour réclamer un salaire peut être d’à peine 60 jours. Confirmez le vôtre auprès de la CCQ.',
    findOffice: 'Joindre la CCQ',
  },
  period: {
    previous: 'Période précédente',
    next: 'Période suivante',
    caption: '{{dates}} · modifier',
    title: 'Période et dates',
    previousYear: 'Année précédente',
    nextYear: 'Année suivante',
    withDifference: '{{period}}, avec un écart',
  },
  basis: {
    question: 'Quelles dates ces heures couvrent-elles?',
    explanation:
      '{{employer}} a déclaré {{hours}} pour {{period}}. Vérifiez les dates sur votre relevé\u00A0: elles changent votre total.',
    heading: 'Dates couvertes par vos relevés',
    regulator: 'Mois de la CCQ, jusqu’au dernier samedi',
    calendar: 'Mois civil, du 1er au dernier jour',
    option: '{{dates}} · {{hours}} au carnet',
    scope:
      'Ce choix vaut pour toutes les périodes et pour le PDF. Vous pouvez le changer en tout temps.',
    saved: 'Dates enregistrées',
  },
  form: {
    title: 'Heures déclarées',
    hint: '{{hours}} à votre carnet.',
    emptyHint: '{{hours}} à votre carnet. Saisissez 0 si rien n’a été déclaré.',
    remove: 'Retirer les heures déclarées par {{employer}}',
    willRemove: 'La déclaration de {{hours}} sera retirée à l’enregistrement.',
    addEmployer: 'Ajouter un autre employeur',
    employer: 'Employeur sur le relevé',
    hours: 'Heures déclarées',
    countsFor: 'Compte pour {{employer}}.',
    replaces: 'Remplace {{hours}} pour {{employer}}.',
    hoursRequired: 'Saisissez les heures déclarées, ou 0 s’il n’y en a pas.',
    saved: 'Heures déclarées enregistrées',
    removed: 'Heures déclarées retirées',
  },
  employer: {
    statementName: 'Sur le relevé\u00A0: {{name}}',
    settle: 'Marquer comme réglé',
    settled: 'Réglé. L’écart reviendra s’il change.',
    reopen: 'Marquer comme non réglé',
    reopened: 'L’écart s’affiche de nouveau à l’accueil',
    days: 'Jours travaillés',
    dayCount_one: '{{count}} jour',
    dayCount_other: '{{count}} jours',
    showAllDays: 'Voir les {{count}} quarts',
    overlap: 'Chevauchement',
    conflict: '2 versions',
    bySector: 'Heures par secteur',
  },
  history: {
    title: '12 périodes jusqu’en {{period}}',
    chart:
      'Graphique des heures du carnet et des heures déclarées. La liste ci-dessous détaille chaque période.',
    running: 'Écart cumulé',
    runningAfter: 'Écart cumulé\u00A0: {{hours}}',
    balanced: 'Rien ne manque au total',
    scope:
      'Seules les périodes avec des heures déclarées comptent. Dans le résidentiel, des heures peuvent être mises en banque et déclarées plus tard.',
    noFigure: 'Saisissez des heures déclarées pour suivre l’écart cumulé.',
  },
  alias: {
    action: 'Même employeur que…',
    explanation:
      'Les heures déclarées par {{name}} compteront pour l’employeur choisi, y compris dans les prochaines importations.',
    joined: 'Compte maintenant pour {{employer}}',
    heading: 'Autres noms sur les relevés',
    loadFailed: 'Impossible de charger les autres noms de cet employeur.',
    separate: 'Séparer',
    separateName: 'Séparer {{name}}',
    separateTitle: 'Séparer ces deux noms?',
    separateMessage: 'Les heures déclarées par {{name}} ne compteront plus pour {{employer}}.',
    separated: 'Noms séparés',
  },
};
