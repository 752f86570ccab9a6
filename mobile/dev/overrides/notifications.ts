import type { NotificationResponse, Notifications } from '@/lib/services/types';

import { getDevTime, isBrowser, useDevState, type RecordedNotification } from '../state';
import { overridePermission } from './permission';

const DELIVERY_INTERVAL_MS = 1000;

export interface SimulatedNotifications extends Notifications {
  /** Shows the scheduled notifications whose time has come by the dev clock. */
  deliverDueNotifications(): Promise<void>;
  /** Taps the shown notification `id`, or its action button. */
  tapNotification(id: string, target: 'body' | 'action'): Promise<void>;
}

function omitIds(notifications: RecordedNotification[], ids: string[]) {
  return notifications.filter(({ id }) => !ids.includes(id));
}

export function dismissNotification(id: string): void {
  useDevState.setState((state) => ({
    shownNotifications: omitIds(state.shownNotifications, [id]),
  }));
}

function unscheduleNotifications(ids: string[]) {
  useDevState.setState((state) => ({
    scheduledNotifications: omitIds(state.scheduledNotifications, ids),
  }));
}

/** Keeps the in-page tray. On a phone, the system also receives each notification. */
export function overrideNotifications(notifications: Notifications): SimulatedNotifications {
  const permission = overridePermission('notifications', notifications.permission);
  const systemNotifications = isBrowser ? null : notifications;
  let handleResponse: (response: NotificationResponse) => Promise<void> = async () => undefined;

  async function deliverDueNotifications() {
    const isGranted = (await permission.getStatus()) === 'granted';
    const { scheduledNotifications, shownNotifications } = useDevState.getState();
    const nowMs = getDevTime().getTime();
    const dueNotifications = scheduledNotifications.filter(
      ({ triggerAtMs = nowMs }) => triggerAtMs <= nowMs,
    );
    if (dueNotifications.length === 0) return;
    const dueIds = dueNotifications.map(({ id }) => id);
    unscheduleNotifications(dueIds);
    if (!isGranted) return;
    useDevState.setState({
      shownNotifications: [...omitIds(shownNotifications, dueIds), ...dueNotifications],
    });
  }
  setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);

  return {
    permission,
    deliverDueNotifications,

    async post(notification) {
      const { triggerAt, ...content } = notification;
      unscheduleNotifications([content.id]);
      useDevState.setState((state) => ({
        scheduledNotifications: [
          ...state.scheduledNotifications,
          { ...content, triggerAtMs: triggerAt?.getTime() },
        ],
      }));
      await deliverDueNotifications();
      await systemNotifications?.post(notification);
    },

    async cancel(id) {
      unscheduleNotifications([id]);
      dismissNotification(id);
      await systemNotifications?.cancel(id);
    },

    async cancelAll() {
      useDevState.setState({ scheduledNotifications: [], shownNotifications: [] });
      await systemNotifications?.cancelAll();
    },

    setResponseHandler(handler) {
      handleResponse = handler;
      systemNotifications?.setResponseHandler(handler);
    },

    async tapNotification(id, target) {
      const notification = useDevState.getState().shownNotifications.find((item) => item.id === id);
      if (!notification) throw new Error(`No notification with id "${id}" is shown`);
      const actionId = target === 'action' ? notification.action?.id : null;
      if (actionId === undefined) throw new Error(`Notification "${id}" has no action`);
      if (!notification.isOngoing) dismissNotification(id);
      await handleResponse({ actionId, data: notification.data });
    },
  };
}
