import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CheckboxChips } from '@/components/Chips';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useProfile } from '@/hooks/useProfile';
import type { AlertChannel } from '@/lib/api/generated';
import type { LocalSubscription } from '@/lib/db/subscriptionRepository';
import { isPushEnabled } from '@/lib/domain/jobAlerts';
import { NotificationsBanner } from '@/screens/reminders/NotificationsBanner';

import { PhoneSheet } from './PhoneSheet';
import { useAlertSettings } from './useAlertSettings';

const CHANNELS = ['email', 'sms', 'push'] as const;

function getAlertStatus({ subscribed, isPending }: LocalSubscription) {
  if (isPending) return subscribed ? 'pending' : 'pendingStop';
  return subscribed ? 'on' : 'off';
}

function ChannelNotices({ subscription }: { subscription: LocalSubscription }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {!subscription.isSmsAvailable && (
        <Text variant="caption">{t('jobs.alerts.smsUnavailable')}</Text>
      )}
      {subscription.subscribed && subscription.channels.length === 0 && (
        <Banner icon="bell-off" message={t('jobs.alerts.noChannel')} />
      )}
      {subscription.smsFailureCode === 'phone_required' && (
        <Banner
          message={t('jobs.alerts.smsRefused')}
          action={{
            label: t('jobs.alerts.openProfile'),
            onPress: () => navigation.navigate('Profile'),
          }}
        />
      )}
      {isPushEnabled(subscription) && (
        <NotificationsBanner message={t('jobs.alerts.notificationsOff')} />
      )}
    </>
  );
}

export function AlertsCard({ subscription }: { subscription: LocalSubscription }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const changeSettings = useAlertSettings(subscription);
  const [isPhoneSheetOpen, setIsPhoneSheetOpen] = useState(false);

  function changeChannels(channels: AlertChannel[]) {
    const isAddingSms = channels.includes('sms') && !subscription.channels.includes('sms');
    if (isAddingSms && !profile?.phone) setIsPhoneSheetOpen(true);
    else void changeSettings({ channels });
  }

  function enableSms() {
    setIsPhoneSheetOpen(false);
    void changeSettings({ channels: [...new Set([...subscription.channels, 'sms' as const])] });
  }

  return (
    <Card>
      <SwitchRow
        isCompact
        label={t('jobs.alerts.label')}
        description={t(`jobs.alerts.${getAlertStatus(subscription)}`)}
        value={subscription.subscribed}
        onChange={(subscribed) => changeSettings({ subscribed })}
      />
      <CheckboxChips
        isLabelHidden
        label={t('jobs.alerts.channels')}
        options={CHANNELS.map((channel) => ({
          value: channel,
          label: t(`jobs.alerts.channel.${channel}`),
          isDisabled: channel === 'sms' && !subscription.isSmsAvailable,
        }))}
        values={subscription.channels}
        isDisabled={!subscription.subscribed}
        onChange={changeChannels}
      />
      <ChannelNotices subscription={subscription} />
      <PhoneSheet
        isOpen={isPhoneSheetOpen}
        onClose={() => setIsPhoneSheetOpen(false)}
        onSaved={enableSms}
      />
    </Card>
  );
}
