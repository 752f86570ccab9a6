import { setUpDevServer } from '@/test/devServer';
import { answerJson } from '@/test/network';
import { createPhone } from '@/test/phone';

import { revokeOtherSessions } from './accountRequests';

const server = setUpDevServer();

test("revoking the other sessions refuses another phone's next sync", async () => {
  const phone = await createPhone(server);
  const otherPhone = await createPhone(server, phone.account.email);

  await revokeOtherSessions(phone.account);

  await expect(otherPhone.sync()).rejects.toMatchObject({ code: 'unauthorized' });
});

test("a captive portal's JSON does not pass for a revocation", async () => {
  const phone = await createPhone(server);
  phone.services.network.injectFault('DELETE /auth/other-sessions', answerJson(200, {}));

  await expect(revokeOtherSessions(phone.account)).rejects.toMatchObject({ code: 'offline' });
});
