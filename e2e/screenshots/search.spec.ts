import { expect, getButton } from '../support/fixtures';
import { suspendRequests } from '../support/routes';
import { test } from '../support/screenshots';

test('states', async ({ page, sampleAccount, openApp, t, captureScreen }) => {
  const input = page.getByRole('textbox', { name: t('search.label') });
  await openApp(sampleAccount);
  await getButton(page, t('drive.searchPlaceholder')).click();
  await expect(page.getByText(t('search.idleTitle'))).toBeVisible();
  await captureScreen('search-idle');

  await input.fill('lease');
  await expect(getButton(page, 'Office lease.pdf').first()).toBeVisible();
  await captureScreen('search-results');

  await input.fill('xylophone');
  await expect(page.getByText(t('search.emptyTitle'))).toBeVisible();
  await captureScreen('search-empty');

  const abortRequests = await suspendRequests(page, '**/search?*');
  await page.reload();
  await getButton(page, t('drive.searchPlaceholder')).click();
  await input.fill('deposit');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('search-loading');

  abortRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('search-error');

  await page.context().setOffline(true);
  await input.fill('notice');
  await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
  await captureScreen('search-offline');
});
