import { useToast } from '@/components/Toast';
import { useChangeSubscription } from '@/hooks/useJobAlerts';
import { usePermission } from '@/hooks/usePermission';
import type { SubscriptionWrite } from '@/lib/api/generated';
import { isPushEnabled, type SubscriptionChanges } from '@/lib/domain/jobAlerts';

/** Returns a function that stores a change, and asks for notifications if it turns them on. */
export function useAlertSettings(subscription: SubscriptionWrite) {
  const toast = useToast();
  const permission = usePermission('notifications');
  const changeSubscription = useChangeSubscription();

  return async (changes: SubscriptionChanges): Promise<void> => {
    await changeSubscription.mutateAsync(changes).catch(toast.showError);
    if (!isPushEnabled(subscription) && isPushEnabled({ ...subscription, ...changes })) {
      permission.request().catch(toast.showError);
    }
  };
}
