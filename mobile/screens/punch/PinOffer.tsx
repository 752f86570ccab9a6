import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { AnimatedCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { TileRow } from '@/components/TileRow';
import { useToast } from '@/components/Toast';
import { usePinOffer } from '@/hooks/usePinOffer';
import type { RunningPunch } from '@/hooks/usePunchState';

export function PinOffer({ runningPunch }: { runningPunch: RunningPunch }) {
  const { t } = useTranslation();
  const toast = useToast();
  const offer = usePinOffer(runningPunch);
  if (!offer) return null;
  return (
    <AnimatedCard>
      <ListRow
        isCompact
        icon="map-pin"
        title={t('punch.pin.title')}
        subtitle={t('punch.pin.message')}
      />
      <TileRow minTileWidth={120}>
        <Button
          variant="muted"
          label={t('punch.pin.decline')}
          onPress={() => offer.decline().catch(toast.showError)}
        />
        <Button
          variant="tinted"
          label={t('punch.pin.accept')}
          onPress={() =>
            offer.accept().then(() => toast.showSuccess(t('punch.pin.moved')), toast.showError)
          }
        />
      </TileRow>
    </AnimatedCard>
  );
}
