import { randomBytes } from 'node:crypto';

import type { FileChooser, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { selectMenuItem } from './fixtures';

export const PART_SIZE_BYTES = 8 * 1024 * 1024;

export function createRandomFile(name: string, sizeBytes: number) {
  return { name, mimeType: 'application/octet-stream', buffer: randomBytes(sizeBytes) };
}

/** Picks `files` through the add button of the open folder. */
export async function pickFiles(
  page: Page,
  t: TFunction,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await selectMenuItem(page, t('drive.add.label'), t('drive.add.uploadFile'));
  await (await fileChooser).setFiles(files);
}

/** Returns the function that removes the limit. */
export async function limitUploadSpeed(page: Page, bytesPerSecond: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
  return () => session.detach();
}
