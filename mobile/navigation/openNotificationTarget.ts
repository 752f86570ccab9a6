import type { NotificationTarget } from '@/lib/notificationRouter';

import { navigationRef, openTab } from './navigationRef';

export function openNotificationTarget(target: NotificationTarget): void {
  switch (target.screen) {
    case 'Home':
      return openTab({ screen: 'Home' });
    case 'Check':
      return openTab({ screen: 'Check', params: { period: target.period } });
    case 'Offer':
      return navigationRef.navigate('Offer', { offerId: target.offerId });
  }
}
