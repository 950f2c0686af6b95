import { buildHub } from '@dev/fakes/api/hubs';

import { expect, getButton } from '../support/fixtures';
import { mockErrorResponse, suspendRequests } from '../support/routes';
import { test } from '../support/screenshots';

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
  buildHub({ name: 'Tax 2027', indexedFiles: 0, totalFiles: 0, pageCount: 0 }),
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
  await captureScreen('hubs-list-end', getButton(page, t('hubs.openFolder')));

  await getButton(page, t('hubs.details', { name: 'Contracts' })).click();
  await expect(getButton(page, 'Archive.zip')).toBeVisible();
  await captureScreen('hubs-details');

  await getButton(page, t('hubs.remove')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('hubs-remove');

  await getButton(page, t('common.cancel')).click();
  await page.context().setOffline(true);
  await expect(getButton(page, t('hubs.remove'))).toBeDisabled();
  await captureScreen('hubs-details-offline');

  await getButton(page, t('common.back')).click();
  await captureScreen('hubs-offline', getButton(page, 'Contracts'));

  await page.context().setOffline(false);
  await mockErrorResponse(page, '**/hubs/*', 404, { code: 'not_found' });
  await getButton(page, 'Tax 2026').click();
  await expect(page.getByText(t('hubs.goneTitle'))).toBeVisible();
  await captureScreen('hubs-gone');
});

test('empty, loading and error', async ({ page, account, openApp, t, captureScreen }) => {
  const abortRequests = await suspendRequests(page, '**/hubs');
  await openApp(account);
  await page.getByRole('tab', { name: t('common.hubs') }).click();
  await expect(page.getByText(t('hubs.tagline'))).toBeVisible();
  await captureScreen('hubs-loading');

  abortRequests();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('hubs-error');

  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(t('hubs.emptyTitle'))).toBeVisible();
  await captureScreen('hubs-empty');
});
