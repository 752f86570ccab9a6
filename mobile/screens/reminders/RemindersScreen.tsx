import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useToast } from '@/components/Toast';
import { useBackgroundPermission } from '@/hooks/useBackgroundPermission';
import { useFormat } from '@/hooks/useFormat';
import { useReminderSettings, useUpdateReminders } from '@/hooks/useReminders';
import { getLongPunchHours, REMINDER_TYPES, type ReminderType } from '@/lib/domain/reminders';

import { NotificationsBanner } from './NotificationsBanner';

const ICONS: Record<ReminderType, IconName> = {
  punchedIn: 'play-circle',
  longPunch: 'clock',
  monthlyCheck: 'shield',
};

export function RemindersScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const { formatHours } = useFormat();
  const query = useReminderSettings();
  const updateReminders = useUpdateReminders();
  const permission = useBackgroundPermission('notifications');

  async function setReminder(type: ReminderType, isOn: boolean) {
    await updateReminders({ [type]: isOn });
    if (isOn && permission.isMissing) await permission.request();
  }

  return (
    <Screen title={t('reminders.title')} subtitle={t('reminders.subtitle')}>
      <QueryState query={query}>
        {({ settings, thresholdHours }) => (
          <>
            {Object.values(settings).includes(true) && <NotificationsBanner />}
            <ListCard>
              {REMINDER_TYPES.map((type) => (
                <SwitchRow
                  key={type}
                  icon={ICONS[type]}
                  label={t(`reminders.type.${type}.title`)}
                  description={t(`reminders.type.${type}.description`, {
                    hours: formatHours(getLongPunchHours(thresholdHours)),
                  })}
                  value={settings[type]}
                  onChange={(isOn) => setReminder(type, isOn).catch(toast.showError)}
                />
              ))}
            </ListCard>
            <Text variant="caption" align="center">
              {t('reminders.note')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
