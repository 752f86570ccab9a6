import { waitFor } from '@testing-library/react-native';

import { setUpDevServer } from '@/test/devServer';
import { JobAlertPhone } from '@/test/jobAlerts';
import { answerJson, loseReply, loseRequest, runBeforeReply } from '@/test/network';

import { listOutboxItems } from '../db/outboxRepository';
import { findProfile } from '../db/profileRepository';
import { findSubscription } from '../db/subscriptionRepository';
import { toLocalDate } from '../domain/dates';
import { updateProfile } from '../operations/profile';
import { saveProfilePhone } from './subscriptionRequests';

const DAY_MS = 24 * 60 * 60 * 1000;
const server = setUpDevServer();
let phone;

beforeEach(async () => {
  phone = await JobAlertPhone.create(server);
});

function waitForServerSubscription(expected) {
  return waitFor(async () => expect(await phone.getServerSubscription()).toMatchObject(expected), {
    timeout: 20_000,
  });
}

describe('subscription', () => {
  test('an offline unsubscribe is still pending after a relaunch', async () => {
    await phone.subscribeAndConfirm();
    await phone.goOffline();
    await phone.client.changeSubscription({ subscribed: false });
    await phone.launch();

    expect(await phone.read(findSubscription)).toMatchObject({
      subscribed: false,
      isPending: true,
    });
    expect(await phone.getServerSubscription()).toMatchObject({ subscribed: true });
  });

  test('an offline unsubscribe is sent on reconnect', async () => {
    await phone.subscribeAndConfirm();
    await phone.goOffline();
    await phone.client.changeSubscription({ subscribed: false });
    await expect(phone.client.sync()).rejects.toMatchObject({ code: 'offline' });
    phone.services.network.setConnected(true);

    await waitForServerSubscription({ subscribed: false });
  });

  test('a change that the server fails on is retried', async () => {
    const failure = answerJson(500, { code: 'internal_error', message: 'failed' });
    phone.services.network.injectFault('PUT /subscription', failure);
    await phone.client.changeSubscription({ subscribed: true });

    await waitForServerSubscription({ subscribed: true });
  });

  test('a change made while another is in flight is sent next', async () => {
    const unsubscribe = () => phone.client.changeSubscription({ subscribed: false });
    phone.services.network.injectFault('PUT /subscription', runBeforeReply(unsubscribe));
    await phone.client.changeSubscription({ subscribed: true });
    await phone.client.sync();
    await phone.client.sync();

    expect(await phone.getServerSubscription()).toMatchObject({ subscribed: false });
    expect(await phone.read(findSubscription)).toMatchObject({ isPending: false });
  });

  test('a queued channel change does not undo an unsubscribe made elsewhere', async () => {
    await phone.subscribeAndConfirm();
    await phone.goOffline();
    await phone.client.changeSubscription({ channels: ['email'] });
    await phone.request('PUT', '/subscription', { subscribed: false, channels: ['push'] });
    await phone.goOnline();

    const expected = { subscribed: false, channels: ['email'] };
    expect(await phone.getServerSubscription()).toMatchObject(expected);
  });

  test("a captive portal's JSON does not acknowledge a change", async () => {
    phone.services.network.injectFault('PUT /subscription', answerJson(200, {}), Infinity);
    await phone.client.changeSubscription({ subscribed: true });

    await expect(phone.client.sync()).rejects.toMatchObject({ code: 'offline' });
    expect(await phone.read(findSubscription)).toMatchObject({ isPending: true });
  });
});

describe('sms channel', () => {
  test('an unsent phone number is synced before the subscription', async () => {
    await phone.goOffline();
    await phone.edit(updateProfile, { phone: '514 555-0142' });
    await phone.client.changeSubscription({ subscribed: true, channels: ['sms'] });
    await phone.goOnline();

    expect(await phone.getServerSubscription()).toMatchObject({ channels: ['sms'] });
  });

  test('its refusal keeps the other settings and records the cause', async () => {
    await phone.client.changeSubscription({ subscribed: true, channels: ['email', 'sms'] });
    await phone.client.sync();
    await phone.client.sync();

    expect(await phone.read(findSubscription)).toMatchObject({
      subscribed: true,
      channels: ['email'],
      isPending: false,
      smsFailureCode: 'phone_required',
    });
  });

  test('a valid number reaches the profile', async () => {
    await saveProfilePhone(phone.account, '(514) 555-0142');
    await phone.sync();

    expect(await phone.read(findProfile)).toMatchObject({ phone: '+15145550142' });
  });

  test('an invalid number leaves the profile and the outbox unchanged', async () => {
    const profile = await phone.read(findProfile);
    await expect(saveProfilePhone(phone.account, '555')).rejects.toMatchObject({
      code: 'invalid_phone',
    });

    expect(await phone.read(findProfile)).toEqual(profile);
    expect(await phone.read(listOutboxItems)).toEqual([]);
  });
});

describe('availability', () => {
  test('is not confirmed while the profile is unsent', async () => {
    phone.services.network.injectFault('PATCH /profile', loseRequest, Infinity);
    await phone.edit(updateProfile, { regions: ['outaouais'] });

    await expect(phone.client.setAvailability(true)).rejects.toMatchObject({ code: 'offline' });
    expect(phone.services.network.listRequests('PUT /availability')).toEqual([]);
  });

  test('is not confirmed while the profile is rejected', async () => {
    await phone.edit(updateProfile, { regions: ['outaouais'], phone: '555' });

    await expect(phone.client.setAvailability(true)).rejects.toMatchObject({
      code: 'invalid_phone',
    });
  });

  test('is never replayed after an offline attempt', async () => {
    await phone.goOffline();
    await expect(phone.client.setAvailability(true)).rejects.toMatchObject({ code: 'offline' });
    await phone.goOnline();

    expect((await phone.getServerSubscription()).availableDate).toBeUndefined();
  });

  test('is not sent if the day ends while it waits for another request', async () => {
    const passMidnight = runBeforeReply(() => phone.services.clock.advance(DAY_MS));
    phone.services.network.injectFault('PUT /subscription', passMidnight);
    await phone.client.changeSubscription({ subscribed: true });

    await expect(phone.client.setAvailability(true)).rejects.toThrow('before midnight');
    expect(phone.services.network.listRequests('PUT /availability')).toEqual([]);
  });

  test('is found by the next sync when its reply is lost', async () => {
    phone.services.network.injectFault('PUT /availability', loseReply);
    await expect(phone.client.setAvailability(true)).rejects.toMatchObject({ code: 'offline' });
    await phone.client.sync();

    const availableDate = toLocalDate(phone.services.clock.getTime());
    expect(await phone.read(findSubscription)).toMatchObject({ availableDate });
  });
});
