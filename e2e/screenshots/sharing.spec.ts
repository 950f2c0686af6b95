import { expect, getButton, selectMenuItem } from '../support/fixtures';
import { createPdf } from '../support/pdf';
import { suspendRequests } from '../support/routes';
import { test } from '../support/screenshots';

test('sheet', async ({ page, account, openApp, t, captureScreen }) => {
  const { id, name } = await account.uploadFile('Office lease.pdf', await createPdf(['Lease']));
  for (const expiresInDays of [null, 7]) {
    await account.postJson('/share-links', { targetType: 'file', targetId: id, expiresInDays });
  }
  await openApp(account);
  await selectMenuItem(page, t('drive.actions.label', { name }), t('drive.actions.share'));
  await expect(page.getByText(t('sharing.activeLinks'))).toBeVisible();
  await captureScreen('share-sheet');

  await getButton(page, t('sharing.revoke')).first().click();
  await expect(page.getByText(t('sharing.revokeMessage'))).toBeVisible();
  await captureScreen('share-revoke');

  await getButton(page, t('common.cancel')).click();
  await page.context().setOffline(true);
  await expect(getButton(page, t('sharing.copy'))).toBeDisabled();
  await captureScreen('share-offline');

  await page.context().setOffline(false);
  await getButton(page, t('sharing.neverExpires')).click();
  await expect(page.getByText(t('sharing.copied'))).toBeVisible();
  await captureScreen('share-copied');
});

test('list', async ({ page, sampleAccount, openApp, t, captureScreen }) => {
  await openApp(sampleAccount);
  await getButton(page, t('common.settings')).click();
  await getButton(page, t('sharing.listTitle')).click();
  await expect(getButton(page, 'Office lease.pdf')).toBeVisible();
  await captureScreen('share-links');

  await page.context().setOffline(true);
  await expect(page.getByText(t('sharing.listOffline'))).toBeVisible();
  await captureScreen('share-links-offline');
});

test('loading, failed and empty list', async ({ page, account, openApp, t, captureScreen }) => {
  const abortRequests = await suspendRequests(page, '**/share-links');
  await openApp(account);
  await getButton(page, t('common.settings')).click();
  await getButton(page, t('sharing.listTitle')).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('share-links-loading');

  abortRequests();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('share-links-error');

  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(t('sharing.emptyTitle'))).toBeVisible();
  await captureScreen('share-links-empty');
});
