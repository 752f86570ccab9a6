import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { AnimatedCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { TileRow } from '@/components/TileRow';
import { useToast } from '@/components/Toast';
import { useReminderOffer } from '@/hooks/useReminders';

export function ReminderOfferCard() {
  const { t } = useTranslation();
  const toast = useToast();
  const offer = useReminderOffer();
  if (!offer) return null;
  return (
    <AnimatedCard>
      <ListRow
        isCompact
        icon="bell"
        title={t('reminders.offer.title')}
        subtitle={t('reminders.offer.message')}
      />
      <TileRow minTileWidth={120}>
        <Button
          variant="muted"
          label={t('reminders.offer.decline')}
          onPress={() => offer.decline().catch(toast.showError)}
        />
        <Button
          variant="tinted"
          label={t('reminders.offer.accept')}
          onPress={() => offer.accept().catch(toast.showError)}
        />
      </TileRow>
    </AnimatedCard>
  );
}
