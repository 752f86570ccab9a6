import { setUpDevServer } from '@/test/devServer';
import { JobAlertPhone } from '@/test/jobAlerts';
import { answerJson, loseRequest, runBeforeReply } from '@/test/network';

import { countUnreadOffers, findOffers, listPendingReadIds } from '../db/offerRepository';

const server = setUpDevServer();
let phone;
let offerId;

beforeEach(async () => {
  phone = await JobAlertPhone.create(server);
  await phone.subscribeAndConfirm();
  offerId = await phone.publishOffer();
  await phone.sync();
});

test('a downloaded offer is readable offline after a relaunch', async () => {
  await phone.goOffline();
  await phone.launch();

  expect(await phone.read(findOffers)).toMatchObject([{ id: offerId, read: false }]);
  expect(await phone.read(countUnreadOffers)).toBe(1);
});

test('an offline read mark is pending until the phone reconnects', async () => {
  await phone.goOffline();
  await phone.client.markOfferRead(offerId);
  await phone.launch();
  expect(await phone.read(findOffers)).toMatchObject([{ read: true, isReadPending: true }]);

  await phone.goOnline();
  expect(await phone.read(findOffers)).toMatchObject([{ read: true, isReadPending: false }]);
  expect((await phone.request('GET', '/offers')).offers).toMatchObject([{ read: true }]);
});

test('a list that was in flight does not undo a read mark', async () => {
  const { network } = phone.services;
  network.injectFault('PUT /offers', loseRequest, Infinity);
  network.injectFault(
    'GET /offers',
    runBeforeReply(() => phone.client.markOfferRead(offerId)),
  );
  await phone.client.sync();

  expect(await phone.read(countUnreadOffers)).toBe(0);
});

test('an offer read on another phone is no longer unread', async () => {
  await phone.request('PUT', `/offers/${offerId}/read`);
  await phone.sync();

  expect(await phone.read(countUnreadOffers)).toBe(0);
});

test('a read mark for an offer that the server lacks is dropped', async () => {
  const notFound = answerJson(404, { code: 'not_found', message: 'no such offer' });
  phone.services.network.injectFault('PUT /offers', notFound, Infinity);
  await phone.client.markOfferRead(offerId);
  await phone.client.sync();

  expect(await phone.read(listPendingReadIds)).toEqual([]);
});
