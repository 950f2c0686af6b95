import { buildHub } from '@dev/fakes/api/hubs';

import { expect, getButton, test } from '../support/fixtures';

const SKIPPED_FILES = [
  {
    fileId: 'payslip',
    name: 'Payslip December.pdf',
    mimeType: 'application/pdf',
    reason: 'password_protected',
  },
  {
    fileId: 'archive',
    name: 'Archive.zip',
    mimeType: 'application/zip',
    reason: 'unsupported_type',
  },
];
const HUBS = [
  buildHub({ skippedFileCount: 2, skippedFiles: SKIPPED_FILES }),
  buildHub({
    name: 'Tax 2026',
    state: 'indexing',
    indexedFiles: 198,
    totalFiles: 310,
    pageCount: 2184,
  }),
  buildHub({ name: 'Receipts', state: 'stale', totalFiles: 138, pageCount: 171 }),
  buildHub({ name: 'Insurance', state: 'failed', pageCount: 10_412, excessPageCount: 412 }),
];

test('states', async ({ page, account, openApp, t, captureScreen }) => {
  await page.route('**/hubs', (route) =>
    route.fulfill({ json: { items: HUBS, nextCursor: null } }),
  );
  await page.route('**/hubs/*', (route) => route.fulfill({ json: HUBS[0] }));
  await openApp(account);
  await page.getByRole('tab', { name: t('common.hubs') }).click();
  await expect(getButton(page, 'Contracts')).toBeVisible();
  await captureScreen('hubs-list');

  await getButton(page, t('hubs.details', { name: 'Contracts' })).click();
  await expect(getButton(page, 'Archive.zip')).toBeVisible();
  await captureScreen('hubs-details');

  await page.context().setOffline(true);
  await getButton(page, t('hubs.remove')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('hubs-offline-remove');
});

test('empty, loading and error', async ({ page, account, openApp, t, captureScreen }) => {
  const pendingRoute = new Promise((resolve) => page.route('**/hubs', resolve));
  await openApp(account);
  await page.getByRole('tab', { name: t('common.hubs') }).click();
  await expect(page.getByText(t('hubs.tagline'))).toBeVisible();
  await captureScreen('hubs-loading');

  await page.route('**/hubs', (route) => route.abort());
  await (await pendingRoute).abort();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('hubs-error');

  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(t('hubs.emptyTitle'))).toBeVisible();
  await captureScreen('hubs-empty');
});
