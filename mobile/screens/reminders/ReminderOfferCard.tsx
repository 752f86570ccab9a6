import { useTranslation } from 'react-i18next';

import { SuggestionCard } from '@/components/SuggestionCard';
import { useToast } from '@/components/Toast';
import { useReminderOffer } from '@/hooks/useReminders';

export function ReminderOfferCard() {
  const { t } = useTranslation();
  const toast = useToast();
  const offer = useReminderOffer();
  if (!offer) return null;
  return (
    <SuggestionCard
      icon="bell"
      title={t('reminders.offer.title')}
      message={t('reminders.offer.message')}
      acceptLabel={t('reminders.offer.accept')}
      declineLabel={t('reminders.offer.decline')}
      onAccept={() => offer.accept().catch(toast.showError)}
      onDecline={() => offer.decline().catch(toast.showError)}
    />
  );
}
