import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { CAMERA_STATE_KEY, type CameraState } from '@dev/browser/services/scan/cameraState';

import { expect, getButton, selectMenuItem } from './fixtures';

export function setCameraState(page: Page, state: CameraState): Promise<void> {
  return page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    CAMERA_STATE_KEY,
    state,
  ] as const);
}

export function openScan(page: Page, t: TFunction): Promise<void> {
  return selectMenuItem(page, t('drive.add.label'), t('drive.add.scanDocument'));
}

export async function capturePages(page: Page, t: TFunction, pageCount: number): Promise<void> {
  for (let count = 1; count <= pageCount; count++) {
    await getButton(page, t('scan.camera.capture')).click();
    await expect(getButton(page, t('scan.camera.review', { count }))).toBeVisible();
  }
}

/** Long-presses `target` and moves it. The caller releases the mouse button. */
export async function startDrag(page: Page, target: Locator, offset: { x: number; y: number }) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.down();
  // A timer of the page fires after the gesture's own, even if the page is busy.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 600)));
  await page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 10 });
}

export async function waitUntilScanStored(page: Page, pageCount: number): Promise<void> {
  await page.waitForFunction(
    (expectedCount) => JSON.stringify(localStorage).match(/photoSize/g)?.length === expectedCount,
    pageCount,
  );
}
