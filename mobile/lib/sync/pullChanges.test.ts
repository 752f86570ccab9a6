import { setUpDevServer } from '@/test/devServer';
import { addSite, createEntryInput } from '@/test/fixtures';
import { loseReply } from '@/test/network';
import { createPhone, Phone } from '@/test/phone';
import { expectCopiesToMatch } from '@/test/records';
import { createTestServices } from '@/test/services';

import { shiftDate } from '../domain/dates';
import { writeEntry } from '../operations/entries';

const server = setUpDevServer();

test('a log of several pages reaches a new phone with progress, across a failed page', async () => {
  const phone = await createPhone(server);
  const siteId = await addSite(phone);
  await phone.account.edit(async (edit) => {
    for (let dayIndex = 0; dayIndex < 12; dayIndex += 1) {
      await writeEntry(edit, createEntryInput(siteId, { date: shiftDate('2026-01-05', dayIndex) }));
    }
  });
  await phone.sync();
  const newPhone = new Phone(createTestServices(server.url));
  const newNetwork = newPhone.services.network;
  const fetchPage = newNetwork.fetch.bind(newNetwork);
  newNetwork.fetch = (url, init) => fetchPage(url.replace('/changes?', '/changes?limit=5&'), init);
  newNetwork.injectFault('GET /changes', (_request, forward) => forward());
  newNetwork.injectFault('GET /changes', loseReply);
  await newPhone.launch();
  const { email } = phone.account;
  await newPhone.runtime.session.start({ ...(await server.client.createSession(email)), email });
  const fractions = new Set();
  newPhone.account.sync.status.subscribe(({ pullProgress }) => fractions.add(pullProgress));

  await newPhone.account.sync.waitUntilIdle();
  await newPhone.sync();

  expect([...fractions]).toEqual([5 / 14, null, 10 / 14]);
  await expectCopiesToMatch(newPhone);
});
