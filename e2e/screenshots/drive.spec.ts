import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import type { DriveFile } from '@/lib/drive/items';
import type { ItemPage } from '@/lib/drive/listings';

import { expect, getButton, selectMenuItem } from '../support/fixtures';
import { createPdf } from '../support/pdf';
import { suspendRequests } from '../support/routes';
import { test } from '../support/screenshots';
import type { TestAccount } from '../support/TestAccount';

const ITEMS_URL = '**/folders/*/items?*';
const TRASH_URL = '**/trash?*';
const LONG_NAME = 'Betriebskostenabrechnung '.repeat(10).trim();

async function listItems(account: TestAccount, folderId = account.session.rootFolderId) {
  return (await account.getJson<ItemPage>(`/folders/${folderId}/items`)).items;
}

/** Overrides fields of the listed items, by index, for states that the server passes quickly. */
function overrideItems(page: Page, url: string, overrides: Partial<DriveFile>[]) {
  return page.route(url, async (route) => {
    const response = await route.fetch();
    const { items }: ItemPage = await response.json();
    const changedItems = items.map((item, index) => ({ ...item, ...overrides[index] }));
    await route.fulfill({ response, json: { items: changedItems, nextCursor: null } });
  });
}

test('sample drive', async ({ page, sampleAccount, openApp, captureScreen, t }) => {
  const items = await listItems(sampleAccount);
  const folder = items.find((item) => item.kind === 'folder')!;
  const file = items.find((item) => item.kind === 'file')!;
  await openApp(sampleAccount);
  await expect(getButton(page, file.name)).toBeVisible();
  await captureScreen('drive-list');

  await getButton(page, t('drive.showGrid')).click();
  await expect(page.getByTestId('thumbnail').first()).toBeVisible();
  await captureScreen('drive-grid');

  await getButton(page, folder.name).click();
  await expect(page.getByRole('link', { name: t('common.drive') })).toBeVisible();
  await captureScreen('drive-folder-grid');

  await selectMenuItem(page, t('common.more'), t('drive.actions.select'));
  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('checkbox').first()).toBeChecked();
  await captureScreen('drive-selection-grid');

  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('drive.showList')).click();
  await expect(getButton(page, t('drive.showGrid'))).toBeVisible();
  await captureScreen('drive-folder');

  await getButton(page, t('common.back')).click();
  await selectMenuItem(page, t('drive.actions.label', folder), t('drive.actions.select'));
  await page.getByRole('checkbox', { name: file.name }).click();
  await expect(page.getByText(t('drive.selection.count', { count: 2 }))).toBeVisible();
  await captureScreen('drive-selection');

  await getButton(page, t('drive.actions.move')).click();
  await expect(page.getByText(t('drive.move.sameFolder'))).toBeVisible();
  await captureScreen('drive-picker-folder');

  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.cancel')).click();
  await page.getByRole('switch', { name: t('drive.starred') }).click();
  await expect(page.getByRole('img', { name: t('drive.starredItem') }).first()).toBeVisible();
  await captureScreen('drive-starred');
});

test('empty drive', async ({ page, account, openApp, captureScreen, t }) => {
  await openApp(account);
  await expect(page.getByText(t('drive.empty.title'))).toBeVisible();
  await captureScreen('drive-empty');

  await getButton(page, t('drive.trash.title')).click();
  await expect(page.getByText(t('drive.trash.emptyTitle'))).toBeVisible();
  await captureScreen('trash-empty');
});

test('nested folder', async ({ page, context, account, openApp, captureScreen, t }) => {
  const parent = await account.createFolder('Receipts');
  await account.createFolder('Travel', parent.id);
  await openApp(account);
  await page.getByRole('switch', { name: t('drive.starred') }).click();
  await expect(page.getByText(t('drive.empty.starredTitle'))).toBeVisible();
  await captureScreen('drive-starred-empty');

  await getButton(page, t('drive.empty.showAll')).click();
  await getButton(page, 'Receipts').click();
  await getButton(page, 'Travel').click();
  await expect(page.getByText(t('drive.empty.title'))).toBeVisible();
  await expect(page.getByRole('link', { name: 'Receipts' })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('drive-offline');

  await context.setOffline(false);
  await account.http.delete(`/folders/${parent.id}`);
  await expect(page.getByRole('heading', { name: t('drive.empty.missingTitle') })).toBeVisible();
  await captureScreen('drive-folder-missing');
});

test('file states and dialogs', async ({ page, account, openApp, captureScreen, t }) => {
  const content = await createPdf(['Invoice']);
  await account.createFolder(LONG_NAME);
  for (const stem of ['Contract', 'Invoice', 'Payslip', 'Receipt', 'Scan 1', 'Scan 2']) {
    await account.uploadFile(`${stem}.pdf`, content);
  }
  await overrideItems(page, `**/folders/${account.session.rootFolderId}/items?*`, [
    { starred: true },
    { indexState: 'pending' },
    { indexState: 'skipped', skipReason: 'corrupted' },
    { indexState: 'skipped', skipReason: 'password_protected' },
    { indexState: 'pending', ocrState: 'pending' },
    { indexState: 'done', ocrState: 'done' },
    { indexState: 'skipped', ocrState: 'failed' },
  ]);
  await openApp(account);
  await expect(page.getByText(t('drive.status.recognizingText'))).toBeVisible();
  await captureScreen('drive-file-states', page.getByText(t('drive.status.recognizingText')));

  await getButton(page, t('drive.showGrid')).click();
  await captureScreen('drive-file-states-grid', page.getByText(t('drive.status.recognizingText')));

  await getButton(page, t('drive.showList')).click();
  await selectMenuItem(
    page,
    t('drive.actions.label', { name: 'Payslip.pdf' }),
    t('drive.actions.details'),
  );
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('drive-details');

  await getButton(page, t('common.close')).click();
  await selectMenuItem(
    page,
    t('drive.actions.label', { name: 'Contract.pdf' }),
    t('common.rename'),
  );
  await expect(page.getByRole('textbox')).toHaveValue('Contract.pdf');
  await captureScreen('drive-rename');

  await page.getByRole('textbox').fill('Invoice.pdf');
  await getButton(page, t('common.save')).click();
  await expect(getButton(page, t('common.keepBoth'))).toBeVisible();
  await captureScreen('drive-name-conflict');

  await getButton(page, t('common.keepBoth')).click();
  await selectMenuItem(
    page,
    t('drive.actions.label', { name: 'Invoice.pdf' }),
    t('drive.actions.move'),
  );
  await getButton(page.getByRole('dialog'), LONG_NAME).click();
  await expect(page.getByText(t('drive.picker.emptyTitle'))).toBeVisible();
  await captureScreen('drive-picker-empty');

  await getButton(page, t('drive.move.confirm')).click();
  await getButton(page, LONG_NAME).click();
  await expect(getButton(page, t('common.undo'))).toBeVisible();
  await captureScreen('drive-undo');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('loading and error', async ({ page, account, openApp, captureScreen, t }) => {
  const abortRequests = await suspendRequests(page, ITEMS_URL);
  await openApp(account);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('drive-loading');

  await getButton(page, t('drive.showGrid')).click();
  await expect(getButton(page, t('drive.showList'))).toBeVisible();
  await captureScreen('drive-loading-grid');

  abortRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('drive-error');
});

test('trash loading and error', async ({ page, account, openApp, captureScreen, t }) => {
  const abortRequests = await suspendRequests(page, TRASH_URL);
  await openApp(account);
  await getButton(page, t('drive.trash.title')).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('trash-loading');

  abortRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('trash-error');
});

test('trash', async ({ page, context, account, openApp, captureScreen, t }) => {
  const files = [
    await account.uploadFile('Old offer.pdf', await createPdf(['Offer'], 240_000)),
    await account.uploadFile('Price list 2025.csv', Buffer.from('Item;Price\nDesk;420\n')),
  ];
  for (const file of files) await account.http.delete(`/files/${file.id}`);
  await account.http.delete(`/folders/${(await account.createFolder('Drafts')).id}`);
  await overrideItems(
    page,
    TRASH_URL,
    [0, 9, 28].map((dayCount) => ({ trashedAt: dayjs().subtract(dayCount, 'day').toISOString() })),
  );
  await openApp(account);
  await getButton(page, t('drive.trash.title')).click();
  await expect(getButton(page, 'Drafts')).toBeVisible();
  await captureScreen('trash-list');

  await selectMenuItem(page, t('drive.actions.label', { name: 'Drafts' }), t('drive.trash.purge'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('trash-confirmation');

  await getButton(page, t('common.cancel')).click();
  await context.setOffline(true);
  await expect(page.getByText(t('drive.trash.offline'))).toBeVisible();
  await captureScreen('trash-offline');
});

test('upload above the grid', async ({ page, account, openApp, captureScreen, t }) => {
  const buffer = await createPdf(['Annual report']);
  for (const name of ['Contracts', 'Receipts', 'Tax']) await account.createFolder(name);
  await page.route('**/uploads/*/parts/*', (route) => route.abort());
  await openApp(account);
  await getButton(page, t('drive.showGrid')).click();
  const fileChooser = page.waitForEvent('filechooser');
  await selectMenuItem(page, t('drive.add.label'), t('drive.add.uploadFile'));
  await (
    await fileChooser
  ).setFiles({ name: 'Annual report.pdf', mimeType: 'application/pdf', buffer });
  await expect(page.getByText('Annual report.pdf').first()).toBeVisible();
  await captureScreen('drive-grid-uploading');

  await page.unrouteAll();
  await expect(page.getByTestId('thumbnail')).toBeVisible();
  await captureScreen('drive-grid-uploaded');
});
