import { useTranslation } from 'react-i18next';

import { SuggestionCard } from '@/components/SuggestionCard';
import { useToast } from '@/components/Toast';
import { usePinOffer } from '@/hooks/usePinOffer';
import type { RunningPunch } from '@/hooks/usePunchState';

export function PinOffer({ runningPunch }: { runningPunch: RunningPunch }) {
  const { t } = useTranslation();
  const toast = useToast();
  const offer = usePinOffer(runningPunch);
  if (!offer) return null;
  return (
    <SuggestionCard
      icon="map-pin"
      title={t('punch.pin.title')}
      message={t('punch.pin.message')}
      acceptLabel={t('punch.pin.accept')}
      declineLabel={t('punch.pin.decline')}
      onAccept={() =>
        offer.accept().then(() => toast.showSuccess(t('punch.pin.moved')), toast.showError)
      }
      onDecline={() => offer.decline().catch(toast.showError)}
    />
  );
}
