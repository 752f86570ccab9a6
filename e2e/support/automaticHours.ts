import { expect, type Page } from '@playwright/test';

import { openDrawerScreen, selectDrawerItem } from './drawer';
import type { Phone } from './Phone';

/** The default seeded site's position, and one 4.8 km from it and far from the default home. */
const SITE_POSITION = { lat: 45.50884, lng: -73.58781 };
export const ROAD_POSITION = { lat: 45.54, lng: -73.63 };

export async function openSetting(page: Page, name: 'Automatic hours' | 'Reminders') {
  await openDrawerScreen(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

async function returnHome(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await selectDrawerItem(page, 'Home');
}

/** Starts and ends on Home, away from every site. */
export async function enableAutomaticHours(phone: Phone, mode: 'Remind me' | 'Punch for me') {
  const { page } = phone;
  await phone.setPosition(ROAD_POSITION);
  await openSetting(page, 'Automatic hours');
  await page.getByRole('radio', { name: mode }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect.poll(async () => (await phone.getDevState()).monitoredRegions).not.toEqual([]);
  await returnHome(page);
}

export async function arriveAt(phone: Phone, time: string, position = SITE_POSITION) {
  await phone.setClock(time);
  await phone.setPosition(position);
}

export function leaveAt(phone: Phone, time: string): Promise<void> {
  return arriveAt(phone, time, ROAD_POSITION);
}

export async function listShownNotificationIds(phone: Phone): Promise<string[]> {
  return (await phone.getDevState()).shownNotifications.map(({ id }) => id);
}
