import { waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { setUpDevServer } from '@/test/devServer';
import { JobAlertPhone } from '@/test/jobAlerts';
import { loseReply, runBeforeReply } from '@/test/network';

import { countUnreadOffers } from '../db/offerRepository';

const server = setUpDevServer();
let phone;
let postSpy;

beforeEach(async () => {
  phone = await JobAlertPhone.create(server);
  postSpy = jest.spyOn(phone.services.notifications, 'post');
  await phone.subscribeAndConfirm();
  await waitForRegistration(true);
});

function waitForRegistration(expected) {
  return waitFor(() => expect(phone.services.pushChannel.isRegistered).toBe(expected), {
    timeout: 20_000,
  });
}

function emitMessages() {
  return phone.services.pushChannel.emitMessages();
}

describe('registration', () => {
  test("sends the channel's token to the server", async () => {
    await phone.sync();

    const requests = phone.services.network.listRequests('PUT /push-token');
    expect(requests.map(({ body }) => JSON.parse(body))).toEqual([
      { pushToken: 'fake-push-token' },
    ]);
  });

  test.each([
    ['unsubscribing', () => phone.client.changeSubscription({ subscribed: false })],
    ['unticking the channel', () => phone.client.changeSubscription({ channels: ['email'] })],
    ['withdrawing availability', () => phone.client.setAvailability(false)],
    ['signing out', () => phone.runtime.session.signOut()],
  ])('ends after %s', async (_name, action) => {
    await action();

    await waitForRegistration(false);
    expect(phone.services.crashReporter.recordError).not.toHaveBeenCalled();
  });

  test('ends at midnight without another poll', async () => {
    await phone.sync();
    phone.services.clock.set(startOfDay(addDays(phone.services.clock.getTime(), 1)));
    await emitMessages();

    expect(phone.services.pushChannel.isRegistered).toBe(false);
    expect(phone.services.network.listRequests('GET /push-messages')).toEqual([]);
  });
});

describe('a matched offer', () => {
  let offerId;

  beforeEach(async () => {
    await phone.sync();
    offerId = await phone.publishOffer();
  });

  test('is listed as unread', async () => {
    await emitMessages();

    expect(await phone.read(countUnreadOffers)).toBe(1);
  });

  test('is notified in the chosen language', async () => {
    await phone.runtime.preferences.update({ locale: 'fr' });
    await emitMessages();

    expect([...phone.services.notifications.posted.values()]).toMatchObject([
      { body: 'Structures Nordet · Estrie · débute le 1er\u00A0septembre' },
    ]);
  });

  test('notifies once across concurrent polls and a relaunch', async () => {
    await Promise.all([emitMessages(), emitMessages()]);
    await phone.launch();
    await emitMessages();

    expect(postSpy).toHaveBeenCalledTimes(1);
    expect(await phone.read(countUnreadOffers)).toBe(1);
  });

  test('notifies at the next poll when a reply is lost', async () => {
    phone.services.network.injectFault('GET /push-messages', loseReply);
    await emitMessages();
    expect(postSpy).not.toHaveBeenCalled();

    await emitMessages();
    expect(postSpy).toHaveBeenCalledTimes(1);
  });

  test('does not notify once it has been read', async () => {
    await phone.sync();
    await phone.client.markOfferRead(offerId);
    await emitMessages();

    expect(postSpy).not.toHaveBeenCalled();
  });

  test('does not notify if the user unsubscribes during the poll', async () => {
    const unsubscribe = () => phone.client.changeSubscription({ subscribed: false });
    phone.services.network.injectFault('GET /push-messages', runBeforeReply(unsubscribe));
    await emitMessages();

    expect(postSpy).not.toHaveBeenCalled();
  });

  test('opens when its notification is tapped', async () => {
    await emitMessages();
    await phone.services.notifications.emitResponse({
      actionId: null,
      data: postSpy.mock.lastCall[0].data,
    });

    const { target } = phone.runtime.notificationRouter.pendingTarget.getState();
    expect(target).toEqual({ screen: 'Offer', offerId });
  });

  test('has its notification dismissed when it is read', async () => {
    await emitMessages();
    expect(phone.services.notifications.posted.size).toBe(1);

    await phone.client.markOfferRead(offerId);
    expect(phone.services.notifications.posted.size).toBe(0);
  });
});
