import type { OfferIntake, PublishedOffer, Session } from '../lib/api/generated';

export const DEMO_EMAIL = 'demo@example.com';

export interface Attachment {
  fileName: string;
  contentType: string;
  url: string;
}

export interface Email {
  id: string;
  subject: string;
  text: string;
  headers: Record<string, string>;
  receivedAt: string;
  attachments: Attachment[];
}

interface RequestOptions {
  token?: string;
  body?: unknown;
}

/** Calls the dev server directly, whatever the simulated phone's connection. */
export class DevServerClient {
  constructor(readonly url: string) {}

  async request<Result>(method: string, path: string, { token, body }: RequestOptions = {}) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Result;
  }

  /** Creates the account if `email` has none. */
  createSession(email: string): Promise<Session> {
    return this.request('POST', '/dev/sign-in', { body: { email } });
  }

  /** Newest first. */
  listEmails(to: string): Promise<Email[]> {
    return this.request('GET', `/dev/inbox.json?to=${encodeURIComponent(to)}`);
  }

  setClockOffset(offsetMs: number): Promise<void> {
    return this.request('POST', '/dev/clock', { body: { offsetMs } });
  }

  async getAdminToken(): Promise<string> {
    const { adminToken } = await this.request<{ adminToken: string }>('GET', '/dev/config');
    return adminToken;
  }

  async publishOffer(offer: OfferIntake): Promise<PublishedOffer> {
    return this.request('POST', '/admin/offers', {
      token: await this.getAdminToken(),
      body: offer,
    });
  }
}
