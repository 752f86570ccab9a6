import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/ConfirmDialog';
import { SwitchRow } from '@/components/SwitchRow';
import { useToast } from '@/components/Toast';
import { useSetAvailability } from '@/hooks/useJobAlerts';
import { useToday } from '@/hooks/useToday';
import { getFailureCode } from '@/lib/api/ApiError';
import type { LocalSubscription } from '@/lib/db/subscriptionRepository';
import { isAvailableOn } from '@/lib/domain/jobAlerts';

import { useAlertSettings } from './useAlertSettings';

export function AvailabilityCard({ subscription }: { subscription: LocalSubscription }) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const changeSettings = useAlertSettings(subscription);
  const { mutate, isPending, variables: requestedValue } = useSetAvailability();
  const isAvailable = isAvailableOn(subscription, useToday());
  const storedStatus = isAvailable ? 'on' : 'off';
  const status = isPending ? 'sending' : storedStatus;

  function sendAvailability(value: boolean) {
    mutate(value, {
      onSuccess: () =>
        toast.showSuccess(t(value ? 'jobs.availability.confirmed' : 'jobs.availability.withdrawn')),
      onError: (error) =>
        toast.showError(
          getFailureCode(error) === 'offline' ? t('jobs.availability.needsConnection') : error,
        ),
    });
  }

  async function confirmAvailability() {
    if (!subscription.subscribed) {
      const isAccepted = await confirm({
        icon: 'bell',
        title: t('jobs.availability.askTitle'),
        message: t('jobs.availability.askMessage'),
        confirmLabel: t('jobs.availability.askConfirm'),
      });
      if (!isAccepted) return;
      await changeSettings({ subscribed: true });
    }
    sendAvailability(true);
  }

  return (
    <Card>
      <SwitchRow
        isCompact
        label={t('jobs.availability.label')}
        description={t(`jobs.availability.${status}`)}
        value={isPending ? requestedValue : isAvailable}
        onChange={(value) => (value ? confirmAvailability() : sendAvailability(false))}
      />
      {!isAvailable && (
        <Button
          variant="success"
          icon="check-circle"
          label={t('jobs.availability.confirm')}
          isLoading={isPending}
          onPress={confirmAvailability}
        />
      )}
      {isAvailable && !subscription.subscribed && !subscription.isPending && (
        <Banner
          icon="bell-off"
          message={t('jobs.availability.alertsOff')}
          action={{
            label: t('jobs.availability.turnOn'),
            onPress: () => changeSettings({ subscribed: true }),
          }}
        />
      )}
    </Card>
  );
}
