import { expect, getButton, selectMenuItem } from '../support/fixtures';
import { createPdf } from '../support/pdf';
import { test } from '../support/screenshots';
import { createCredentials, TestAccount } from '../support/TestAccount';
import { createFile, createRandomFile, limitUploadSpeed, pickFiles } from '../support/uploads';

test('running, paused and finished uploads', async ({
  page,
  account,
  openApp,
  t,
  captureScreen,
}) => {
  await account.createFolder('Contracts');
  await openApp(account);
  const removeSpeedLimit = await limitUploadSpeed(page, 1_000_000);
  await pickFiles(page, t, [
    createFile('Invoice.pdf', await createPdf(['Invoice'], 86e3)),
    createRandomFile('Annual report 2026.pdf', 24e6),
    createRandomFile('Site visit.mov', 27e6),
  ]);
  await expect(getButton(page, 'Invoice.pdf')).toBeVisible();
  await expect(page.getByRole('progressbar').first()).toHaveAttribute('aria-valuenow', /\d\d/);
  await captureScreen('drive-uploading');

  await getButton(page, t('uploads.showUploads')).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText(t('uploads.suspensionNotice'))).toBeVisible();
  await captureScreen('uploads-running');

  await getButton(sheet, t('uploads.pauseAll')).click();
  await expect(getButton(sheet, t('uploads.resumeAll'))).toBeVisible();
  await captureScreen('uploads-paused');

  await removeSpeedLimit();
  await getButton(sheet, t('uploads.resumeAll')).click();
  await expect(sheet.getByText(t('uploads.summaryDone', { count: 3 }))).toBeVisible();
  await captureScreen('uploads-done');
});

test('failed, waiting and cancelled uploads', async ({ page, openApp, t, captureScreen }) => {
  const account = await TestAccount.signIn(await createCredentials({ quotaBytes: 5e6 }));
  await account.uploadFile('Office lease.pdf', await createPdf(['Office lease']));
  await openApp(account);
  await page.route('**/parts/*', (route) => route.abort());
  await pickFiles(page, t, [
    createRandomFile('Office lease.pdf', 210e3),
    createRandomFile('Whiteboard.heic', 6e6),
    createRandomFile(`${'Budget 2027 '.repeat(21).slice(0, 250)}.xlsx`, 86e3),
  ]);
  await expect(page.getByText(t('errors.quota_exceeded'))).toBeVisible();
  await captureScreen('drive-upload-failures');

  await getButton(page, t('uploads.showUploads')).click();
  await expect(getButton(page, t('uploads.retryAll'))).toBeVisible();
  await captureScreen('uploads-failures');

  await page.context().setOffline(true);
  await expect(page.getByText(t('uploads.offlineMessage'))).toBeVisible();
  await captureScreen('uploads-offline');

  await selectMenuItem(page, t('uploads.bulkActions'), t('uploads.cancelAll'));
  await expect(page.getByText(t('uploads.cancelAllTitle'))).toBeVisible();
  await captureScreen('uploads-cancel');

  await getButton(page, t('uploads.discard')).click();
  await expect(page.getByText(t('uploads.emptyTitle'))).toBeVisible();
  await captureScreen('uploads-empty');
});
