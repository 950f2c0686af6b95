import type { Page, Route } from '@playwright/test';

import type { Schemas } from '@/lib/api/types';

type UrlPattern = string | RegExp;

/** Merges `fields` into the server's JSON responses. */
export async function overrideResponse(page: Page, url: UrlPattern, fields: object): Promise<void> {
  await page.route(url, async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), ...fields } }),
  );
}

export async function mockErrorResponse(
  page: Page,
  url: UrlPattern,
  status: number,
  json: Partial<Schemas['ErrorResponse']>,
): Promise<void> {
  await page.route(url, (route) => route.fulfill({ status, json }));
}

async function holdRequests(
  page: Page,
  url: UrlPattern,
  handleRoute: (route: Route) => Promise<void>,
): Promise<() => void> {
  let releaseRequests = (): void => undefined;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => release.then(() => handleRoute(route)));
  return releaseRequests;
}

/** Leaves requests pending. The returned function aborts them and all later ones. */
export function suspendRequests(page: Page, url: UrlPattern): Promise<() => void> {
  return holdRequests(page, url, (route) => route.abort());
}

/** Leaves requests pending. The returned function sends them and all later ones to the server. */
export function deferRequests(page: Page, url: UrlPattern): Promise<() => void> {
  return holdRequests(page, url, (route) => route.continue());
}
