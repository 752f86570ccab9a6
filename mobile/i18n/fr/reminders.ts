import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Rappels',
  subtitle: 'Notifications sur ce téléphone',
  type: {
    punchedIn: {
      title: 'Quart en cours',
      description:
        'Une notification silencieuse avec le chantier, l’heure de début et un bouton Terminer.',
    },
    longPunch: {
      title: 'Fin de quart oubliée',
      description: 'Quand votre quart est toujours en cours après {{hours}} de travail.',
    },
    monthlyCheck: {
      title: 'Vérification mensuelle',
      description: 'Le 16, au lendemain de l’échéance du rapport de votre employeur.',
    },
  },
  note: 'Les rappels fonctionnent sans réseau.',
  notificationsOff:
    'Les notifications d’Aplomb sont désactivées\u00A0: aucun rappel ne s’affichera.',
  allowNotifications: 'Autoriser les notifications',
  offer: {
    title: 'N’oubliez plus de poinçonner',
    message:
      'Recevez un rappel si votre quart s’étire, et terminez-le à partir de la notification.',
    accept: 'Me le rappeler',
    decline: 'Plus tard',
  },
  notification: {
    punchedIn: 'Quart en cours depuis {{time}}',
    longPunchTitle: 'Encore au travail?',
    longPunch: 'Vous avez commencé à {{time}} au chantier {{site}}. Ça fait déjà {{hours}}.',
    monthlyCheckTitle: 'Vos heures à vérifier\u00A0: {{period}}',
    monthlyCheck: 'Le rapport de votre employeur était attendu le 15. Comparez-le à votre carnet.',
  },
};
