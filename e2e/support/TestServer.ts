import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { type Attachment, DEMO_EMAIL, DevServerClient, type Email } from '@/dev/devServerClient';
import type { ProfileFields } from '@/lib/api/generated';

import { Account } from './Account';

interface SmsMessage {
  to: string;
  text: string;
}

const DEFAULT_PROFILE: ProfileFields = {
  name: 'Test Worker',
  trade: 'electrician',
  regions: ['grand_montreal'],
  homeLat: 45.56995,
  homeLng: -73.692,
  homeAddress: 'Laval, Québec',
  homePrecision: 'exact',
};

export function createEmailAddress(): string {
  return `worker-${randomUUID().slice(0, 8)}@example.com`;
}

/** The Go dev server of one Playwright worker. */
export class TestServer extends DevServerClient {
  /** Opens a new session for `email`. A new address gives an account without a profile. */
  async signIn(email: string): Promise<Account> {
    const { userId, token } = await this.createSession(email);
    return new Account(this, email, userId, token);
  }

  /** Creates an account with a finished profile and no records. */
  async createAccount(profile: ProfileFields = {}): Promise<Account> {
    const account = await this.signIn(createEmailAddress());
    await account.request('PATCH', '/profile', { ...DEFAULT_PROFILE, ...profile });
    return account;
  }

  getDemoAccount(): Promise<Account> {
    return this.signIn(DEMO_EMAIL);
  }

  /** Waits for an email to `to` that satisfies `isExpected`, and returns the newest one. */
  async waitForEmail(to: string, isExpected = (_email: Email) => true): Promise<Email> {
    const findEmail = async () => (await this.listEmails(to)).find(isExpected);
    await expect.poll(findEmail, { message: `email to ${to}` }).toBeDefined();
    return (await findEmail()) as Email;
  }

  async waitForSignInCode(to: string): Promise<string> {
    const codePattern = /\b\d{6}\b/;
    const { text } = await this.waitForEmail(to, (email) => codePattern.test(email.text));
    return String(codePattern.exec(text));
  }

  /** Waits for an email to `to` with an attachment whose name ends in `extension`. */
  async waitForAttachment(to: string, extension: string): Promise<Buffer> {
    const hasExtension = ({ fileName }: Attachment) => fileName.endsWith(extension);
    const email = await this.waitForEmail(to, ({ attachments }) => attachments.some(hasExtension));
    const { url } = email.attachments.find(hasExtension) as Attachment;
    const response = await fetch(new URL(url, this.url));
    return Buffer.from(await response.arrayBuffer());
  }

  /** `to` is in E.164 format. Newest first. */
  listSmsMessages(to: string): Promise<SmsMessage[]> {
    return this.request('GET', `/dev/sms.json?to=${encodeURIComponent(to)}`);
  }
}
