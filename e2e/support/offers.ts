import { randomUUID } from 'node:crypto';

import type { AlertChannel, OfferIntake } from '@/lib/api/generated';

import type { Account } from './Account';
import type { TestServer } from './TestServer';

/** Publishes an offer that matches the default account's trade and region. */
export function publishOffer(server: TestServer, fields: Partial<OfferIntake> = {}) {
  return server.publishOffer({
    externalId: randomUUID(),
    trade: 'electrician',
    region: 'grand_montreal',
    employer: 'Structures Nordet',
    startDate: '2026-03-23',
    description: 'School extension. Six weeks, day shift from 7:00. Bring your own hand tools.',
    contactInstructions: 'Call the site office before noon, with your competency card at hand.',
    contactPhone: '514 555-0100',
    contactEmail: 'hiring@example.com',
    ...fields,
  });
}

export async function subscribeToAlerts(account: Account, channels: AlertChannel[]): Promise<void> {
  await account.request('PUT', '/subscription', { subscribed: true, channels });
}

export async function confirmAvailability(account: Account): Promise<void> {
  await account.request('PUT', '/availability', { available: true, timeZone: 'America/Toronto' });
}

/** After this call, the account receives today's matching offers on `channels`. */
export async function subscribeAndConfirm(account: Account, channels: AlertChannel[]) {
  await subscribeToAlerts(account, channels);
  await confirmAvailability(account);
}
