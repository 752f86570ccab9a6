import { punchOutForReview } from '../operations/geofenceEvents';
import type { Runtime } from '../runtime';
import { listReminders, MONTHLY_CHECK_KIND, PUNCH_REMINDER_KIND } from './listReminders';
import { createNotificationText } from './notificationText';
import { syncNotifications } from './syncNotifications';
import { watchAccount } from './watchAccount';

export function startReminders(runtime: Runtime): void {
  const { session, preferences, services, notificationRouter } = runtime;

  const requestRefresh = watchAccount(runtime, async (refresh) => {
    const text = createNotificationText(preferences);
    const reminders = await refresh.account.database.read((db) =>
      listReminders(db, services.clock.getTime(), text),
    );
    await syncNotifications(refresh, 'reminder', reminders);
  });

  notificationRouter.register(PUNCH_REMINDER_KIND, async ({ actionId, data: { punchId } }) => {
    const tappedAt = services.clock.getTime();
    notificationRouter.openScreen({ screen: 'Home' });
    if (!actionId || !punchId) return;
    const account = await session.getAccount();
    await account?.edit((edit) => punchOutForReview(edit, punchId, tappedAt));
    await requestRefresh();
  });

  notificationRouter.register(MONTHLY_CHECK_KIND, async ({ data: { period } }) => {
    if (period) notificationRouter.openScreen({ screen: 'Check', period });
  });
}
