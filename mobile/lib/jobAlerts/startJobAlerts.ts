import { getFailureCode } from '../api/ApiError';
import type { JobOffer } from '../api/generated';
import { addOffer } from '../db/offerRepository';
import { isSyncProgress } from '../db/tableUsage';
import type { Runtime } from '../runtime';
import type { Unsubscribe } from '../services/types';
import type { Account } from '../session/account';
import { serializeRuns } from '../sync/serializeRuns';
import { getJobAlertClient } from './JobAlertClient';
import { buildOfferNotification, OFFER_NOTIFICATION_KIND } from './offerNotification';
import { isExpectingPushMessages } from './offerRequests';

/** API failures are retried, and queries fail by design once their account is closed. */
function reportFailure({ session, services }: Runtime, account: Account | null, error: unknown) {
  if (getFailureCode(error) === 'unknown' && session.store.getState().account === account) {
    services.crashReporter.recordError(error);
  }
}

async function receiveOffer({ session, preferences, services }: Runtime, offer: JobOffer) {
  await preferences.loaded;
  const account = await session.getAccount();
  const isUnread = await account?.database.transaction((db) => addOffer(db, offer));
  if (!isUnread) return;
  const { locale } = preferences.store.getState();
  await services.notifications.post(buildOfferNotification(offer, locale));
}

/** Returns a function that registers the channel if alerts are expected, else unregisters it. */
function createRegistrationUpdater(runtime: Runtime): () => Promise<void> {
  const { session, services } = runtime;
  // Undefined at launch, when an earlier process may have left the channel registered.
  let registeredAccount: Account | null | undefined;

  async function updateRegistration(account: Account | null): Promise<void> {
    const recipient = account && (await isExpectingPushMessages(account)) ? account : null;
    if (recipient === registeredAccount) return;
    if (recipient) getJobAlertClient(recipient).setPushToken(await services.pushChannel.register());
    else await services.pushChannel.unregister();
    registeredAccount = recipient;
  }

  return serializeRuns(async () => {
    const account = await session.getAccount();
    if (session.store.getState().loadError) return;
    await updateRegistration(account).catch((error) => reportFailure(runtime, account, error));
  });
}

/** Syncs offers whenever records sync: at launch, on foreground, on reconnect and on each retry. */
function subscribeToAccount(
  runtime: Runtime,
  account: Account,
  onChange: () => void,
): Unsubscribe[] {
  const stopWatchingSync = account.sync.status.subscribe((current, previous) => {
    if (!current.isSyncing || previous.isSyncing) return;
    getJobAlertClient(account)
      .sync()
      .catch((error) => reportFailure(runtime, account, error));
  });
  const stopRetries = () => getJobAlertClient(account).stop();
  const stopWatchingDatabase = account.database.onChange((writtenTables) => {
    if (!isSyncProgress(writtenTables)) onChange();
  });
  return [stopWatchingSync, stopWatchingDatabase, stopRetries];
}

export function startJobAlerts(runtime: Runtime): void {
  const { session, services, notificationRouter } = runtime;
  const updateRegistration = createRegistrationUpdater(runtime);

  notificationRouter.register(OFFER_NOTIFICATION_KIND, async ({ data: { offerId } }) => {
    if (offerId) notificationRouter.openScreen({ screen: 'Offer', offerId });
  });
  services.pushChannel.onMessage((offer) => receiveOffer(runtime, offer));
  services.pushChannel.setMessageSource(async (handler) => {
    // Availability ends at midnight with no change to the database.
    await updateRegistration();
    const account = await session.getAccount();
    if (!account) return;
    await getJobAlertClient(account)
      .poll(handler)
      .catch((error) => reportFailure(runtime, account, error));
  });

  let unsubscribers: Unsubscribe[] = [];
  session.store.subscribe(({ account }, previous) => {
    if (account === previous.account) return;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    unsubscribers = account ? subscribeToAccount(runtime, account, updateRegistration) : [];
    void updateRegistration();
  });
}
