import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { selectMenuItem, test } from './fixtures';

export const PART_SIZE_BYTES = 8 * 1024 * 1024;

/** Writes to disk, because Playwright hands a large buffer to the file chooser very slowly. */
export function createFile(name: string, buffer: Buffer) {
  const path = test.info().outputPath(name);
  writeFileSync(path, buffer);
  return { name, path, buffer };
}

export function createRandomFile(name: string, sizeBytes: number) {
  return createFile(name, randomBytes(sizeBytes));
}

/** Picks `files` through the add button of the open folder. */
export async function pickFiles(
  page: Page,
  t: TFunction,
  files: { path: string }[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await selectMenuItem(page, t('drive.add.label'), t('drive.add.uploadFile'));
  await (await fileChooser).setFiles(files.map(({ path }) => path));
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
