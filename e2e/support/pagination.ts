import type { Page } from '@playwright/test';

/** Serves `items` as the pages of the list at `urlPattern`. */
export async function mockPages(page: Page, urlPattern: string, items: unknown[]): Promise<void> {
  await page.route(urlPattern, (route) => {
    const query = new URL(route.request().url()).searchParams;
    const startIndex = Number(query.get('cursor'));
    const endIndex = startIndex + Number(query.get('limit'));
    const nextCursor = endIndex < items.length ? String(endIndex) : null;
    return route.fulfill({ json: { items: items.slice(startIndex, endIndex), nextCursor } });
  });
}
