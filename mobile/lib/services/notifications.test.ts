import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  DEFAULT_ACTION_IDENTIFIER: 'default',
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = createNotifications();

async function postNotification(fields) {
  const channel = { id: 'reminders', name: 'Reminders' };
  await notifications.post({ id: 'id-1', channel, title: 'Title', body: '', data: {}, ...fields });
  return ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0];
}

function stubLastResponse(actionIdentifier) {
  const notification = { request: { content: { data: { siteId: 'site-1' } } } };
  ExpoNotifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier, notification });
  ExpoNotifications.clearLastNotificationResponse.mockImplementation(() =>
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(null),
  );
}

function emitResponseEvent() {
  return ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0]();
}

test('schedules a future notification on its channel', async () => {
  const triggerAt = new Date(Date.now() + 86_400_000);
  const { trigger } = await postNotification({ triggerAt });

  expect(trigger).toEqual({ type: 'date', date: triggerAt, channelId: 'reminders' });
});

test('shows at once a notification whose time has passed', async () => {
  const { trigger } = await postNotification({ triggerAt: new Date(0) });

  expect(trigger).toEqual({ channelId: 'reminders' });
});

test('makes an ongoing notification sticky and silent', async () => {
  const { content } = await postNotification({ isOngoing: true });

  expect(content).toMatchObject({ sticky: true, autoDismiss: false, sound: false });
});

test('registers the action under the category that the notification names', async () => {
  const { content } = await postNotification({ action: { id: 'punchOut', title: 'Punch out' } });

  expect(ExpoNotifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    content.categoryIdentifier,
    [expect.objectContaining({ identifier: 'punchOut', buttonTitle: 'Punch out' })],
  );
});

test('cancels both the scheduled and the shown notification', async () => {
  await notifications.cancel('id-1');

  expect(ExpoNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1');
  expect(ExpoNotifications.dismissNotificationAsync).toHaveBeenCalledWith('id-1');
});

test('delivers the launch response once, although it also arrives as an event', async () => {
  const handler = jest.fn();
  stubLastResponse('punchOut');
  notifications.setResponseHandler(handler);
  await emitResponseEvent();

  expect(handler.mock.calls).toEqual([[{ actionId: 'punchOut', data: { siteId: 'site-1' } }]]);
});

test('delivers a tap on the notification itself without an action id', async () => {
  const handler = jest.fn();
  notifications.setResponseHandler(handler);
  stubLastResponse(ExpoNotifications.DEFAULT_ACTION_IDENTIFIER);
  await emitResponseEvent();

  expect(handler).toHaveBeenCalledWith({ actionId: null, data: { siteId: 'site-1' } });
});
