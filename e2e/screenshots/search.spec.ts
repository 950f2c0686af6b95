import { expect, getButton, test } from '../support/fixtures';

test('states', async ({ page, sampleAccount, openApp, t, captureScreen }) => {
  const input = page.getByRole('textbox', { name: t('search.label') });
  await openApp(sampleAccount);
  await getButton(page, t('drive.searchPlaceholder')).click();
  await expect(page.getByText(t('search.idleTitle'))).toBeVisible();
  await captureScreen('search-idle');

  await input.fill('notice');
  await expect(getButton(page, 'Office lease.pdf').first()).toBeVisible();
  await captureScreen('search-results');

  await input.fill('xylophone');
  await expect(page.getByText(t('search.emptyTitle'))).toBeVisible();
  await captureScreen('search-empty');

  await page.context().setOffline(true);
  await input.fill('lease');
  await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
  await captureScreen('search-offline');
});
