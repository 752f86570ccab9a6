import type { Page, Route } from '@playwright/test';

export function fulfillJson(route: Route, json: object, status = 200): Promise<void> {
  return route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } });
}

export function fulfillServerError(route: Route): Promise<void> {
  return fulfillJson(route, { code: 'internal_error', message: 'simulated failure' }, 500);
}

/** Holds the requests that match `urlPattern` until the returned function is called. */
export async function holdRequests(
  page: Page,
  urlPattern: string,
  handleReleasedRoute = (route: Route) => route.continue(),
): Promise<() => void> {
  let releaseRequests = () => {};
  const releaseSignal = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => releaseSignal.then(() => handleReleasedRoute(route)));
  return releaseRequests;
}
