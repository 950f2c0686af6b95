import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { PDFDocument } from 'pdf-lib';

import type { DriveFile } from '@/lib/drive/items';

import { sendQuestion } from './support/chat';
import { expect, getButton, test } from './support/fixtures';
import {
  capturePages,
  openScan,
  setCameraState,
  startDrag,
  waitUntilScanStored,
} from './support/scan';
import type { TestAccount } from './support/TestAccount';

async function scanPages(page: Page, t: TFunction, pageCount: number) {
  await openScan(page, t);
  await capturePages(page, t, pageCount);
  await getButton(page, 'Done').click();
}

async function saveScan(page: Page) {
  await getButton(page, 'Continue').click();
  await getButton(page, 'Save').click();
}

async function waitForScan(account: TestAccount, folderId = account.session.rootFolderId) {
  const listFiles = async () =>
    (await account.getJson<{ items: [DriveFile] }>(`/folders/${folderId}/items`)).items;
  await expect.poll(listFiles).toMatchObject([{ indexState: 'done' }]);
  return (await listFiles())[0];
}

test('three scanned pages become one PDF whose text is recognised', async ({
  page,
  account,
  openApp,
  t,
}) => {
  const folder = await account.createFolder('Receipts');
  const resumeProcessing = await account.pauseProcessing();
  await openApp(account);
  await scanPages(page, t, 3);

  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('November');
  await getButton(page, 'Folder').click();
  await getButton(page.getByRole('dialog'), 'Receipts').click();
  await getButton(page, 'Choose this folder').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'November.pdf')).toContainText('Recognising text…');
  await resumeProcessing();
  await expect(getButton(page, 'November.pdf')).toContainText('Text recognised');
  const file = await waitForScan(account, folder.id);
  expect(file).toMatchObject({ mimeType: 'application/pdf', pageCount: 3, ocrState: 'done' });
  expect(file.sizeBytes).toBeLessThan(3_000_000);
});

test('a denied camera shows an explanation and a Settings button', async ({
  page,
  account,
  openApp,
  t,
}) => {
  await openApp(account);
  await setCameraState(page, 'denied');

  await openScan(page, t);

  await expect(page.getByText('Kastl needs the camera')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeEnabled();
  await getButton(page, 'Close').click();
  await expect(page.getByText('No files yet')).toBeVisible();
});

test('a hub cites a scanned page', async ({ page, account, openApp, t }) => {
  const folder = await account.createFolder('Office');
  await openApp(account);
  await getButton(page, 'Office').click();
  await scanPages(page, t, 2);
  await saveScan(page);
  const file = await waitForScan(account, folder.id);
  await account.postJson('/hubs', { folderId: folder.id });

  await page.getByRole('tab', { name: 'Hubs' }).click();
  await getButton(page, 'Ask about Office').click();
  await sendQuestion(page, 'How long is the warranty for the espresso machine?');

  await expect(getButton(page, `${file.name} · Page 2`)).toContainText('36 months');
});

test('dragging a thumbnail reorders the pages', async ({ page, account, openApp, t }) => {
  await openApp(account);
  await scanPages(page, t, 2);

  await startDrag(page, page.getByRole('tab', { name: 'Page 2' }), { x: -70, y: 0 });
  await page.mouse.up();
  await saveScan(page);

  await waitForScan(account);
  expect(await account.getJson('/search?query=espresso')).toMatchObject({ items: [{ page: 1 }] });
});

test('a scan that is cropped offline uploads on reconnection', async ({
  page,
  context,
  account,
  openApp,
  t,
}) => {
  await openApp(account);
  await expect(page.getByText('No files yet')).toBeVisible();
  await context.setOffline(true);
  await scanPages(page, t, 1);
  await getButton(page, 'Crop').click();
  await startDrag(page, page.getByRole('slider', { name: 'Bottom right corner' }), {
    x: 0,
    y: -200,
  });
  await page.mouse.up();
  await getButton(page, 'Done').click();
  await saveScan(page);
  await expect(page.getByText(/^Scan .*\.pdf$/)).toBeVisible();

  await context.setOffline(false);

  const response = await account.http.get(`/files/${(await waitForScan(account)).id}/content`);
  const { width, height } = (await PDFDocument.load(await response.body())).getPage(0).getSize();
  expect(width).toBeGreaterThan(height);
});

test('a scan that was interrupted by a restart can be saved', async ({
  page,
  account,
  openApp,
  t,
}) => {
  await openApp(account);
  await scanPages(page, t, 2);
  await waitUntilScanStored(page, 2);

  await page.reload();
  await saveScan(page);

  expect(await waitForScan(account)).toMatchObject({ pageCount: 2, ocrState: 'done' });
});

test('a page is still shown after it was cropped', async ({ page, account, openApp, t }) => {
  await openApp(account);
  await scanPages(page, t, 3);
  await page.getByRole('tab', { name: 'Page 2' }).click();

  await getButton(page, 'Crop').click();
  await getButton(page, 'Done').click();

  await expect(page.getByTestId('carousel-page').nth(1)).toBeInViewport({ ratio: 0.9 });
});
