import { randomUUID } from 'node:crypto';

import type { OfferIntake, Subscription } from '@/lib/api/generated';
import { shiftDate } from '@/lib/domain/dates';
import { getJobAlertClient } from '@/lib/jobAlerts/JobAlertClient';
import { startJobAlerts } from '@/lib/jobAlerts/startJobAlerts';
import { updateProfile } from '@/lib/operations/profile';

import type { DevServer } from './devServer';
import { createEmail, Phone } from './phone';
import { createTestServices } from './services';

let testDate = '2026-01-01';

/** A phone whose job alerts are started at each launch, as the entry module does. */
export class JobAlertPhone extends Phone {
  private server!: DevServer;
  private token = '';

  /** Each phone gets its own day, since confirming also lists that day's earlier offers. */
  static async create(server: DevServer): Promise<JobAlertPhone> {
    const phone = new JobAlertPhone(createTestServices(server.url));
    const email = createEmail();
    testDate = shiftDate(testDate, 2);
    phone.server = server;
    await phone.setTime(`${testDate}T08:00`);
    await phone.launch();
    const session = await server.client.createSession(email);
    phone.token = session.token;
    await phone.runtime.session.start({ ...session, email });
    await phone.sync();
    await phone.edit(updateProfile, { trade: 'electrician', regions: ['estrie'] });
    await phone.sync();
    return phone;
  }

  get client() {
    return getJobAlertClient(this.account);
  }

  override launch(): Promise<void> {
    const launched = super.launch();
    startJobAlerts(this.runtime);
    return launched;
  }

  /** A retry timer would otherwise outlive the killed runtime and keep Jest running. */
  override kill(): void {
    const account = this.runtime?.session.store.getState().account;
    if (account) getJobAlertClient(account).stop();
    super.kill();
  }

  override async sync(): Promise<void> {
    await super.sync();
    await this.client.sync();
  }

  /** Sets the phone's and the server's clock. */
  async setTime(time: string | Date): Promise<void> {
    this.services.clock.set(time);
    await this.server.client.setClockOffset(new Date(time).getTime() - Date.now());
  }

  async subscribeAndConfirm(): Promise<void> {
    await this.client.changeSubscription({ subscribed: true });
    await this.client.setAvailability(true);
    await this.sync();
  }

  /** Calls the API as the same user, without the phone's network or database. */
  request<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    return this.server.client.request(method, path, { token: this.token, body });
  }

  getServerSubscription(): Promise<Subscription> {
    return this.request('GET', '/subscription');
  }

  /** Publishes an offer that matches the profile, and returns its id. */
  async publishOffer(fields: Partial<OfferIntake> = {}): Promise<string> {
    const { id } = await this.server.client.publishOffer({
      externalId: randomUUID(),
      trade: 'electrician',
      region: 'estrie',
      employer: 'Structures Nordet',
      startDate: '2026-09-01',
      description: '',
      contactInstructions: 'Call the site office.',
      ...fields,
    });
    return id;
  }
}
