import { expect, getButton } from '../support/fixtures';
import {
  capturePages,
  openScan,
  setCameraState,
  startDrag,
  waitUntilScanStored,
} from '../support/scan';
import { test } from '../support/screenshots';

test('camera', async ({ page, account, openApp, captureScreen, t }) => {
  await page.clock.install();
  await openApp(account);
  await openScan(page, t);
  await expect(getButton(page, t('scan.camera.capture'))).toBeEnabled();
  await captureScreen('scan-camera');

  // The result of a capture stays on the screen while the clock is paused.
  await page.clock.pauseAt(Date.now() + 5000);
  await capturePages(page, t, 3);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByText(t('scan.detection.found'))).toBeVisible();
  await captureScreen('scan-page-found');

  await page.route('**/scans/detect', (route) => route.fulfill({ json: { corners: null } }));
  await getButton(page, t('scan.camera.torchOn')).click();
  await getButton(page, t('scan.camera.capture')).click();
  await expect(page.getByText(t('scan.detection.notFound'))).toBeVisible();
  await captureScreen('scan-page-not-found');
});

test('review and save', async ({ page, account, openApp, captureScreen, t }) => {
  await openApp(account);
  await openScan(page, t);
  await capturePages(page, t, 3);
  await getButton(page, t('common.done')).click();
  await page.getByRole('tab', { name: t('common.pageNumber', { page: 2 }) }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen('scan-review');

  await getButton(page, t('scan.review.crop')).click();
  await startDrag(page, page.getByRole('slider', { name: t('scan.crop.bottomRight') }), {
    x: 6,
    y: 6,
  });
  await expect(page.getByTestId('page-outline')).toHaveCount(2);
  await captureScreen('scan-crop');

  await page.mouse.up();
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.close')).click();
  await expect(page.getByText(t('scan.discard.title'))).toBeVisible();
  await captureScreen('scan-discard');

  await getButton(page, t('scan.discard.cancel')).click();
  await getButton(page, t('scan.review.continue')).click();
  await expect(getButton(page, t('common.save'))).toBeVisible();
  await captureScreen('scan-save');

  await page.getByRole('textbox', { name: t('drive.nameLabel') }).fill('2026/11');
  await expect(page.getByText(t('errors.invalid_name'))).toBeVisible();
  await captureScreen('scan-save-invalid');

  await page.getByRole('textbox', { name: t('drive.nameLabel') }).fill('Warranty');
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('scan.save.saved'))).toBeVisible();
  await captureScreen('scan-saved');
});

test('without the server', async ({ page, context, account, openApp, captureScreen, t }) => {
  await openApp(account);
  await expect(getButton(page, t('drive.add.upload'))).toBeVisible();
  await openScan(page, t);
  await context.setOffline(true);
  await capturePages(page, t, 2);
  await getButton(page, t('common.done')).click();
  await expect(page.getByText(t('scan.review.offline'))).toBeVisible();
  await captureScreen('scan-review-offline');

  await page.route('**/scans/**', (route) => route.abort());
  await context.setOffline(false);
  await expect(page.getByText(t('scan.review.notCorrected'))).toBeVisible();
  await captureScreen('scan-review-error');

  await page.route('**/scans/**', () => {});
  await getButton(page, t('common.retry')).click();
  await getButton(page, t('scan.review.continue')).click();
  await getButton(page, t('common.save')).click();
  await expect(getButton(page, t('scan.save.progress', { page: 1, pageCount: 2 }))).toBeVisible();
  await captureScreen('scan-saving');
});

for (const [state, titleKey] of [
  ['denied', 'deniedTitle'],
  ['unavailable', 'failedTitle'],
] as const) {
  test(`camera ${state}`, async ({ page, account, openApp, captureScreen, t }) => {
    await openApp(account);
    await setCameraState(page, state);
    await openScan(page, t);
    await expect(page.getByText(t(`scan.camera.${titleKey}`))).toBeVisible();
    await captureScreen(`scan-camera-${state}`);
  });
}

test('restored scan', async ({ page, account, openApp, captureScreen, t }) => {
  await openApp(account);
  await openScan(page, t);
  await capturePages(page, t, 2);
  await waitUntilScanStored(page, 2);
  await page.reload();
  await expect(page.getByText(t('scan.restored'))).toBeVisible();
  await captureScreen('scan-restored');
});
