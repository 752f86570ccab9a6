import * as ExpoNotifications from 'expo-notifications';

import { createPermission } from './permission';
import type { LocalNotification, NotificationResponse, Notifications } from './types';

// iOS rejects a trigger date that has passed by the time it is scheduled, and Android drops it.
const MIN_TRIGGER_DELAY_MS = 2000;

function getTrigger(notification: LocalNotification): ExpoNotifications.NotificationTriggerInput {
  const { channel, triggerAt } = notification;
  if (!triggerAt || triggerAt.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) {
    return { channelId: channel.id };
  }
  const type = ExpoNotifications.SchedulableTriggerInputTypes.DATE;
  return { type, date: triggerAt, channelId: channel.id };
}

async function postNotification(notification: LocalNotification) {
  const { id, channel, title, body, data, action, isOngoing = false } = notification;
  const { LOW, HIGH } = ExpoNotifications.AndroidImportance;
  await ExpoNotifications.setNotificationChannelAsync(channel.id, {
    name: channel.name,
    importance: isOngoing ? LOW : HIGH,
  });
  if (action) {
    // iOS delivers the action to a terminated app only if the action opens the app.
    await ExpoNotifications.setNotificationCategoryAsync(action.id, [
      { identifier: action.id, buttonTitle: action.title, options: { opensAppToForeground: true } },
    ]);
  }
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data,
      sound: !isOngoing,
      sticky: isOngoing,
      autoDismiss: !isOngoing,
      interruptionLevel: isOngoing ? 'passive' : 'active',
      ...(action && { categoryIdentifier: action.id }),
    },
    trigger: getTrigger(notification),
  });
}

/** Clears the response that it returns, so that a launch response is not also heard as an event. */
function consumeResponse(): NotificationResponse | null {
  const response = ExpoNotifications.getLastNotificationResponse();
  if (!response) return null;
  ExpoNotifications.clearLastNotificationResponse();
  const { actionIdentifier, notification } = response;
  const entries = Object.entries(notification.request.content.data ?? {});
  return {
    actionId:
      actionIdentifier === ExpoNotifications.DEFAULT_ACTION_IDENTIFIER ? null : actionIdentifier,
    data: Object.fromEntries(entries.map(([key, value]) => [key, String(value)])),
  };
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that arrives while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isAlert = Boolean(request.content.sound);
      return {
        shouldShowList: true,
        shouldShowBanner: isAlert,
        shouldPlaySound: isAlert,
        shouldSetBadge: false,
      };
    },
  });

  return {
    permission: createPermission(
      ExpoNotifications.getPermissionsAsync,
      ExpoNotifications.requestPermissionsAsync,
    ),
    post: postNotification,

    async cancel(id) {
      await ExpoNotifications.cancelScheduledNotificationAsync(id);
      await ExpoNotifications.dismissNotificationAsync(id);
    },

    async cancelAll() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },

    setResponseHandler(handler) {
      async function deliverResponse() {
        const response = consumeResponse();
        if (response) await handler(response);
      }
      ExpoNotifications.addNotificationResponseReceivedListener(deliverResponse);
      void deliverResponse();
    },
  };
}
