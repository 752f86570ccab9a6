import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CheckboxChips } from '@/components/Chips';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { usePermission } from '@/hooks/usePermission';
import { useProfile } from '@/hooks/useProfile';
import type { AlertChannel } from '@/lib/api/generated';
import type { LocalSubscription } from '@/lib/db/subscriptionRepository';
import { isPushEnabled } from '@/lib/domain/jobAlerts';

import { PhoneSheet } from './PhoneSheet';
import { useAlertSettings } from './useAlertSettings';

const CHANNELS = ['email', 'sms', 'push'] as const;

function getStatus({ subscribed, isPending }: LocalSubscription) {
  if (isPending) return subscribed ? 'pending' : 'pendingStop';
  return subscribed ? 'on' : 'off';
}

function ChannelNotices({ subscription }: { subscription: LocalSubscription }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status = 'granted', requestOrOpenSettings } = usePermission('notifications');
  const permissionLabel = t(
    status === 'blocked' ? 'common.openSettings' : 'jobs.alerts.allowNotifications',
  );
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
      {isPushEnabled(subscription) && status !== 'granted' && (
        <Banner
          icon="bell-off"
          message={t('jobs.alerts.notificationsOff')}
          action={{ label: permissionLabel, onPress: requestOrOpenSettings }}
        />
      )}
    </>
  );
}

export function AlertsCard({ subscription }: { subscription: LocalSubscription }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const changeSettings = useAlertSettings(subscription);
  const [isAskingForPhone, setIsAskingForPhone] = useState(false);

  function changeChannels(channels: AlertChannel[]) {
    const isAddingSms = channels.includes('sms') && !subscription.channels.includes('sms');
    if (isAddingSms && !profile?.phone) setIsAskingForPhone(true);
    else void changeSettings({ channels });
  }

  function enableSms() {
    setIsAskingForPhone(false);
    void changeSettings({ channels: [...new Set([...subscription.channels, 'sms' as const])] });
  }

  return (
    <Card>
      <SwitchRow
        isCompact
        label={t('jobs.alerts.label')}
        description={t(`jobs.alerts.${getStatus(subscription)}`)}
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
        isOpen={isAskingForPhone}
        onClose={() => setIsAskingForPhone(false)}
        onSaved={enableSms}
      />
    </Card>
  );
}
