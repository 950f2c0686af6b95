import type { Page } from '@playwright/test';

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

/** Leaves requests pending. The returned function aborts them and all later ones. */
export async function suspendRequests(page: Page, url: UrlPattern): Promise<() => void> {
  let abortRequests = (): void => undefined;
  const abortPromise = new Promise<void>((resolve) => (abortRequests = resolve));
  await page.route(url, (route) => abortPromise.then(() => route.abort()));
  return abortRequests;
}

/** Leaves requests pending. The returned function sends them and all later ones to the server. */
export async function deferRequests(page: Page, url: UrlPattern): Promise<() => void> {
  let sendRequests = (): void => undefined;
  const sendPromise = new Promise<void>((resolve) => (sendRequests = resolve));
  await page.route(url, (route) => sendPromise.then(() => route.continue()));
  return sendRequests;
}
